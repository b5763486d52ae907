import { Linking } from "react-native";

export const hasCamera = true;

export const openPermissionSettings = () => Linking.openSettings();
