import { createHash } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import {
  press,
  renderApp,
  renderChat,
  renderHome,
} from "#app-testing/renderApp";
import { StandInSocket } from "#app-testing/StandInSocket";
import { SESSION_TOKEN } from "#app-testing/world";

async function say(text) {
  fireEvent.changeText(screen.getByLabelText("Message #general"), text);
  await press("Send");
}

it("goes through sign-in to a sent message", async () => {
  const world = await renderChat();
  await say("hello");
  await screen.findByLabelText("Sent");
  expect(world.messages.map(({ text }) => text)).toEqual(["hello"]);

  const challenge = new URL(
    openAuthSessionAsync.mock.lastCall[0],
  ).searchParams.get("code_challenge");
  const { token, codeVerifier } = JSON.parse(world.requests[0].data);
  expect([
    token,
    createHash("sha256").update(codeVerifier).digest("base64url"),
  ]).toEqual(["provider-token", challenge]);
  expect([...keychain.values()]).toEqual([SESSION_TOKEN]);
  expect(world.requests.at(-1).headers.Authorization).toBe(
    `Bearer ${SESSION_TOKEN}`,
  );
  expect(StandInSocket.current).toMatchObject({
    url: "wss://chat.test/socket",
    headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
  });
});

it("queues sends while the link is down, then flushes them in order and fetches what it missed", async () => {
  const world = await renderChat();
  world.isReachable = false;
  StandInSocket.current.drop();
  await screen.findByText("Reconnecting…");
  await say("one");
  await say("two");
  expect(await screen.findAllByLabelText("Sending")).toHaveLength(2);

  world.store(world.friend, { text: "missed" });
  world.isReachable = true;
  await screen.findByText("missed");
  await waitFor(() => expect(screen.getAllByLabelText("Sent")).toHaveLength(2));
  expect(world.messages.map(({ text }) => text)).toEqual([
    "missed",
    "one",
    "two",
  ]);
});

it("refuses an answer whose state is not the one that it sent", async () => {
  openAuthSessionAsync.mockResolvedValueOnce({
    type: "success",
    url: "groupchat://signed-in#code=planted&state=other",
  });
  const world = await renderApp();
  await press("Sign in");
  await screen.findByText("Signing in did not finish. Please try again.");
  expect(world.requests).toEqual([]);
});

it("clears the device at sign-out", async () => {
  const world = await renderHome();
  await press("Settings");
  await press("Sign out");
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
  await screen.findByRole("button", { name: "Sign in" });
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(world.me.id),
  );
  expect(keychain.size).toBe(0);
});
