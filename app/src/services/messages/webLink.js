import * as Linking from "expo-linking";
import { showError } from "../toast";

/** What makes a piece of text open a web address. */
export const webLinkProps = (url) => ({
  onPress: () => Linking.openURL(url).catch(showError),
});
