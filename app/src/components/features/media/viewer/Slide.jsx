import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { strings } from "@/locales";
import { BENEATH_PICTURE } from "../overPicture";
import Picture from "../Picture";
import SlideNote from "./SlideNote";
import VideoSurface from "./VideoSurface";

const { conversionFailed, one, processing, viewer } = strings.media;

const NOTES = { processing, failed: conversionFailed };

/** One picture in the viewer. Its still, which the chat has already loaded, shows until the whole is there. */
const Slide = ({ item, size, zoom: { scale, x, y }, isCurrent, player }) => {
  const [whole, setWhole] = useState("loading");
  const isReady = item.state === "ready";
  // A neighbouring photo loads ahead; a GIF moves only when it is on show.
  const isWhole = item.type === "image" || (item.type === "gif" && isCurrent);

  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: isCurrent ? x.get() : 0 },
      { translateY: isCurrent ? y.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));

  return (
    <>
      <Animated.View
        testID={isCurrent ? "on-show" : undefined}
        role="img"
        aria-label={one[item.type]}
        style={[
          styles.frame,
          item.type !== "video" && styles.backed,
          size,
          zoomed,
        ]}
      >
        {!(isWhole && whole === "loaded") && (
          <Picture item={item} transition={0} />
        )}
        {isReady && isWhole && (
          <Picture
            isFull
            item={item}
            placeholder={null}
            // Otherwise a phone decodes only the pixels of the screen, and zooming shows no more.
            allowDownscaling={false}
            loading="eager"
            onDisplay={() => setWhole("loaded")}
            onError={() => setWhole("failed")}
          />
        )}
        {player && <VideoSurface player={player} />}
      </Animated.View>
      <SlideNote
        words={NOTES[item.state] ?? (whole === "failed" && viewer.couldNotLoad)}
        isBusy={item.state === "processing"}
      />
    </>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  backed: { backgroundColor: BENEATH_PICTURE },
});

export default Slide;
