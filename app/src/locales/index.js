/** Every word that the app shows. English is the only language so far. */
import accounts from "./en/accounts";
import channels from "./en/channels";
import common from "./en/common";
import groups from "./en/groups";
import home from "./en/home";
import media from "./en/media";
import messages from "./en/messages";
import notifications from "./en/notifications";
import phone from "./en/phone";
import presence from "./en/presence";
import signIn from "./en/signIn";
import support from "./en/support";
import voice from "./en/voice";
import voiceNotes from "./en/voiceNotes";

export const strings = {
  accounts,
  channels,
  common,
  groups,
  home,
  media,
  messages,
  notifications,
  phone,
  presence,
  signIn,
  support,
  voice,
  voiceNotes,
};
