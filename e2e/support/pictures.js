/** Photos, videos and GIFs made for a test, and ways to see what a page has made of them. */
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { temporaryFolder } from "#testing";
import { button } from "./steps.js";

const COLORS = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

const filled = (background, width, height) =>
  sharp({ create: { width, height, channels: 3, background } });

/** Each of these is a file as Playwright's file chooser takes it. */
export const asFile = (name, mimeType, buffer) => ({ name, mimeType, buffer });

export const plainPhoto = async (color) =>
  asFile(
    `${color}.jpg`,
    "image/jpeg",
    await filled(color, 800, 600).jpeg().toBuffer(),
  );

/** As a phone stores a portrait: on its side, with a location. Upright, it is 1800 by 2400 and red above blue. */
export async function portraitPhoto() {
  const red = await filled("red", 1200, 1800).png().toBuffer();
  const buffer = await filled("blue", 2400, 1800)
    .composite([{ input: red, left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return asFile("portrait.jpg", "image/jpeg", buffer);
}

export async function blinkingGif() {
  const frames = await Promise.all(
    ["red", "blue"].map((color) => filled(color, 200, 150).png().toBuffer()),
  );
  const buffer = await sharp(frames, { join: { animated: true } })
    .gif({ delay: [130, 170], loop: 0 })
    .toBuffer();
  return asFile("blink.gif", "image/gif", buffer);
}

/** A minute of 320 by 180. Chromium plays "libx264" as it is, and "libx265" only once converted. */
export function video(codec) {
  const path = join(temporaryFolder(), "clip.mp4");
  const options = `-v error -f lavfi -i testsrc=s=320x180:r=2:d=60 -pix_fmt yuv420p -preset ultrafast -c:v ${codec}`;
  execFileSync("ffmpeg", [...options.split(" "), path], { stdio: "pipe" });
  return asFile("clip.mp4", "video/mp4", readFileSync(path));
}

export async function choose(page, opener, files) {
  const chooser = page.waitForEvent("filechooser");
  await opener.click();
  await (await chooser).setFiles(files);
}

export async function attach(page, files) {
  await button(page, "Attach").click();
  await choose(page, button(page, "Photos and videos"), files);
}

/** Fires a "paste", "dragover" or "drop" that carries a file. */
export const transfer = (page, type, { name, mimeType, buffer }) =>
  page.evaluate(
    ([type, name, mimeType, bytes]) => {
      const data = new DataTransfer();
      data.items.add(
        new File([Uint8Array.from(bytes)], name, { type: mimeType }),
      );
      const options = { bubbles: true, cancelable: true };
      document.body.dispatchEvent(
        type === "paste"
          ? new ClipboardEvent(type, { ...options, clipboardData: data })
          : new DragEvent(type, { ...options, dataTransfer: data }),
      );
    },
    [type, name, mimeType, [...buffer]],
  );

/** The name of the colour on the screen at that share of an element's width and height, if it has one. */
export async function colorAt(locator, across = 0.8, down = 0.5) {
  const { x, y, width, height } = await locator.boundingBox();
  const clip = {
    x: x + width * across,
    y: y + height * down,
    width: 1,
    height: 1,
  };
  const shot = await locator.page().screenshot({ clip });
  const pixel = await sharp(shot).raw().toBuffer();
  // A pointer that rests on a picture darkens it a little.
  const isNear = (value, channel) => Math.abs(value - pixel[channel]) < 60;
  return Object.keys(COLORS).find((name) => COLORS[name].every(isNear));
}

/** Moves fingers in small steps, each along its `[from, to]`. */
export async function touch(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  const at = (along) =>
    paths.map(([[x, y], [toX, toY]], id) => ({
      id,
      x: x + (toX - x) * along,
      y: y + (toY - y) * along,
    }));
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });

  await send("touchStart", at(0));
  for (let step = 1; step <= 12; step++) await send("touchMove", at(step / 12));
  await send("touchEnd", []);
}
