import AxeBuilder from "@axe-core/playwright";
import { button, field, messageTexts } from "./support/steps.js";
import { DESKTOP, expect, PHONE, test } from "./support/test.js";
import { furnishTour, visit } from "./support/tour.js";

const SMALL_PHONE = {
  ...PHONE,
  viewport: { width: 360, height: 640 },
  reducedMotion: "reduce",
};

async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`,
      ),
    );
}

test("no screen has a serious finding from axe", async ({ open, server }) => {
  test.slow();
  const { me, screens } = await furnishTour(server);
  const page = await open(me, "/", SMALL_PHONE);
  await expect(page.getByText("1 here")).toBeVisible();
  for (const [path, words] of Object.entries(screens)) {
    await visit(page, path, words);
    expect.soft(await seriousFindings(page), path).toEqual([]);
  }

  const outside = await open(null, "/", DESKTOP);
  await expect(button(outside, "Sign in")).toBeVisible();
  expect.soft(await seriousFindings(outside), "Sign-in").toEqual([]);
  await button(outside, "Sign in").click();
  await expect(outside.getByLabel("Username")).toBeVisible();
  expect
    .soft(await seriousFindings(outside), "the provider's page")
    .toEqual([]);
});

test("a place is made and talked in by keyboard alone", async ({
  open,
  server,
}) => {
  const page = await open(await server.person("Ada"), "/", DESKTOP);

  async function tabTo(control) {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 60; presses++) {
      if (await control.evaluate((node) => node === document.activeElement))
        return;
      await page.keyboard.press("Tab");
    }
    throw new Error(`Tab never reaches ${control}.`);
  }

  async function enter(control, text = "") {
    await tabTo(control);
    await page.keyboard.type(text);
    await page.keyboard.press("Enter");
  }

  await enter(button(page, "Create a place").first());
  const lagoon = page.getByRole("radio", { name: "Lagoon" });
  await tabTo(lagoon);
  await page.keyboard.press("Space");
  await expect(lagoon).toBeChecked();
  await enter(field(page, "Name"), "Trip");
  await enter(button(page, /^general/));
  await enter(field(page, /^Message #/), "no mouse needed");
  await expect.poll(() => messageTexts(page)).toEqual(["no mouse needed"]);

  await test.step("focus returns to where it was, and follows a card into its place", async () => {
    await enter(button(page, "Back"));
    await expect(button(page, /^general/)).toBeFocused();
    await enter(button(page, "Back"));
    await enter(button(page, /^Trip/));
    await expect(button(page, /^general/)).toBeVisible();
    await page.keyboard.press("Tab");
    await expect(button(page, "Back")).toBeFocused();
  });
});
