import Dialog from "@/components/layout/Dialog";
import RadioRows from "@/components/ui/RadioRows";
import { useSaveLevel } from "@/hooks/notifications/useSettings";
import { strings } from "@/locales";

const words = strings.notifications;
const OPTIONS = { group: words.sameAsGroup, ...words.levelHelp };

/** `level` is missing while the channel follows its group. */
const ChannelLevelDialog = ({ channel, level = "group", onClose }) => {
  const save = useSaveLevel();

  const choose = (choice) => {
    save.mutate({
      groupId: channel.groupId,
      channelId: channel.id,
      level: choice === "group" ? null : choice,
    });
    onClose();
  };

  return (
    <Dialog title={`#${channel.name}`} onClose={onClose}>
      <RadioRows
        label={words.wholeGroup}
        options={OPTIONS}
        value={level}
        onChange={choose}
      />
    </Dialog>
  );
};

export default ChannelLevelDialog;
