import { useVideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useIsWide } from "@/context/windowSize";
import { useKeys, useWheelZoom } from "@/hooks/media/useDeskControls";
import { useStageStyles } from "@/hooks/media/useStageStyles";
import { useViewerGestures } from "@/hooks/media/useViewerGestures";
import { useZoom } from "@/hooks/media/useZoom";
import { mediaSource } from "@/services/media/source";
import { duration, space } from "@/theme/tokens";
import { BEHIND_PICTURE } from "../overPicture";
import Slide from "./Slide";
import VideoStatus from "./VideoStatus";
import ViewerBars from "./ViewerBars";

const KEY_ZOOM = 1.5;

/** A small picture grows to fill the screen, but not until it is a blur. */
const MOST_ENLARGEMENT = 2;

function fit({ width, height }, stage) {
  const scale = Math.min(
    MOST_ENLARGEMENT,
    stage.width / width,
    stage.height / height,
  );
  return { width: width * scale, height: height * scale };
}

/** The picture on show with its neighbours to either side, and all that moves them. */
const Stage = ({
  items,
  index,
  page,
  openness,
  onTurn,
  onShowInChat,
  onClose,
}) => {
  const item = items[index];
  const isWide = useIsWide();
  const [stage, setStage] = useState(useWindowDimensions());
  const [hasBars, setHasBars] = useState(true);
  const picture = fit(item, stage);
  const pageWidth = stage.width + space.large;
  const zoom = useZoom(stage, picture);
  const strip = useSharedValue(page);
  const pull = useSharedValue(0);
  const isVideo = item.type === "video" && item.state === "ready";
  const source = isVideo ? mediaSource(item.url) : null;
  const player = useVideoPlayer(source);

  useEffect(() => {
    strip.set(withTiming(page, { duration: duration.quick }));
    zoom.zoomTo(1);
  }, [page, strip, zoom]);

  const zoomBy = (factor, point) =>
    zoom.zoomTo(zoom.scale.get() * factor, point);
  useWheelZoom(zoomBy);
  useKeys({
    ArrowLeft: () => onTurn(-1),
    ArrowRight: () => onTurn(1),
    "+": () => zoomBy(KEY_ZOOM),
    "=": () => zoomBy(KEY_ZOOM),
    "-": () => zoomBy(1 / KEY_ZOOM),
  });

  // In a wide window the dark beside a picture is a backdrop, and a click on it closes.
  const handleTap = ({ x }) => {
    const reach = (picture.width * zoom.scale.get()) / 2;
    if (isWide && Math.abs(x - stage.width / 2) > reach) onClose();
    else setHasBars((had) => !had);
  };

  const neighbours = {
    hasPrevious: index > 0,
    hasNext: index < items.length - 1,
    onTurn,
  };
  const gesture = useViewerGestures({
    zoom,
    strip,
    pull,
    page,
    pageWidth,
    ...neighbours,
    onTap: handleTap,
    onClose,
  });

  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: -strip.get() * pageWidth }],
  }));
  const { arriving, fading } = useStageStyles({
    id: item.id,
    stage,
    picture,
    openness,
    pull,
  });

  const renderSlide = (step) => {
    const shown = items[index + step];
    if (!shown) return null;
    const left = (page + step) * pageWidth;

    return (
      <View
        key={shown.id}
        aria-hidden={step !== 0}
        style={[styles.page, { left, width: stage.width }]}
      >
        <Slide
          item={shown}
          size={fit(shown, stage)}
          zoom={zoom}
          isCurrent={step === 0}
          player={step === 0 && isVideo ? player : null}
        />
      </View>
    );
  };

  return (
    <View
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      style={styles.stage}
    >
      <Animated.View style={[styles.darkness, fading]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={[styles.stage, arriving]}>
            <Animated.View style={[styles.strip, sliding]}>
              {[-1, 0, 1].map(renderSlide)}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      {/* As a style, "box-none" is lost on an animated view in a browser. */}
      <Animated.View pointerEvents="box-none" style={[styles.bars, fading]}>
        {isVideo && (
          <View style={styles.middle}>
            <VideoStatus key={item.id} player={player} source={source} />
          </View>
        )}
        {hasBars && (
          <ViewerBars
            item={item}
            album={items.filter((other) => other.messageId === item.messageId)}
            player={isVideo ? player : null}
            {...neighbours}
            onShowInChat={onShowInChat}
            onClose={onClose}
          />
        )}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  darkness: { ...StyleSheet.absoluteFill, backgroundColor: BEHIND_PICTURE },
  strip: { flex: 1 },
  page: {
    position: "absolute",
    top: 0,
    bottom: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  middle: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  bars: {
    ...StyleSheet.absoluteFill,
    justifyContent: "space-between",
  },
});

export default Stage;
