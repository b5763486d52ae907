import { memo } from "react";
import { StyleSheet } from "react-native";
import CardPresence from "@/components/features/presence/CardPresence";
import Label from "@/components/ui/Label";
import Touchable from "@/components/ui/Touchable";
import { usePlaceColors } from "@/context/theme";
import { useOpenPlace } from "@/hooks/groups/useOpenPlace";
import {
  useFaces,
  useHereCount,
  useVoiceCount,
} from "@/hooks/presence/usePresence";
import { strings } from "@/locales";
import { radius } from "@/theme/tokens";
import WideCard from "./WideCard";

/** A place that has people in it, with room to say who they are. */
const LitPlace = ({ card }) => {
  const openPlace = useOpenPlace();
  const { ink } = usePlaceColors(card);
  const hereCount = useHereCount(card.id);
  const voiceCount = useVoiceCount(card.id);
  const faces = useFaces(card.id);
  const who = hereCount > 0 && strings.presence.who(faces, hereCount);

  return (
    <Touchable
      label={strings.home.walkInto(
        card.name,
        who || strings.presence.inVoice(voiceCount),
      )}
      onPress={() => openPlace(card.id)}
      style={styles.card}
    >
      <WideCard group={card}>
        {who && <Label color={ink}>{who}</Label>}
        <CardPresence
          card={card}
          hereCount={hereCount}
          voiceCount={voiceCount}
        />
      </WideCard>
    </Touchable>
  );
};

const styles = StyleSheet.create({ card: { borderRadius: radius.card } });

export default memo(LitPlace);
