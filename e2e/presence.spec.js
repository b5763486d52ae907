import { MINUTE, SECOND } from "#protocol/limits";
import { until } from "#testing";
import { enter } from "../server/testing/presence.js";
import { setVisibility } from "./support/chat.js";
import { button, chatPath } from "./support/steps.js";
import { DESKTOP, expect, test } from "./support/test.js";

/** Moves the server's clock, in steps that every link answers a ping between. */
async function pass({ clock, parts }, seconds) {
  for (let left = seconds; left > 0; left -= 5) {
    clock.advance(Math.min(left, 5) * SECOND);
    const now = clock.now();
    const links = [...parts.sockets.connections];
    for (const { socket } of links) socket?.ping();
    await until(() =>
      links.every(
        ({ heardAt, socket }) => heardAt >= now || socket?.readyState !== 1,
      ),
    );
  }
}

const leaveUntouched = (page, ms) =>
  page.evaluate((ms) => {
    const { now } = Date;
    Date.now = () => now() + ms;
  }, ms);

test("acceptance 2, presence: a card shows who opened the group, until 30 seconds after they background it", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const trip = await ada.makeGroup([ben]);
  const [home, visitor] = [await open(ada), await open(ben)];
  const card = button(home, /^Trip/);
  const isViewing = () =>
    server.parts.presence.isViewing(ben.id, trip.channelId);
  await expect(card).toHaveAccessibleName("Trip");

  await button(visitor, /^Trip/).click();
  await expect(card.getByText("1 here")).toBeVisible();
  await ben.post(trip.channelId, "Anyone about?");
  await expect(card).toHaveAccessibleName("Trip, 1 here, 1 unread");
  await button(visitor, /^general/).click();
  await until(isViewing);

  await test.step("a hidden tab", async () => {
    await setVisibility(visitor, "hidden");
    await until(() => !isViewing());
    await pass(server, 10);
    await expect(card).toContainText("1 here");
    await pass(server, 21);
    await expect(card).not.toContainText("here");
    await setVisibility(visitor, "visible");
    await expect(card).toContainText("1 here");
  });

  await test.step("an idle tab", async () => {
    await leaveUntouched(visitor, 10 * MINUTE);
    await until(() => pass(server, 1).then(() => !isViewing()));
    await pass(server, 31);
    await expect(card).not.toContainText("here");
    await visitor.keyboard.press("Shift");
    await expect(card).toContainText("1 here");
  });

  await test.step("offline, the card stays and its count goes", async () => {
    await home.context().setOffline(true);
    await expect(card).toHaveAccessibleName("Trip, 1 unread");
    await home.context().setOffline(false);
    await expect(card).toContainText("1 here");
  });

  await test.step("going Home ends it with no wait", async () => {
    await button(visitor, "Back").click();
    await button(visitor, "Back").click();
    await expect(card).not.toContainText("here");
  });

  await test.step("hiding", async () => {
    await button(visitor, "Settings").click();
    await visitor
      .getByRole("switch", { name: /Don't show me as here/ })
      .click();
    await until(() => server.parts.presence.isHidden(ben.id));
    await button(visitor, "Back").click();
    await button(visitor, /^Trip/).click();
    await button(visitor, /^general/).click();
    await until(isViewing);
    await expect(card).not.toContainText("here");
    await ben.call("PATCH", "/me", { hidePresence: false });
    await expect(card).toContainText("1 here");
  });
});

test("inside a place, faces show who is where, and refill after a restart with no ghosts", async ({
  open,
  server,
}) => {
  const [ada, ben, cleo] = await server.people("Ada", "Ben", "Cleo");
  const trip = await ada.makeGroup([ben, cleo]);
  const page = await open(ada, "/", DESKTOP);
  await enter(cleo, trip);
  await open(ben, chatPath(trip));
  await button(page, "Walk into Trip: Cleo and Ben are here").click();

  await expect(button(page, /^Trip/)).toHaveAccessibleName("Trip, 2 here");
  await expect(
    button(page, /^general/).getByRole("img", { name: "1 here" }),
  ).toHaveText("B");

  await button(page, "Who's here: 2 here").click();
  const sheet = page.getByRole("dialog", { name: "Who's here" });
  await expect(sheet).toContainText(/Cleo\s*Here since \d/);
  await expect(sheet).toContainText(/Ben\s*In #general · here since \d/);

  await server.restart();
  await expect(sheet).not.toContainText("Cleo");
  await button(sheet, /^Ben/).click();
  await expect(page).toHaveURL(RegExp(`${chatPath(trip)}$`));
  await expect(button(page, /^Trip/)).toHaveAccessibleName("Trip, 1 here");
  await expect(button(page, "Who's here: 1 here")).toBeVisible();

  await ada.call("DELETE", `/groups/${trip.id}/members/${ben.id}`);
  await expect(button(page, /^Trip/)).not.toContainText("here");
});
