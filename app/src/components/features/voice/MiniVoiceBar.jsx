import { useRoute } from "@react-navigation/native";
import { onDemand } from "@/components/ui/onDemand";
import { useVisit } from "@/hooks/voice/useRoom";

const VisitRow = onDemand(() => import("./VisitRow"), { isQuiet: true });

/** Keeps my room within reach, under the header of every screen but its own. */
const MiniVoiceBar = () => {
  const groupId = useVisit((visit) => visit.groupId);
  const { name, params } = useRoute();
  const isInView = name === "VoiceRoom" && params.groupId === groupId;

  return groupId && !isInView ? <VisitRow groupId={groupId} /> : null;
};

export default MiniVoiceBar;
