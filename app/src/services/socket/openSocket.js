import { authHeaders } from "../accounts/credentials";

/** React Native takes the handshake's headers as a third argument; browsers ignore it and send the cookie. */
export function openSocket(serverUrl) {
  const socket = new WebSocket(
    `${serverUrl.replace(/^http/, "ws")}/socket`,
    undefined,
    { headers: authHeaders() },
  );
  socket.binaryType = "arraybuffer";
  return socket;
}
