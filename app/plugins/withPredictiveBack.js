const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidResource = require("./withAndroidResource");

const flag = (value) =>
  `<resources><bool name="predictive_back">${value}</bool></resources>`;

/** On from Android 16. On 13 to 15 the flag would make Back leave the app from every screen. */
module.exports = (config) => {
  withAndroidResource(config, "values/predictive_back.xml", flag(false));
  withAndroidResource(config, "values-v36/predictive_back.xml", flag(true));
  return withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    $["android:enableOnBackInvokedCallback"] = "@bool/predictive_back";
    return mod;
  });
};
