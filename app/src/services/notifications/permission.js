/** The phone's permission to notify. */
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

const toPermission = ({ granted, canAskAgain }) =>
  granted ? "granted" : canAskAgain ? "askable" : "blocked";

export const readPermission = async () =>
  toPermission(await Notifications.getPermissionsAsync());

export const askPermission = () => Notifications.requestPermissionsAsync();

export const openSystemSettings = () => Linking.openSettings();
