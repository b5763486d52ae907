import { FlashList } from "@shopify/flash-list";
import { useWindowDimensions, View } from "react-native";
import Dialog from "@/components/layout/Dialog";
import Face from "@/components/ui/Face";
import Pending from "@/components/ui/Pending";
import Row from "@/components/ui/Row";
import { useReactors } from "@/hooks/messages/useMessageChanges";
import { strings } from "@/locales";
import ReactionGlyph from "./ReactionGlyph";

const ROW_HEIGHT = 55;

const renderReactor = ({ item: { person, emoji } }) => (
  <Row leading={<Face person={person} size={35} />} title={person.displayName}>
    <ReactionGlyph emoji={emoji} size={22} />
  </Row>
);

const ReactorsDialog = ({ message, onClose }) => {
  const query = useReactors(message);
  const { height } = useWindowDimensions();
  const reactors = query.data;

  return (
    <Dialog
      title={strings.messages.menu.reactors}
      isFlush
      hasOwnScroll
      onClose={onClose}
    >
      {reactors ? (
        <View
          style={{ height: Math.min(reactors.length * ROW_HEIGHT, height / 2) }}
        >
          <FlashList data={reactors} renderItem={renderReactor} tabIndex={0} />
        </View>
      ) : (
        <Pending query={query} />
      )}
    </Dialog>
  );
};

export default ReactorsDialog;
