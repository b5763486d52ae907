/** Playwright's `test`, with a real server of its own and any number of people's browsers. */
import { test as base, expect } from "@playwright/test";
import { startServer } from "#testing";
import { PHONE, signInAs } from "./browser.js";

export { expect };
export { DESKTOP, PHONE } from "./browser.js";

/** What the browser itself logs about requests that a test makes fail. */
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, use) {
    const server = await startServer();
    await use(server);
    await server.stop();
  },

  /** `open(person, path, device)` is a page in a new browser profile; null is someone not signed in. */
  async open({ browser, server }, use) {
    const contexts = [];
    const problems = [];

    await use(async (person, path = "/", device = PHONE) => {
      const context = await browser.newContext(device);
      contexts.push(context);
      context.on("weberror", (error) => problems.push(error.error().stack));
      context.on(
        "console",
        (line) =>
          line.type() === "error" &&
          !NETWORK_NOISE.test(line.text()) &&
          problems.push(line.text()),
      );
      const url = new URL(path, server.url);
      const page = person
        ? await signInAs(context, url.origin, person)
        : await context.newPage();
      await page.goto(url.href);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, "errors in the browser's console").toEqual([]);
  },
});
