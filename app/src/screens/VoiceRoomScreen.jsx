import WithCard from "@/components/features/groups/WithCard";
import RoomView from "@/components/features/voice/RoomView";
import Page from "@/components/layout/Page";
import { useRoomPeople } from "@/hooks/voice/useRoom";
import { strings } from "@/locales";

const { voice } = strings;

const VoiceRoomScreen = ({ navigation, route: { params } }) => {
  const { length: count } = useRoomPeople(params.groupId);
  const up = ["Group", params];

  return (
    <WithCard groupId={params.groupId}>
      {(card) => (
        <Page
          place={card}
          title={voice.room}
          subtitle={
            count > 0 ? `${card.name} · ${voice.inVoice(count)}` : card.name
          }
          up={up}
        >
          <RoomView card={card} onLeave={() => navigation.popTo(...up)} />
        </Page>
      )}
    </WithCard>
  );
};

export default VoiceRoomScreen;
