/** Android permissions that Expo's template and our libraries ask for, and that the app never uses. */
module.exports = [
  ...[
    "SYSTEM_ALERT_WINDOW",
    // The system's picker hands over only what is chosen, and screenshots are detected without the gallery.
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_AUDIO",
    "READ_MEDIA_IMAGES",
    "READ_MEDIA_VIDEO",
    "READ_MEDIA_VISUAL_USER_SELECTED",
    // react-native-notify-kit's timed notifications.
    "ACCESS_NOTIFICATION_POLICY",
    "SCHEDULE_EXACT_ALARM",
    "READ_APP_BADGE",
  ].map((name) => `android.permission.${name}`),

  // expo-notifications links Firebase's messaging, and a library for launchers' own badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];
