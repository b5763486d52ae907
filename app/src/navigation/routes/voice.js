import { onDemand } from "@/components/ui/onDemand";

export default {
  VoiceRoom: {
    path: "g/:groupId/voice",
    component: onDemand(() => import("@/screens/VoiceRoomScreen")),
  },
};
