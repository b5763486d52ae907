/** The web app talks to the server that served it. */
export const canChangeServer = false;
export const loadServerUrl = async () => location.origin;
export const saveServerUrl = async () => {};
