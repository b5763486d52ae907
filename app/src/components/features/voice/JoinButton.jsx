import ActionButton from "@/components/ui/ActionButton";
import { useJoinObstacle } from "@/hooks/voice/useJoinObstacle";
import { useVisit } from "@/hooks/voice/useRoom";
import { strings } from "@/locales";
import { joinRoom } from "@/services/voice/visit";

const JoinButton = ({ card, onJoin, style }) => {
  const isElsewhere = useVisit(({ groupId }) => groupId !== null);
  const obstacle = useJoinObstacle(card);

  const join = () => {
    joinRoom(card.id);
    onJoin?.();
  };

  return (
    <ActionButton
      title={isElsewhere ? strings.voice.moveHere : strings.voice.join}
      label={isElsewhere ? strings.voice.moveHere : strings.voice.joinRoom}
      disabled={Boolean(obstacle)}
      style={style}
      onPress={join}
    />
  );
};

export default JoinButton;
