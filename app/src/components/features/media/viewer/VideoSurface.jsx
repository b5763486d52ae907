import { useEvent } from "expo";
import { VideoView } from "expo-video";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { strings } from "@/locales";
import { pauseNote } from "@/services/voiceNotes/playback";
import { voiceStore } from "@/store/voice";
import SlideNote from "./SlideNote";

/** A video that starts as it comes on show. Its controls are in the viewer's bars, clear of the gestures. */
const VideoSurface = ({ player }) => {
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });

  useEffect(() => {
    // Taking the phone's sound for itself would cut off a voice room.
    if (voiceStore.getState().groupId) player.audioMixingMode = "mixWithOthers";
    pauseNote();
    player.play();
  }, [player]);

  return (
    <>
      <VideoView
        player={player}
        playsInline
        nativeControls={false}
        contentFit="contain"
        // Android's default surface follows neither a transform nor the poster beneath it.
        surfaceType="textureView"
        useExoShutter={false}
        style={styles.video}
      />
      <SlideNote
        isBusy={status === "loading"}
        words={status === "error" && strings.media.viewer.couldNotLoad}
      />
    </>
  );
};

const styles = StyleSheet.create({
  video: {
    position: "absolute",
    width: "100%",
    height: "100%",
    pointerEvents: "none",
  },
});

export default VideoSurface;
