/** Only a handheld's browser opens the camera from a file input. */
export const hasCamera = matchMedia("(pointer: coarse)").matches;

/** No page may open a browser's settings, so the dialog describes the way there. */
export const openPermissionSettings = null;

/** The server has the browser clear its cache, in its answer to signing out. */
export const forgetCachedPictures = async () => {};
