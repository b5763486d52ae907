import { onDemand } from "@/components/ui/onDemand";

export default {
  Chat: {
    path: "g/:groupId/c/:channelId",
    component: onDemand(() => import("@/screens/ChatScreen")),
  },
  GroupEmoji: {
    path: "g/:groupId/emoji",
    component: onDemand(() => import("@/screens/GroupEmojiScreen")),
  },
};
