import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import Glyph from "@/components/ui/Glyph";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import ToggleRow from "@/components/ui/ToggleRow";
import { strings } from "@/locales";
import { setStayConnected } from "@/services/phone/stayConnected";
import { mayNotify, notificationsStore } from "@/store/notifications";
import { stayConnectedStore } from "@/store/phone";

/** Settings' part about notifications. */
const NotificationsSection = () => {
  const { navigate } = useNavigation();
  const isAllowed = useStore(notificationsStore, mayNotify);
  const { isWanted } = useStore(stayConnectedStore);

  return (
    <Section title={strings.notifications.title}>
      <Row
        icon="notifications-outline"
        title={strings.notifications.settings}
        detail={strings.notifications.settingsHelp}
        onPress={() => navigate("NotificationSettings")}
      >
        <Glyph name="chevron-forward" tone="muted" />
      </Row>
      {setStayConnected && isAllowed && (
        <ToggleRow
          icon="flash-outline"
          title={strings.phone.stayConnected}
          detail={strings.phone.stayConnectedHelp}
          value={isWanted}
          onChange={setStayConnected}
        />
      )}
    </Section>
  );
};

export default NotificationsSection;
