import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import Label from "@/components/ui/Label";
import RoundButton from "@/components/ui/RoundButton";
import { strings } from "@/locales";
import { cancelFile, queueMessage } from "@/services/messages/outbox";
import { showToast } from "@/services/toast";
import { uploadProgressStore } from "@/store/outbox";
import { radius, space } from "@/theme/tokens";
import { OVER_PICTURE } from "./overPicture";
import ProgressRing from "./ProgressRing";

/** A caption would go with the message's last file, so it is offered back. */
function cancel({ clientId, channelId, files, text, parentId }, file) {
  cancelFile(clientId, file);
  if (files.length === 1 && text)
    showToast(strings.media.cancelled, {
      label: strings.media.sendTextAlone,
      onPress: () => queueMessage(channelId, { text, parentId }),
    });
}

/** How far a queued file has come, around the button that cancels it. Nothing for any other attachment. */
const UploadControl = ({ message, file, style }) => {
  const progress = useStore(uploadProgressStore, (all) => all[file.key] ?? 0);
  if (!file.key || file.mediaId) return null;
  // Files go in order, so the first that is missing is the one that failed.
  const isAtFault =
    message.status === "failed" &&
    message.files.find(({ mediaId }) => !mediaId).key === file.key;

  return (
    <View style={[styles.centre, style]}>
      <RoundButton
        icon="close"
        fill={isAtFault ? "danger" : undefined}
        tone={isAtFault ? "onDanger" : "onScrim"}
        label={strings.media.cancelUpload}
        onPress={() => cancel(message, file)}
        style={!isAtFault && styles.disc}
      />
      {message.status === "sending" && <ProgressRing progress={progress} />}
      {progress > 0 && file.type === "video" && (
        <Label
          size="tiny"
          weight="semibold"
          tone="onScrim"
          style={styles.amount}
        >
          {strings.media.uploaded(progress * file.sizeBytes, file.sizeBytes)}
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  centre: {
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  disc: { backgroundColor: OVER_PICTURE },
  amount: {
    position: "absolute",
    bottom: space.tiny,
    start: space.tiny,
    paddingHorizontal: space.tiny,
    borderRadius: radius.nested,
    backgroundColor: OVER_PICTURE,
  },
});

export default UploadControl;
