/** Whatever on screen failed to load for want of a server loads by itself once the server is back. */
import { queryClient } from "../queryClient";
import { socket } from "./socket";

const wasCutOff = ({ state: { error } }) =>
  Boolean(error) && !(error.status < 500);

socket.on("ready", () =>
  queryClient.refetchQueries(
    { type: "active", predicate: wasCutOff },
    { cancelRefetch: false },
  ),
);
