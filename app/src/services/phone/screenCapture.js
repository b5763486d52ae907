export { addScreenshotListener } from "expo-screen-capture";

export const canDetectScreenshots = () => true;
