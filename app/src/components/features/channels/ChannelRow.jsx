import { useNavigation } from "@react-navigation/native";
import ChannelFaces from "@/components/features/presence/ChannelFaces";
import CountDisc from "@/components/ui/CountDisc";
import Row from "@/components/ui/Row";
import { useChannelPresence } from "@/hooks/presence/usePresence";
import { strings } from "@/locales";
import { iconOf } from "./iconOf";

const ChannelRow = ({ channel }) => {
  const { id: channelId, groupId, name, isPrivate, unreadCount } = channel;
  const { navigate } = useNavigation();
  const { count: hereCount } = useChannelPresence(groupId, channelId);
  const facts = [
    name,
    isPrivate && strings.channels.isPrivate,
    unreadCount > 0 && strings.home.unread(unreadCount),
    hereCount > 0 && strings.presence.here(hereCount),
  ];

  return (
    <Row
      icon={iconOf(channel)}
      title={name}
      label={facts.filter(Boolean).join(", ")}
      onPress={() => navigate("Chat", { groupId, channelId })}
    >
      <ChannelFaces groupId={groupId} channelId={channelId} />
      <CountDisc count={unreadCount} />
    </Row>
  );
};

export default ChannelRow;
