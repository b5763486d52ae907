import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { actAs, newSettings, request, startServer } from "#testing";
import { ROOT } from "../scripts/lib/run.js";
import { restore } from "../server/src/infra/backup/restore.js";
import { digest } from "../server/src/infra/ids.js";
import { startWithIdentityProvider } from "../server/testing/identityProvider.js";
import { setupFor } from "../server/testing/storedData.js";
import { button, chatPath, createAccount, field } from "./support/steps.js";
import { expect, test } from "./support/test.js";

const FIXTURES = join(ROOT, "fixtures");

/** Playwright's `test`, with the server that `start` makes. */
const testOn = (start) =>
  test.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async server({}, use) {
      const server = await start();
      await use(server);
      await server.stop();
    },
  });

const logIn = (server, username, password) =>
  request(server.url, "POST", "/auth/provider/login", {
    body: { username, password, codeChallenge: digest("") },
  });

testOn(() => startServer({ SIGN_UP: "invite" }))(
  "an invite link is all that a newcomer needs, who then changes their password",
  async ({ server, open }) => {
    const { code } = await (await server.person("Ada")).makeGroup();
    const page = await open(null, `/i/${code}`);
    await createAccount(page, "Ben");
    await expect(button(page, /^Join/)).toBeVisible();

    await page.goto(`${server.url}/settings`);
    await button(page, /^Change password/).click();
    await field(page, "Current password").fill("a wrong guess");
    await field(page, "New password").fill("a better password");
    await button(page, "Save").click();
    await expect(
      page.getByText("That is not your current password."),
    ).toBeVisible();
    await field(page, "Current password").fill("a long password");
    await button(page, "Save").click();
    await expect(page.getByText("Your password is changed.")).toBeVisible();
    expect((await logIn(server, "ben", "a better password")).status).toBe(200);
  },
);

testOn(() => startWithIdentityProvider({ SIGN_UP: "invite" }))(
  "someone from an outside provider types an invite and lands on Home",
  async ({ server, open }) => {
    const { code } = await (await server.person("Ada")).makeGroup();
    const page = await open(null);
    await button(page, /^Sign in/).click();
    await field(page, "Name at the provider").fill("Zoë");
    await button(page, "Allow").click();
    await field(page, "Invite link or code").fill(code.toLowerCase());
    await button(page, "Join").click();
    await expect(button(page, "Create a place").first()).toBeVisible();
  },
);

for (const release of readdirSync(FIXTURES)) {
  const read = (name) => readFileSync(join(FIXTURES, release, name), "utf8");

  async function startRestored() {
    const settings = await newSettings();
    await restore(setupFor(settings), join(FIXTURES, release, "server"));
    return startServer({ settings });
  }

  testOn(startRestored)(
    `the server and device data of ${release} still work`,
    async ({ server, open }) => {
      const { origin, person, group, texts, unsent } = JSON.parse(
        read("facts.json"),
      );
      const owner = actAs(server, { sessionToken: person.token });
      const history = await owner.history(group.channelId);
      expect(history.map(({ text }) => text)).toEqual(texts);
      expect(
        (await owner.attempt("GET", history[1].attachments[0].url)).status,
      ).toBe(200);
      expect(
        (await logIn(server, person.username, person.password)).status,
      ).toBe(200);

      const page = await open(person, "/health");
      await page.evaluate(
        (stored) => Object.assign(localStorage, stored),
        JSON.parse(read("device.json").replaceAll(origin, server.url)),
      );
      // With history out of reach, what the chat shows comes from the device.
      await page.route("**/channels/*/messages*", (route) => route.abort());
      await page.goto(server.url + chatPath(group));
      await expect(
        page.getByTestId("message-text").filter({ hasText: "I do" }),
      ).toBeVisible();
      await expect
        .poll(async () => (await owner.history(group.channelId)).at(-1).text)
        .toBe(unsent);
    },
  );
}
