import { useNavigation } from "@react-navigation/native";
import CountDisc from "@/components/ui/CountDisc";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";

const describe = ({ name, isPrivate, unreadCount }) =>
  [
    name,
    isPrivate && strings.groups.privateChannel,
    unreadCount > 0 && strings.home.unread(unreadCount),
  ]
    .filter(Boolean)
    .join(", ");

const ChannelList = ({ card }) => {
  const { navigate } = useNavigation();

  return (
    <Section title={strings.groups.channels}>
      {card.channels.map((channel) => (
        <Row
          key={channel.id}
          icon={
            channel.isPrivate ? "lock-closed-outline" : "chatbubble-outline"
          }
          title={channel.name}
          label={describe(channel)}
          onPress={() =>
            navigate("Chat", { groupId: card.id, channelId: channel.id })
          }
        >
          <CountDisc count={channel.unreadCount} />
        </Row>
      ))}
    </Section>
  );
};

export default ChannelList;
