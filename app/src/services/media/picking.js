/** The system's gallery and camera. Each resolves to `[{ uri, mime }]`, which is empty if the person backs out. */
import * as ImagePicker from "expo-image-picker";
import { strings } from "@/locales";
import { stayHereDuring } from "../presence/activity";
import { inspectFile } from "./inspect";
import { uploadFile } from "./upload";

/** Any other quality, or editing, turns a GIF into a still; and iOS would spend minutes converting a video. */
const UNTOUCHED = {
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: "current",
};

async function launch(picker, options) {
  const { assets } = await stayHereDuring(() =>
    picker({ ...UNTOUCHED, ...options }),
  ).catch(() => {
    throw new Error(strings.media.refused.unreadable);
  });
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

/** `mediaType` is "images" or "videos": Android's camera opens for one or the other. */
export const capture = (mediaType) =>
  launch(ImagePicker.launchCameraAsync, { mediaTypes: [mediaType] });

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
