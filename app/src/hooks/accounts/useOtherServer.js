import { toServerUrl } from "@/services/accounts/findServer";
import { canChangeServer } from "@/services/accounts/serverAddress";
import { useSession } from "./useSession";

/** The server that a link names, when it is not the one in use. */
export function useOtherServer(address) {
  const current = useSession(({ serverUrl }) => serverUrl);
  const named = canChangeServer && address && toServerUrl(address);
  return named && named !== current ? named : null;
}
