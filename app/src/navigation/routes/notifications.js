import { onDemand } from "@/components/ui/onDemand";

export default {
  Notifications: {
    path: "bell",
    component: onDemand(() => import("@/screens/NotificationsScreen")),
  },
  NotificationSettings: {
    path: "settings/notifications",
    component: onDemand(() => import("@/screens/NotificationSettingsScreen")),
  },
  // The path is the one that expo-sharing opens.
  Share: {
    path: "expo-sharing",
    component: onDemand(() => import("@/screens/ShareScreen")),
  },
  // It has a pass of its own in place of a sign-in.
  Bubble: {
    path: "b/:channelId",
    isPublic: true,
    component: onDemand(() => import("@/screens/BubbleScreen")),
  },
};
