const {
  AndroidConfig,
  withAndroidManifest,
  withSettingsGradle,
} = require("expo/config-plugins");
const withAndroidResource = require("./withAndroidResource");

const SHORTCUTS = "android.app.shortcuts";
const LINKING = "expoAutolinking.useExpoModules()";
const EXCLUSION = 'expoAutolinking.exclude = ["conversations"]\n';

const shareTarget = (activity, mimeTypes) =>
  `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <share-target android:targetClass="${activity}">
    ${mimeTypes.map((type) => `<data android:mimeType="${type}" />`).join("\n    ")}
    <category android:name="app.groupchat.category.CONVERSATION" />
  </share-target>
</shortcuts>`;

/** Offers the shortcuts of `modules/conversations` in the share sheet, or leaves that module out of the build. */
module.exports = (config, { isIncluded, mimeTypes }) => {
  const activity = `${config.android.package}.MainActivity`;
  withAndroidResource(
    config,
    "xml/shortcuts.xml",
    shareTarget(activity, mimeTypes),
  );

  withSettingsGradle(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents
      .replace(EXCLUSION, "")
      .replace(LINKING, isIncluded ? LINKING : EXCLUSION + LINKING);
    return mod;
  });

  return withAndroidManifest(config, (mod) => {
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const entry = {
      "android:name": SHORTCUTS,
      "android:resource": "@xml/shortcuts",
    };
    main["meta-data"] = (main["meta-data"] ?? [])
      .filter(({ $ }) => $["android:name"] !== SHORTCUTS)
      .concat(isIncluded ? { $: entry } : []);
    return mod;
  });
};
