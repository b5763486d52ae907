import Glyph from "@/components/ui/Glyph";
import RoundButton from "@/components/ui/RoundButton";
import Spinner from "@/components/ui/Spinner";
import { strings } from "@/locales";

const PlayButton = ({ isPlaying, isStalled, color, ...props }) => (
  <RoundButton
    label={isPlaying ? strings.voiceNotes.pause : strings.voiceNotes.play}
    {...props}
  >
    {isStalled ? (
      <Spinner color={color} />
    ) : (
      <Glyph
        name={isPlaying ? "pause" : "play"}
        color={color}
        // A triangle looks centred only when it sits a little to the right.
        style={!isPlaying && { marginLeft: 3 }}
      />
    )}
  </RoundButton>
);

export default PlayButton;
