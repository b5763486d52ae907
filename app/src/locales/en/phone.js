import { counted, formatTime } from "../format";

export default {
  lock: "Lock with biometrics",
  lockHelp:
    "Asks at launch and after a minute away. Notifications, the widget and share shortcuts then show no content.",
  lockUnavailable:
    "No fingerprint or face is set up on this phone. Add one in its settings to use the lock.",
  lockNotOnWeb: "A browser cannot lock the app. Use the phone app for this.",
  lockedTitle: "Group Chat is locked",
  lockedHelp: "Unlock it with your fingerprint, face or screen lock.",
  unlock: "Unlock",
  unlockPrompt: "Unlock Group Chat",
  notUnlocked: "That did not unlock it. Try again.",
  screenshotAlerts: "Screenshot alerts",
  screenshotAlertsHelp:
    "Notify me when someone takes a screenshot of a chat. The chat itself always shows it.",

  stayConnected: "Stay connected",
  stayConnectedHelp:
    "Get messages at once while the app is closed. Otherwise they can be 15 minutes late, or more.",
  stayConnectedOffer: "Get messages at once",
  stayConnectedOfferHelp:
    "While the app is closed they can be 15 minutes late, or more. Staying connected uses some battery.",
  notNow: "Not now",
  connected: "Connected, to bring you messages at once",

  shareTitle: "Share to a chat",
  shareSummary: ({ text, files }) =>
    [files.length > 0 && counted(files.length, "file"), text]
      .filter(Boolean)
      .join(" · "),
  shareHelp: "You can look it over before it is sent.",
  shareGone: "You can no longer write in that chat. Choose another.",
  nothingSharedTitle: "Nothing to share",
  nothingSharedHelp: "Share text, photos or videos from another app.",
  noChatsTitle: "No chat to share to",
  noChatsHelp: "Create or join a place first.",

  widgetTitle: "Who's here",
  asOf: (time) => `As of ${formatTime(time)}`,
  nobodyHere: (time) => `Nobody is around, as of ${formatTime(time)}`,
  widgetSignedOut: "Sign in to see who is around.",
  widgetLocked: "Hidden while the app lock is on.",

  bubbleEndedTitle: "This bubble has closed",
  bubbleEndedHelp: "Open the app to carry on.",
  bubbleEmpty: "No messages yet.",
  bubbleField: (channelName) => `Message #${channelName}`,
  bubbleReadOnly: "This place has ended and is read-only.",
  openInApp: "Open in app",
};
