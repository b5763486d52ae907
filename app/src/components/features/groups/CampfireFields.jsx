import { useController } from "react-hook-form";
import { CAMPFIRE_MAX_LIFE, CAMPFIRE_MIN_LIFE, DAY } from "#protocol/limits";
import { can } from "#protocol/permissions";
import DateTimeField from "@/components/ui/DateTimeField";
import Section from "@/components/ui/Section";
import Tile from "@/components/ui/Tile";
import ToggleRow from "@/components/ui/ToggleRow";
import { strings } from "@/locales";
import { formatDateTime } from "@/locales/dates";
import { serverNow } from "@/store/connection";

const USUAL_LIFE = 3 * DAY;
const words = strings.groups.campfire;

/** A new group may become a campfire. An existing campfire's owner may move its end later. */
const CampfireFields = ({ control, initial }) => {
  const { field: toggle } = useController({ control, name: "isCampfire" });
  const { field: end, fieldState } = useController({ control, name: "endsAt" });
  const isNew = !initial.id;
  if (!isNew && !(initial.isCampfire && can("group.extend", initial)))
    return null;

  const start = isNew ? serverNow() : Date.parse(initial.createdAt);
  const latest = new Date(start + CAMPFIRE_MAX_LIFE);
  const setEnd = (date) => end.onChange(date.toISOString());

  const handleToggle = (isCampfire) => {
    toggle.onChange(isCampfire);
    if (!end.value)
      setEnd(new Date(new Date(start + USUAL_LIFE).setMinutes(0, 0, 0)));
  };

  return (
    <Section note={!isNew && words.extendHelp(formatDateTime(latest))} isBare>
      {isNew && (
        <Tile>
          <ToggleRow
            icon="flame-outline"
            title={words.title}
            detail={words.help}
            value={toggle.value}
            onChange={handleToggle}
          />
        </Tile>
      )}
      {toggle.value && (
        <DateTimeField
          label={words.endsAt}
          value={new Date(end.value)}
          minimumDate={
            new Date(isNew ? start + CAMPFIRE_MIN_LIFE : initial.endsAt)
          }
          maximumDate={latest}
          error={fieldState.error?.message}
          onChange={setEnd}
        />
      )}
    </Section>
  );
};

export default CampfireFields;
