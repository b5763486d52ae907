import * as Linking from "expo-linking";
import { APP_SCHEME, SIGN_IN_RETURN } from "#protocol/links";
import { ROUTES } from "./routes";

const screens = Object.fromEntries(
  Object.entries(ROUTES).map(([name, { path }]) => [name, path]),
);

export const linking = {
  prefixes: [`${APP_SCHEME}://`],
  // The provider's answer is for expo-auth-session, and the development client's links are its own.
  filter: (url) =>
    !url.startsWith(SIGN_IN_RETURN.phone) &&
    !url.includes("expo-development-client"),
  getInitialURL: Linking.getLinkingURL,
  subscribe(open) {
    const subscription = Linking.addEventListener("url", ({ url }) =>
      open(url),
    );
    return () => subscription.remove();
  },
  config: { initialRouteName: "Home", screens },
};
