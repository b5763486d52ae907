import { TextInputWrapper } from "expo-paste-input";
import { addToTray } from "@/services/media/tray";

/** Around the composer's input: takes the GIFs, stickers and pictures that a keyboard or a paste puts in. */
const PasteTarget = ({ channelId, ...props }) => {
  const attach = ({ type, uris }) =>
    type === "images" &&
    addToTray(
      channelId,
      uris.map((uri) => ({ uri })),
    );

  return <TextInputWrapper onPaste={attach} {...props} />;
};

export default PasteTarget;
