/** The system's share sheet. expo-sharing takes only files on phones, so links go through React Native. */
import { Share } from "react-native";

export const canShareLinks = true;

export const shareLink = (url) => Share.share({ message: url });
