import { useState } from "react";
import FormDialog from "@/components/layout/FormDialog";
import DateTimeField from "@/components/ui/DateTimeField";
import { useSaveSettings } from "@/hooks/notifications/useSettings";
import { strings } from "@/locales";
import { toClockTime, toDate } from "@/services/notifications/clockTime";
import { deviceTimeZone } from "@/services/notifications/settings";

const words = strings.notifications;

const QuietHoursDialog = ({ quietHours, onClose }) => {
  const save = useSaveSettings({ isQuiet: true });
  const [hours, setHours] = useState(quietHours);

  const field = (name, label) => (
    <DateTimeField
      mode="time"
      label={label}
      value={toDate(hours[name])}
      onChange={(date) => setHours({ ...hours, [name]: toClockTime(date) })}
    />
  );
  const submit = () =>
    save.mutate(
      { quietHours: { ...hours, timeZone: deviceTimeZone() } },
      { onSuccess: onClose },
    );

  return (
    <FormDialog
      title={words.quietHours}
      action={strings.common.save}
      mutation={save}
      onSubmit={submit}
      onClose={onClose}
    >
      {field("start", words.quietStart)}
      {field("end", words.quietEnd)}
    </FormDialog>
  );
};

export default QuietHoursDialog;
