import { useVisit } from "./useRoom";

function stateOf(visit) {
  if (visit.status !== "joined") return visit.status;
  if (visit.isInterrupted) return "interrupted";
  if (visit.holdCount > 0) return "recording";
  if (visit.microphoneProblem === "failed") return "microphoneFailed";
  if (visit.isTalkingUnheard) return "talkingUnheard";
  return visit.isLinkPoor ? "poorLink" : null;
}

/** The one thing most worth saying about my stay, as a key of `strings.voice.states`, or null. */
export const useVisitState = () => useVisit(stateOf);
