import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import ActionButton from "@/components/ui/ActionButton";
import { strings } from "@/locales";

const ArchivedLink = ({ count }) => {
  const { navigate } = useNavigation();

  return (
    <ActionButton
      kind="quiet"
      icon="archive-outline"
      title={strings.home.archivedLink(count)}
      onPress={() => navigate("Archived", undefined, { pop: true })}
      style={styles.link}
    />
  );
};

const styles = StyleSheet.create({ link: { alignSelf: "center" } });

export default ArchivedLink;
