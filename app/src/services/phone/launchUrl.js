/** The link that started the app. */
export { getLinkingURL as getLaunchUrl } from "expo-linking";
