import { useMutation } from "@tanstack/react-query";
import ToggleRow from "@/components/ui/ToggleRow";
import { useJoinObstacle } from "@/hooks/voice/useJoinObstacle";
import { useMyLampEnd } from "@/hooks/voice/useLamps";
import { strings } from "@/locales";
import { formatTime } from "@/locales/format";
import { haptics } from "@/services/device/haptics";
import { setMyLamp } from "@/services/voice/lamps";

const { voice } = strings;

/** Lights my "Up for talking" lamp, or puts it out. */
const LampSwitch = ({ card }) => {
  const endsAt = useMyLampEnd(card.id);
  const obstacle = useJoinObstacle(card);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (isLit) => setMyLamp(card.id, isLit),
    onMutate: haptics.tick,
  });

  return (
    <ToggleRow
      icon={endsAt ? "bulb" : "bulb-outline"}
      title={voice.upForTalking}
      detail={endsAt ? voice.lampUntil(formatTime(endsAt)) : voice.lampHelp}
      value={isPending ? variables : Boolean(endsAt)}
      disabled={Boolean(obstacle)}
      onChange={mutate}
    />
  );
};

export default LampSwitch;
