import { useNavigation } from "@react-navigation/native";
import ChannelFaces from "@/components/features/presence/ChannelFaces";
import CountDisc from "@/components/ui/CountDisc";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";
import { iconOf } from "./iconOf";

const describe = ({ name, isPrivate, unreadCount }) =>
  [
    name,
    isPrivate && strings.channels.isPrivate,
    unreadCount > 0 && strings.home.unread(unreadCount),
  ]
    .filter(Boolean)
    .join(", ");

/** A group's channels under their categories. They arrive in order, those of one category together. */
const ChannelList = ({ card: { id: groupId, channels } }) => {
  const { navigate } = useNavigation();
  const categories = new Map(
    channels.map(({ categoryId, categoryName }) => [categoryId, categoryName]),
  );

  return [...categories].map(([categoryId, name]) => (
    <Section key={categoryId ?? "none"} title={name ?? strings.channels.title}>
      {channels
        .filter((channel) => channel.categoryId === categoryId)
        .map((channel) => (
          <Row
            key={channel.id}
            icon={iconOf(channel)}
            title={channel.name}
            label={describe(channel)}
            onPress={() => navigate("Chat", { groupId, channelId: channel.id })}
          >
            <ChannelFaces groupId={groupId} channelId={channel.id} />
            <CountDisc count={channel.unreadCount} />
          </Row>
        ))}
    </Section>
  ));
};

export default ChannelList;
