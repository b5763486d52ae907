import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform, Share } from "react-native";
import { press, renderHome } from "#app-testing/renderApp";
import { createWorld } from "#app-testing/world";
import { DAY, HOUR, MINUTE } from "#protocol/limits";
import { countdownOf } from "@/hooks/groups/useCountdown";
import { connectionStore } from "@/store/connection";

const iso = (ms) => new Date(ms).toISOString();

test("the countdown starts under 7 days and grows finer", () => {
  const endsAt = iso(10 * DAY);
  const withLeft = (ms) => countdownOf({ endsAt }, 10 * DAY - ms);
  expect(
    [7 * DAY, 7 * DAY - MINUTE, 5 * HOUR, MINUTE + 5000, 1, 0].map(withLeft),
  ).toEqual([
    null,
    "6d 23h left",
    "5h 0m left",
    "1m 5s left",
    "1s left",
    "Ended",
  ]);
});

test("a campfire ends and leaves Home by the server's time, with no word from the server", async () => {
  const world = createWorld();
  Object.assign(world.card, {
    isCampfire: true,
    endsAt: iso(Date.now() + HOUR),
    isClosed: false,
  });
  await renderHome(world);
  await press(/^Trip/);
  await screen.findByRole("button", { name: "Invite friends" });

  world.isReachable = false;
  connectionStore.setState({ clockOffset: HOUR });
  await screen.findByText(/This campfire has ended/);
  expect(screen.queryByRole("button", { name: "Invite friends" })).toBeNull();

  await press("Back");
  await screen.findByRole("button", { name: /^Trip/ });
  connectionStore.setState({ clockOffset: HOUR + DAY });
  await waitFor(() =>
    expect(screen.queryAllByRole("button", { name: /^Trip/ })).toHaveLength(0),
  );
});

test("a campfire is made with the phone's own picker, and its invite goes to the share sheet", async () => {
  const world = await renderHome();
  const end = new Date(Date.now() + 5 * DAY);
  const invite = {
    url: "https://chat.test/i/ABCD2345",
    expiresAt: iso(Date.now() + 7 * DAY),
  };
  const created = jest.fn(() => world.card);
  world.routes["POST /groups"] = ({ data }) => created(JSON.parse(data));
  world.routes[`GET /groups/${world.card.id}/invites`] = () => ({
    items: [invite],
  });
  const share = jest.spyOn(Share, "share").mockResolvedValue({});

  await press("Create a place");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Festival");
  fireEvent.press(screen.getByRole("switch", { name: /Campfire/ }));
  if (Platform.OS === "android") {
    await press(/^Ends on/);
    fireEvent(screen.UNSAFE_getByType("DatePicker"), "confirm", end);
  } else {
    fireEvent(await screen.findByLabelText("Ends on"), "valueChange", {}, end);
  }
  await press("Create");
  await press("Invite friends");
  await press("Share link");

  expect(created).toHaveBeenCalledWith(
    expect.objectContaining({ isCampfire: true, endsAt: iso(end) }),
  );
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: invite.url }),
  );
});
