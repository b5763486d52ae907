/** A chat over a link that is slow, or dies without saying so. */
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { quoteOf } from "#protocol/messages";
import { press, renderChat, renderHome } from "#app-testing/renderApp";
import { StandInSocket } from "#app-testing/StandInSocket";
import { createWorld } from "#app-testing/world";
import { markRead } from "@/services/messages/unread";
import { socket } from "@/services/socket/socket";

const sent = (type) =>
  StandInSocket.current.sent.filter((event) => event.type === type);

async function reconnect() {
  act(socket.reconnect);
  await waitFor(() => expect(sent("resume")).not.toEqual([]));
}

it("shows my reaction at once, and takes it back if it never arrives", async () => {
  const world = createWorld();
  const { id } = world.store(world.friend, {
    text: "tent?",
    reactions: { "👍": [world.friend.id] },
  });
  let cutOff;
  world.routes[`PUT /messages/${id}/reactions/${encodeURIComponent("👍")}`] =
    () => new Promise((_, reject) => (cutOff = reject));
  await renderChat(world);

  await press("👍, 1 reaction");
  await screen.findByRole("button", { name: "👍, 2 reactions" });
  cutOff(new AxiosError("Network Error", AxiosError.ERR_NETWORK));
  await screen.findByRole("button", { name: "👍, 1 reaction" });
  await screen.findByText(/cannot be reached/);
});

it("repeats a read mark on each link until the server has confirmed it", async () => {
  const world = await renderHome();
  const message = world.store(world.friend, { text: "seen" });
  const { id: messageId, groupId, channelId, position } = message;
  act(() => markRead(message));

  await reconnect();
  expect(sent("read")).toEqual([{ type: "read", channelId, messageId }]);

  const confirmation = { type: "read.updated", groupId, channelId, position };
  act(() =>
    StandInSocket.current.onmessage({ data: JSON.stringify(confirmation) }),
  );
  await reconnect();
  expect(sent("read")).toEqual([]);
});

it("loads a chat that was opened offline once the link is back", async () => {
  const world = await renderHome();
  await press(/^Trip/);
  world.store(world.me, { text: "from before" });
  world.isReachable = false;
  await press(/^general/);
  await screen.findByText("This did not load");

  world.isReachable = true;
  await reconnect();
  await screen.findByText("from before");
});

it("keeps the chat on screen while a far-off original is fetched", async () => {
  const world = createWorld();
  const original = createWorld().store(world.friend, { text: "long ago" });
  world.store(world.friend, { text: "about that", parent: quoteOf(original) });
  await renderChat(world);
  await screen.findByText("about that");
  let answer;
  world.routes[`GET /channels/${world.channel.id}/messages`] = () =>
    new Promise((resolve) => (answer = resolve));

  await press("In reply to Ben: long ago");
  await screen.findByLabelText("Loading");
  expect(screen.getByText("about that")).toBeTruthy();

  answer({ items: [original], hasOlder: false, hasNewer: false, revision: 1 });
  await waitFor(() => expect(screen.queryByText("about that")).toBeNull());
  await screen.findByText("long ago");
});

it("offers those who spoke for a mention with no connection, the last first", async () => {
  const world = createWorld();
  world.store(world.friend, { text: "one" });
  world.store({ ...createWorld().friend, displayName: "Bea" }, { text: "two" });
  await renderChat(world);
  await screen.findByText("two");

  world.isReachable = false;
  fireEvent.changeText(screen.getByLabelText("Message #general"), "@be");
  const options = await screen.findAllByRole("menuitem");
  expect(options.map(({ props }) => props.accessibilityLabel)).toEqual([
    "@Bea",
    "@Ben",
  ]);
});

it("claims no send on a link that is closing", async () => {
  await renderChat();
  await waitFor(() => expect(socket.send("heartbeat")).toBe(true));
  StandInSocket.current.readyState = StandInSocket.CLOSING;
  expect(socket.send("heartbeat")).toBe(false);
});
