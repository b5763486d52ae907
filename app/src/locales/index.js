/** Every word that the app shows. English is the only language so far. */
import accounts from "./en/accounts";
import common from "./en/common";
import groups from "./en/groups";
import home from "./en/home";
import messages from "./en/messages";

export const strings = { accounts, common, groups, home, messages };
