import fc from "fast-check";
import { messageOn, storedMessages, tickOn } from "./support/chat.js";
import { button, chatPath, messageTexts, say } from "./support/steps.js";
import { expect, PHONE, test } from "./support/test.js";

/** The app can start with no network once its service worker holds it. */
async function openInstalled(open, person, path) {
  const page = await open(person, path, { ...PHONE, serviceWorkers: "allow" });
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  return page;
}

test("acceptance 8, offline sending: after a cold start a text shows as sending, then sent, delivered and read", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const earlier = await ben.post(group.channelId, "from before");
  const page = await openInstalled(open, ada, "/");
  await expect
    .poll(() => storedMessages(page, group.channelId))
    .toHaveLength(1);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await button(page, /^Trip/).click();
  await button(page, /^general/).click();
  await say(page, "from the air");
  await expect(tickOn(page, "from the air", "Sending")).toBeVisible();
  expect(await messageTexts(page)).toEqual(["from before", "from the air"]);

  await ben.call("PATCH", `/messages/${earlier.id}`, { text: "reworded" });
  await ben.call("PATCH", "/me", { displayName: "Benjamin" });
  await page.context().setOffline(false);
  await expect(tickOn(page, "from the air", "Sent")).toBeVisible();
  await expect(messageOn(page, "reworded")).toContainText("Benjamin");

  const other = await open(ben, `/g/${group.id}`);
  await expect(tickOn(page, "from the air", "Delivered")).toBeVisible();
  await button(other, /^general/).click();
  await expect(tickOn(page, "from the air", "Read")).toBeVisible();
});

const STEP = fc.record({
  action: fc.oneof(
    {
      weight: 8,
      arbitrary: fc.constantFrom(
        "post",
        "reply",
        "edit",
        "remove",
        "react",
        "unreact",
      ),
    },
    { weight: 3, arbitrary: fc.constantFrom("type", "toggleNetwork") },
    { weight: 1, arbitrary: fc.constantFrom("restartApp", "restartServer") },
  ),
  who: fc.nat(1),
  target: fc.nat(),
});

test("after random sends, changes, drops and restarts, every client equals the server", async ({
  open,
  server,
}) => {
  const people = await server.people("Ada", "Ben");
  const group = await people[0].makeGroup([people[1]]);
  const { channelId } = group;
  const known = [
    await people[0].post(channelId, "first"),
    await people[1].post(channelId, "second"),
  ];
  const pages = await Promise.all(
    people.map((person) => openInstalled(open, person, chatPath(group))),
  );
  for (const page of pages)
    await expect.poll(() => storedMessages(page, channelId)).toHaveLength(2);
  const isOffline = [false, false];
  const typed = [];

  const steps = fc.sample(STEP, { seed: 6, numRuns: 70 });
  expect(new Set(steps.map(({ action }) => action)).size).toBe(10);

  for (const [index, { action, who, target }] of steps.entries()) {
    const [person, page, text] = [people[who], pages[who], `step ${index}`];
    const own = known.filter(({ authorId }) => authorId === person.id);
    const ownPath = `/messages/${own[target % own.length].id}`;
    const parentId = known[target % known.length].id;
    const reactionPath = `/messages/${parentId}/reactions/${encodeURIComponent("👍")}`;
    await {
      post: async () => known.push(await person.post(channelId, text)),
      reply: async () =>
        known.push(await person.post(channelId, text, { parentId })),
      edit: () => person.attempt("PATCH", ownPath, { text }),
      remove: () => person.call("DELETE", ownPath),
      react: () => person.attempt("PUT", reactionPath, {}),
      unreact: () => person.attempt("DELETE", reactionPath),
      type: () => say(page, text).then(() => typed.push(text)),
      toggleNetwork: () =>
        page.context().setOffline((isOffline[who] = !isOffline[who])),
      restartApp: () => page.reload(),
      restartServer: () => server.restart(),
    }[action]();
  }

  for (const page of pages) await page.context().setOffline(false);
  const history = () => people[0].history(channelId);
  await expect.poll(history).toHaveLength(known.length + typed.length);
  const truth = await history();
  expect(truth.map(({ text }) => text)).toEqual(expect.arrayContaining(typed));
  for (const page of pages)
    await expect.poll(() => storedMessages(page, channelId)).toEqual(truth);
});
