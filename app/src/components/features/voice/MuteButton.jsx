import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import PermissionDialog from "@/components/features/media/PermissionDialog";
import ActionButton from "@/components/ui/ActionButton";
import RoundButton from "@/components/ui/RoundButton";
import { useVisit, useVoiceChoice } from "@/hooks/voice/useRoom";
import { strings } from "@/locales";
import { holdTalk, setMuted } from "@/services/voice/visit";
import { isSilenced, voiceStore } from "@/store/voice";

const { voice } = strings;

const dismissProblem = () => voiceStore.setState({ microphoneProblem: null });

const stopTalking = () => holdTalk(false);

const Toggle = ({ fill }) => {
  const muted = useVisit(isSilenced);
  const isLent = useVisit(
    (visit) => visit.holdCount > 0 || visit.isInterrupted,
  );

  return (
    <RoundButton
      icon={muted ? "mic-off-outline" : "mic-outline"}
      label={muted ? voice.unmute : voice.mute}
      fill={muted ? "danger" : fill}
      tone={muted ? "onDanger" : "text"}
      disabled={isLent}
      onPress={() => setMuted(!muted)}
    />
  );
};

const TalkKey = ({ hasWords }) => {
  const isHeld = useVisit(({ isTalkHeld }) => isTalkHeld);
  // A key that goes away, or loses the focus, is never told of its release.
  useEffect(() => stopTalking, []);

  const key = {
    icon: isHeld ? "mic" : "mic-outline",
    label: voice.holdToTalk,
    "aria-pressed": isHeld,
    onPressIn: () => holdTalk(true),
    onPressOut: stopTalking,
    onBlur: stopTalking,
    // Taking the long press keeps a touch browser from opening its own menu instead.
    onLongPress() {},
    // A screen reader cannot hold, so its tap latches.
    accessibilityActions: [{ name: "activate" }],
    onAccessibilityAction: () => holdTalk(!isHeld),
  };

  return hasWords ? (
    <ActionButton
      title={voice.holdToTalk}
      kind={isHeld ? "primary" : "secondary"}
      style={{ flexShrink: 1 }}
      {...key}
    />
  ) : (
    <RoundButton
      fill={isHeld ? "accent" : "inset"}
      tone={isHeld ? "onAccent" : "text"}
      {...key}
    />
  );
};

/** Mutes and unmutes or, with push to talk, is held. It explains a denied microphone. */
const MuteButton = ({ fill, hasWords }) => {
  const isPushToTalk = useVoiceChoice((choices) => choices.isPushToTalk);
  const isDenied = useVisit((visit) => visit.microphoneProblem === "denied");
  const isFocused = useIsFocused();

  return (
    <>
      {isPushToTalk ? <TalkKey hasWords={hasWords} /> : <Toggle fill={fill} />}
      {isDenied && isFocused && (
        <PermissionDialog need="microphone" onClose={dismissProblem} />
      )}
    </>
  );
};

export default MuteButton;
