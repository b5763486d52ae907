import { api } from "../api";
import { socket } from "../socket/socket";
import { setProfile } from "./session";

socket.on("profile.updated", ({ profile }) => setProfile(profile));

// The next "ready" tries again.
socket.on("ready", () => api.get("/me").then(setProfile, () => {}));
