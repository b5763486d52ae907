import { advanceToHour } from "../server/testing/notifications.js";
import { button, chatPath, field } from "./support/steps.js";
import { DESKTOP, expect, PHONE, test } from "./support/test.js";

const WITH_WORKER = { ...PHONE, serviceWorkers: "allow" };
const NOTIFIED = {
  ...WITH_WORKER,
  permissions: ["notifications"],
  timezoneId: "UTC",
};

const workerOf = async (context) =>
  context.serviceWorkers()[0] ?? (await context.waitForEvent("serviceworker"));

const notificationsIn = (pageOrWorker) =>
  pageOrWorker.evaluate(async () => {
    const registration =
      self.registration ?? (await navigator.serviceWorker.ready);
    return (await registration.getNotifications()).map(({ body }) => body);
  });

/** What the browser does at a tap on the newest notification, or when a `reply` is typed into it. */
const respond = (worker, reply) =>
  worker.evaluate(async (reply) => {
    const [notification] = await self.registration.getNotifications();
    const event = new self.NotificationEvent("notificationclick", {
      notification,
      reply,
    });
    // A made-up event may neither extend the worker's life nor move the focus.
    let work;
    event.waitUntil = (promise) => (work = promise.catch(() => {}));
    self.dispatchEvent(event);
    await work;
  }, reply);

async function openNotified(open, server, person, path) {
  const page = await open(person, path, NOTIFIED);
  await expect
    .poll(() => server.parts.db.selectFrom("devices").selectAll().execute())
    .toHaveLength(1);
  return page;
}

test("acceptance 3, a reply with a mention brings a push and an item, and each leads to it", async ({
  server,
  open,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const texts = async () =>
    (await ada.history(group.channelId)).map(({ text }) => text);
  await ben.post(group.channelId, "who brings the tent?");
  const bens = await openNotified(open, server, ben, "/");
  const adas = await open(ada, chatPath(group), DESKTOP);

  await adas.getByText("who brings the tent?").click({ button: "right" });
  await button(adas, "Reply").click();
  await field(adas, "Message #general").pressSequentially("@be");
  await adas.getByRole("menuitem", { name: /Ben/ }).click();
  await field(adas, "Message #general").pressSequentially("you do");
  await button(adas, "Send").click();
  await expect.poll(() => notificationsIn(bens)).toEqual(["Ada: @Ben you do"]);
  await button(bens, "Notifications, 1 unread").click();
  await button(bens, /Ada mentioned you.*#general/).click();
  await expect(bens).toHaveURL(new RegExp(`${chatPath(group)}\\?messageId=`));
  await expect.poll(() => notificationsIn(bens)).toEqual([]);

  await test.step("deleting a message clears its item and its notification", async () => {
    await button(bens, "Back").click();
    await button(bens, "Back").click();
    await expect(button(bens, "Notifications")).toBeVisible();
    const { id } = await ada.post(group.channelId, `<@${ben.id}> oops`);
    await expect(button(bens, "Notifications, 1 unread")).toBeVisible();
    await ada.call("DELETE", `/messages/${id}`);
    await expect(button(bens, "Notifications")).toBeVisible();
    await expect.poll(() => notificationsIn(bens)).toEqual([]);
  });

  const worker = await workerOf(bens.context());
  async function receive(text) {
    await expect
      .poll(() => server.parts.presence.isViewing(ben.id, group.channelId))
      .toBe(false);
    await ada.post(group.channelId, text);
    await expect.poll(() => notificationsIn(bens)).toEqual([`Ada: ${text}`]);
  }

  await test.step("an inline reply posts once, and a tap opens the chat", async () => {
    await receive("and pegs?");
    await respond(worker, "pegs too");
    await expect.poll(texts).toContain("pegs too");
    await receive("thanks");
    await respond(worker);
    await expect(field(bens, "Message #general")).toBeVisible();
    await expect.poll(() => notificationsIn(bens)).toEqual([]);
    await button(bens, "Back").click();
  });

  await test.step("once the tab is closed a reply still posts, or says that it has not", async () => {
    await receive("still up?");
    await bens.close();
    await server.stop();
    await respond(worker, "barely");
    expect(await notificationsIn(worker)).toEqual([
      expect.stringContaining("not sent yet"),
    ]);
    await server.start();
    await respond(worker, "barely");
    expect((await texts()).slice(-4)).toEqual([
      "pegs too",
      "thanks",
      "still up?",
      "barely",
    ]);
  });
});

test("acceptance 10, in quiet hours a message is unread but not pushed", async ({
  server,
  open,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const [trip, club] = [
    await ada.makeGroup([ben]),
    await ada.makeGroup([ben], { name: "Club" }),
  ];
  advanceToHour(server, 23);
  const page = await openNotified(open, server, ben, "/bell");

  await button(page, "Notification settings").click();
  await page.getByRole("switch", { name: /^Quiet hours/ }).click();
  await expect(button(page, /10:00.PM to 7:00.AM/)).toBeVisible();
  await button(page, /^Club/).click();
  await page.getByRole("radio", { name: "Mentions" }).click();
  await expect(page.getByRole("radio", { name: "Mentions" })).toBeChecked();

  await ada.post(trip.channelId, "anyone awake?");
  await ada.post(club.channelId, `<@${ben.id}> urgent`);
  await expect.poll(() => notificationsIn(page)).toEqual(["Ada: @Ben urgent"]);

  await button(page, /10:00.PM to 7:00.AM/).click();
  await page.getByLabel("From").fill("23:45");
  await button(page, "Save").click();
  await expect(button(page, /11:45.PM to 7:00.AM/)).toBeVisible();
  await page.goto(server.url);
  await expect(button(page, /^Trip.*1 unread/)).toBeVisible();
});

test("a link to a long list of items draws those in view, pages past a failure, and draws Home on the way back", async ({
  server,
  open,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const { channelId } = await ada.makeGroup([ben]);
  for (let number = 1; number <= 110; number++)
    await ada.post(channelId, `<@${ben.id}> item ${number}.`);
  const page = await openNotified(open, server, ben, "/bell");
  await expect(page.getByText("item 110.")).toBeVisible();
  await expect(page.getByText("item 20.")).toHaveCount(0);
  await expect(page.getByTestId("card")).toHaveCount(0);

  const scrollTo = (target) =>
    expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  await page.route(/\/notifications\?before=/, (route) => route.abort());
  await page.getByText("item 108.").hover();
  await scrollTo(button(page, "Try again"));
  await page.unrouteAll();
  await button(page, "Try again").click();
  await scrollTo(page.getByText("item 1."));

  await button(page, "Back").click();
  await expect(button(page, /^Trip/)).toBeVisible();
});

test("the web app starts with no network, from what it has kept", async ({
  server,
  open,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  await ben.post(group.channelId, "see you at the lake");
  const page = await open(ada, chatPath(group), WITH_WORKER);
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      Object.values(localStorage).join().includes("at the lake"),
  );
  const context = page.context();
  await page.close();
  await server.stop();
  await context.setOffline(true);

  const cold = await context.newPage();
  await cold.goto(server.url);
  await expect(cold.getByText("Notifications are off")).toBeVisible();
  await button(cold, /^Trip/).click();
  await button(cold, /^general/).click();
  await expect(cold.getByText("see you at the lake")).toBeVisible();
});

test("a bubble's page chats in its one channel, until its sign-in ends", async ({
  server,
  open,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const { channelId } = await ada.makeGroup([ben]);
  await ada.post(channelId, "coming?");
  const { ticket } = await ben.call(
    "POST",
    `/channels/${channelId}/bubble-ticket`,
  );

  // The same request as the WebView's `postUrl`.
  const page = await open(null, "/health");
  await page.setContent(
    `<form method="post" action="/bubbles/${channelId}"><button name="ticket" value="${ticket}">Open</button></form>`,
  );
  await button(page, "Open").click();
  await expect(page.getByText("coming?")).toBeVisible();
  await field(page, "Message #general").fill("on my way");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("log").getByText("on my way")).toBeVisible();
  await ada.post(channelId, "hurry");
  await expect(page.getByText("hurry")).toBeVisible();
  expect((await page.request.get(`${server.url}/groups`)).status()).toBe(401);

  await ben.call("DELETE", "/auth/session");
  await expect(page.getByText("This bubble has closed")).toBeVisible();
});
