import Dialog from "@/components/layout/Dialog";
import Pending from "@/components/ui/Pending";
import Row from "@/components/ui/Row";
import { useReactors } from "@/hooks/messages/useMessageChanges";
import { strings } from "@/locales";
import ReactionGlyph from "./ReactionGlyph";

const ReactorsDialog = ({ message, onClose }) => {
  const reactors = useReactors(message);

  return (
    <Dialog title={strings.messages.menu.reactors} isFlush onClose={onClose}>
      {reactors.data?.map(({ emoji, people }) => (
        <Row
          key={emoji}
          leading={<ReactionGlyph emoji={emoji} size={26} />}
          title={strings.messages.reactions.count(people.length)}
          detail={people.map(({ displayName }) => displayName).join(", ")}
        />
      )) ?? <Pending query={reactors} />}
    </Dialog>
  );
};

export default ReactorsDialog;
