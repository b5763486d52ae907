import { useNavigation } from "@react-navigation/native";
import { levelOf } from "#protocol/notifications";
import Emoji from "@/components/ui/Emoji";
import Glyph from "@/components/ui/Glyph";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import { useCards } from "@/hooks/groups/useCards";
import { strings } from "@/locales";

const words = strings.notifications;

/** Each of my groups with its level, leading to its own settings. */
const GroupList = ({ levels }) => {
  const { push } = useNavigation();
  const { data: cards = [] } = useCards();
  if (cards.length === 0) return null;

  return (
    <Section title={words.groups}>
      {cards.map(({ id: groupId, name, emoji, memberCount }) => (
        <Row
          key={groupId}
          leading={<Emoji size={26}>{emoji}</Emoji>}
          title={name}
          detail={words.levelHelp[levelOf(levels, { groupId, memberCount })]}
          // Not as `groupId`, which would show me as here in each group that I look at.
          onPress={() => push("NotificationSettings", { of: groupId })}
        >
          <Glyph name="chevron-forward" tone="muted" />
        </Row>
      ))}
    </Section>
  );
};

export default GroupList;
