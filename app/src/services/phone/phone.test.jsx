import { runInNewContext } from "node:vm";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { disk } from "expo-file-system";
import * as Linking from "expo-linking";
import { authenticateAsync, isEnrolledAsync } from "expo-local-authentication";
import { respond, tray } from "expo-notifications";
import { takeScreenshot } from "expo-screen-capture";
import { payloads } from "expo-sharing";
import { createWidget } from "expo-widgets";
import { AppRegistry, Image, NativeModules, Platform } from "react-native";
import notifee from "react-native-notify-kit";
import { MINUTE, SECOND } from "#protocol/limits";
import {
  killApp,
  launch,
  launchToHome,
  moveApp,
  press,
  setNetwork,
  setUpPhone,
} from "#app-testing/realServer";
import { signOut } from "@/services/accounts/session";
import { navigationRef } from "@/services/navigationRef";
import { Conversations } from "./conversations";

jest.mock("expo-linking", () => {
  const listeners = new Set();
  return {
    ...jest.requireActual("expo-linking"),
    getLinkingURL: jest.fn(() => null),
    getInitialURL: jest.fn(async () => null),
    addEventListener(type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    arrive: (url) => listeners.forEach((listener) => listener({ url })),
  };
});

const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
require("@/components/features/phone/homeWidget");

const isAndroid = Platform.OS === "android";
const onAndroid = isAndroid ? it : it.skip;
const LOCKED = "Group Chat is locked";
const SHARE = "groupchat://expo-sharing";

const setAndroidVersion = (version) =>
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
const openLink = (url) => act(async () => Linking.arrive(url));
const screenName = () => navigationRef.getCurrentRoute().name;
const findSwitch = (name) => screen.findByRole("switch", { name });

/** As in the widget's own process, where its layout is text with only @expo/ui in scope. */
function drawIosWidget(props) {
  const jsx = (type, fields) => fields;
  const layout = runInNewContext(`(${createWidget.mock.calls[0][1]})`, {
    ...require("@expo/ui/swift-ui"),
    ...require("@expo/ui/swift-ui/modifiers"),
    _jsx: jsx,
    _jsxs: jsx,
  });
  return layout(props, { widgetFamily: "systemMedium", colorScheme: "dark" });
}

/** Everything that the widget last drew, as text. */
const widget = () =>
  JSON.stringify(
    isAndroid
      ? NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0]
      : drawIosWidget(
          createWidget.mock.results[0].value.updateSnapshot.mock.lastCall[0],
        ),
  );
const expectWidget = (text) => waitFor(() => expect(widget()).toContain(text));

const offeredLabels = () =>
  Conversations.publish.mock.lastCall[0].map(({ label }) => label);

async function turnLockOn() {
  await press("Settings");
  const toggle = await findSwitch(/^Lock with biometrics/);
  await waitFor(() => expect(toggle).toBeEnabled());
  fireEvent.press(toggle);
  await waitFor(() => expect(toggle).toBeChecked());
  await press("Back");
}

async function leaveFor(ms, returnLink) {
  await moveApp("background");
  if (returnLink) await openLink(returnLink);
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + ms);
  await moveApp("active");
  clock.mockRestore();
}

describe("the lock", () => {
  it("acceptance 11, reopening the app after 2 minutes requires biometrics", async () => {
    const { group } = await setUpPhone();
    await launchToHome();
    await turnLockOn();
    authenticateAsync.mockClear();

    await moveApp("inactive");
    expect(screen.queryByRole("button", { name: /^Trip/ })).toBeNull();
    await leaveFor(30 * SECOND);
    expect(screen.getByRole("button", { name: /^Trip/ })).toBeVisible();
    expect(authenticateAsync).not.toHaveBeenCalled();

    authenticateAsync.mockResolvedValueOnce({ success: false });
    // Both systems hand over a link before they say that the app is back.
    await leaveFor(2 * MINUTE, `groupchat://g/${group.id}`);
    await screen.findByText("That did not unlock it. Try again.");
    expect(screen.queryByRole("button", { name: /^Trip/ })).toBeNull();
    expect(screenName()).toBe("Home");

    await press("Unlock");
    await screen.findByRole("button", { name: /^general/ });
    expect(screen.queryByText(LOCKED)).toBeNull();
  });

  it("asks at launch, and keeps content out of notifications, shortcuts and the widget", async () => {
    const { friend, channelId } = await setUpPhone();
    await launchToHome();
    await turnLockOn();
    await expectWidget("Hidden while the app lock is on.");
    if (isAndroid)
      expect(Conversations.publish).toHaveBeenLastCalledWith([], []);

    await friend.post(channelId, "the code is 1234");
    await waitFor(() => expect(tray.size).toBe(1));
    const notification = tray.get(channelId);
    expect(JSON.stringify(notification)).not.toMatch(
      /the code|Ben|Trip|categoryIdentifier/,
    );

    await killApp();
    authenticateAsync.mockResolvedValueOnce({ success: false });
    launch();
    await screen.findByText("That did not unlock it. Try again.");
    respond(notification);
    await press("Unlock");
    await screen.findByText("the code is 1234");
  });

  it("has its switch disabled and explained where nothing is enrolled", async () => {
    await setUpPhone();
    isEnrolledAsync.mockResolvedValueOnce(false);
    await launchToHome();
    await press("Settings");
    await screen.findByText(/^No fingerprint or face is set up/);
    expect(await findSwitch(/^Lock with biometrics/)).toBeDisabled();
  });
});

describe("sharing", () => {
  it("brings shared text and a photo into the chosen chat", async () => {
    await setUpPhone();
    jest.spyOn(Image, "getSize").mockResolvedValue({ width: 40, height: 30 });
    const photo = "file:///other-app/photo.jpg";
    disk.set(
      photo,
      Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...Array(60).fill(0)]),
    );
    payloads.push(
      { shareType: "url", value: "https://example.com/map" },
      { shareType: "image", value: photo, mimeType: "image/jpeg" },
    );
    if (isAndroid) Linking.getInitialURL.mockResolvedValueOnce(SHARE);
    else Linking.getLinkingURL.mockReturnValueOnce(SHARE);
    launch();
    await press("#general, Trip");

    await screen.findByDisplayValue("https://example.com/map");
    await screen.findByRole("button", { name: /^Remove/ });
    expect(payloads).toEqual([]);
    await openLink(SHARE);
    await screen.findByText("Nothing to share");
  });

  onAndroid(
    "offers conversations as share targets until I leave them",
    async () => {
      const { me, friend, group, channelId } = await setUpPhone();
      await launchToHome();
      await friend.call("POST", `/groups/${group.id}/channels`, {
        name: "food",
      });
      await waitFor(() =>
        expect(offeredLabels()).toEqual(["Trip · #general", "Trip · #food"]),
      );

      payloads.push({ shareType: "text", value: "look" });
      Conversations.takeShareTargetId.mockResolvedValueOnce(channelId);
      await openLink(SHARE);
      await screen.findByDisplayValue("look");

      await me.call("DELETE", `/groups/${group.id}/members/${me.id}`);
      await waitFor(() =>
        expect(Conversations.publish).toHaveBeenLastCalledWith([], []),
      );
    },
  );
});

it("shows on the widget how many are here, never who, and clears it at sign-out", async () => {
  const { friend, group } = await setUpPhone();
  await launchToHome();
  await expectWidget("Nobody is around");
  await friend.emit("presence.set", { groupId: group.id });
  await expectWidget("1 here");
  expect(widget()).toContain("🏕️ Trip");
  expect(widget()).not.toContain("Ben");

  await openLink(/groupchat:[^"]+/.exec(widget())[0]);
  await screen.findByRole("button", { name: /^general/ });
  await act(signOut);
  await expectWidget("Sign in to see who is around.");
  expect(widget()).not.toContain("Trip");
  if (isAndroid) expect(Conversations.publish).toHaveBeenLastCalledWith([], []);
});

onAndroid(
  "draws the widget for the system while the app is closed",
  async () => {
    const { friend, group } = await setUpPhone();
    await friend.emit("presence.set", { groupId: group.id });
    const [, getTask] = registerTask.mock.calls.find(([name]) =>
      /Widget/.test(name),
    );
    await getTask()({
      widgetAction: "WIDGET_UPDATE",
      widgetName: "WhoIsHere",
      widgetId: 1,
    });
    await expectWidget("1 here");
  },
);

it("opens an invite from its web address, asking first about another server", async () => {
  await setUpPhone();
  await launchToHome();
  await openLink("https://other.test/i/ABCD2345");
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().params).toEqual({
      code: "ABCD2345",
      server: "https://other.test",
    }),
  );
  await screen.findAllByText(/other\.test/);
});

it("tells a chat of a screenshot, also one taken offline", async () => {
  const { friend, channelId } = await setUpPhone();
  if (isAndroid) setAndroidVersion(34);
  await launchToHome();
  await takeScreenshot();
  await press("Settings");
  expect(await findSwitch(/^Screenshot alerts/)).toBeOnTheScreen();
  await press("Back");
  await press(/^Trip/);
  await press(/^general/);
  await screen.findByLabelText("Message #general");

  setNetwork(false);
  await takeScreenshot();
  setNetwork(true);
  await screen.findByText("Ada took a screenshot");
  expect(await friend.texts(channelId)).toHaveLength(1);
});

onAndroid(
  "stays connected through a service, and hides screenshot alerts before Android 14",
  async () => {
    await setUpPhone();
    setAndroidVersion(33);
    await launchToHome();
    await press("Stay connected");
    expect(screen.queryByText("Not now")).toBeNull();
    await press("Settings");
    expect(await findSwitch(/^Stay connected/)).toBeChecked();
    await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [512],
    });
    expect(screen.queryByText("Screenshot alerts")).toBeNull();

    await act(signOut);
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  },
);

onAndroid("stops offering to stay connected once told no", async () => {
  await setUpPhone();
  await launchToHome();
  await press("Not now");
  await killApp();
  await launchToHome();
  expect(screen.queryByText("Not now")).toBeNull();
});
