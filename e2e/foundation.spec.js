import {
  button,
  chatPath,
  createAccount,
  field,
  messageTexts,
  say,
} from "./support/steps.js";
import { DESKTOP, expect, test } from "./support/test.js";

test("acceptance 1, empty start: a fresh sign-in shows the prompts, and a new group its card", async ({
  open,
}) => {
  const page = await open(null);
  await createAccount(page, "Ada");
  await expect(page.getByText("No places yet")).toBeVisible();
  await expect(button(page, "Explore").last()).toBeVisible();

  await button(page, "Create a place").last().click();
  await button(page, "Create").click();
  await expect(page.getByText("The name is required.")).toBeVisible();
  await field(page, "Name").fill("Trip");
  await page.getByRole("radio", { name: "🏕️" }).click();
  await page.getByRole("radio", { name: "Lagoon" }).click();
  await button(page, "Create").click();
  await expect(button(page, /^general/)).toBeVisible();

  await button(page, "Back").click();
  await expect(button(page, /^Trip/)).toContainText("🏕️");
  await expect(button(page, /^Trip/).getByTestId("card-gradient")).toHaveCSS(
    "background-image",
    /rgb\(19, 194, 179\).*rgb\(29, 95, 224\)/,
  );
});

test("two people go from sign-up to a conversation that survives a restart and an offline spell", async ({
  open,
  server,
}) => {
  const ada = await open(null, "/", DESKTOP);
  await createAccount(ada, "Ada");
  await button(ada, "Create a place").first().click();
  await field(ada, "Name").fill("Trip");
  await button(ada, "Create").click();
  await button(ada, "Invite friends").click();
  const link = await field(ada, /^Anyone with this link/).inputValue();
  await ada.keyboard.press("Escape");
  await button(ada, /^general/).click();

  const ben = await open(null, link);
  await expect(ben.getByText("Trip")).toBeVisible();
  await createAccount(ben, "Ben");
  await button(ben, "Join").click();
  await button(ben, /^general/).click();

  const said = [];
  const bothSee = async (...texts) => {
    said.push(...texts);
    for (const page of [ada, ben])
      await expect.poll(() => messageTexts(page)).toEqual(said);
  };
  await say(ada, "hello");
  await bothSee("hello");

  await server.stop();
  await expect(ben.getByText("Reconnecting…").last()).toBeVisible();
  await say(ben, "while the server is down");
  await server.start();
  await bothSee("while the server is down");

  await ben.context().setOffline(true);
  await expect(ben.getByText(/^Offline/).last()).toBeVisible();
  await say(ben, "offline one");
  await say(ben, "offline two");
  await expect(ben.getByRole("img", { name: "Sending" })).toHaveCount(2);
  await say(ada, "missed you");
  await expect(ada.getByRole("img", { name: "Sending" })).toHaveCount(0);
  await ben.context().setOffline(false);
  await bothSee("missed you", "offline one", "offline two");

  await ben.reload();
  await bothSee();
});

test("a queued message and the cache survive a reload with no server to talk to", async ({
  open,
  server,
}) => {
  const ada = await server.person("Ada");
  const group = await ada.makeGroup();
  await ada.post(group.channelId, "from before");
  const page = await open(ada, chatPath(group));
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain("from before");

  let isCutOff = true;
  await page.routeWebSocket("**/socket", (socket) =>
    isCutOff ? socket.close() : socket.connectToServer(),
  );
  await page.route(/\/(groups|channels|me)\b/, (route) =>
    isCutOff ? route.abort() : route.continue(),
  );
  await page.reload();
  await say(page, "queued");
  await page.reload();
  await expect
    .poll(() => messageTexts(page))
    .toEqual(["from before", "queued"]);

  isCutOff = false;
  await expect
    .poll(async () =>
      (await ada.history(group.channelId)).map(({ text }) => text),
    )
    .toEqual(["from before", "queued"]);
});

test("a card counts unread messages until they are read", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  await ada.post(group.channelId, "one");
  const page = await open(ben);
  await expect(button(page, "Trip, 1 unread")).toBeVisible();
  await expect(page).toHaveTitle("(1) Group Chat Messenger");
  await ada.post(group.channelId, "two");
  await button(page, "Trip, 2 unread").click();
  await button(page, "general, 2 unread").click();
  await expect
    .poll(
      async () => (await ben.call("GET", `/groups/${group.id}`)).unreadCount,
    )
    .toBe(0);
  await expect(page).toHaveTitle("Trip");
  await button(page, "Back").click();
  await expect(button(page, /^general/)).toBeVisible();
});

test("a rejected send shows as failed, keeps its text, and goes out on retry", async ({
  open,
  server,
}) => {
  const ada = await server.person("Ada");
  const group = await ada.makeGroup();
  const page = await open(ada, chatPath(group));
  let isRefusing = true;
  await page.routeWebSocket("**/socket", (socket) => {
    const real = socket.connectToServer();
    socket.onMessage((frame) =>
      real.send(isRefusing ? frame.replace(group.channelId, group.id) : frame),
    );
  });
  await page.reload();

  await say(page, "please arrive");
  await expect(page.getByRole("img", { name: "Failed" })).toBeVisible();
  expect(await messageTexts(page)).toEqual(["please arrive"]);
  isRefusing = false;
  await button(page, "Retry").click();
  await expect
    .poll(async () => (await ada.history(group.channelId)).length)
    .toBe(1);
  await expect(button(page, "Retry")).toBeHidden();
});

test("signing out clears the device, and a refused session returns to Sign-in with a toast", async ({
  open,
  server,
}) => {
  const [laptop, phone] = [
    await server.person("Ada", "ada"),
    await server.person("Ada", "ada"),
  ];
  await laptop.makeGroup();
  const page = await open(laptop, "/settings", DESKTOP);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain("Trip");
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Trip|Ada/);
  expect(await page.context().cookies()).toEqual([]);

  const other = await open(phone);
  await expect(button(other, /^Trip/)).toBeVisible();
  await phone.call("DELETE", "/auth/session");
  await expect(other.getByRole("alert")).toContainText("You were signed out");
  await button(other, "Try again").click();
  await expect(other.getByLabel("Username")).toBeVisible();
});

test("a slow call shows a spinner, times out and offers a retry", async ({
  open,
  server,
}) => {
  const ada = await server.person("Ada");
  const page = await open(ada, "/new");
  await field(page, "Name").fill("Trip");
  await page.route("**/groups", (route) =>
    route.request().method() === "POST" ? undefined : route.continue(),
  );
  await button(page, "Create").click();
  await expect(button(page, "Create").getByRole("progressbar")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("took too long", {
    timeout: 40_000,
  });

  await page.unrouteAll();
  await button(page, "Try again").click();
  await expect(button(page, /^general/)).toBeVisible();
});

test("typed changes are not lost without a question, and a dead link explains itself", async ({
  open,
  server,
}) => {
  const page = await open(await server.person("Ada"), "/new");
  await field(page, "Name").fill("Half an idea");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Name")).toHaveValue("Half an idea");

  for (const path of ["/g/0190a000-0000-7000-8000-000000000000", "/nowhere"]) {
    await page.goto(server.url + path);
    await expect(page.getByText("Nothing here")).toBeVisible();
  }
});

test("a tab that slept while someone else signed in sends nothing in their name", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const page = await open(ada, chatPath(group));
  await say(page, "as Ada");
  await expect
    .poll(async () => (await ada.history(group.channelId)).length)
    .toBe(1);

  await server.stop();
  await say(page, "still Ada's");
  await page
    .context()
    .addCookies([
      { name: "group_chat_session", value: ben.token, url: server.url },
    ]);
  await server.start();
  await expect.poll(() => messageTexts(page)).toEqual(["as Ada"]);
  await say(page, "as Ben");
  await expect
    .poll(async () =>
      (await ada.history(group.channelId)).map(({ text }) => text),
    )
    .toEqual(["as Ada", "as Ben"]);
});

test("a read that fails while the socket stays up is made again", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  await ada.makeGroup([ben]);
  const page = await open(ben);
  await expect(button(page, /^Trip/)).toBeVisible();
  await page.route("**/groups", (route) => route.abort(), { times: 1 });
  await ada.makeGroup([ben], { name: "Band" });
  await expect(button(page, /^Band/)).toBeVisible();
});
