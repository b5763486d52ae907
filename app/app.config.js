const APP_ID = "app.groupchat.messenger";
const NAVY = "#0e283a";

module.exports = {
  name: "Group Chat",
  slug: "group-chat-messenger",
  version: require("./package.json").version,
  scheme: "groupchat",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  backgroundColor: NAVY,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-monochrome.png",
      backgroundColor: NAVY,
    },
  },
  web: {
    output: "single",
    favicon: "./public/icon.png",
    name: "Group Chat Messenger",
  },
  plugins: [
    ["expo-secure-store", { faceIDPermission: false }],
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
