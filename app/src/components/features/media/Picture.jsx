import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { mediaSource } from "@/services/media/source";
import { duration } from "@/theme/tokens";

/**
 * Fills its parent with an attachment's still, or with the whole file if `isFull`. What it shows stays
 * until the next has loaded, as long as `slot` is the same: so a queued photo becomes the stored one unseen.
 */
const Picture = ({ item, isFull, slot = item.id, ...props }) => {
  const hasStill = Boolean(item.thumbnailUrl);
  const url =
    item.type === "video" || (hasStill && !isFull)
      ? item.thumbnailUrl
      : item.url;

  return (
    <Image
      testID="picture"
      alt=""
      source={url ? mediaSource(url) : null}
      placeholder={item.placeholder ? { thumbhash: item.placeholder } : null}
      placeholderContentFit="cover"
      recyclingKey={slot}
      transition={duration.quick}
      draggable={false}
      style={styles.picture}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  picture: { position: "absolute", inset: 0, pointerEvents: "none" },
});

export default Picture;
