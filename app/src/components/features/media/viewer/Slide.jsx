import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { strings } from "@/locales";
import Picture from "../Picture";
import SlideNote from "./SlideNote";
import VideoSurface from "./VideoSurface";

const { conversionFailed, one, processing, viewer } = strings.media;

const NOTES = { processing, failed: conversionFailed };

/** One picture in the viewer. Its still, which the chat has already loaded, shows until the whole is there. */
const Slide = ({ item, size, zoom: { scale, x, y }, isCurrent, player }) => {
  const [hasFailed, setHasFailed] = useState(false);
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
        style={[styles.frame, size, zoomed]}
      >
        <Picture item={item} transition={0} />
        {isReady && isWhole && (
          <Picture
            isFull
            item={item}
            placeholder={null}
            // Otherwise a phone decodes only the pixels of the screen, and zooming shows no more.
            allowDownscaling={false}
            loading="eager"
            onLoad={() => setHasFailed(false)}
            onError={() => setHasFailed(true)}
          />
        )}
        {player && <VideoSurface player={player} />}
      </Animated.View>
      <SlideNote
        words={NOTES[item.state] ?? (hasFailed && viewer.couldNotLoad)}
        isBusy={item.state === "processing"}
      />
    </>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
});

export default Slide;
