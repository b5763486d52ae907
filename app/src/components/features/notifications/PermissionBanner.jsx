import { useStore } from "zustand";
import ActionButton from "@/components/ui/ActionButton";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";
import { openSystemSettings } from "@/services/notifications/permission";
import { requestPermission } from "@/services/notifications/permissionWatch";
import { notificationsStore } from "@/store/notifications";
import StayConnectedOffer from "./StayConnectedOffer";

const words = strings.notifications;

const REMEDIES = {
  askable: { title: words.turnOn, onPress: requestPermission },
  blocked: openSystemSettings
    ? { title: words.openSettings, onPress: openSystemSettings }
    : { help: words.blockedInBrowser },
  unsupported: { help: words.unsupported },
};

/** Shown while this device may not notify, or only late, with the way to mend that. */
const PermissionBanner = () => {
  const { permission } = useStore(notificationsStore);
  if (permission === "granted") return <StayConnectedOffer />;
  const remedy = REMEDIES[permission];
  if (!remedy) return null;
  const { title, onPress, help = words.bannerHelp } = remedy;

  return (
    <Section>
      <Row title={words.bannerTitle} detail={help}>
        {onPress && <ActionButton title={title} onPress={() => onPress()} />}
      </Row>
    </Section>
  );
};

export default PermissionBanner;
