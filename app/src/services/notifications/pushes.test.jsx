import { act, screen, waitFor } from "@testing-library/react-native";
import { scheduled } from "expo-background-task";
import { listeners, permission, respond, tray } from "expo-notifications";
import { runTask } from "expo-task-manager";
import { Linking, Platform } from "react-native";
import {
  killApp,
  launch,
  launchToHome,
  moveApp,
  network,
  press,
  setNetwork,
  setUpPhone,
} from "#app-testing/realServer";
import { signOut } from "@/services/accounts/session";
import { Conversations } from "@/services/phone/conversations";
import { socket } from "@/services/socket/socket";
import { isOnline } from "@/store/connection";

const onAndroid = Platform.OS === "android" ? it : it.skip;

const bodies = () => [...tray.values()].map(({ content }) => content.body);
const expectTray = (...expected) =>
  waitFor(() => expect(bodies()).toEqual(expected));

/** A phone in a pocket, with Ben's message on its lock screen. */
async function receivePush() {
  const scene = await setUpPhone();
  await launchToHome();
  await moveApp("background");
  const message = await scene.friend.post(scene.channelId, "coming?");
  await expectTray("Ben: coming?");
  return { ...scene, message, notification: tray.get(scene.channelId) };
}

it("acceptance 4, an inline reply on a locked phone posts once and appears in the chat", async () => {
  const { url, friend, channelId, notification } = await receivePush();
  expect(notification.content.title).toBe("🏕️ Trip · #general");
  await respond(notification, " on my way ");
  await respond(notification, " on my way ");
  expect(await friend.texts(channelId)).toEqual(["coming?", "on my way"]);
  await expectTray();

  await friend.post(channelId, "good");
  await expectTray("Ben: good");
  await respond(notification, " on my way ");
  expect(bodies()).toEqual(["Ben: good"]);

  await moveApp("active");
  await press(/^Trip/);
  await press(/^general/);
  await screen.findByText("on my way");
  expect([...network.hosts]).toEqual([new URL(url).host]);
});

it("posts a second reply to the same notification", async () => {
  const { friend, channelId, notification } = await receivePush();
  await respond(notification, "yes");
  await respond(notification, "in ten 🚲");
  expect(await friend.texts(channelId)).toEqual([
    "coming?",
    "yes",
    "in ten 🚲",
  ]);
});

it("keeps a reply made with the app closed and no network, and sends it with the app still closed", async () => {
  const { friend, channelId, notification } = await receivePush();
  await killApp();
  network.isUp = false;
  // Android wakes a closed app through the task alone.
  const silenced = Platform.OS === "android" ? [...listeners] : [];
  for (const listener of silenced) listeners.delete(listener);
  await respond(notification, "in a tunnel");
  for (const listener of silenced) listeners.add(listener);
  await expectTray("Your reply will be sent when you are back online.");

  await killApp();
  network.isUp = true;
  // The system may end the process with the task, before a socket has opened.
  jest.spyOn(socket, "start").mockImplementationOnce(() => {});
  await runTask(...scheduled);
  expect(await friend.texts(channelId)).toEqual(["coming?", "in a tunnel"]);
  await expectTray();
});

it("opens the message on a tap, and explains when its place is gone", async () => {
  const { me, friend, group, notification } = await receivePush();
  await moveApp("active");
  await act(() => respond(notification));
  await screen.findByText("coming?");
  await expectTray();

  await friend.call("DELETE", `/groups/${group.id}/members/${me.id}`);
  await act(() => respond(notification));
  await screen.findByText("Nothing here");
});

it("takes a notification away when its message is deleted or read elsewhere, and at sign-out", async () => {
  const { me, friend, channelId, message } = await receivePush();
  await friend.call("DELETE", `/messages/${message.id}`);
  await expectTray();

  const { id: messageId } = await friend.post(channelId, "second");
  await expectTray("Ben: second");
  await me.emit("read", { channelId, messageId });
  await expectTray();

  await friend.post(channelId, "third");
  await expectTray("Ben: third");
  await act(signOut);
  expect([tray.size, scheduled.size]).toEqual([0, 0]);
});

it("fetches what a closed app has missed, and shows it only once", async () => {
  const { friend, channelId } = await receivePush();
  await killApp();
  await friend.post(channelId, "hello?");
  const [task] = scheduled;
  await runTask(task);
  await expectTray("Ben: hello?");

  tray.clear();
  await runTask(task);
  expect(bodies()).toEqual([]);
});

it("shows a banner on Home until notifications are allowed", async () => {
  const { friend, channelId } = await setUpPhone();
  Object.assign(permission, { granted: false, canAskAgain: false });
  launch();
  await press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();

  permission.canAskAgain = true;
  await moveApp("active");
  await press("Turn on");
  await waitFor(() =>
    expect(screen.queryByText("Notifications are off")).toBeNull(),
  );
  await waitFor(async () => {
    await friend.post(channelId, "now?");
    expect(bodies()).toEqual(["Ben: now?"]);
  });
});

it("catches up on pushes when the link returns in the background", async () => {
  const { friend, channelId } = await receivePush();
  setNetwork(false);
  await waitFor(() => expect(isOnline()).toBe(false));
  await friend.post(channelId, "still there?");
  setNetwork(true);
  await expectTray("Ben: still there?");
});

onAndroid(
  "gives a notification its conversation and a ticket, and spares an open bubble",
  async () => {
    const { url, me, channelId, message, notification } = await receivePush();
    expect(notification.content.data.conversation).toMatchObject({
      id: channelId,
      label: "Trip · #general",
      myName: "Ada",
      bubbleUrl: `${url}/bubbles/${channelId}`,
      ticket: expect.stringMatching(/^[\w-]{43}$/),
    });

    Conversations.isBubbling.mockClear().mockReturnValueOnce(true);
    await me.emit("read", { channelId, messageId: message.id });
    await waitFor(() => expect(Conversations.isBubbling).toHaveBeenCalled());
    expect(bodies()).toEqual(["Ben: coming?"]);
  },
);
