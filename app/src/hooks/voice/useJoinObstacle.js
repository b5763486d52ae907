import { can } from "#protocol/permissions";
import { strings } from "@/locales";
import { useConnectionStatus } from "../useConnectionStatus";

/** Why a group's room cannot be joined right now, in words; undefined when it can. */
export function useJoinObstacle(card) {
  const status = useConnectionStatus();
  return strings.voice.cannotJoin[can("voice.join", card) ? status : "closed"];
}
