/** The size, as displayed, of a file on this phone, and a video's length and poster. */
import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { Image } from "react-native";
import { SECOND } from "#protocol/limits";

const POSTER = { maxWidth: 720, maxHeight: 720 };

/** A file that the phone cannot play may never load. */
const PATIENCE = 5 * SECOND;

export const measureImage = (uri) => Image.getSize(uri);

/** Before this event Android knows no length and iOS gives no frame, though `replaceAsync` has resolved. */
function loaded(player, uri) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(reject, PATIENCE);
    player.addListener("sourceLoad", resolve);
    player.replaceAsync(uri).catch(reject);
  }).finally(() => clearTimeout(timer));
}

export async function measureVideo(uri) {
  const player = createVideoPlayer(null);
  try {
    const { duration } = await loaded(player, uri);
    const [frame] = await player.generateThumbnailsAsync([0], POSTER);
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    const { uri: thumbnailUrl, width, height } = await image.saveAsync();
    return { width, height, thumbnailUrl, durationMs: duration * SECOND };
  } finally {
    player.release();
  }
}
