import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { press, renderChat } from "#app-testing/renderApp";
import { StandInSocket } from "#app-testing/StandInSocket";
import { createWorld } from "#app-testing/world";

const mockDrawn = [];

jest.mock("./Stamp", () => {
  const { default: Stamp } = jest.requireActual("./Stamp");
  return (props) => {
    mockDrawn.push(props.message.text);
    return Stamp(props);
  };
});

const composer = () => screen.getByLabelText("Message #general");
const hear = (event) => StandInSocket.current.deliver(event);

it("draws one row for a new message, and none for a keystroke, typing or a tick", async () => {
  const world = createWorld();
  world.store(world.me, { text: "one" });
  world.store(world.friend, { text: "two" });
  await renderChat(world);
  await screen.findByText("two");
  await screen.findByText("one");
  const channelId = world.channel.id;
  mockDrawn.length = 0;

  fireEvent.changeText(composer(), "h");
  hear({
    type: "typing",
    channelId,
    userIds: [world.friend.id],
    names: ["Ben"],
  });
  hear({ type: "message.status", status: "read", channelId, position: 1 });
  await screen.findByText("Ben is typing…");
  await screen.findByLabelText("Read");
  expect(mockDrawn).toEqual([]);

  hear({
    type: "message.new",
    message: world.store(world.friend, { text: "three" }),
  });
  await screen.findByText("three");
  expect(mockDrawn).toEqual(["three"]);
});

it("replies by a swipe, and by the menu that a hold opens", async () => {
  const world = createWorld();
  const original = world.store(world.friend, { text: "tent?" });
  await renderChat(world);

  fireEvent(await screen.findByText("tent?"), "longPress");
  await press("Reply");
  await press("Cancel reply");
  expect(screen.queryByText("Replying to Ben")).toBeNull();

  fireGestureHandler(getByGestureTestId("swipe-to-reply"), [
    { translationX: 0 },
    { translationX: -30 },
    { translationX: -70 },
  ]);
  await screen.findByText("Replying to Ben");
  fireEvent.changeText(composer(), "mine");
  await press("Send");
  await waitFor(() => expect(world.messages[1]?.parentId).toBe(original.id));
});

it("lets an admin ban an author from their message", async () => {
  const world = createWorld();
  const ban = jest.fn(() => "");
  world.routes[`PUT /groups/${world.card.id}/bans/${world.friend.id}`] = ban;
  world.store(world.friend, { text: "buy now" });
  await renderChat(world);

  fireEvent(await screen.findByText("buy now"), "longPress");
  await press("Ban Ben");
  await screen.findByText("Ban Ben?");
  expect(ban).not.toHaveBeenCalled();
  await press("Ban");
  await waitFor(() => expect(screen.queryByText("Ban Ben?")).toBeNull());
  expect(ban).toHaveBeenCalledTimes(1);
});

it("starts a chat again when the server has gone back in time", async () => {
  const world = createWorld();
  for (const text of ["kept", "lost", "lost too"])
    world.store(world.friend, { text });
  await renderChat(world);
  await screen.findByText("lost too");

  world.messages.length = 1;
  world.store(world.friend, { text: "since" });
  const channelId = world.channel.id;
  hear({
    type: "channel.heads",
    heads: [{ channelId, revision: 2 }],
    goneIds: [],
    resetIds: [channelId],
  });
  await screen.findByText("since");
  expect(screen.queryByText("lost too")).toBeNull();
});

it("shows a count of readers in a group of more than 50", async () => {
  const world = createWorld();
  world.card.memberCount = 51;
  world.store(world.me, { text: "news" });
  await renderChat(world);
  hear({
    type: "message.readers",
    channelId: world.channel.id,
    readCounts: { 1: 12 },
  });
  await screen.findByLabelText("Read by 12");
});
