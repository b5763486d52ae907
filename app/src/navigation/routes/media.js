import { onDemand } from "@/components/ui/onDemand";

export default {
  MediaGrid: {
    path: "g/:groupId/c/:channelId/media",
    component: onDemand(() => import("@/screens/MediaGridScreen")),
  },
  Viewer: {
    path: "g/:groupId/c/:channelId/media/:mediaId",
    component: onDemand(() => import("@/screens/ViewerScreen")),
    // The screen beneath shows through as a picture is pulled down.
    options: {
      presentation: "transparentModal",
      animation: "none",
      cardOverlayEnabled: false,
      cardStyle: { flex: 1, backgroundColor: "transparent" },
    },
  },
};
