import { View } from "react-native";
import { LEVELS } from "#protocol/notifications";
import Dialog from "@/components/layout/Dialog";
import Glyph from "@/components/ui/Glyph";
import Row from "@/components/ui/Row";
import { useSaveLevel } from "@/hooks/notifications/useSettings";
import { strings } from "@/locales";

const words = strings.notifications;

const ChannelLevelDialog = ({ channel, level: chosen, onClose }) => {
  const save = useSaveLevel();
  const title = `#${channel.name}`;

  const choose = (level) => {
    save.mutate({ groupId: channel.groupId, channelId: channel.id, level });
    onClose();
  };

  return (
    <Dialog title={title} isFlush onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {[null, ...LEVELS].map((level) => (
          <Row
            key={level}
            role="radio"
            aria-checked={level === chosen}
            title={words.levels[level] ?? words.sameAsGroup}
            detail={words.levelHelp[level]}
            onPress={() => choose(level)}
          >
            {level === chosen && <Glyph name="checkmark" tone="link" />}
          </Row>
        ))}
      </View>
    </Dialog>
  );
};

export default ChannelLevelDialog;
