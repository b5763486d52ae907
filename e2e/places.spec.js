import { DAY, HOUR, MINUTE } from "#protocol/limits";
import { makeModerator, namesOf, promote } from "../server/testing/places.js";
import { button, chatPath, field } from "./support/steps.js";
import { DESKTOP, expect, test } from "./support/test.js";

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const toggle = (page, name) => page.getByRole("switch", { name }).click();
const inDialog = (page, name) => button(page.getByRole("dialog"), name);

/** How a browser's date input holds a time, in the zone that this process and the browser share. */
const localText = (ms) =>
  new Date(ms - new Date(ms).getTimezoneOffset() * MINUTE)
    .toISOString()
    .slice(0, 16);

test("acceptance 5, a campfire counts down, ends, and leaves Home a day later", async ({
  server,
  open,
}) => {
  const ada = await server.person("Ada");
  const page = await open(ada, "/new", DESKTOP);
  await field(page, "Name").fill("Festival");
  await toggle(page, /^Campfire/);
  await page.getByLabel("Ends on").fill(localText(Date.now() + 91 * DAY));
  await button(page, "Create").click();
  await expect(page.getByRole("alert")).toHaveText(
    /between 1 hour and 90 days/,
  );
  await page.getByLabel("Ends on").fill(localText(Date.now() + 2 * HOUR));
  await button(page, "Create").click();
  const home = page.getByRole("navigation");
  await expect(home.getByText(/1h \d+m left/)).toBeVisible();

  await button(page, "Group info").click();
  await button(page, "Extend the campfire").click();
  await page.getByLabel("Ends on").fill(localText(Date.now() + 8 * DAY));
  await button(page, "Save").click();
  await expect(home.getByText(/^Ends /)).toBeVisible();

  const [{ id, endsAt, channels }] = (await ada.call("GET", "/groups")).items;
  server.clock.advance(Date.parse(endsAt) - MINUTE - server.clock.now());
  await page.goto(server.url + chatPath({ id, channelId: channels[0].id }));
  await expect(home.getByText(/\d+s left/)).toBeVisible();
  await expect(field(page, "Message #general")).toBeEditable();

  server.clock.advance(MINUTE);
  await expect(home.getByText(/^Ended/)).toBeVisible();
  await expect(shown(page, /This campfire has ended/)).toBeVisible();
  await expect(page.getByRole("textbox")).not.toBeEditable();

  server.clock.advance(DAY);
  await page.reload();
  await button(home, /^Archived/).click();
  await expect(button(page.getByRole("main"), /^Festival/)).toBeVisible();
  await expect(home.getByText("Festival")).toBeHidden();
});

test("acceptance 12, deleting an account returns to Sign-in and leaves Deleted user", async ({
  server,
  open,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  await ada.post(group.channelId, "See you around");
  const [leaver, friend] = [
    await open(ada, "/settings"),
    await open(ben, chatPath(group)),
  ];
  await expect(shown(friend, /^Ada$/)).toBeVisible();

  await button(leaver, "Delete account").click();
  await button(leaver, /It has no admin/).click();
  await button(leaver, "Ben, Member").click();
  await inDialog(leaver, "Hand over").click();
  await field(leaver, "Type DELETE to confirm").fill("DELET");
  await expect(shown(leaver, /It has no admin/)).toBeHidden();
  await expect(button(leaver, "Delete my account")).toBeDisabled();
  await field(leaver, "Type DELETE to confirm").fill("DELETE ");
  await button(leaver, "Delete my account").click();

  await expect(button(leaver, "Sign in")).toBeVisible();
  expect(await leaver.context().cookies()).toEqual([]);
  await expect(shown(friend, "Deleted user")).toBeVisible();
  await expect(shown(friend, "See you around")).toBeVisible();
  await expect(field(friend, "Message #general")).toBeEditable();
});

test("a verification request goes through the console to the badge and the notification", async ({
  server,
  open,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([], {
    name: "Café League",
    visibility: "public",
  });
  await ben.makeGroup([], { name: "Juniors", visibility: "public" });
  const owner = await open(ada, `/g/${group.id}/info`, DESKTOP);
  await button(owner, "Request verification").click();
  await field(owner, /^Who runs this place/).fill("We do, <b>really</b>.");
  await button(owner, "Send request").click();
  await expect(
    owner.getByRole("heading", { name: "Verify Café League" }),
  ).toBeVisible();

  const desk = await open(await makeModerator(server), "/console", DESKTOP);
  await desk.getByRole("link", { name: /Verify Café League/ }).click();
  await expect(desk.getByText("We do, <b>really</b>.")).toBeVisible();
  await desk.getByLabel("Your answer").fill("Since when?");
  await button(desk, "Send answer").click();
  await expect(shown(owner, "Since when?")).toBeVisible();
  await field(owner, "Your reply").fill("Since 1990.");
  await button(owner, "Send").click();
  await expect(field(owner, "Your reply")).toBeEmpty();
  await button(desk, "Verify").click();
  await desk.getByLabel("Find a group to vouch for").fill("jun");
  await desk.keyboard.press("Enter");
  await button(desk, "Vouch").click();

  await expect(
    owner.getByRole("navigation").getByRole("img", { name: "Verified" }),
  ).toBeVisible();
  await button(owner, /^Notifications/).click();
  await expect(
    shown(owner, "Café League now vouches for Juniors"),
  ).toBeVisible();
  await expect(button(owner, /Café League is now verified/)).toBeVisible();

  const explorer = await open(ben);
  await button(explorer, "Explore").click();
  await explorer.getByRole("searchbox").fill("CAFE");
  await expect(button(explorer, "Open Juniors")).toBeHidden();
  await expect(explorer.getByRole("img", { name: "Verified" })).toBeVisible();
  await button(explorer, /^Café League/).click();
  await expect(inDialog(explorer, "Report this place")).toBeVisible();
  await explorer.keyboard.press("Escape");
  await button(explorer, "Join Café League").click();
  await button(explorer, "Group info").click();
  await expect(
    explorer.getByRole("heading", { name: "Vouches for" }),
  ).toBeVisible();
  await expect(button(explorer, "Open Juniors")).toBeVisible();
});

test("a place whose creation lost its answer is not made twice", async ({
  server,
  open,
}) => {
  const ada = await server.person("Ada");
  const page = await open(ada, "/new");
  await page.route("**/groups", async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    await route.fetch();
    await route.abort();
  });
  await field(page, "Name").fill("Trip");
  await button(page, "Create").click();
  await button(page, "Try again").click();
  await expect(button(page, "Group info")).toBeVisible();
  expect(await namesOf(ada, "/groups")).toEqual(["Trip"]);
});

test("an owner runs a place: channels, roles, bans, invites and leaving", async ({
  server,
  open,
}) => {
  const [ada, ben, cy, di] = await server.people("Ada", "Ben", "Cy", "Di");
  const group = await ada.makeGroup([ben, cy, di]);
  await promote(ada, group, di);
  const [owner, member] = [
    await open(ada, `/g/${group.id}/info`),
    await open(ben, `/g/${group.id}`),
  ];

  await button(owner, "Channels and categories").click();
  await button(owner, "New category").click();
  await inDialog(owner, "Create").click();
  await expect(owner.getByRole("alert")).toHaveText("The name is required.");
  await field(owner, "Name").fill("Backstage");
  await inDialog(owner, "Create").click();
  await button(owner, "New channel").click();
  await field(owner, "Name").fill("#crew");
  await owner.getByRole("radio", { name: "Backstage" }).click();
  await toggle(owner, /^Private channel/);
  await inDialog(owner, "Create").click();
  await button(owner, "Edit general").click();
  await field(owner, "Name").fill("lobby");
  await inDialog(owner, "Save").click();
  await expect(button(member, "lobby")).toBeVisible();
  await expect(member.getByText(/Backstage|crew/)).toBeHidden();

  await button(owner, "Back").click();
  await button(owner, "Ben, Member").click();
  await inDialog(owner, /^Make admin/).click();
  await expect(button(member, "crew, private")).toBeVisible();
  await expect(
    member.getByRole("heading", { name: "Backstage" }),
  ).toBeVisible();

  await button(owner, "Cy, Member").click();
  await inDialog(owner, "Ban").click();
  await inDialog(owner, "Ban").click();
  await expect(shown(member, "3 members")).toBeVisible();
  await button(owner, "Banned people").click();
  await button(owner, "Lift the ban on Cy").click();
  await expect(shown(owner, "Nobody here")).toBeVisible();
  await button(owner, "Back").click();

  await button(owner, new RegExp(group.code)).click();
  await inDialog(owner, "Revoke link").click();
  await expect(owner.getByText(group.code)).toHaveCount(0);
  expect((await cy.attempt("POST", `/invites/${group.code}/join`)).status).toBe(
    404,
  );

  await button(owner, "Leave this place").click();
  await owner.getByRole("searchbox").fill("be");
  await expect(button(owner, "Di, Admin")).toBeHidden();
  await button(owner, "Ben, Admin").click();
  await inDialog(owner, "Hand over and leave").click();
  await expect(shown(owner, "No places yet")).toBeVisible();

  await button(member, "Group info").click();
  await button(member, "Delete this place").click();
  await inDialog(member, "Delete for everyone").click();
  await expect(shown(member, "No places yet")).toBeVisible();
});

test("a member pages through the others, reports and blocks someone, and asks for help", async ({
  server,
  open,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const crowd = await server.people(
    ...Array.from({ length: 60 }, (_, number) => `Person ${number + 1}`),
  );
  const group = await ada.makeGroup([ben, ...crowd]);
  const page = await open(ben, `/g/${group.id}/info`, DESKTOP);
  await button(page, "All 62 members").click();
  await button(page, "Person 1, Member").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await button(page, "Person 60, Member").isVisible()).toBe(true);
  }).toPass();
  await button(page, "Back").click();

  await button(page, "Ada, Owner").click();
  await expect(inDialog(page, /^(Ban|Make admin)/)).toHaveCount(0);
  await inDialog(page, "Report").click();
  await field(page, /^Anything to add/).fill("Shouts at everyone");
  await inDialog(page, "Send report").click();
  await expect(shown(page, /A moderator will look at it/)).toBeVisible();
  expect(
    (await (await makeModerator(server)).visit("/reports")).html,
  ).toContain("Shouts at everyone");

  await button(page, "Ada, Owner").click();
  await inDialog(page, /^Block Ada/).click();
  await button(page, "Leave this place").click();
  await inDialog(page, "Leave").click();
  await expect(shown(page, "No places yet").first()).toBeVisible();
  await button(page, "Settings").click();
  await button(page, "Blocked people").click();
  await button(page, "Unblock Ada").click();
  await expect(shown(page, "You have blocked nobody")).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Support desk").click();
  await button(page, "New ticket").click();
  await field(page, "Message").fill("How do I find my friends?");
  await button(page, "Send").click();
  await expect(shown(page, "The subject is required.")).toBeVisible();
  await field(page, "Subject").fill("Lost");
  await button(page, "Send").click();
  await expect(field(page, "Your reply")).toBeVisible();
  await expect(shown(page, "How do I find my friends?")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /Lost Open/)).toBeVisible();
});
