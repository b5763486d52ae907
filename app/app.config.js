/** The build settings APP_LINK_HOST and WITHOUT_CONVERSATIONS are described in docs/phone.md. */
const { APP_LINK_HOST, WITHOUT_CONVERSATIONS } = process.env;

const APP_ID = "app.groupchat.messenger";
const APP_GROUP = `group.${APP_ID}`;
const NAVY = "#0e283a";
const ACCENT = "#55a8e1";

const SHARED_FILES = ["image/*", "video/*"];
const SHARED = ["text/plain", ...SHARED_FILES];
const MAX_SHARED_FILES = 10;

const WIDGET = {
  name: "WhoIsHere",
  title: "Who's here",
  description: "How many people are in your groups right now.",
};

const WHY = {
  faceID: "Unlock the app with Face ID.",
  microphone: "Talk in voice rooms, and record voice notes and videos.",
  camera: "Take photos and videos to send in your chats.",
  photos: "Choose photos and videos to send in your chats.",
  saving: "Save photos and videos from your chats.",
};

/** Plugins that come first have the last word. */
const OWN_PLUGINS = [
  "./plugins/withoutPushVendor",
  "./plugins/withPredictiveBack",
  [
    "./plugins/withConversations",
    { isIncluded: !WITHOUT_CONVERSATIONS, mimeTypes: SHARED },
  ],
];

const NOTIFICATION_PLUGINS = [
  ["expo-notifications", { icon: "./assets/icon-small.png", color: ACCENT }],
  "expo-background-task",
  [
    "react-native-notify-kit",
    { android: { foregroundService: { types: ["remoteMessaging"] } } },
  ],
];

const SHARING_PLUGIN = [
  "expo-sharing",
  {
    android: {
      enabled: true,
      singleShareMimeTypes: SHARED,
      multipleShareMimeTypes: SHARED_FILES,
    },
    ios: {
      enabled: true,
      appGroupId: APP_GROUP,
      activationRule: {
        supportsText: true,
        supportsWebUrlWithMaxCount: 1,
        supportsImageWithMaxCount: MAX_SHARED_FILES,
        supportsMovieWithMaxCount: MAX_SHARED_FILES,
      },
    },
  },
];

const WIDGET_PLUGINS = [
  [
    "react-native-android-widget",
    {
      widgets: [
        {
          name: WIDGET.name,
          label: WIDGET.title,
          description: WIDGET.description,
          minWidth: "250dp",
          minHeight: "110dp",
          targetCellWidth: 4,
          targetCellHeight: 2,
          resizeMode: "horizontal|vertical",
          updatePeriodMillis: 30 * 60 * 1000,
        },
      ],
    },
  ],
  [
    "expo-widgets",
    {
      bundleIdentifier: `${APP_ID}.widget`,
      groupIdentifier: APP_GROUP,
      widgets: [
        {
          name: WIDGET.name,
          displayName: WIDGET.title,
          description: WIDGET.description,
          // The small size is one tap target, so it could not open each group.
          ios: { supportedFamilies: ["systemMedium", "systemLarge"] },
        },
      ],
    },
  ],
];

const MEDIA_PLUGINS = [
  [
    "expo-image-picker",
    { cameraPermission: WHY.camera, photosPermission: WHY.photos },
  ],
  [
    "expo-media-library",
    {
      savePhotosPermission: WHY.saving,
      photosPermission: WHY.photos,
      granularPermissions: [],
    },
  ],
  [
    "expo-audio",
    {
      microphonePermission: WHY.microphone,
      enableBackgroundPlayback: false,
      enableBackgroundRecording: false,
    },
  ],
  [
    "react-native-audio-api",
    {
      iosBackgroundMode: true,
      androidForegroundService: true,
      // Playback is for those who listen in a room without the microphone.
      androidFSTypes: ["microphone", "mediaPlayback"],
      androidPermissions: [
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_MICROPHONE",
        "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
        "MODIFY_AUDIO_SETTINGS",
        "WAKE_LOCK",
        "BLUETOOTH",
        "BLUETOOTH_CONNECT",
      ].map((name) => `android.permission.${name}`),
      disableFFmpeg: true,
      disableStaticExternalLibs: true,
    },
  ],
];

module.exports = {
  name: "Group Chat",
  slug: "group-chat-messenger",
  version: require("./package.json").version,
  scheme: "groupchat",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  backgroundColor: NAVY,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    ...(APP_LINK_HOST && { associatedDomains: [`applinks:${APP_LINK_HOST}`] }),
  },
  android: {
    package: APP_ID,
    // A backup would copy cached messages to the phone maker's servers.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-monochrome.png",
      backgroundColor: NAVY,
    },
    blockedPermissions: require("./plugins/unusedPermissions"),
    ...(APP_LINK_HOST && {
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: { scheme: "https", host: APP_LINK_HOST, pathPrefix: "/i/" },
        },
      ],
    }),
  },
  web: {
    output: "single",
    favicon: "./public/icon.png",
    name: "Group Chat Messenger",
  },
  plugins: [
    ...OWN_PLUGINS,
    ...NOTIFICATION_PLUGINS,
    ...WIDGET_PLUGINS,
    ...MEDIA_PLUGINS,
    SHARING_PLUGIN,
    ["expo-local-authentication", { faceIDPermission: WHY.faceID }],
    ["expo-secure-store", { faceIDPermission: WHY.faceID }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icon-foreground.png",
        imageWidth: 200,
        backgroundColor: NAVY,
      },
    ],
  ],
};
