import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useCustomEmoji } from "@/hooks/messages/useCustomEmoji";
import { mediaSource } from "@/services/media/source";

/** One of a group's own emoji, or `fallback` when it has none of that name. */
const CustomEmoji = ({ groupId, shortcode, size, fallback = null }) => {
  const isStill = useReducedMotion();
  const emoji = useCustomEmoji(groupId).data?.find(
    (one) => one.shortcode === shortcode,
  );
  if (!emoji) return fallback;

  return (
    <View style={{ width: size, height: size, verticalAlign: "middle" }}>
      <Image
        alt={`:${shortcode}:`}
        accessibilityLabel={`:${shortcode}:`}
        source={mediaSource(emoji.imageUrl)}
        contentFit="contain"
        autoplay={!isStill}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

export default CustomEmoji;
