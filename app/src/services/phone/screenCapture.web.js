export const addScreenshotListener = null;
export const canDetectScreenshots = () => false;
