import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import CountDisc from "@/components/ui/CountDisc";
import RoundButton from "@/components/ui/RoundButton";
import { useUnreadItemCount } from "@/hooks/notifications/useItems";
import { strings } from "@/locales";

/** Opens the Notifications list, and shows how much of it is unread. */
const BellButton = () => {
  const { navigate } = useNavigation();
  const unread = useUnreadItemCount();

  return (
    <View>
      <RoundButton
        icon="notifications-outline"
        label={strings.notifications.bell(unread)}
        onPress={() => navigate("Notifications", undefined, { pop: true })}
      />
      <CountDisc count={unread} style={styles.badge} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 3,
    end: 0,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    pointerEvents: "none",
  },
});

export default BellButton;
