import { execFileSync } from "node:child_process";
import { MINUTE, SECOND } from "#protocol/limits";
import { upload } from "../server/testing/media.js";
import {
  encode,
  newPath,
  output,
  saved,
} from "../server/testing/mediaFiles.js";
import { BROWSER } from "./support/browser.js";
import { button, chatPath, field } from "./support/steps.js";
import { DESKTOP, expect, PHONE, test } from "./support/test.js";

function speak(words) {
  const path = newPath("wav");
  execFileSync("espeak-ng", ["-w", path, words]);
  return path;
}

/** The browser's microphone says this over and over. */
const SPEECH = speak(
  "Meet us at the lake. Bring the big kettle, and some tea!",
);

test.use({
  launchOptions: {
    ...BROWSER,
    args: [
      ...BROWSER.args,
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-audio-capture=${SPEECH}`,
    ],
  },
});

const withMicrophone = (device) => ({ ...device, permissions: ["microphone"] });

/** The loudness of every 20 ms. */
async function envelopeOf(path) {
  const args = [
    "-v",
    "error",
    "-i",
    path,
    "-ac",
    "1",
    "-ar",
    "8000",
    "-f",
    "s16le",
    "-",
  ];
  const samples = new Int16Array(
    new Uint8Array(await output("ffmpeg", args)).buffer,
  );
  return Array.from({ length: samples.length / 160 }, (_, step) =>
    Math.hypot(...samples.subarray(160 * step, 160 * (step + 1))),
  );
}

function correlation(a, b) {
  const centred = (values) => {
    const mean = values.reduce((sum, value) => sum + value) / values.length;
    return values.map((value) => value - mean);
  };
  const [x, y] = [centred(a), centred(b)];
  const product = x.reduce((sum, value, at) => sum + value * y[at], 0);
  return product / Math.hypot(...x) / Math.hypot(...y) || 0;
}

/** The best match of any second and a half, since a busy machine leaves gaps in a recording. */
function likeness(heard, said) {
  const span = 75;
  const windows = (values) =>
    values.slice(span).map((_, at) => values.slice(at, at + span));
  return Math.max(
    ...windows(heard).map((part) =>
      Math.max(
        ...windows([...said, ...said]).map((other) => correlation(part, other)),
      ),
    ),
  );
}

/** Exposes the page's sound element, which is in no document, as `speaker`. */
const watchSpeaker = (page) =>
  page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.speaker = this;
      return play.call(this);
    };
  });

const speaker = (page, property) =>
  page.evaluate((name) => window.speaker?.[name], property);

/** What comes out of the page's sound element, from the next start to the end. */
async function listenThrough(page, start) {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.heard = new Promise((resolve) => {
      HTMLMediaElement.prototype.play = function () {
        const context = new AudioContext();
        const tap = context.createMediaStreamDestination();
        context.createMediaElementSource(this).connect(tap);
        const recorder = new MediaRecorder(tap.stream);
        recorder.ondataavailable = async ({ data }) =>
          resolve([...new Uint8Array(await data.arrayBuffer())]);
        recorder.start();
        this.addEventListener("ended", () => recorder.stop());
        return play.call(this);
      };
    });
  });
  await start();
  return saved(Buffer.from(await page.evaluate(() => window.heard)), "webm");
}

/** Puts a finger on the microphone. */
async function holdMicrophone(page) {
  const disc = button(page, "Record a voice note");
  await expect(disc.locator("..")).toHaveCSS(
    "transform",
    "matrix(1, 0, 0, 1, 0, 0)",
  );
  const box = await disc.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x, y });
  return {
    lift: () => touch("touchEnd"),
    async slide(dx, dy) {
      for (let step = 1; step <= 6; step++)
        await touch("touchMove", {
          x: x + (dx * step) / 6,
          y: y + (dy * step) / 6,
        });
    },
  };
}

async function secondsOnTimer(page) {
  const [minutes, seconds] = (
    await page.getByRole("timer").textContent()
  ).split(":");
  return 60 * minutes + Number(seconds);
}

const recordUntil = (page, seconds) =>
  expect
    .poll(() => secondsOnTimer(page), { intervals: [50] })
    .toBeGreaterThanOrEqual(seconds);

/** Moves the time by which the recorder measures, and leaves timers alone. */
const skip = (page, ms) =>
  page.evaluate((skipped) => {
    const { now } = Date;
    Date.now = () => now() + skipped;
  }, ms);

const notes = (page) =>
  page.getByRole("group", { name: "Voice note", exact: true });

test("a finger cancels one note, sends another that is heard, and locks a third @sound", async ({
  server,
  open,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const speaking = await open(ada, chatPath(group), withMicrophone(PHONE));
  const listening = await open(ben, chatPath(group), DESKTOP);

  let finger = await holdMicrophone(speaking);
  await recordUntil(speaking, 1);
  await expect(speaking.getByText("Slide to cancel")).toBeVisible();
  await finger.slide(-150, 0);
  await finger.lift();
  await expect(field(speaking, "Message #general")).toBeVisible();

  finger = await holdMicrophone(speaking);
  await recordUntil(speaking, 4);
  await finger.lift();
  await expect(listening.getByLabel("Not played yet")).toBeVisible();
  const heard = await envelopeOf(
    await listenThrough(listening, () =>
      button(listening, "Play voice note").click(),
    ),
  );
  const said = await envelopeOf(SPEECH);
  const [forwards, backwards] = [said, said.toReversed()].map((each) =>
    likeness(heard, each),
  );
  expect(forwards).toBeGreaterThan(0.8);
  expect(forwards).toBeGreaterThan(backwards);
  await expect(listening.getByLabel("Not played yet")).toBeHidden();

  finger = await holdMicrophone(speaking);
  await recordUntil(speaking, 1);
  await finger.slide(0, -100);
  await finger.lift();
  await button(speaking, "Pause recording").tap();
  await expect(speaking.getByRole("img", { name: "Paused" })).toBeVisible();
  const pausedAt = await secondsOnTimer(speaking);
  await skip(speaking, 2 * MINUTE);
  await button(speaking, "Resume recording").tap();
  await recordUntil(speaking, pausedAt + 1);
  expect(await secondsOnTimer(speaking)).toBeLessThan(120);

  await button(speaking, "Stop and listen").tap();
  await watchSpeaker(speaking);
  const recorder = speaking.getByRole("group", { name: "Voice note recorder" });
  await button(recorder, "Play voice note").tap();
  await expect
    .poll(() => speaking.evaluate(() => window.speaker?.played.length))
    .toBeGreaterThan(0);
  await button(speaking, "Send voice note").tap();

  await expect(notes(listening)).toHaveCount(2);
  const sent = (await ben.history(group.channelId)).flatMap(
    ({ attachments }) => attachments,
  );
  expect(sent.map(({ mime }) => mime)).toEqual(["audio/mp4", "audio/mp4"]);
});

test("a recording that is cut short by the limit, a change of screen or a lost microphone is kept", async ({
  server,
  open,
}) => {
  const ada = await server.person("Ada");
  const group = await ada.makeGroup();
  const page = await open(ada, chatPath(group), withMicrophone(DESKTOP));
  const draft = page
    .getByRole("group", { name: "Voice note recorder" })
    .getByRole("slider");

  await button(page, "Record a voice note").click();
  await recordUntil(page, 1);
  await button(page, "Back").click();
  await expect(page.getByText("kept as a draft")).toBeVisible();
  await page.goto(server.url + chatPath(group));
  await expect(draft).toBeVisible();
  // Wherever the focus was, the first press counts.
  await page.getByText("No messages yet").click();
  await button(page, "Send voice note").click();
  await expect
    .poll(async () => (await ada.history(group.channelId)).length)
    .toBe(1);

  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const ask = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async (wish) =>
      (window.microphone = await ask(wish));
  });
  await button(page, "Record a voice note").press("Enter");
  await recordUntil(page, 1);
  await page.evaluate(() => window.microphone.getTracks()[0].stop());
  await expect(draft).toBeVisible();
  await button(page, "Delete recording").click();

  await button(page, "Record a voice note").click();
  await recordUntil(page, 1);
  await skip(page, 285 * SECOND - SECOND * (await secondsOnTimer(page)));
  await expect(page.getByText(/\d+ s left/)).toBeVisible();
  await skip(page, 15 * SECOND);
  await expect(page.getByText("A voice note can last 5 minutes")).toBeVisible();
  await expect(draft).toHaveAttribute("aria-valuetext", "0:00 of 5:00");
  expect(await page.evaluate(() => window.microphone.active)).toBe(false);
  await button(page, "Send voice note").click();
  await expect
    .poll(async () => (await ada.history(group.channelId)).length)
    .toBe(2);
});

test("the player seeks, speeds up, goes on to the next note, follows across screens and remembers", async ({
  server,
  open,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const sound = await encode("-f lavfi -i sine=r=8000:d=200 -b:a 8k", "m4a");
  const records = [await upload(ada, sound), await upload(ada, sound)];
  for (const [index, { id }] of records.entries())
    await ada.post(group.channelId, `Part ${index}`, { attachments: [id] });

  const page = await open(ben, chatPath(group), DESKTOP);
  await watchSpeaker(page);
  const [first, second] = [0, 1].map((index) =>
    notes(page.getByTestId("message").filter({ hasText: `Part ${index}` })),
  );
  const row = page
    .getByRole("group", { name: "Voice note player" })
    .filter({ visible: true });
  await expect(page.getByLabel("Not played yet")).toHaveCount(2);

  async function clickHalfway(note) {
    await note.getByRole("slider").click();
    await expect.poll(() => speaker(page, "currentTime")).toBeGreaterThan(95);
  }

  await button(first, "Play voice note").click();
  await expect(page.getByLabel("Not played yet")).toHaveCount(1);
  await clickHalfway(first);
  for (const [from, to] of [
    [1, 1.5],
    [1.5, 2],
  ]) {
    await button(first, `Playback speed, ${from}×`).click();
    expect(await speaker(page, "playbackRate")).toBe(to);
  }

  await first.getByRole("slider").press("End");
  await expect(button(second, "Pause voice note")).toBeVisible();
  await expect(button(first, "Play voice note")).toBeVisible();
  expect(await speaker(page, "src")).toContain(records[1].url);
  await expect.poll(() => speaker(page, "playbackRate")).toBe(2);
  await clickHalfway(second);

  await button(page, "Back").click();
  await expect(notes(page)).toHaveCount(0);
  expect(await speaker(page, "paused")).toBe(false);
  await button(row, "Pause voice note").click();
  expect(await speaker(page, "paused")).toBe(true);
  await button(row, /show the voice note in its chat/).click();
  await expect(notes(page)).toHaveCount(2);
  const position = await second
    .getByRole("slider")
    .getAttribute("aria-valuetext");

  await page.reload();
  await expect(second.getByRole("slider")).toHaveAttribute(
    "aria-valuetext",
    position,
  );
  await expect(page.getByLabel("Not played yet")).toHaveCount(0);
  await watchSpeaker(page);
  await button(second, "Play voice note").click();
  await expect.poll(() => speaker(page, "currentTime")).toBeGreaterThan(95);
});
