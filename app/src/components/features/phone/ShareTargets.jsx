import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";

/** The chats that a share can go to, by group. */
const ShareTargets = ({ chats, onChoose }) =>
  [...new Set(chats.map(({ card }) => card))].map((card) => (
    <Section key={card.id} title={`${card.emoji} ${card.name}`}>
      {chats
        .filter((chat) => chat.card === card)
        .map(({ channel }) => (
          <Row
            key={channel.id}
            icon={
              channel.isPrivate ? "lock-closed-outline" : "chatbubble-outline"
            }
            title={`#${channel.name}`}
            label={`#${channel.name}, ${card.name}`}
            onPress={() => onChoose(channel)}
          />
        ))}
    </Section>
  ));

export default ShareTargets;
