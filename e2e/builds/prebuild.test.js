/** No native code is compiled by these tests. They hold what the build would be made from. */
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { before, describe, it } from "node:test";
import { request, startServer } from "#testing";
import { ROOT } from "../../scripts/lib/run.js";
import { prebuild } from "../support/prebuild.js";

const has = (text, ...parts) => {
  for (const part of parts) assert.ok(text.includes(part), `lacks ${part}`);
};

/** The element of a manifest with this `android:name`, as far as its end. */
const elementOf = (xml, tag, name) =>
  new RegExp(
    `<${tag} [^>]*android:name="${name}"([^>]*/>|.*?</${tag}>)`,
    "s",
  ).exec(xml)?.[0] ?? "";

describe("prebuild", () => {
  let project, manifest, activity, android, ios, info, entitlements;
  const resource = (path) => project.read(`android/app/src/main/res/${path}`);

  before(() => {
    project = prebuild({ APP_LINK_HOST: "chat.example.org" });
    manifest = project.read("android/app/src/main/AndroidManifest.xml");
    activity = elementOf(manifest, "activity", ".MainActivity");
    [android, ios] = [project.linked("android"), project.linked("ios")];
    info = project.read("ios/GroupChat/Info.plist");
    entitlements = project.read("ios/GroupChat/GroupChat.entitlements");
  });

  it("opens our scheme, and invite links on the configured host", () => {
    has(activity, 'android:scheme="groupchat"');
    assert.match(
      activity,
      /autoVerify="true"[^]*?android:scheme="https" android:host="chat.example.org" android:pathPrefix="\/i\/"/,
    );
    has(info, "<string>groupchat</string>");
    has(entitlements, "applinks:chat.example.org");
  });

  it("matches the files that the server publishes for those links", async (t) => {
    const fingerprint = Array(32).fill("AB").join(":");
    const server = await startServer({
      ANDROID_CERT_SHA256: fingerprint,
      APPLE_TEAM_ID: "TEAM123456",
    });
    t.after(server.stop);
    const published = async (name) =>
      (await request(server.url, "GET", `/.well-known/${name}`)).body;

    const [{ target }] = await published("assetlinks.json");
    assert.deepEqual(target.sha256_cert_fingerprints, [fingerprint]);
    has(
      project.read("android/app/build.gradle"),
      `applicationId '${target.package_name}'`,
    );
    assert.deepEqual(
      (await published("apple-app-site-association")).applinks.details,
      [
        {
          appIDs: [`TEAM123456.${target.package_name}`],
          components: [{ "/": "/i/*" }],
        },
      ],
    );
  });

  it("notifies and fetches with no push vendor", () => {
    has(manifest, "@drawable/notification_icon");
    has(
      elementOf(manifest, "service", "app.notifee.core.ForegroundService"),
      'foregroundServiceType="remoteMessaging"',
    );
    has(
      info,
      "com.expo.modules.backgroundtask.processing",
      "<string>processing</string>",
    );
    assert.doesNotMatch(
      entitlements + info,
      /aps-environment|remote-notification/,
    );
    assert.doesNotMatch(
      project.read("android/app/build.gradle"),
      /google-services/,
    );
  });

  it("receives shares, with conversations as targets and bubbles", () => {
    has(
      activity,
      'action.SEND"',
      "action.SEND_MULTIPLE",
      "text/plain",
      "image/*",
      "video/*",
      "@xml/shortcuts",
    );
    const folder = "modules/conversations/android/src/main";
    const [category] = /app\.groupchat\.category\.\w+/.exec(
      project.read(
        `${folder}/java/app/groupchat/conversations/Conversation.kt`,
      ),
    );
    has(
      resource("xml/shortcuts.xml"),
      "app.groupchat.messenger.MainActivity",
      `"${category}"`,
    );
    has(
      project.read(`${folder}/AndroidManifest.xml`),
      'allowEmbedded="true"',
      'resizeableActivity="true"',
    );
    has(
      JSON.stringify(android.get("conversations")),
      "ConversationsModule",
      "ConversationsPackage",
    );
    has(
      project.read("ios/expo-sharing-extension/Info.plist"),
      "SupportsText",
      "SupportsImageWithMaxCount",
      "SupportsMovieWithMaxCount",
    );
  });

  it("has the widget", () => {
    has(
      elementOf(manifest, "receiver", ".widget.WhoIsHere"),
      "APPWIDGET_UPDATE",
    );
    has(
      resource("xml/widgetprovider_whoishere.xml"),
      'updatePeriodMillis="1800000"',
    );
    has(project.read("ios/ExpoWidgetsTarget/WhoIsHere.swift"), ".systemMedium");
    has(entitlements, "group.app.groupchat.messenger");
  });

  it("has a themed icon, and predictive back from Android 16 only", () => {
    has(resource("mipmap-anydpi-v26/ic_launcher.xml"), "<monochrome");
    has(manifest, 'enableOnBackInvokedCallback="@bool/predictive_back"');
    has(resource("values/predictive_back.xml"), ">false<");
    has(resource("values-v36/predictive_back.xml"), ">true<");
  });

  it("keeps a voice room running in the background, without FFmpeg", () => {
    has(
      elementOf(
        manifest,
        "service",
        "com.swmansion.audioapi.system.CentralizedForegroundService",
      ),
      'foregroundServiceType="microphone|mediaPlayback"',
    );
    has(
      project.read("android/gradle.properties"),
      "disableAudioapiFFmpeg=true",
    );
    has(
      project.read("ios/Podfile"),
      "DISABLE_AUDIOAPI_FFMPEG",
      "DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS",
    );
    has(info, "<string>audio</string>");
  });

  it("links each library only where it works", () => {
    for (const [name, platforms] of Object.entries({
      conversations: [true, false],
      "react-native-date-picker": [true, false],
      "react-native-incall-manager": [true, false],
      "react-native-notify-kit": [true, false],
      "@expo/ui": [false, true],
      "@react-native-community/datetimepicker": [false, true],
      "expo-widgets": [false, true],
      "expo-haptics": [true, true],
      "expo-local-authentication": [true, true],
      "expo-media-library": [true, true],
      "expo-paste-input": [true, true],
      "expo-screen-capture": [true, true],
    }))
      assert.deepEqual([android.has(name), ios.has(name)], platforms, name);
  });

  it("compiles each patched library, where Expo would take its prebuilt one", () => {
    const { buildFromSource } = JSON.parse(project.read("package.json")).expo
      .autolinking.android;
    const prebuilt = readdirSync(join(ROOT, "patches"))
      .map((file) => file.split("+")[0])
      .filter((name) => android.get(name)?.projects[0].publication);
    assert.deepEqual(prebuilt, buildFromSource);
  });

  it("asks for no permission that it does not use", () => {
    assert.deepEqual(project.permissions(android), [
      "ACCESS_NETWORK_STATE", // netinfo
      "ACCESS_WIFI_STATE", // netinfo
      "BLUETOOTH", // headsets in a voice room, before Android 12
      "BLUETOOTH_CONNECT", // headsets in a voice room
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "FOREGROUND_SERVICE_MICROPHONE",
      "FOREGROUND_SERVICE_REMOTE_MESSAGING",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED", // the periodic fetch outlives a restart
      "RECORD_AUDIO",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT", // the lock before Android 9
      "VIBRATE",
      "WAKE_LOCK",
      "WRITE_EXTERNAL_STORAGE", // saving a photo, up to Android 12
    ]);
    assert.deepEqual(info.match(/NS\w+(?=UsageDescription)/g).sort(), [
      "NSCamera",
      "NSFaceID",
      "NSLocalNetwork",
      "NSMicrophone",
      "NSPhotoLibrary",
      "NSPhotoLibraryAdd",
    ]);
  });

  it("refuses plain HTTP in a release, takes no updates from elsewhere and is not backed up", () => {
    assert.doesNotMatch(manifest, /usesCleartextTraffic/);
    assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    has(
      manifest,
      'allowBackup="false"',
      'updates.ENABLED" android:value="false"',
    );
  });
});

it("leaves the conversations module out of a build on request", () => {
  const project = prebuild({ WITHOUT_CONVERSATIONS: "1" }, "android");
  has(
    project.read("android/settings.gradle"),
    'expoAutolinking.exclude = ["conversations"]\nexpoAutolinking.useExpoModules()',
  );
  assert.doesNotMatch(
    project.read("android/app/src/main/AndroidManifest.xml"),
    /@xml\/shortcuts|android:host/,
  );
  const linked = project.linked("android", "--exclude", "conversations");
  assert.deepEqual(
    ["conversations", "expo-widgets", "expo-notifications"].map((name) =>
      linked.has(name),
    ),
    [false, false, true],
  );
});

it("names no outside host in the app, and calls nothing that would contact one", () => {
  const OUTSIDE =
    /(https?|wss?):\/\/(?![\w.-]*(example|w3)\.(com|org))\w|PushTokenAsync|getResolvedSharedPayloads|useIncomingShare/;
  const folder = join(ROOT, "app/src");
  const sources = readdirSync(folder, { recursive: true }).filter(
    (name) => /\.jsx?$/.test(name) && !name.includes(".test."),
  );
  assert.ok(sources.length > 100);
  assert.deepEqual(
    sources.filter((name) =>
      OUTSIDE.test(readFileSync(join(folder, name), "utf8")),
    ),
    [],
  );
});
