import sharp from "sharp";
import { actOn, composer, messageOn, tickOn } from "./support/chat.js";
import { touch } from "./support/pictures.js";
import { button, chatPath, field, messageTexts, say } from "./support/steps.js";
import { DESKTOP, expect, test } from "./support/test.js";

test("two people type, mention, reply, react, edit and delete", async ({
  open,
  server,
}) => {
  const [ada, zoe, luk] = await server.people("Ada", "Zoë", "Łukasz");
  const group = await ada.makeGroup([zoe, luk]);
  const [desk, phone] = await Promise.all([
    open(ada, chatPath(group), {
      ...DESKTOP,
      permissions: ["clipboard-read", "clipboard-write"],
    }),
    open(zoe, chatPath(group)),
  ]);
  await expect(phone.getByText("No messages yet")).toBeVisible();

  await test.step("Enter sends, but not with Shift or during composition", async () => {
    await composer(desk).pressSequentially("tent");
    await expect(async () => {
      await composer(desk).fill("");
      await composer(desk).fill("tent");
      await expect(phone.getByText("Ada is typing…")).toBeVisible({
        timeout: 1000,
      });
    }).toPass();
    await composer(desk).dispatchEvent("keydown", {
      key: "Enter",
      isComposing: true,
    });
    await composer(desk).dispatchEvent("keydown", {
      key: "Enter",
      keyCode: 229,
    });
    await composer(desk).press("Shift+Enter");
    await composer(desk).pressSequentially("stove");
    await composer(desk).press("Enter");
    await expect.poll(() => messageTexts(phone)).toEqual(["tent\nstove"]);
    await expect(phone.getByText("Ada is typing…")).toBeHidden();
    await expect(tickOn(desk, "tent stove", "Delivered")).toBeVisible();
  });

  await test.step("a swipe replies, and the picker ignores accents", async () => {
    const { y, height } = await messageOn(phone, "tent stove").boundingBox();
    await touch(phone, [
      [300, y + height / 2],
      [180, y + height / 2],
    ]);
    await expect(phone.getByText("Replying to Ada")).toBeVisible();
    await composer(phone).pressSequentially("ask @luk");
    await phone.getByRole("menuitem", { name: "@Łukasz" }).click();
    await button(phone, "Send").click();
    await expect(
      button(messageOn(desk, "ask @Łukasz"), "In reply to Ada: tent stove"),
    ).toBeVisible();
    expect((await ada.history(group.channelId))[1].mentions).toEqual([luk.id]);

    await actOn(desk, "ask @Łukasz", "Reply");
    await expect(composer(desk)).toBeFocused();
    await composer(desk).pressSequentially("@zoe");
    await expect(desk.getByRole("menuitem")).toHaveText([/Zoë/]);
    await composer(desk).press("Enter");
    await composer(desk).press("Enter");
    await expect(
      messageOn(phone, "@Zoë").getByTestId("mentions-me"),
    ).toBeVisible();
  });

  await test.step("reactions, and who made them", async () => {
    await actOn(desk, "ask @Łukasz", "React with 👍");
    await button(phone, "👍, 1 reaction").click();
    await actOn(desk, "ask @Łukasz", "More emoji");
    await desk.getByRole("searchbox").fill("otter");
    await button(desk, "React with otter").click();
    await expect(button(phone, "🦦, 1 reaction")).toBeVisible();
    await actOn(phone, "ask @Łukasz", "Who reacted");
    await expect(phone.getByRole("dialog")).toContainText(/Ada👍.*Zoë👍/u);
    await phone.keyboard.press("Escape");
  });

  await test.step("a draft outlasts an edit and a reload", async () => {
    await composer(desk).fill("half a thought");
    await actOn(desk, "@Zoë", "Edit");
    await expect(composer(desk)).toHaveValue("@Zoë");
    await composer(desk).fill("@Zoë thanks");
    await composer(desk).press("Enter");
    await expect(messageOn(phone, "@Zoë thanks")).toContainText("edited");
    await expect(composer(desk)).toHaveValue("half a thought");
    await desk.reload();
    await expect(composer(desk)).toHaveValue("half a thought");
  });

  await test.step("a rename and a deletion reach mentions and quotes", async () => {
    await zoe.call("PATCH", "/me", { displayName: "Zo" });
    await actOn(desk, "@Zo thanks", "Copy text");
    await expect
      .poll(() => desk.evaluate(() => navigator.clipboard.readText()))
      .toBe("@Zo thanks");
    await actOn(desk, "tent stove", "Delete");
    await button(
      desk.getByRole("dialog", { name: "Delete this message?" }),
      "Delete",
    ).click();
    await expect(
      button(phone, "In reply to Ada: Message deleted"),
    ).toBeVisible();
    await expect(phone.getByText("stove")).toHaveCount(0);
  });

  await test.step("a blocked person's messages collapse", async () => {
    await actOn(desk, "ask @Łukasz", /^Block Zo/);
    await expect(messageOn(desk, "ask @Łukasz")).toBeHidden();
    await button(desk, "Show").click();
    await expect(messageOn(desk, "ask @Łukasz")).toBeVisible();
  });
});

test("markup shows as code, links and emoji, and anything else as text inside its bubble", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const makeChannel = (fields) =>
    ada.call("POST", `/groups/${group.id}/channels`, fields);
  const plans = await makeChannel({ name: "plans" });
  await makeChannel({ name: "surprise", isPrivate: true });
  const [admin, page] = await Promise.all([
    open(ada, `/g/${group.id}/emoji`),
    open(ben, chatPath(group)),
  ]);

  const choosing = admin.waitForEvent("filechooser");
  await button(admin, "Add emoji").click();
  const buffer = await sharp({
    create: { width: 64, height: 64, channels: 3, background: "orange" },
  })
    .png()
    .toBuffer();
  await (
    await choosing
  ).setFiles({ name: "cat.png", mimeType: "image/png", buffer });
  await field(admin, "Name").fill(" :Party Cat: ");
  await button(admin, "Save").click();
  await expect(button(admin, "Remove :party_cat:")).toBeVisible();

  await composer(page).pressSequentially(":cat");
  await page.getByRole("menuitem", { name: ":party_cat:" }).click();
  await button(page, "Send").click();
  await expect(
    page.getByTestId("message").getByAltText(":party_cat:").first(),
  ).toBeVisible();

  await composer(page).fill("x".repeat(4002));
  await expect(page.getByRole("alert")).toHaveText(/^2 characters too long/);
  await expect(button(page, "Send")).toBeDisabled();

  const markup =
    '<img src=x onerror="alert(1)"> [a](javascript:alert(1)) javascript:alert(1) **b**';
  await say(page, `${markup} \u202e${"w".repeat(200)}`);
  const words = messageOn(page, `${markup} ${"w".repeat(200)}`).getByTestId(
    "message-text",
  );
  await expect(words).toBeInViewport({ ratio: 1 });
  await expect(words.locator("a, img")).toHaveCount(0);

  await admin.goto(server.url + chatPath(group));
  await say(
    admin,
    "`#plans` #plans #surprise https://example.com/a_b.\n```js\nif (a)\n  b();\n```",
  );
  await expect(page.getByTestId("code")).toHaveText("#plans");
  expect(await page.getByTestId("code-block").textContent()).toBe(
    "if (a)\n  b();",
  );
  const links = page.getByTestId("message").getByRole("link");
  await expect(links).toHaveText(["#plans", "https://example.com/a_b"]);
  await expect(links.last()).toHaveAttribute("rel", /noopener/);
  await expect(page.getByText("#channel")).toBeVisible();
  await expect(page.getByText("surprise")).toHaveCount(0);
  await expect(admin.getByRole("link", { name: "#surprise" })).toBeVisible();

  await composer(page).fill("for general only");
  await links.first().click();
  await expect(page).toHaveURL(new RegExp(plans.id));
  await expect(field(page, "Message #plans")).toHaveValue("");
});

test("acceptance 6 and 7, invite cards: Join lands in the group, and a revoked invite has expired", async ({
  open,
  server,
}) => {
  const [ada, ben] = await server.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const club = await ada.makeGroup([], { name: "Club" });
  const revoked = await ada.call("POST", `/groups/${club.id}/invites`);
  await ada.call("DELETE", `/invites/${revoked.code}`);
  await ada.post(group.channelId, revoked.url);
  await ada.post(
    group.channelId,
    `come along: ${server.url}/i/${club.code.toLowerCase()}!`,
  );

  const page = await open(ben, chatPath(group));
  await expect(
    page.getByTestId("invite-card").filter({ hasText: "Invite expired" }),
  ).toBeVisible();
  await page.getByRole("link", { name: revoked.url }).click();
  await expect(
    page.getByRole("heading", { name: "Invite expired" }),
  ).toBeVisible();
  await page.goBack();

  await button(page, "Join Club").click();
  await expect(page).toHaveURL(`${server.url}/g/${club.id}`);
  expect((await ben.call("GET", "/groups")).items).toHaveLength(2);

  await page.goto(server.url + chatPath(group));
  await button(page, "Open Club").click();
  await expect(page).toHaveURL(`${server.url}/g/${club.id}`);
});
