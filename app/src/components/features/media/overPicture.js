/** Behind white words and icons on a picture: dark enough for them to read on a white one. */
export const OVER_PICTURE = "#000000a6";

/** Around a picture that fills the screen, in either theme. */
export const BEHIND_PICTURE = "#000000";
