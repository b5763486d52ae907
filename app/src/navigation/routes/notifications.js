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
};
