import { Image } from "expo-image";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Glyph from "@/components/ui/Glyph";
import { useRetryWhenBack } from "@/hooks/media/useRetryWhenBack";
import { mediaSource } from "@/services/media/source";
import { duration } from "@/theme/tokens";
import { BENEATH_PICTURE } from "./overPicture";

/** The thumbnail of a panorama or a long screenshot is too thin to fill a frame, and the whole is small. */
const isSliver = ({ type, width, height }) =>
  type === "image" && Math.max(width / height, height / width) > 3;

function urlOf(item, isFull) {
  const { type, url, thumbnailUrl } = item;
  if (type === "video") return thumbnailUrl;
  return isFull || isSliver(item) ? url : (thumbnailUrl ?? url);
}

/**
 * Fills its parent with an attachment's still, or with the whole file if `isFull`. What it shows stays
 * until the next has loaded, as long as `slot` is the same: so a queued photo becomes the stored one unseen.
 */
const Picture = ({ item, isFull, slot = item.id, onError, ...props }) => {
  const { attempt, fail } = useRetryWhenBack();
  // Only a blur is worth fading from.
  const [beganBlurred] = useState(Boolean(item.placeholder) && !isFull);
  const url = urlOf(item, isFull);

  const handleError = () => {
    fail();
    onError?.();
  };

  // This device cannot decode the file, as with HEIC in a browser. The server's copy will show.
  if (!item.width)
    return (
      <View style={[styles.picture, styles.backed, styles.standIn]}>
        <Glyph name="image-outline" tone="onScrim" />
      </View>
    );

  return (
    <Image
      key={attempt}
      testID="picture"
      accessibilityLabel=""
      source={url ? mediaSource(url) : null}
      placeholder={item.placeholder ? { thumbhash: item.placeholder } : null}
      placeholderContentFit="cover"
      recyclingKey={slot}
      transition={beganBlurred && !isFull ? duration.quick : 0}
      draggable={false}
      onError={handleError}
      style={[
        styles.picture,
        item.type === "image" && !isFull && styles.backed,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  picture: { position: "absolute", inset: 0, pointerEvents: "none" },
  standIn: { alignItems: "center", justifyContent: "center" },
  backed: { backgroundColor: BENEATH_PICTURE },
});

export default memo(Picture);
