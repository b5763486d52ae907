/** In a browser the session is an HttpOnly cookie, which only the server can see, set or clear. */
export const usesCookie = true;
export const authHeaders = () => ({});
export const loadCredentials = async () => true;
export const saveCredentials = async () => {};
export const forgetCredentials = async () => {};
