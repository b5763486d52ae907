import { writeFileSync, truncateSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { signUp, temporaryFolder } from "#testing";
import {
  asFile,
  attach,
  blinkingGif,
  choose,
  colorAt,
  plainPhoto,
  portraitPhoto,
  touch,
  transfer,
  video,
} from "./support/pictures.js";
import { button, chatPath, messageTexts, say } from "./support/steps.js";
import { DESKTOP, expect, PHONE, test } from "./support/test.js";

const isUpload = (request) =>
  request.method() === "POST" && request.url().endsWith("/media");
const onShow = (page) => page.getByTestId("on-show");
const viewer = (page) => page.getByRole("dialog", { name: "Media viewer" });
const widthOf = async (locator) => (await locator.boundingBox()).width;
const expectColor = (locator, color, ...point) =>
  expect
    .poll(() => colorAt(locator, ...point), { intervals: [70] })
    .toBe(color);

async function meet(server) {
  const [ada, ben] = [await signUp(server, "Ada"), await signUp(server, "Ben")];
  const group = await ada.makeGroup([ben]);
  const sent = async () =>
    (await ben.history(group.channelId)).map(({ attachments }) => attachments);
  return { ada, ben, group, sent, path: chatPath(group) };
}

async function send(page, files, caption = "") {
  await attach(page, files);
  await expect(button(page, /^Remove/)).toHaveCount(files.length);
  await say(page, caption);
}

test("a photo arrives upright and an album in order, and the viewer answers to fingers, wheel and keys", async ({
  open,
  server,
}) => {
  const { path, sent, ...people } = await meet(server);
  const ada = await open(people.ada, path, DESKTOP);
  const ben = await open(people.ben, path);

  await test.step("the bubble has its final size before the picture loads", async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await ben.route("**/thumbnail", (route) =>
      held.then(() => route.continue()),
    );
    await send(ada, [await portraitPhoto()]);
    const photo = button(ben, "Photo");
    const size = { width: 240, height: 320 };
    expect(await photo.boundingBox()).toMatchObject(size);
    release();
    await expectColor(photo, "red", 0.5, 0.45);
    await expectColor(photo, "blue", 0.5, 0.55);
    expect(await photo.boundingBox()).toMatchObject(size);

    const [[{ url, width, height }]] = await sent();
    const stored = await ben.request.get(new URL(url, server.url).href);
    const { exif } = await sharp(await stored.body()).metadata();
    expect([width, height, exif]).toEqual([1536, 2048, undefined]);
  });

  await test.step("an album keeps the picked order, less what was removed", async () => {
    const picked = ["yellow", "white", "lime", "blue"];
    await attach(ada, await Promise.all(picked.map(plainPhoto)));
    await button(ada, "Remove Photo 2 of 4").click();
    await say(ada, "Three of them");
    for (const [index, color] of ["yellow", "lime", "blue"].entries())
      await expectColor(button(ben, `Photo ${index + 1} of 3`), color);
    expect(await messageTexts(ben)).toEqual(["Three of them"]);
  });

  await test.step("fingers swipe, pinch and pull down", async () => {
    await button(ben, "Photo 1 of 3").tap();
    await expect(viewer(ben)).toContainText(/Ada.*Three of them/);
    await touch(ben, [
      [330, 420],
      [60, 420],
    ]);
    await expect(viewer(ben)).toContainText("Photo 2 of 3");
    await expectColor(viewer(ben), "lime", 0.98);

    await touch(
      ben,
      [
        [170, 420],
        [60, 420],
      ],
      [
        [220, 420],
        [330, 420],
      ],
    );
    await expect.poll(() => widthOf(onShow(ben))).toBeGreaterThan(700);
    // A busy machine can part the two taps.
    await expect(async () => {
      await ben.mouse.dblclick(195, 420);
      await expect
        .poll(() => widthOf(onShow(ben)), { timeout: 3000 })
        .toBe(390);
    }).toPass();
    await touch(ben, [
      [195, 350],
      [195, 700],
    ]);
    await expect(viewer(ben)).toBeHidden();
    await expect(ben).toHaveURL(new RegExp(`${path}$`));
  });

  await test.step("the grid opens the viewer, where keys turn, the wheel zooms and Save downloads", async () => {
    await button(ada, "Photos and videos in this channel").click();
    await expect(button(ada, /^Photo, /)).toHaveCount(4);
    await button(ada, /^Photo, /)
      .first()
      .click();
    await expect(viewer(ada)).toContainText("Photo 3 of 3");
    await expect(button(ada, "Next")).toBeHidden();
    for (let turns = 0; turns < 3; turns++)
      await ada.keyboard.press("ArrowLeft");
    await expectColor(viewer(ada), "red", 0.5, 0.25);

    await ada.mouse.move(640, 400);
    await ada.mouse.wheel(0, -300);
    await expect.poll(() => widthOf(onShow(ada))).toBe(1200);

    const download = ada.waitForEvent("download");
    await button(ada, "Save").click();
    const saved = await sharp(await (await download).path()).metadata();
    expect(saved.height).toBe(2048);
    await ada.keyboard.press("Escape");
    await expect(viewer(ada)).toBeHidden();
  });
});

test("a video plays and seeks, a GIF moves only when it should, and both come by paste and drop", async ({
  open,
  server,
}) => {
  const { path, sent, ...people } = await meet(server);
  const ada = await open(people.ada, path, DESKTOP);
  const ben = await open(people.ben, path, {
    ...PHONE,
    reducedMotion: "reduce",
  });
  await button(ada, "Attach").waitFor();

  await test.step("a dropped HEVC video is converted, and plays at the other end", async () => {
    const clip = video("libx265");
    await transfer(ada, "dragover", clip);
    await expect(ada.getByText(/^Drop photos/)).toBeVisible();
    await transfer(ada, "drop", clip);
    await button(ada, "Remove Video").waitFor();
    await say(ada, "");
    await expect(button(ben, "Video")).toContainText("1:00");

    await button(ben, "Video").tap();
    const read = (name) =>
      ben.locator("video").evaluate((node, key) => node[key], name);
    await expect.poll(() => read("currentTime")).toBeGreaterThan(0.2);
    expect(await read("videoWidth")).toBe(320);

    // The bars leave a playing video, and come back when it stops.
    const isOnTop = (node) => {
      const { x, y, width, height } = node.getBoundingClientRect();
      return node.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      );
    };
    await expect.poll(() => button(ben, "Pause").evaluate(isOnTop)).toBe(false);
    await button(ben, "Pause").press("Enter");
    await expect(button(ben, "Play video")).toBeVisible();
    const bar = ben.getByRole("slider", { name: "Position" });
    await bar.tap();
    await expect.poll(() => read("currentTime")).toBeCloseTo(30, 0);
    await expect(bar).toHaveAttribute("aria-valuetext", "0:30 of 1:00");
    await bar.press("ArrowRight");
    await expect.poll(() => read("currentTime")).toBeCloseTo(35, 0);
    expect(await read("paused")).toBe(true);
    await ben.goBack();
    await expect(ben.locator("video")).toHaveCount(0);
  });

  const moving = (page) => page.locator("[data-testid=album] [src$='/file']");

  await test.step("a pasted GIF moves, and under reduced motion waits for a tap", async () => {
    await transfer(ada, "paste", await blinkingGif());
    await button(ada, "Remove GIF").waitFor();
    await say(ada, "");
    await expectColor(button(ben, "Play GIF"), "red");
    await expect(moving(ben)).toHaveCount(0);
    await button(ben, "Play GIF").tap();
    for (const page of [ada, ben])
      for (const color of ["blue", "red"])
        await expectColor(button(page, "GIF"), color);
  });

  await test.step("a recent GIF is sent again with no upload, and GIFs rest when out of sight", async () => {
    const uploads = [];
    ben.on("request", (request) => isUpload(request) && uploads.push(request));
    await button(ben, "Attach").tap();
    await ben.getByRole("dialog").getByRole("button", { name: "GIF" }).tap();
    await say(ben, "Again");
    await expect(moving(ada)).toHaveCount(2);
    expect([uploads, (await sent()).at(-1)]).toMatchObject([
      [],
      [{ type: "gif" }],
    ]);

    await ada.setViewportSize({ width: 1280, height: 320 });
    await button(ada, "GIF").last().scrollIntoViewIfNeeded();
    await expect(moving(ada)).toHaveCount(1);
    await expect(button(ada, "GIF")).toHaveCount(2);
  });
});

test("uploads show at once, can be cancelled and retried, let text pass, and outlive a reload", async ({
  open,
  server,
}) => {
  const { path, sent, group, ...people } = await meet(server);
  const ada = await open(people.ada, path);
  const [red, lime, blue] = await Promise.all(
    ["red", "lime", "blue"].map(plainPhoto),
  );
  let answer = (route) => route.continue();
  let uploadCount = 0;
  await ada.route("**/media", (route) => answer(route, ++uploadCount));

  await test.step("what cannot be sent is refused before any upload", async () => {
    const large = join(temporaryFolder(), "large.mp4");
    writeFileSync(large, "\0\0\0\x18ftypmp42");
    truncateSync(large, 104_857_601);
    await attach(ada, large);
    await ada.getByText("The limit for videos is 100 MB.").waitFor();
    await transfer(
      ada,
      "drop",
      asFile("a.txt", "text/plain", Buffer.from("a")),
    );
    await ada.getByText("Only photos, videos and GIFs can be sent.").waitFor();
    await expect(button(ada, /^Remove/)).toHaveCount(0);
    expect(uploadCount).toBe(0);
  });

  await test.step("a retry sends only the file that failed", async () => {
    answer = (route, count) => (count === 2 ? route.abort() : route.continue());
    await send(ada, [red, lime]);
    await button(ada, "Retry").click();
    await expectColor(button(ada, "Photo 2 of 2"), "lime");
    expect([uploadCount, (await sent())[0].length]).toEqual([3, 2]);
  });

  await test.step("a held upload is on screen, can be cancelled, and does not hold up text", async () => {
    answer = () => {};
    await send(ada, [red]);
    await button(ada, "Cancel upload").click();
    await send(ada, [blue]);
    await expectColor(ada.getByRole("img", { name: "Photo" }), "blue");
    await expect(
      ada.getByRole("progressbar", { name: "Uploading" }),
    ).toBeInViewport();
    await say(ada, "Meanwhile");
    await expect.poll(async () => (await sent()).length).toBe(2);
  });

  await test.step("after a reload, and after going offline, it still goes out", async () => {
    await ada.reload();
    await expectColor(ada.getByRole("img", { name: "Photo" }), "blue");
    answer = (route) => route.continue();
    await ada.reload();
    await expectColor(button(ada, "Photo"), "blue");

    // With no service worker, the sheet's code must have been preloaded.
    await ada.waitForFunction(() =>
      performance
        .getEntriesByType("resource")
        .some(({ name }) => name.includes("/Sheet-")),
    );
    await ada.context().setOffline(true);
    await ada
      .getByText(/^Offline/)
      .last()
      .waitFor();
    await send(ada, [lime]);
    await ada.context().setOffline(false);
    await expect
      .poll(async () => (await sent()).map(({ length }) => length))
      .toEqual([2, 0, 1, 1]);
  });

  await test.step("an avatar goes the same way", async () => {
    await ada.goto(`${server.url}/settings`);
    await choose(ada, button(ada, "Add a photo"), [lime]);
    const avatar = ada.getByTestId("avatar").filter({ visible: true });
    await expectColor(avatar, "lime");
    const [{ author }] = await people.ben.history(group.channelId);
    expect(author.avatarUrl).toMatch(/^\/media\//);
    await button(ada, "Remove photo").click();
    await expect(avatar).toHaveCount(0);
  });
});
