import * as Linking from "expo-linking";
import { APP_SCHEME, SIGN_IN_RETURN } from "#protocol/links";
import { receiveShare } from "@/services/phone/incomingShare";
import { getLaunchUrl } from "@/services/phone/launchUrl";
import { whenUnlocked } from "@/store/lock";
import { ROUTES } from "./routes";

const PREFIX = `${APP_SCHEME}://`;
const WEB_INVITE = /^(https:\/\/[^/]+)\/(i\/[^/?#]+)/;

const screens = Object.fromEntries(
  Object.entries(ROUTES).map(([name, { path }]) => [name, path]),
);

/** Resolves to the link to follow, once the app is unlocked. An invite's web address names its server. */
async function admit(url) {
  if (url?.startsWith(PREFIX + screens.Share)) await receiveShare();
  await whenUnlocked();
  const [, server, path] = WEB_INVITE.exec(url) ?? [];
  return server ? `${PREFIX}${path}?server=${encodeURIComponent(server)}` : url;
}

/** The web reads its address bar, and uses only `config`. */
export const linking = {
  prefixes: [PREFIX],
  // The provider's answer is for expo-auth-session, and the development client's links are its own.
  filter: (url) =>
    !url.startsWith(SIGN_IN_RETURN.phone) &&
    !url.includes("expo-development-client"),
  getInitialURL: async () => admit(await getLaunchUrl()),
  subscribe(open) {
    const subscription = Linking.addEventListener("url", ({ url }) =>
      admit(url).then(open),
    );
    return () => subscription.remove();
  },
  config: { initialRouteName: "Home", screens },
};
