import sharp from "sharp";
import { messageOn, postAll, setVisibility, tickOn } from "./support/chat.js";
import { button, chatPath, say } from "./support/steps.js";
import { expect, test } from "./support/test.js";

const numbered = (count) =>
  Array.from({ length: count }, (_, index) => `n${index + 1}`);
const topOf = async (locator) => (await locator.boundingBox()).y;
const divider = (page) => page.getByText("Unread messages");

const channelOf = async (person, group) =>
  (await person.call("GET", `/groups/${group.id}`)).channels[0];

/** Holds the requests that match until `release()`. `asked` resolves at the first. */
async function holdBack(page, url) {
  const hold = {};
  const released = new Promise((resolve) => (hold.release = resolve));
  hold.asked = new Promise((resolve) => (hold.onAsked = resolve));
  await page.route(url, async (route) => {
    hold.onAsked();
    await released;
    await route.continue();
  });
  return hold;
}

const scrollTo = (page, top) =>
  page
    .getByTestId("messages")
    .evaluate((list, top) => void (list.scrollTop = top), top);

async function upload(person) {
  const form = new FormData();
  const picture = sharp({
    create: { width: 300, height: 200, channels: 3, background: "teal" },
  });
  form.append("file", new Blob([await picture.png().toBuffer()]), "view.png");
  return (await person.call("POST", "/media", form)).id;
}

test("read to 20 of 300 with slow images, a chat opens at its divider, which stays put", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const sends = numbered(300);
  for (const index of [18, 19, 21])
    sends[index] = { text: sends[index], attachments: [await upload(ada)] };
  const messages = await postAll(server, ada, group.channelId, sends);
  (await ben.connect()).emit("read", {
    channelId: group.channelId,
    messageId: messages[19].id,
  });
  await expect
    .poll(async () => (await channelOf(ben, group)).readPosition)
    .toBe(20);

  const page = await open(ben, `/g/${group.id}`);
  const images = await holdBack(page, "**/media/*/*");
  await button(page, /^general/).click();
  await expect(divider(page)).toBeInViewport();
  await expect(messageOn(page, "n21")).toBeInViewport();
  const top = await topOf(divider(page));
  expect(await topOf(messageOn(page, "n21"))).toBeGreaterThan(top);
  expect(await topOf(messageOn(page, "n20"))).toBeLessThan(top);

  await images.asked;
  const loaded = page.waitForResponse("**/media/*/*");
  images.release();
  await (await loaded).finished();
  await ada.post(group.channelId, "one more");
  await expect
    .poll(async () => (await channelOf(ben, group)).readPosition)
    .toBeGreaterThan(21);
  const { readPosition } = await channelOf(ben, group);
  await expect(messageOn(page, `n${readPosition}`)).toBeInViewport();
  expect(await topOf(divider(page))).toBeCloseTo(top, 0);

  await button(page, "Jump to the latest, 99+ unread").click();
  await expect(messageOn(page, "one more")).toBeInViewport();
  await expect
    .poll(async () => (await channelOf(ben, group)).unreadCount)
    .toBe(0);
  await expect(button(page, /^Jump to the latest/)).toBeHidden();
});

test("a chat that opens at its very first message marks only what is in view as read", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  await postAll(server, ada, group.channelId, numbered(40));
  const page = await open(ben, chatPath(group));
  const readPosition = async () => (await channelOf(ben, group)).readPosition;
  await expect.poll(readPosition).toBeGreaterThan(0);
  await expect(messageOn(page, `n${await readPosition()}`)).toBeInViewport();
});

test("a quote leads to its original however old, and the chat pages both ways without a jump", async ({
  open,
  server,
}) => {
  const ada = await server.person("Ada");
  const group = await ada.makeGroup();
  const messages = await postAll(server, ada, group.channelId, numbered(3000));
  await ada.post(group.channelId, "about that", { parentId: messages[499].id });

  const page = await open(ada, chatPath(group));
  const holds = {
    before: await holdBack(page, /before=/),
    after: await holdBack(page, /after=/),
  };
  await button(page, "In reply to Ada: n500").click();
  await expect(messageOn(page, "n500")).toBeInViewport();
  await expect(messageOn(page, "n500")).toHaveAttribute("aria-current", "true");

  for (const [side, edge, edgeText, nextText] of [
    ["before", 0, "n452", "n450"],
    ["after", 1e6, "n550", "n551"],
  ]) {
    const paging = holds[side];
    await expect(async () => {
      await scrollTo(page, edge);
      await expect(messageOn(page, edgeText)).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 20_000 });
    await paging.asked;
    const anchor = messageOn(page, side === "before" ? "n455" : "n546");
    const top = await topOf(anchor);
    paging.release();
    await expect(messageOn(page, nextText)).toBeVisible();
    expect(await topOf(anchor)).toBeCloseTo(top, 0);
  }

  await say(page, "back to now");
  await expect(messageOn(page, "back to now")).toBeInViewport();
});

test("a chat keeps to its end through bursts of messages, and not once it is scrolled up", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const texts = numbered(121);
  const post = (count) =>
    postAll(server, ada, group.channelId, texts.splice(0, count));
  await post(20);
  const page = await open(ben, chatPath(group));
  await say(page, "here");
  await expect(messageOn(page, "here")).toBeInViewport();

  while (texts.length > 1) await post(5);
  await expect(messageOn(page, "n120")).toBeInViewport();

  await page
    .getByTestId("messages")
    .evaluate((list) => (list.scrollTop -= 600));
  await expect(button(page, /^Jump to the latest/)).toBeVisible();
  await post(1);
  await expect(
    button(page, /^Jump to the latest, \d+\+? unread/),
  ).toBeVisible();
  await expect(messageOn(page, "n120")).not.toBeInViewport();
});

test("messages reaching a hidden tab are delivered but unread, and deleting the only unread one clears the badge", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const [sender, reader] = await Promise.all([
    open(ada, chatPath(group)),
    open(ben, chatPath(group)),
  ]);
  await say(sender, "seen");
  await expect(tickOn(sender, "seen", "Read")).toBeVisible();

  await setVisibility(reader, "hidden");
  await postAll(server, ada, group.channelId, numbered(40));
  await expect(tickOn(sender, "n40", "Delivered")).toBeVisible();
  expect((await channelOf(ben, group)).unreadCount).toBe(40);

  await setVisibility(reader, "visible");
  await expect(divider(reader)).toBeInViewport();
  await expect(messageOn(reader, "n1")).toBeInViewport();
  // With only the edge of the last message in view, it is neither reached nor read.
  const jump = button(reader, "Jump to the latest, 1 unread");
  await expect(async () => {
    await reader.getByTestId("messages").evaluate((list) => {
      list.scrollTop = list.scrollHeight - list.clientHeight - 30;
    });
    await expect(jump).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 20_000 });
  await jump.click();
  await expect(tickOn(sender, "n40", "Read")).toBeVisible();

  await button(reader, "Back").click();
  const regretted = await ada.post(group.channelId, "oops");
  await expect(button(reader, /^general, 1 unread/)).toBeVisible();
  await ada.call("DELETE", `/messages/${regretted.id}`);
  await expect(button(reader, /^general/)).not.toHaveAccessibleName(/unread/);
});
