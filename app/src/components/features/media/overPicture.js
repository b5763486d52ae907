/** Behind white words and icons on a picture: dark enough for them to read on a white one. */
export const OVER_PICTURE = "#000000a6";

/** Around a picture that fills the screen, in either theme. */
export const BEHIND_PICTURE = "#000000";

/** Beneath a picture's transparent parts: both black and white ink show on it. */
export const BENEATH_PICTURE = "#868f96";
