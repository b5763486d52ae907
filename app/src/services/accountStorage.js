/** What this device keeps for the signed-in account, apart from every other account and server. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { sessionStore } from "@/store/session";

const serverPrefix = () => `${sessionStore.getState().serverUrl}|`;

const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

const removeAll = (keys) => keys.length > 0 && AsyncStorage.multiRemove(keys);

/** Its calls do nothing once nobody is signed in, so a late write cannot bring data back. */
const whenSignedIn =
  (action, otherwise) =>
  async (name, ...rest) => {
    const { profile } = sessionStore.getState();
    return profile
      ? action(`${serverPrefix()}${profile.id}|${name}`, ...rest)
      : otherwise;
  };

export const accountStorage = {
  get: whenSignedIn(
    async (key) => JSON.parse(await AsyncStorage.getItem(key)),
    null,
  ),
  set: whenSignedIn((key, value) =>
    AsyncStorage.setItem(key, JSON.stringify(value)),
  ),
  remove: whenSignedIn((key) => AsyncStorage.removeItem(key)),

  /** `[rest of the name, value]` for every name that starts with the given one, in order. */
  list: whenSignedIn(async (prefix) => {
    const keys = (await keysUnder(prefix)).sort();
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return pairs.map(([key, value]) => [
      key.slice(prefix.length),
      JSON.parse(value),
    ]);
  }, []),
};

export const loadProfile = async () =>
  JSON.parse(await AsyncStorage.getItem(`${serverPrefix()}profile`));

export const saveProfile = (profile) =>
  AsyncStorage.setItem(`${serverPrefix()}profile`, JSON.stringify(profile));

/** Removes everything kept for this server, except the names that start with `keptName` in one account. */
export async function clearStorage({ keptUserId, keptName = "" } = {}) {
  const kept = `${serverPrefix()}${keptUserId}|${keptName}`;
  await removeAll(
    (await keysUnder(serverPrefix())).filter((key) => !key.startsWith(kept)),
  );
}
