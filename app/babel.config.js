/** Browsers run worklets as plain functions, so they need no copy of each one's source for a UI thread. */
const WEB_WORKLETS = [
  "react-native-worklets/plugin",
  { omitNativeOnlyData: true },
];

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { worklets: !isWeb }]],
    plugins: [
      api.env("test") && "@babel/plugin-transform-dynamic-import",
      isWeb && WEB_WORKLETS,
    ].filter(Boolean),
  };
};
