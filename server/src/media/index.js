/**
 * Photos, animations, videos and voice notes: taking them in, converting and serving them.
 * Emits "settled" (messageId) when the conversion of an attachment has ended, well or not.
 */
import { EventEmitter } from "node:events";
import { createAttachments } from "./attachments.js";
import { createConversions } from "./conversions.js";
import { createConverter } from "./convert/index.js";
import { createIcons } from "./icons.js";
import { createLibrary } from "./library.js";
import { createRemoval } from "./removal.js";
import { addRoutes } from "./routes.js";
import { createStorage } from "./storage.js";
import { createUploads } from "./uploads.js";

export async function setUp(lowerParts) {
  const events = new EventEmitter();
  const converter = createConverter();
  const storage = createStorage(lowerParts);
  const parts = { ...lowerParts, events, converter, storage };

  const library = createLibrary(parts);
  const removal = createRemoval(parts);
  const conversions = createConversions(parts);
  const uploads = createUploads({ ...parts, library, conversions });
  const icons = createIcons({ ...parts, removal });

  await addRoutes({ ...parts, uploads, library, icons, removal });
  return {
    events,
    ...createAttachments(parts),
    acceptEvidence: library.acceptEvidence,
    adoptAsEmoji: icons.adoptAsEmoji,
    remove: removal.remove,
    removeOf: removal.removeOf,
    removeAllOf: removal.removeAllOf,
    removeAvatarOf: removal.removeAvatarOf,

    async close() {
      await conversions.close();
      converter.close();
    },
  };
}
