/** On phones the session token lives in the keychain, one per server, and travels as a bearer header. */
import * as SecureStore from "expo-secure-store";

/** Readable while the phone is locked, for replies from a notification; never copied to another device. */
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const keyFor = (serverUrl) =>
  `session.${serverUrl.replace(/[^a-z\d.-]/gi, (mark) => `_${mark.charCodeAt(0)}_`)}`;

let token = null;

export const usesCookie = false;

export const authHeaders = () =>
  token ? { Authorization: `Bearer ${token}` } : {};

/** Resolves to whether this device may still be signed in to the server. */
export async function loadCredentials(serverUrl) {
  token = await SecureStore.getItemAsync(keyFor(serverUrl), OPTIONS);
  return token !== null;
}

export async function saveCredentials(serverUrl, sessionToken) {
  await SecureStore.setItemAsync(keyFor(serverUrl), sessionToken, OPTIONS);
  token = sessionToken;
}

export async function forgetCredentials(serverUrl) {
  token = null;
  await SecureStore.deleteItemAsync(keyFor(serverUrl), OPTIONS);
}
