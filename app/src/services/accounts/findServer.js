import axios from "axios";
import { REQUEST_TIMEOUT } from "#protocol/limits";
import { strings } from "@/locales";

const ADDRESS = /^(https?:\/\/)?([\w.:[\]-]+)(?:[/?#]|$)/;

/** The server in what a person typed or pasted, such as "Chat.Example.org/" or a whole invite link. */
export function toServerUrl(typed) {
  const [, scheme = "https://", host] =
    ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  return host && scheme + host;
}

/** Resolves to the server's address once it has answered as one of ours. No token goes with the question. */
export async function findServer(typed) {
  const url = toServerUrl(typed);
  const health =
    url &&
    (await axios
      .get(`${url}/health`, { timeout: REQUEST_TIMEOUT })
      .catch(() => null));
  if (health?.data?.status !== "ok")
    throw new Error(strings.accounts.notAServer);
  return url;
}
