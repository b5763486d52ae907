import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform, Share } from "react-native";
import { press, renderHome } from "#app-testing/renderApp";
import { createWorld } from "#app-testing/world";
import { DAY, HOUR } from "#protocol/limits";
import { connectionStore } from "@/store/connection";

const iso = (ms) => new Date(ms).toISOString();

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
