import { useState } from "react";
import { levelOf } from "#protocol/notifications";
import Choice from "@/components/ui/Choice";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import { useSaveLevel } from "@/hooks/notifications/useSettings";
import { strings } from "@/locales";
import ChannelLevelDialog from "./ChannelLevelDialog";

const words = strings.notifications;

/** My level for one group, and for each of its channels. */
const GroupLevels = ({ card, levels }) => {
  const { id: groupId, memberCount } = card;
  const save = useSaveLevel();
  const [channel, setChannel] = useState(null);
  const groupLevel = levelOf(levels, { groupId, memberCount });

  return (
    <>
      <Section
        title={words.wholeGroup}
        note={words.levelHelp[groupLevel]}
        isBare
      >
        <Choice
          label={words.wholeGroup}
          options={words.levels}
          value={groupLevel}
          onChange={(level) => save.mutate({ groupId, level })}
        />
      </Section>
      <Section title={words.channels} note={words.channelsHelp}>
        {card.channels.map((one) => (
          <Row
            key={one.id}
            icon={one.isPrivate ? "lock-closed-outline" : "chatbubble-outline"}
            title={`#${one.name}`}
            detail={words.levelHelp[levels[one.id]] ?? words.sameAsGroup}
            onPress={() => setChannel(one)}
          />
        ))}
      </Section>
      {channel && (
        <ChannelLevelDialog
          channel={channel}
          level={levels[channel.id]}
          onClose={() => setChannel(null)}
        />
      )}
    </>
  );
};

export default GroupLevels;
