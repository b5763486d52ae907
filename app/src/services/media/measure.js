/** The size, as displayed, of a file on this phone, and a video's length and poster. */
import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { Image } from "react-native";

const POSTER = { maxWidth: 720, maxHeight: 720 };

export const measureImage = (uri) => Image.getSize(uri);

export async function measureVideo(uri) {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([0], POSTER);
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    const { uri: thumbnailUrl, width, height } = await image.saveAsync();
    return { width, height, thumbnailUrl, durationMs: player.duration * 1000 };
  } finally {
    player.release();
  }
}
