import { StyleSheet, View } from "react-native";
import VoiceNote from "@/components/features/voiceNotes/VoiceNote";
import { attachmentsOf, picturesOf } from "@/services/media/albums";
import { space } from "@/theme/tokens";
import Album from "./Album";
import UploadControl from "./UploadControl";

/** Everything attached to a stored or queued message. `tint` is the group's colours on my own. */
const Attachments = ({ message, tint, onLongPress }) => (
  <>
    {picturesOf(message).length > 0 && (
      <Album message={message} onLongPress={onLongPress} />
    )}
    {attachmentsOf(message)
      .filter(({ type }) => type === "audio")
      .map((note, index) => (
        <View key={index}>
          <VoiceNote attachment={note} message={message} tint={tint} />
          <UploadControl message={message} file={note} style={styles.atEnd} />
        </View>
      ))}
  </>
);

const styles = StyleSheet.create({
  atEnd: { position: "absolute", end: space.tiny, top: space.small },
});

export default Attachments;
