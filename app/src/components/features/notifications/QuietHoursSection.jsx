import Section from "@/components/ui/Section";
import ToggleRow from "@/components/ui/ToggleRow";
import { useSaveSettings } from "@/hooks/notifications/useSettings";
import { strings } from "@/locales";
import { deviceTimeZone } from "@/services/notifications/settings";

const words = strings.notifications;
const NIGHT = { start: "22:00", end: "07:00" };

const QuietHoursSection = ({ quietHours }) => {
  const { mutate } = useSaveSettings();
  const save = (hours) =>
    mutate({ quietHours: hours && { ...hours, timeZone: deviceTimeZone() } });

  return (
    <Section title={words.quietHours} note={words.quietHoursHelp}>
      <ToggleRow
        icon="moon-outline"
        title={words.quietHours}
        detail={
          quietHours
            ? words.quietHoursOn(quietHours.timeZone)
            : words.quietHoursOff
        }
        value={Boolean(quietHours)}
        onChange={(isOn) => save(isOn ? NIGHT : null)}
      />
    </Section>
  );
};

export default QuietHoursSection;
