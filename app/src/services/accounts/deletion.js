import { api } from "../api";
import { socket } from "../socket/socket";
import { clearDevice } from "./session";

export async function deleteAccount({ withContent }) {
  // Otherwise the server's closing of the socket would be taken for a refusal.
  socket.stop();
  try {
    await api.delete("/me", { params: { withContent } });
  } catch (error) {
    socket.start();
    throw error;
  }
  await clearDevice();
}
