import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useHeaderInset } from "@/context/page";
import { myId } from "@/store/session";
import { space } from "@/theme/tokens";
import { fitTiles } from "./fitTiles";
import ParticipantDialog from "./ParticipantDialog";
import ParticipantTile from "./ParticipantTile";
import VoiceSettingsDialog from "./VoiceSettingsDialog";

const gap = space.small;

/** Everyone in a room, in order of arrival, so that no tile moves under a finger. */
const ParticipantGrid = ({ card, people, footInset }) => {
  const [frame, setFrame] = useState(null);
  const [chosenId, setChosenId] = useState(null);
  const headerInset = useHeaderInset();

  const chosen = people.find(({ id }) => id === chosenId);
  const close = () => setChosenId(null);
  if (chosenId && !chosen) close();
  const tile =
    frame &&
    fitTiles(people.length, {
      width: frame.width - 2 * gap,
      height: frame.height - headerInset - footInset,
      gap,
    });

  return (
    <ScrollView
      testID="participant-grid"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[
        styles.content,
        { paddingTop: headerInset, paddingBottom: footInset },
      ]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setFrame(layout)
      }
    >
      <View style={styles.tiles}>
        {tile &&
          people.map((person) => (
            <ParticipantTile
              key={person.id}
              groupId={card.id}
              person={person}
              onPress={setChosenId}
              {...tile}
            />
          ))}
      </View>
      {chosen?.id === myId() && <VoiceSettingsDialog onClose={close} />}
      {chosen && chosen.id !== myId() && (
        <ParticipantDialog card={card} person={chosen} onClose={close} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: gap },
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap,
  },
});

export default ParticipantGrid;
