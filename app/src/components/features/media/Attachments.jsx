import { picturesOf } from "@/services/media/albums";
import Album from "./Album";

/** Everything attached to a stored or queued message. */
const Attachments = ({ message, onLongPress }) =>
  picturesOf(message).length > 0 && (
    <Album message={message} onLongPress={onLongPress} />
  );

export default Attachments;
