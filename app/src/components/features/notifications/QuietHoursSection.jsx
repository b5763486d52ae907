import { useState } from "react";
import Glyph from "@/components/ui/Glyph";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import ToggleRow from "@/components/ui/ToggleRow";
import { useSaveSettings } from "@/hooks/notifications/useSettings";
import { strings } from "@/locales";
import { toDate } from "@/services/notifications/clockTime";
import { deviceTimeZone } from "@/services/notifications/settings";
import QuietHoursDialog from "./QuietHoursDialog";

const words = strings.notifications;
const NIGHT = { start: "22:00", end: "07:00" };

const QuietHoursSection = ({ quietHours }) => {
  const save = useSaveSettings();
  const [isEditing, setIsEditing] = useState(false);

  const turn = (isOn) =>
    save.mutate({
      quietHours: isOn ? { ...NIGHT, timeZone: deviceTimeZone() } : null,
    });

  return (
    <Section title={words.everywhere} note={words.quietHoursHelp}>
      <ToggleRow
        icon="moon-outline"
        title={words.quietHours}
        detail={words.quietHoursDetail}
        value={Boolean(quietHours)}
        onChange={turn}
      />
      {quietHours && (
        <Row
          icon="time-outline"
          title={words.quietSpan(
            toDate(quietHours.start),
            toDate(quietHours.end),
          )}
          detail={words.quietZone(quietHours.timeZone)}
          onPress={() => setIsEditing(true)}
        >
          <Glyph name="chevron-forward" tone="muted" />
        </Row>
      )}
      {quietHours && isEditing && (
        <QuietHoursDialog
          quietHours={quietHours}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
};

export default QuietHoursSection;
