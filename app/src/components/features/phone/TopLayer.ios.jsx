// iOS shows one modal at a time, so a second could not cover an open dialog.
export { FullWindowOverlay as default } from "react-native-screens";
