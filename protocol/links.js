/** Addresses that the server hands out and the app opens. */

export const APP_SCHEME = "groupchat";

/** The only places to which the provider page sends a person back. */
export const SIGN_IN_RETURN = {
  web: "/signed-in",
  phone: `${APP_SCHEME}://signed-in`,
};

export const invitePath = (code) => `/i/${code}`;

/** The socket's close code for a sign-in that has ended. */
export const CLOSE_SIGNED_OUT = 4401;
