/** The system's Chromium, for tests, benchmarks and screenshots. */
import { findProgram } from "../../scripts/lib/programs.js";

export const BROWSER = {
  executablePath: findProgram("chromium"),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  colorScheme: "dark",
};
export const DESKTOP = {
  viewport: { width: 1280, height: 800 },
  colorScheme: "dark",
};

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
