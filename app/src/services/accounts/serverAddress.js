/** A phone's server: the one chosen on it, or else the one that it was built for. */
import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "serverUrl";

export const canChangeServer = true;

export const loadServerUrl = async () =>
  (await AsyncStorage.getItem(KEY)) ??
  process.env.EXPO_PUBLIC_SERVER_URL ??
  null;

export const saveServerUrl = (url) => AsyncStorage.setItem(KEY, url);
