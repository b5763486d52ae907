import { VideoView } from "expo-video";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useKeys } from "@/hooks/media/useDeskControls";
import { togglePlayback } from "@/services/media/togglePlayback";
import { pauseNote } from "@/services/voiceNotes/playback";
import { voiceStore } from "@/store/voice";

/** A video that starts as it comes on show. Its controls lie above the stage, clear of the gestures. */
const VideoSurface = ({ player }) => {
  useKeys({ " ": () => togglePlayback(player) });

  useEffect(() => {
    // Taking the phone's sound for itself would cut off a voice room.
    if (voiceStore.getState().groupId) player.audioMixingMode = "mixWithOthers";
    pauseNote();
    player.play();
  }, [player]);

  return (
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
