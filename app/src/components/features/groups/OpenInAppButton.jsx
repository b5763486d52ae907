/** This is the app already. */
const OpenInAppButton = () => null;

export default OpenInAppButton;
