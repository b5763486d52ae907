import { act, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { AppState } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { press, renderChat, renderHome } from "#app-testing/renderApp";
import { StandInSocket } from "#app-testing/StandInSocket";
import { createWorld } from "#app-testing/world";
import { describeCard } from "@/components/features/home/describeCard";
import { setCovered, stayHereDuring } from "@/services/presence/activity";

// Every drawing of a card describes it once.
jest.mock("@/components/features/home/describeCard", () => ({
  describeCard: jest.fn(
    jest.requireActual("@/components/features/home/describeCard").describeCard,
  ),
}));

const findCard = (name) => screen.findByRole("button", { name });

const expectReport = (fields) =>
  waitFor(() =>
    expect(
      StandInSocket.current.sent.findLast(
        ({ type }) => type === "presence.set",
      ),
    ).toMatchObject(fields),
  );

function setAppState(state) {
  AppState.currentState = state;
  for (const [type, listener] of AppState.addEventListener.mock.calls)
    if (type === "change") act(() => void listener(state));
}

it("reports the focused screen, the background, the camera and the lock", async () => {
  const { card, channel } = await renderChat();
  const place = { groupId: card.id, channelId: channel.id };
  await expectReport({ ...place, background: false });

  await stayHereDuring(async () => {
    setAppState("background");
    await expectReport({ ...place, background: false });
  });
  StandInSocket.current.deliver({ type: "heartbeat" });
  await expectReport({ ...place, background: true });
  setAppState("active");
  await expectReport({ background: false });

  setCovered(true);
  await expectReport({ background: true });
  setCovered(false);
  await press("Back");
  await press("Back");
  await expectReport({ groupId: null });
});

it("redraws one card for one change, says it in words, and shows no count while offline", async () => {
  const world = createWorld();
  world.card.unreadCount = 5;
  const others = Array.from({ length: 7 }, (_, index) => ({
    ...world.card,
    id: `other-${index}`,
    name: `Place ${index}`,
  }));
  world.routes["GET /groups"] = () => ({ items: [world.card, ...others] });
  await renderHome(world);
  await findCard(/^Place 6/);
  await findCard("Trip, 1 here, 5 unread");

  describeCard.mockClear();
  StandInSocket.current.deliver({
    type: "presence.update",
    groupId: world.card.id,
    count: 3,
    voiceCount: 0,
    faces: [world.friend],
  });
  await findCard("Trip, 3 here, 5 unread");
  expect(describeCard.mock.calls.map(([card]) => card.name)).toEqual(["Trip"]);

  world.isReachable = false;
  StandInSocket.current.drop();
  await findCard("Trip, 5 unread");
});

it("pins on a swipe with a haptic tick, and ignores one that falls short", async () => {
  const world = createWorld();
  world.routes[`PATCH /groups/${world.card.id}/card`] = ({ data }) =>
    Object.assign(world.card, JSON.parse(data));
  await renderHome(world);
  const swipe = (translationX) =>
    fireGestureHandler(getByGestureTestId(`swipe-${world.card.id}`), [
      { translationX: 0 },
      { translationX },
      { translationX },
    ]);

  swipe(-40);
  swipe(120);
  await findCard(/^Trip.*pinned$/);
  await waitFor(() =>
    expect(world.card).toMatchObject({ pinned: true, archived: false }),
  );
  expect(Haptics.selectionAsync).toHaveBeenCalled();

  await press("Undo");
  await waitFor(() => expect(world.card.pinned).toBe(false));
});
