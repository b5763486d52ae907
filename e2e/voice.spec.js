import { chromium } from "@playwright/test";
import { startNodes } from "../server/testing/nodes.js";
import { connectVoice } from "../server/testing/voice.js";
import { signInAs } from "./support/browser.js";
import {
  isMicrophoneOpen,
  isSilent,
  makeSpeech,
  MATCH,
  scoresOf,
  speakingBrowser,
  tapSound,
} from "./support/ears.js";
import { button } from "./support/steps.js";
import { expect, PHONE, test } from "./support/test.js";

const eventually = (read) =>
  expect.poll(read, { intervals: [100], timeout: 60_000 });
const tile = (page, name) =>
  page.getByTestId("participant-grid").getByRole("button", { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function enterGroup(browser, person, url, group, permissions = []) {
  const context = await browser.newContext({ ...PHONE, permissions });
  await context.addInitScript(tapSound);
  const page = await signInAs(context, url, person);
  await page.goto(`${url}/g/${group.id}`);
  return page;
}

async function switchPushToTalk(page) {
  await button(page, "Voice settings").click();
  await page.getByRole("switch", { name: /Push to talk/ }).click();
  await button(page, "Close").last().click();
}

test("acceptance 9, people on two nodes hear each other and not themselves, until they mute or leave @sound", async ({
  browser,
}) => {
  const cluster = await startNodes(2);
  const speeches = [makeSpeech(0), makeSpeech(1)];
  const browsers = await Promise.all(
    speeches.map((speech) => chromium.launch(speakingBrowser(speech))),
  );
  const voicesAt = async (page) =>
    (await scoresOf(page, speeches)).map((score) => score > MATCH);
  const [onlyAna, onlyBen] = [
    [true, false],
    [false, true],
  ];

  try {
    const people = await cluster.nodes[0].people("Ana", "Ben", "Cy");
    const group = await people[0].makeGroup(people.slice(1));
    const [ana, ben, cy] = await Promise.all([
      ...browsers.map((own, at) =>
        enterGroup(own, people[at], cluster.nodes[at].url, group, [
          "microphone",
        ]),
      ),
      enterGroup(browser, people[2], cluster.nodes[1].url, group),
    ]);

    // Ben's microphone takes the way that it does in Firefox and Safari.
    await ben.addInitScript(() => delete window.MediaStreamTrackProcessor);
    await ben.reload();

    await test.step("a first join is muted, and talking brings a hint", async () => {
      for (const page of [ana, ben, cy])
        await button(page, "Join voice room").click();
      await expect(tile(ben, "Ana, muted")).toBeVisible();
      await expect(shown(ana, "You are muted.")).toBeVisible();
      await eventually(() => isSilent(cy)).toBe(true);
    });

    await test.step("one talker reaches the others, even one with no microphone, and not herself", async () => {
      await button(ana, "Unmute").click();
      await expect(tile(ben, "Ana, speaking")).toBeVisible();
      await eventually(() => voicesAt(cy)).toEqual(onlyAna);
      expect(await isSilent(ana)).toBe(true);
      expect(await isMicrophoneOpen(cy)).toBe(false);
    });

    await test.step("two talkers each hear the other, and the third hears whichever is turned up", async () => {
      await button(ben, "Unmute").click();
      await tile(cy, /^Ana/).click();
      for (let step = 0; step < 4; step++) await button(cy, "Quieter").click();
      await eventually(() => voicesAt(ana)).toEqual(onlyBen);
      await eventually(() => voicesAt(ben)).toEqual(onlyAna);
      await eventually(() => voicesAt(cy)).toEqual(onlyBen);
      await button(cy, "Close").last().click();
    });

    await test.step("mute and deafen give silence", async () => {
      await button(ana, "Mute").click();
      await button(cy, "Deafen").click();
      await eventually(() => isSilent(ben)).toBe(true);
      await eventually(() => isSilent(cy)).toBe(true);
    });

    await test.step("the room survives its node's restart, with the same mute states", async () => {
      await cluster.nodes[0].stop();
      await expect(shown(ana, "Reconnecting…").first()).toBeVisible();
      await cluster.nodes[0].start();
      await expect(tile(ana, "You, muted")).toBeVisible();
      await eventually(() => isSilent(ana)).toBe(false);
    });

    await test.step("push to talk is heard only while held", async () => {
      await switchPushToTalk(ben);
      await eventually(() => isSilent(ana)).toBe(true);
      await button(ben, "Hold to talk").focus();
      await ben.keyboard.down("Space");
      await eventually(() => isSilent(ana)).toBe(false);
      await button(ben, "Hold to talk").blur();
      await eventually(() => isSilent(ana)).toBe(true);
      await ben.keyboard.up("Space");
      await switchPushToTalk(ben);
      await eventually(() => isSilent(ana)).toBe(false);
    });

    await test.step("leaving empties the tile for both, gives silence and releases the microphone", async () => {
      await button(ben, "Leave voice room").click();
      await expect(tile(ana, /^Ben/)).toBeHidden();
      await expect(button(ben, /Ana and Cy|Cy and Ana/)).toBeVisible();
      await eventually(() => isMicrophoneOpen(ben)).toBe(false);
      await eventually(() => isSilent(ana)).toBe(true);
    });

    await test.step("removal from the group ends the room and releases the microphone", async () => {
      await button(ben, "Join voice room").click();
      await eventually(() => isMicrophoneOpen(ben)).toBe(true);
      await people[0].call(
        "DELETE",
        `/groups/${group.id}/members/${people[1].id}`,
      );
      await expect(tile(ana, /^Ben/)).toBeHidden();
      await eventually(() => isMicrophoneOpen(ben)).toBe(false);
    });
    await cy.context().close();
  } finally {
    await Promise.all(browsers.map((own) => own.close()));
    await cluster.stop();
  }
});

test("the lamp, the card, the mini bar, moderation, moving rooms and being offline", async ({
  server,
  open,
}) => {
  const [ana, ben] = await server.people("Ana", "Ben");
  const trip = await ana.makeGroup([ben]);
  await ana.makeGroup([], { name: "Band" });
  const page = await open(ana, `/g/${trip.id}`);

  await page.getByRole("switch", { name: /Up for talking/ }).click();
  await expect(shown(page, /^Lit until/)).toBeVisible();
  await button(page, "Back").click();
  await expect(shown(page, "You are up for talking")).toBeVisible();

  const link = await connectVoice(ben);
  await link.join(trip.id);
  await expect(shown(page, "1 in voice")).toBeVisible();
  await expect(shown(page, "Ben is in the voice room of Trip.")).toBeVisible();
  await button(page, "Open").click();
  await button(page, "Join voice room").click();

  await button(page, "Unmute").click();
  await expect(
    page
      .getByRole("dialog")
      .or(shown(page, /microphone is not working/))
      .first(),
  ).toBeVisible();
  await page.keyboard.press("Escape");

  await tile(page, "Ben").click();
  await button(page, /^Mute for everyone/).click();
  await tile(page, "Ben, muted").click();
  await button(page, "Remove from voice room").click();
  expect((await link.expect("voice.left")).reason).toBe("removed");

  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(button(page, "Open voice room: Trip")).toBeVisible();
  await button(page, /^Band/).click();
  await button(page, "Move here").click();
  await link.sees((all) => all.length === 0);
  await button(page, "Back").click();
  await expect(button(page, "Open voice room: Band")).toBeVisible();
  await button(page, "Leave voice room").click();

  await server.stop();
  await expect(button(page, "Join voice room")).toBeDisabled();
  await expect(shown(page, /server cannot be reached/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, /Voice needs a connection/)).toBeVisible();
  await server.start();
});
