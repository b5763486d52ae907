/** The system's gallery and camera. Each resolves to `[{ uri, mime }]`, which is empty if the person backs out. */
import * as ImagePicker from "expo-image-picker";
import { MAX_BYTES } from "#protocol/media";
import { strings } from "@/locales";
import { stayHereDuring } from "../presence/activity";
import { peekAtFile } from "./deviceFiles";
import { rescueFile } from "./exporting";
import { inspectFile } from "./inspect";
import { uploadFile } from "./upload";

/** Any other quality, or editing, turns a GIF into a still; and iOS would spend minutes converting a video. */
const UNTOUCHED = {
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: "current",
};

function unreadable() {
  throw new Error(strings.media.refused.unreadable);
}

async function launch(picker, options) {
  const { assets } = await stayHereDuring(() =>
    picker({ ...UNTOUCHED, ...options }),
  ).catch(unreadable);
  return (assets ?? []).map(({ uri, mimeType }) => ({ uri, mime: mimeType }));
}

export const pickFromGallery = (limit) =>
  launch(ImagePicker.launchImageLibraryAsync, {
    mediaTypes: ["images", "videos"],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: limit,
  });

export const mayUseCamera = async () =>
  (await ImagePicker.requestCameraPermissionsAsync()).granted;

/** What the camera has just filmed is nowhere else, so a bare refusal would lose it. */
async function refuseIfOversized({ uri }) {
  const { sizeBytes } = await peekAtFile(uri, 1).catch(unreadable);
  if (sizeBytes <= MAX_BYTES.video) return;
  await rescueFile(uri);
  throw new Error(strings.media.refused.savedInstead);
}

/** `mediaType` is "images" or "videos": Android's camera opens for one or the other. */
export async function capture(mediaType) {
  const taken = await launch(ImagePicker.launchCameraAsync, {
    mediaTypes: [mediaType],
  });
  if (taken[0]) await refuseIfOversized(taken[0]);
  return taken;
}

/** One picture, for an avatar or an emoji. Resolves to the server's record, or null. */
export async function pickAndUpload() {
  const [picked] = await launch(ImagePicker.launchImageLibraryAsync, {
    mediaTypes: ["images"],
  });
  if (!picked) return null;
  const file = await inspectFile(picked);
  if (file.type === "video") throw new Error(strings.media.refused.notPicture);
  return uploadFile(file);
}
