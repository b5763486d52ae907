import { StyleSheet, View } from "react-native";
import Glyph from "@/components/ui/Glyph";
import Label from "@/components/ui/Label";
import { usePlaceColors } from "@/context/theme";
import { useFaces } from "@/hooks/presence/usePresence";
import { strings } from "@/locales";
import { space } from "@/theme/tokens";
import FaceStack from "./FaceStack";
import HereBadge from "./HereBadge";

const HereRow = ({ groupId, count, ink }) => (
  <View style={styles.row}>
    <View style={styles.faces}>
      <FaceStack people={useFaces(groupId)} ring={ink} />
    </View>
    {count > 0 && <HereBadge count={count} />}
  </View>
);

/** The lines of a card that say who is in the group and in its voice room. An empty place says nothing. */
const CardPresence = ({ card, hereCount, voiceCount }) => {
  const { ink } = usePlaceColors(card);

  return (
    <>
      <HereRow groupId={card.id} count={hereCount} ink={ink} />
      {voiceCount > 0 && (
        <View style={styles.row}>
          <Glyph name="volume-medium-outline" size={15} color={ink} />
          <Label size="tiny" weight="semibold" color={ink}>
            {strings.presence.inVoice(voiceCount)}
          </Label>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.tiny },
  // A long count keeps its room, and covers the last face.
  faces: { flexShrink: 1 },
});

export default CardPresence;
