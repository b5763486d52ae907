import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Dialog from "@/components/layout/Dialog";
import ActionButton from "@/components/ui/ActionButton";
import Face from "@/components/ui/Face";
import Glyph from "@/components/ui/Glyph";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import Row from "@/components/ui/Row";
import { useCard } from "@/hooks/groups/useCards";
import { useWhoIsHere } from "@/hooks/presence/useWhoIsHere";
import { strings } from "@/locales";

const PAGE_SIZE = 50;

/** Everyone else in a group, where they are and since when. A person in a channel leads to it. */
const WhoIsHereDialog = ({ groupId, onClose }) => {
  const { navigate } = useNavigation();
  const channels = useCard(groupId).data?.channels ?? [];
  const query = useWhoIsHere(groupId);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  // A list from before a failure would be a false one.
  const people = query.error ? undefined : query.data;

  const rowOf = (person) => {
    const channel = channels.find(({ id }) => id === person.channelId);
    const follow = () => {
      onClose();
      navigate("Chat", { groupId, channelId: channel.id }, { pop: true });
    };
    return (
      <Row
        key={person.id}
        leading={<Face person={person} size={40} />}
        title={person.displayName}
        detail={strings.presence.since(person.since, channel?.name)}
        onPress={channel && follow}
      >
        {channel && <Glyph name="chevron-forward" size={18} tone="muted" />}
      </Row>
    );
  };

  return (
    <Dialog isFlush title={strings.presence.whoIsHere} onClose={onClose}>
      {!people && <Pending query={query} />}
      {people?.length === 0 && (
        <Notice
          icon="moon-outline"
          title={strings.presence.aloneTitle}
          help={strings.presence.aloneHelp}
        />
      )}
      {people?.slice(0, shownCount).map(rowOf)}
      {people?.length > shownCount && (
        <ActionButton
          kind="quiet"
          title={strings.presence.showMore}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Dialog>
  );
};

export default WhoIsHereDialog;
