import ConnectionRow from "@/components/features/ConnectionRow";
import MiniVoiceBar from "@/components/features/voice/MiniVoiceBar";
import PlaybackRow from "@/components/features/voiceNotes/PlaybackRow";

/** What follows a person from screen to screen, under each header. */
const HeaderRows = () => (
  <>
    <MiniVoiceBar />
    <PlaybackRow />
    <ConnectionRow />
  </>
);

export default HeaderRows;
