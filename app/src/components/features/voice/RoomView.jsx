import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import PageScroll from "@/components/layout/PageScroll";
import Notice from "@/components/ui/Notice";
import Section from "@/components/ui/Section";
import { useJoinObstacle } from "@/hooks/voice/useJoinObstacle";
import { useIsInRoom, useRoomPeople } from "@/hooks/voice/useRoom";
import { strings } from "@/locales";
import { space } from "@/theme/tokens";
import JoinButton from "./JoinButton";
import LampSwitch from "./LampSwitch";
import ParticipantGrid from "./ParticipantGrid";
import RoomControls from "./RoomControls";
import TalkLamp from "./TalkLamp";

const { voice } = strings;

/** The control pill, with a line of notes above it. */
const FOOT_HEIGHT = 125;

const EmptyRoom = ({ card }) => {
  const obstacle = useJoinObstacle(card);

  return (
    <PageScroll>
      <Notice
        icon="headset-outline"
        title={obstacle ? voice.room : voice.emptyTitle}
        help={obstacle ?? voice.emptyHelp}
      >
        <TalkLamp card={card} size="small" style={styles.lamp} />
        <JoinButton card={card} />
      </Notice>
      {!card.isClosed && (
        <Section>
          <LampSwitch card={card} />
        </Section>
      )}
    </PageScroll>
  );
};

/** A group's room, from inside or from its door. */
const RoomView = ({ card, onLeave }) => {
  const people = useRoomPeople(card.id);
  const isInside = useIsInRoom(card.id);
  const { bottom } = useSafeAreaInsets();
  if (!isInside && people.length === 0) return <EmptyRoom card={card} />;

  return (
    <>
      <ParticipantGrid
        card={card}
        people={people}
        footInset={bottom + FOOT_HEIGHT}
      />
      <View style={[styles.foot, { bottom: bottom + space.medium }]}>
        {isInside ? (
          <RoomControls isAlone={people.length === 1} onLeave={onLeave} />
        ) : (
          <JoinButton card={card} style={styles.join} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  lamp: { justifyContent: "center" },
  foot: {
    position: "absolute",
    left: space.small,
    right: space.small,
    alignItems: "center",
    gap: space.small,
    pointerEvents: "box-none",
  },
  join: { minWidth: 200, marginBottom: space.small },
});

export default RoomView;
