/** The system's Chromium, for tests, benchmarks and screenshots. */
import { findProgram } from "../../scripts/lib/programs.js";

/** Each new window would load these as two hidden pages, which cost as much as the app. */
const ADDRESS_BAR_POPUPS =
  "WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup";

/** Chromium heeds only the last list of features, so ours repeats those of Playwright's that matter here. */
const OUTSIDE_CALLS =
  "AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch";
const UNSTEADY_UNDER_CONTROL =
  "AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,PaintHolding";

export const BROWSER = {
  executablePath: findProgram("chromium"),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    `--disable-features=${[ADDRESS_BAR_POPUPS, OUTSIDE_CALLS, UNSTEADY_UNDER_CONTROL]}`,
  ],
};

/** Requests made by a service worker would slip past `page.route`, so a test that needs one allows it. */
const COMMON = { colorScheme: "dark", serviceWorkers: "block" };

export const PHONE = {
  ...COMMON,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
export const DESKTOP = { ...COMMON, viewport: { width: 1280, height: 800 } };

/** Leaves a browser context as signing in would have: with the cookie, and the profile on the device. */
export async function signInAs(
  context,
  url,
  { token, id, displayName, avatarUrl, hidePresence },
) {
  await context.addCookies([
    { name: "group_chat_session", value: token, url, httpOnly: true },
  ]);
  const page = await context.newPage();
  await page.goto(`${url}/health`);
  const profile = { id, displayName, avatarUrl, hidePresence };
  await page.evaluate(
    (json) => localStorage.setItem(`${location.origin}|profile`, json),
    JSON.stringify(profile),
  );
  return page;
}
