import { button } from "./support/steps.js";
import { DESKTOP, expect, PHONE, test } from "./support/test.js";

const STEPS = 8;

async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    down: (point) => touch("touchStart", point),
    move: (point) => touch("touchMove", point),
    up: () => touch("touchEnd"),
  };
}

/** Playwright's own mouse makes a round trip before its first move, which could turn a swipe into a hold. */
async function mouseOn(page) {
  const session = await page.context().newCDPSession(page);
  let at;
  const send = (type, buttons, point = at) =>
    session.send("Input.dispatchMouseEvent", {
      ...{ type, buttons, button: "left", clickCount: 1 },
      ...(at = point),
    });
  return {
    down: (point) => send("mousePressed", 1, point),
    move: (point) => send("mouseMoved", 1, point),
    up: () => send("mouseReleased", 0),
  };
}

const cardOf = (page, name) => button(page, RegExp(`^${name}(,|$)`));

/** The visible cards as the eye reads them, by their first letters, with pinned ones marked. */
const cardsOn = (page) =>
  page
    .getByTestId("card")
    .filter({ visible: true })
    .evaluateAll((cards) =>
      cards
        .map((card) => [card.getBoundingClientRect(), card.ariaLabel])
        .sort(([a], [b]) => Math.round(a.y - b.y) || a.x - b.x)
        .map(([, label]) => label[0] + (label.includes("pinned") ? "*" : ""))
        .join(""),
    );

const expectCards = (page, order) =>
  expect.poll(() => cardsOn(page)).toBe(order);

/** What a person does to cards with one pointer. */
function handsOn(page, pointer) {
  async function middleOf(name) {
    // A trial waits for the card to come to rest.
    await cardOf(page, name).click({ trial: true });
    const { x, y, width, height } = await cardOf(page, name).boundingBox();
    return { x: x + width / 2, y: y + height / 2, width };
  }

  async function slide(from, to) {
    for (let step = 1; step <= STEPS; step++)
      await pointer.move({
        x: from.x + ((to.x - from.x) * step) / STEPS,
        y: from.y + ((to.y - from.y) * step) / STEPS,
      });
  }

  async function lift(name) {
    const { width, ...from } = await middleOf(name);
    await pointer.down(from);
    await expect
      .poll(async () => (await cardOf(page, name).boundingBox()).width)
      .toBeGreaterThan(width + 2);
    return from;
  }

  return {
    ...{ middleOf, slide, lift, letGo: pointer.up },

    async swipe(name, distance) {
      const { x, y } = await middleOf(name);
      // Sent together, or a busy machine could turn the swipe into a hold.
      await Promise.all([
        pointer.down({ x, y }),
        pointer.move({ x: x + Math.sign(distance) * 20, y }),
      ]);
      await slide(
        { x: x + Math.sign(distance) * 20, y },
        { x: x + distance, y },
      );
      await pointer.up();
    },

    async drag(name, ontoName) {
      const to = await middleOf(ontoName);
      await slide(await lift(name), to);
      await pointer.up();
    },
  };
}

async function withGroups(server, names) {
  const ada = await server.person("Ada");
  for (const name of names) await ada.makeGroup([], { name });
  return ada;
}

/** Resolves once the server has the order, which the page shows ahead of it. */
const expectSaved = (person, order) =>
  expect
    .poll(async () =>
      (await person.call("GET", "/groups")).items
        .filter(({ archived }) => !archived)
        .map(({ name, pinned }) => name + (pinned ? "*" : ""))
        .join(""),
    )
    .toBe(order);

async function undo(page, message) {
  const toast = page.getByRole("alert").filter({ hasText: message }).last();
  await button(toast, "Undo").click();
  await expect(toast).toBeHidden();
}

for (const [way, device, pointerOn] of [
  ["touch", PHONE, fingerOn],
  ["mouse", DESKTOP, mouseOn],
]) {
  test(`cards are swiped, dragged and undone by ${way}, and stay so after a reload`, async ({
    open,
    server,
  }) => {
    const ada = await withGroups(server, "ABCD");
    const page = await open(ada, "/", device);
    const hands = handsOn(page, await pointerOn(page));

    await hands.swipe("C", 110);
    await expectCards(page, "C*ABD");
    await undo(page, "Pinned C");
    await expectCards(page, "ABCD");

    await hands.swipe("B", -110);
    await expectCards(page, "ACD");
    await undo(page, "Archived B");
    await expectCards(page, "ABCD");

    await hands.drag("A", "D");
    await expectCards(page, "BCDA");
    await undo(page, "Moved A");
    await expectCards(page, "ABCD");

    await hands.swipe("C", 110);
    await expectCards(page, "C*ABD");
    await hands.drag("D", "C");
    await expectCards(page, "C*DAB");
    await hands.swipe("B", -110);
    await expectSaved(ada, "C*DA");
    await expect(page).toHaveURL(`${server.url}/`);

    await page.reload();
    await expectCards(page, "C*DA");
    await hands.lift("D");
    await hands.letGo();
    await button(page.getByRole("dialog", { name: "D" }), /^Pin/).click();
    await expectSaved(ada, "D*C*A");
    await expectCards(page, "D*C*A");
  });
}

test("a long Home scrolls under a finger, and by itself under a held card", async ({
  open,
  server,
}) => {
  const ada = await withGroups(server, "ABCDEFGHIJKL");
  const page = await open(ada);
  const finger = await fingerOn(page);
  const hands = handsOn(page, finger);

  await hands.slide(await hands.lift("A"), {
    x: 290,
    y: PHONE.viewport.height - 5,
  });
  await expect(cardOf(page, "L")).toBeInViewport({ ratio: 1 });
  await hands.letGo();
  await expectSaved(ada, "BCDEFGHIJKLA");

  await Promise.all([
    finger.down({ x: 100, y: 150 }),
    finger.move({ x: 100, y: 180 }),
  ]);
  await hands.slide({ x: 100, y: 180 }, { x: 100, y: 800 });
  await finger.up();
  await expect(cardOf(page, "B")).toBeInViewport();
  await expectCards(page, "BCDEFGHIJKLA");
});

test("the keyboard does all that gestures do, another device follows, and a failed save is taken back", async ({
  open,
  server,
}) => {
  const ada = await withGroups(server, "ABC");
  const [page, other] = [await open(ada), await open(ada)];
  const menu = page.getByRole("dialog");

  async function choose(name, ...rows) {
    await button(page, `Options for ${name}`).press("Enter");
    for (const row of rows) await button(menu, row).press("Enter");
  }

  await choose("A", "Move later", "Move later");
  await expect(menu).toContainText("Card 3 of 3");
  await page.keyboard.press("Escape");
  await choose("C", /^Pin/);
  await choose("B", /^Archive/);
  await expectCards(other, "C*A");

  await button(page, "Archived (1)").press("Enter");
  await expect(cardOf(page, "A")).toBeHidden();
  await page.route("**/card", (route) => route.abort());
  await choose("B", /^Unarchive/);
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await expect(cardOf(page, "B")).toBeVisible();

  await page.unroute("**/card");
  await button(page, "Try again").press("Enter");
  await expect(page.getByText("Nothing archived")).toBeVisible();
  await expectCards(other, "C*BA");

  await cardOf(other, "A").press("Enter");
  await expect(button(other, /^general/)).toBeVisible();
});

test("a long Home draws only the cards in reach, and Tab still passes through them all", async ({
  server,
  open,
}) => {
  const names = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
  const page = await open(await withGroups(server, names));
  await cardOf(page, "A").focus();
  await expect(cardOf(page, "Z")).toHaveCount(0);
  await expect(page.getByRole("listitem").first()).toHaveAttribute(
    "aria-setsize",
    "26",
  );

  for (const name of names.slice(1)) {
    await expect(cardOf(page, name)).toBeAttached();
    await page.keyboard.press("Tab");
    await page.keyboard.press("Tab");
    await expect(cardOf(page, name)).toBeFocused();
  }
});
