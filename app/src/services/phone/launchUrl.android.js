/**
 * The link that started the app, from the activity's own intent. `getLinkingURL` is noted before
 * expo-sharing gives a share its link, and outlives the activity when "Stay connected" keeps the process.
 */
export { getInitialURL as getLaunchUrl } from "expo-linking";
