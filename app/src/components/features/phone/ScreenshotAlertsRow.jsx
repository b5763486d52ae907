import ToggleRow from "@/components/ui/ToggleRow";
import {
  useSaveSettings,
  useSettings,
} from "@/hooks/notifications/useSettings";
import { strings } from "@/locales";
import { canDetectScreenshots } from "@/services/phone/screenCapture";

/** Hidden on a device that cannot detect screenshots. */
const ScreenshotAlertsRow = () => {
  const { data: settings } = useSettings();
  const save = useSaveSettings();
  if (!canDetectScreenshots()) return null;

  return (
    <ToggleRow
      icon="scan-outline"
      title={strings.phone.screenshotAlerts}
      detail={strings.phone.screenshotAlertsHelp}
      value={Boolean(settings?.screenshotAlerts)}
      disabled={!settings}
      onChange={(screenshotAlerts) => save.mutate({ screenshotAlerts })}
    />
  );
};

export default ScreenshotAlertsRow;
