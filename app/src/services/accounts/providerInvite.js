import { navigationRef } from "../navigationRef";

/** Signing in from an invite's page takes its code along, for servers that let people in only by invite. */
export function inviteParams() {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return route?.name === "Invite" ? { invite: route.params.code } : {};
}
