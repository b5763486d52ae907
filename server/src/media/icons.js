/** Avatars and custom emoji: small copies of an upload, which they use up. */
import { join } from "node:path";
import { newId } from "../infra/ids.js";
import * as queries from "./queries.js";
import { keyOf, toRecord } from "./records.js";
import { missing, notPicture } from "./refusals.js";

const SHAPES = {
  avatar: { edge: 320, fit: "cover", animated: false },
  emoji: { edge: 128, fit: "inside", animated: true },
};

export function createIcons({
  db,
  files,
  accounts,
  storage,
  converter,
  removal,
}) {
  async function adopt(userId, mediaId, place) {
    const [upload] = await queries.listUploads(db, userId, [mediaId]);
    if (!upload) throw missing();
    if (!["image", "gif"].includes(upload.type)) throw notPicture();
    const kind = upload.state === "ready" ? "file" : "original";

    const row = await storage.withRoomFor(upload.sizeBytes, async (scratch) => {
      const source = join(scratch, "source");
      await files.copyOut(keyOf(mediaId, kind), source);
      const icon = await converter.toIcon(source, scratch, SHAPES[place.role]);
      return storage.add(userId, { ...icon, ...place });
    });
    await removal.removeUploads([mediaId]);
    return toRecord(row);
  }

  async function showAvatar(userId, { id, url }) {
    const profile = await accounts.profiles.update(userId, { avatarUrl: url });
    await removal.removeAvatarsBefore(userId, id);
    return profile;
  }

  return {
    adoptAsEmoji: (userId, mediaId, groupId) =>
      adopt(userId, mediaId, { role: "emoji", groupId }),

    setAvatar: async (userId, mediaId) =>
      showAvatar(userId, await adopt(userId, mediaId, { role: "avatar" })),

    clearAvatar: (userId) => showAvatar(userId, { id: newId(), url: null }),
  };
}
