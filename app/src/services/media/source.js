import { sessionStore } from "@/store/session";
import { authHeaders, usesCookie } from "../accounts/credentials";

/** What an image or a player needs to open a URL. Only paths on our own server are given the token. */
export function mediaSource(url) {
  if (!url.startsWith("/")) return { uri: url };
  const uri = sessionStore.getState().serverUrl + url;
  return usesCookie ? { uri } : { uri, headers: authHeaders() };
}
