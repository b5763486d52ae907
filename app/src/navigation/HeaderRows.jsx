import ConnectionRow from "@/components/features/ConnectionRow";
import PlaybackRow from "@/components/features/voiceNotes/PlaybackRow";

/** What follows a person from screen to screen, under each header. */
const HeaderRows = () => (
  <>
    <PlaybackRow />
    <ConnectionRow />
  </>
);

export default HeaderRows;
