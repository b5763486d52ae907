import { createURL } from "expo-linking";
import { APP_SCHEME, SIGN_IN_RETURN } from "#protocol/links";
import { ROUTES } from "./routes";

const screens = Object.fromEntries(
  Object.entries(ROUTES).map(([name, { path }]) => [name, path]),
);

export const linking = {
  prefixes: [`${APP_SCHEME}://`, createURL("/")],
  // The provider's answer is for expo-auth-session, and the development client's links are its own.
  filter: (url) =>
    !url.startsWith(SIGN_IN_RETURN.phone) &&
    !url.includes("expo-development-client"),
  config: { initialRouteName: "Home", screens },
};
