/** The one place where socket events become cache and store updates: a file of listeners per area. */
import "./socket/network";
import "./accounts/sync";
import "./groups/sync";
import "./messages/sync";
import "./presence/sync";
import "./media/sync";
import "./voice/sync";
import "./voiceNotes/sync";
import "./phone/sync";
import "./notifications/sync";
import "./socket/recovery";
