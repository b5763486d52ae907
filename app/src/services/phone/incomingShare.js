/** Takes over what another app has shared with this one. */
import { File, Paths } from "expo-file-system";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { v7 as newId } from "uuid";
import { MAX_ATTACHMENTS } from "#protocol/limits";
import { shareStore } from "@/store/phone";
import { Conversations } from "./conversations";

const isText = ({ shareType }) => ["text", "url"].includes(shareType);

/** The sender's file can be read only for now. One that fails keeps its place, and is refused by the tray. */
async function keep({ value, mimeType }) {
  const extension = /\.\w{2,5}$/.exec(value)?.[0] ?? "";
  const copy = new File(Paths.cache, `shared-${newId()}${extension}`);
  await new File(value).copy(copy).catch(() => {});
  return { uri: copy.uri, mime: mimeType };
}

/** Reads the raw payloads: the library's resolved ones would fetch a shared link from its own host. */
export async function receiveShare() {
  const payloads = getSharedPayloads();
  const channelId = await Conversations?.takeShareTargetId();
  const texts = payloads.filter(isText).map(({ value }) => value);
  // One more than fits, so that the tray says why the rest is missing.
  const files = await Promise.all(
    payloads
      .filter((payload) => !isText(payload))
      .slice(0, MAX_ATTACHMENTS + 1)
      .map(keep),
  );
  clearSharedPayloads();
  if (payloads.length > 0)
    shareStore.setState({
      share: { text: texts.join("\n"), files, channelId },
    });
}
