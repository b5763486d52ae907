import { onDemand } from "@/components/ui/onDemand";

const screen = (path, importScreen) => ({
  path,
  component: onDemand(importScreen),
});

export default {
  NewGroup: screen("new", () => import("@/screens/NewGroupScreen")),
  Explore: screen("discover", () => import("@/screens/ExploreScreen")),
  Invite: {
    ...screen("i/:code", () => import("@/screens/InviteScreen")),
    isPublic: true,
  },

  Group: screen("g/:groupId", () => import("@/screens/GroupScreen")),
  GroupInfo: screen(
    "g/:groupId/info",
    () => import("@/screens/GroupInfoScreen"),
  ),
  EditGroup: screen(
    "g/:groupId/edit",
    () => import("@/screens/EditGroupScreen"),
  ),
  Members: screen(
    "g/:groupId/members",
    () => import("@/screens/MembersScreen"),
  ),
  Heir: screen("g/:groupId/heir/:step", () => import("@/screens/HeirScreen")),
  Bans: screen("g/:groupId/bans", () => import("@/screens/BansScreen")),
  Channels: screen(
    "g/:groupId/channels",
    () => import("@/screens/ChannelsScreen"),
  ),

  Settings: screen("settings", () => import("@/screens/SettingsScreen")),
  Blocked: screen("settings/blocked", () => import("@/screens/BlockedScreen")),
  DeleteAccount: screen(
    "settings/delete",
    () => import("@/screens/DeleteAccountScreen"),
  ),

  Support: screen("support", () => import("@/screens/SupportScreen")),
  NewTicket: screen("support/new", () => import("@/screens/NewTicketScreen")),
  Ticket: screen("support/t/:ticketId", () => import("@/screens/TicketScreen")),
};
