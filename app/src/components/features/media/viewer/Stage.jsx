import { useVideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useSharedValue, withTiming } from "react-native-reanimated";
import { useIsWide } from "@/context/windowSize";
import { useKeys, useWheelZoom } from "@/hooks/media/useDeskControls";
import { useStageStyles } from "@/hooks/media/useStageStyles";
import { useViewerBars } from "@/hooks/media/useViewerBars";
import { useViewerGestures } from "@/hooks/media/useViewerGestures";
import { useZoom } from "@/hooks/media/useZoom";
import { mediaSource } from "@/services/media/source";
import { togglePlayback } from "@/services/media/togglePlayback";
import { duration, space } from "@/theme/tokens";
import { BEHIND_PICTURE } from "../overPicture";
import Slide from "./Slide";
import Strip from "./Strip";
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
  const picture = fit(item, stage);
  const pageWidth = stage.width + space.large;
  const zoom = useZoom(stage, picture);
  const strip = useSharedValue(page);
  const pull = useSharedValue(0);
  const isVideo = item.type === "video" && item.state === "ready";
  const source = isVideo ? mediaSource(item.url) : null;
  const player = useVideoPlayer(source);
  const bars = useViewerBars(player);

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
    else if (isWide && isVideo && bars.areShown) togglePlayback(player);
    else bars.toggle();
  };
  const handlePointerMove = ({ nativeEvent }) =>
    isVideo && nativeEvent.pointerType === "mouse" && bars.show();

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

  const { arriving, fading } = useStageStyles({
    id: item.id,
    stage,
    picture,
    openness,
    pull,
  });

  const renderSlide = (shown, isCurrent) => (
    <Slide
      item={shown}
      size={fit(shown, stage)}
      zoom={zoom}
      isCurrent={isCurrent}
      player={isCurrent && isVideo ? player : null}
    />
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      onPointerMove={handlePointerMove}
      style={styles.stage}
    >
      <Animated.View style={[styles.darkness, fading]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={[styles.stage, arriving]}>
            <Strip
              items={items}
              index={index}
              page={page}
              position={strip}
              pageWidth={pageWidth}
            >
              {renderSlide}
            </Strip>
          </Animated.View>
        </View>
      </GestureDetector>
      {/* As a style, "box-none" is lost on an animated view in a browser. */}
      {isVideo && (
        <Animated.View pointerEvents="box-none" style={[styles.middle, fading]}>
          <VideoStatus key={item.id} player={player} source={source} />
        </Animated.View>
      )}
      <Animated.View
        pointerEvents="box-none"
        onFocus={bars.show}
        onTouchStart={bars.show}
        onTouchMove={bars.show}
        style={[styles.bars, !bars.areShown && styles.buried, fading]}
      >
        <ViewerBars
          item={item}
          album={items.filter((other) => other.messageId === item.messageId)}
          player={isVideo ? player : null}
          {...neighbours}
          onShowInChat={onShowInChat}
          onClose={onClose}
        />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  darkness: { ...StyleSheet.absoluteFill, backgroundColor: BEHIND_PICTURE },
  middle: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
  },
  bars: {
    ...StyleSheet.absoluteFill,
    justifyContent: "space-between",
  },
  // Beneath the darkness, where a keyboard and a screen reader still find them.
  buried: { zIndex: -1 },
});

export default Stage;
