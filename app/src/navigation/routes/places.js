import { onDemand } from "@/components/ui/onDemand";

export default {
  NewGroup: {
    path: "new",
    component: onDemand(() => import("@/screens/NewGroupScreen")),
  },
  Group: {
    path: "g/:groupId",
    component: onDemand(() => import("@/screens/GroupScreen")),
  },
  EditGroup: {
    path: "g/:groupId/edit",
    component: onDemand(() => import("@/screens/EditGroupScreen")),
  },
  Explore: {
    path: "discover",
    component: onDemand(() => import("@/screens/ExploreScreen")),
  },
  Invite: {
    path: "i/:code",
    isPublic: true,
    component: onDemand(() => import("@/screens/InviteScreen")),
  },
  Settings: {
    path: "settings",
    component: onDemand(() => import("@/screens/SettingsScreen")),
  },
};
