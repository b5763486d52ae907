import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ActionButton from "@/components/ui/ActionButton";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import { useViewerItems } from "@/hooks/media/useViewerItems";
import { strings } from "@/locales";
import { BEHIND_PICTURE } from "../overPicture";
import Stage from "./Stage";

/** A channel's pictures one at a time, beginning with `firstId`. */
const Viewer = ({ channelId, firstId, onTurn, onClose, ...stage }) => {
  // Pages are counted from the first one shown, so that loading older pictures moves nothing.
  const [{ id, page }, setShown] = useState({ id: firstId, page: 0 });
  const { items, index, isGone, gallery } = useViewerItems(channelId, id);

  const turn = (step) => {
    const item = items[index + step];
    if (!item) return;
    setShown({ id: item.id, page: page + step });
    onTurn(item.id);
  };

  if (index >= 0)
    return (
      <Stage
        items={items}
        index={index}
        page={page}
        onTurn={turn}
        onClose={onClose}
        {...stage}
      />
    );

  return (
    <View style={styles.empty}>
      <View>
        {isGone ? (
          <Notice
            icon="images-outline"
            title={strings.common.missing}
            help={strings.common.missingHelp}
          />
        ) : (
          <Pending query={gallery} />
        )}
      </View>
      <ActionButton
        kind="secondary"
        title={strings.common.close}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  empty: { flex: 1, justifyContent: "center", backgroundColor: BEHIND_PICTURE },
  close: { alignSelf: "center" },
});

export default Viewer;
