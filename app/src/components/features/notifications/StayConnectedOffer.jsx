import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import ActionButton from "@/components/ui/ActionButton";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";
import { setStayConnected } from "@/services/phone/stayConnected";
import { stayConnectedStore } from "@/store/phone";
import { space } from "@/theme/tokens";

const words = strings.phone;

/** Android's prompt pushes depend on this choice, so it shows until it is answered. */
const StayConnectedOffer = () => {
  const { isWanted } = useStore(stayConnectedStore);
  if (isWanted !== null) return null;

  return (
    <Section>
      <Row
        icon="flash-outline"
        title={words.stayConnectedOffer}
        detail={words.stayConnectedOfferHelp}
      />
      <View style={styles.answers}>
        <ActionButton
          kind="quiet"
          title={words.notNow}
          onPress={() => setStayConnected(false)}
        />
        <ActionButton
          title={words.stayConnected}
          onPress={() => setStayConnected(true)}
        />
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  answers: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    padding: space.small,
    paddingTop: 0,
  },
});

export default StayConnectedOffer;
