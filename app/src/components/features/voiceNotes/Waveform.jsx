import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { WAVEFORM_PEAK } from "#protocol/media";
import Scrubber from "@/components/ui/Scrubber";
import { strings } from "@/locales";
import { formatLength } from "@/services/media/format";
import { size } from "@/theme/tokens";
import LevelBars, { BAR_PITCH } from "./LevelBars";

const KNOB = 12;

/** Each bar takes the loudest of the levels that it stands for, so that no short word vanishes. */
const fitted = (waveform, count) =>
  Array.from({ length: count }, (_, bar) => {
    const at = (index) => (index * waveform.length) / count;
    const levels = waveform.slice(Math.floor(at(bar)), Math.ceil(at(bar + 1)));
    return Math.max(...levels) / WAVEFORM_PEAK;
  });

const Drawing = ({ waveform, share, width, color, playedColor }) => {
  const levels = useMemo(
    () => fitted(waveform, Math.floor(width / BAR_PITCH)),
    [waveform, width],
  );

  return (
    <>
      <LevelBars levels={levels} color={color} style={styles.ahead} />
      {share > 0 && (
        <View style={[styles.played, { width: share * width }]}>
          <LevelBars levels={levels} color={playedColor} />
        </View>
      )}
      <View
        style={[
          styles.knob,
          { left: share * width - KNOB / 2, backgroundColor: playedColor },
        ]}
      />
    </>
  );
};

/** A note's sound as bars, filled up to its position, which a tap or a drag moves. */
const Waveform = ({ note, positionMs, onSeek, ...colors }) => (
  <Scrubber
    label={strings.voiceNotes.position}
    describe={(ms) =>
      strings.voiceNotes.positionOf(
        formatLength(ms),
        formatLength(note.durationMs),
      )
    }
    positionMs={positionMs}
    durationMs={note.durationMs}
    onSeek={onSeek}
    style={styles.scrubber}
  >
    {(place) => <Drawing waveform={note.waveform} {...place} {...colors} />}
  </Scrubber>
);

const styles = StyleSheet.create({
  scrubber: {
    flex: 1,
    height: size.control,
    justifyContent: "center",
    marginHorizontal: KNOB / 2,
  },
  ahead: { position: "absolute", opacity: 0.45 },
  played: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
  knob: {
    position: "absolute",
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    pointerEvents: "none",
  },
});

export default Waveform;
