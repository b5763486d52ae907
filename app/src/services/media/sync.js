import { whileSignedIn } from "../lifecycle";
import { socket } from "../socket/socket";
import { forgetCachedPictures } from "./device";
import { refreshGallery } from "./gallery";

function followMessage({ message: { channelId, attachments, deletedAt } }) {
  if (attachments?.length > 0 || deletedAt) refreshGallery(channelId);
}

socket.on("message.new", followMessage);
socket.on("message.updated", followMessage);
socket.on("ready", () => refreshGallery());

whileSignedIn({ stop: forgetCachedPictures });
