import { StyleSheet, View } from "react-native";
import Label from "@/components/ui/Label";
import RoundButton from "@/components/ui/RoundButton";
import { usePlayback } from "@/hooks/media/usePlayback";
import { strings } from "@/locales";
import { formatLength } from "@/services/media/format";
import { togglePlayback } from "@/services/media/togglePlayback";
import { space } from "@/theme/tokens";
import SeekBar from "./SeekBar";

const { viewer } = strings.media;

const VideoControls = ({ player, durationMs }) => {
  const { positionMs, isPlaying, isMuted } = usePlayback(player);

  const seek = (ms) => void (player.currentTime = ms / 1000);

  return (
    <View style={styles.controls}>
      <RoundButton
        icon={isPlaying ? "pause" : "play"}
        label={isPlaying ? viewer.pause : viewer.play}
        onPress={() => togglePlayback(player)}
      />
      <Label size="small" style={styles.time}>
        {formatLength(positionMs)}
      </Label>
      <SeekBar positionMs={positionMs} durationMs={durationMs} onSeek={seek} />
      <Label size="small" style={styles.time}>
        {formatLength(durationMs)}
      </Label>
      <RoundButton
        icon={isMuted ? "volume-mute-outline" : "volume-high-outline"}
        label={isMuted ? viewer.unmute : viewer.mute}
        onPress={() => (player.muted = !player.muted)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
  },
  time: { fontVariant: ["tabular-nums"] },
});

export default VideoControls;
