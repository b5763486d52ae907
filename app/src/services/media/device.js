import { Image } from "expo-image";
import { Linking } from "react-native";

export const hasCamera = true;

export const openPermissionSettings = () => Linking.openSettings();

export const forgetCachedPictures = () =>
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
