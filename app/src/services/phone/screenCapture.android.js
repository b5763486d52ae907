import { Platform } from "react-native";

export { addScreenshotListener } from "expo-screen-capture";

const ANDROID_14 = 34;

/** Older versions would need permission to read every photo on the phone. */
export const canDetectScreenshots = () => Platform.Version >= ANDROID_14;
