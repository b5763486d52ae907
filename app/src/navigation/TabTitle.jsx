/** Only a browser has a tab. */
export default () => null;
