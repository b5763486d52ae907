/** Only Android lets an app keep its socket while it is closed. */
export const setStayConnected = null;
