/** Putting a little of everything into an installation, and reading all of it back. */
import { randomInt } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { listFiles } from "../src/infra/backup/mediaFiles.js";
import { readConfig } from "../src/infra/config.js";
import { connectDatabase } from "../src/infra/database/index.js";
import { digest } from "../src/infra/ids.js";
import { createLog } from "../src/infra/log.js";
import { systemClock } from "../src/infra/clock.js";
import { signUp } from "./client.js";

/** What the operator's tasks take. */
export function setupFor(settings) {
  const config = readConfig(settings);
  return { config, clock: systemClock, log: createLog(config) };
}

/** The form for `POST /media`, with a small picture in a random colour. */
export async function newPhoto() {
  const background = {
    r: randomInt(256),
    g: randomInt(256),
    b: randomInt(256),
  };
  const bytes = await sharp({
    create: { width: 64, height: 48, channels: 3, background },
  })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.set("file", new Blob([bytes]), "photo.jpg");
  return form;
}

/** Through the public API only. */
export async function addSample(server) {
  const ada = await signUp(server, "Ada", { username: "ada" });
  const zoe = await signUp(server, "Zoë", { username: "zoe" });
  const group = await ada.makeGroup([zoe], { visibility: "public" });
  const { id, channelId } = group;
  const upload = async () =>
    (await ada.call("POST", "/media", await newPhoto())).id;

  const question = await zoe.post(channelId, "Who brings the tent? ⛺");
  const answer = await ada.post(channelId, `<@${zoe.id}> I do`, {
    parentId: question.id,
    attachments: [await upload()],
  });
  await zoe.call("PUT", `/messages/${answer.id}/reactions/👍`);
  await zoe.call("PATCH", `/messages/${question.id}`, {
    text: 'Who brings the "big" tent?\n⛺',
  });
  await ada.call("PUT", "/me/avatar", { mediaId: await upload() });
  await ada.call("POST", `/groups/${id}/emoji`, {
    shortcode: "tent",
    mediaId: await upload(),
  });
  await ada.call("POST", `/groups/${id}/channels`, {
    name: "surprise",
    isPrivate: true,
    allowedRoleIds: ["admin"],
  });
  await zoe.call("PUT", `/groups/${id}/notify-level`, { level: "mentions" });
  await zoe.call("PATCH", "/notifications/settings", {
    quietHours: { start: "22:00", end: "07:00", timeZone: "Europe/Oslo" },
  });
  await zoe.call("POST", "/tickets", {
    subject: "Hello",
    body: "Is anyone there?",
  });
  return { ada, zoe, group };
}

/** Every row as sorted JSON by table, and every media file's digest by name. */
export async function contentsOf(settings) {
  const { config, log } = setupFor(settings);
  const contents = { tables: {}, files: {} };
  const db = await connectDatabase(config, log);
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    contents.tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  await db.destroy();
  for (const name of await listFiles(config.mediaDir))
    contents.files[name] = digest(await readFile(join(config.mediaDir, name)));
  return contents;
}
