import { can } from "#protocol/permissions";
import Dialog from "@/components/layout/Dialog";
import Label from "@/components/ui/Label";
import RoundButton from "@/components/ui/RoundButton";
import Row from "@/components/ui/Row";
import { useIsBlocked } from "@/hooks/accounts/useBlocks";
import { useParticipant, useVoiceChoice } from "@/hooks/voice/useRoom";
import { strings } from "@/locales";
import { moderate } from "@/services/voice/visit";
import { voiceChoicesStore } from "@/store/voice";

const { voice } = strings;
const VOLUME_STEP = 0.25;
const MAX_VOLUME = 2;

const VolumeRow = ({ userId }) => {
  const volume = useVoiceChoice(({ volumes }) => volumes[userId] ?? 1);
  const changeBy = (step) => () =>
    voiceChoicesStore.setState(({ volumes }) => ({
      volumes: { ...volumes, [userId]: volume + step },
    }));

  return (
    <Row title={voice.volume} detail={voice.volumeHelp}>
      <RoundButton
        icon="remove"
        fill="inset"
        label={voice.quieter}
        disabled={volume === 0}
        onPress={changeBy(-VOLUME_STEP)}
      />
      <Label
        role="status"
        weight="semibold"
        isCentered
        style={{ minWidth: 48 }}
      >
        {voice.percent(volume)}
      </Label>
      <RoundButton
        icon="add"
        fill="inset"
        label={voice.louder}
        disabled={volume === MAX_VOLUME}
        onPress={changeBy(VOLUME_STEP)}
      />
    </Row>
  );
};

/** Someone's volume for me and, for an admin, their place in the room. */
const ParticipantDialog = ({ card, person, onClose }) => {
  const muted = useParticipant(card.id, person.id)?.muted;
  const isBlocked = useIsBlocked(person.id);
  const mayModerate = can("voice.moderate", {
    ...card,
    targetRole: person.role,
  });

  const order = (action) => () => {
    moderate(card.id, person.id, action);
    onClose();
  };

  return (
    <Dialog title={person.displayName} isFlush onClose={onClose}>
      {isBlocked ? (
        <Row icon="ban-outline" title={voice.blockedHelp} />
      ) : (
        <VolumeRow userId={person.id} />
      )}
      {mayModerate && !muted && (
        <Row
          icon="mic-off-outline"
          title={voice.muteForAll}
          detail={voice.muteForAllHelp}
          onPress={order("mute")}
        />
      )}
      {mayModerate && (
        <Row
          icon="exit-outline"
          title={voice.remove}
          isDanger
          onPress={order("remove")}
        />
      )}
    </Dialog>
  );
};

export default ParticipantDialog;
