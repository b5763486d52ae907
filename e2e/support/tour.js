/** Every screen, with awkward content in it: long names, other scripts and words that do not break. */

const LONG_NAME = "Bartholomew Featherstonehaugh-Łukaszewicz".slice(0, 40);

/** Resolves to the person who takes the tour, and each screen's link with some words that it shows. */
export async function furnishTour(server) {
  const [me, long, arabic] = await server.people(
    "Zoë",
    LONG_NAME,
    "ليلى عبد الرحمن",
  );
  const name = "The Extraordinarily Long Weekend Planning Circle";
  const endsAt = new Date(server.clock.now() + 2 * 86_400_000).toISOString();
  const group = await me.makeGroup([long, arabic], {
    name,
    visibility: "public",
    description: "週末の計画",
    isCampfire: true,
    endsAt,
  });
  await me.makeGroup([], {
    name: "読書会",
    emoji: "📚",
    colorA: "#ffffff",
    colorB: "#000000",
  });
  const { id, channelId } = group;

  const first = await long.post(channelId, "W".repeat(120));
  await arabic.post(channelId, `مرحبا <@${me.id}>`, { parentId: first.id });
  await me.post(channelId, "See https://example.org and `this`");
  await long.call(
    "PUT",
    `/messages/${first.id}/reactions/${encodeURIComponent("👍")}`,
  );
  const link = await long.connect();
  link.emit("presence.set", { groupId: id, channelId });
  link.emit("voice.join", { groupId: id });
  const ticket = await me.call("POST", "/tickets", {
    subject: "A question",
    body: "How do campfires end?",
  });

  const screens = {
    "/": "1 here",
    "/archived": "Archived",
    "/new": "Who can join",
    "/discover": name,
    "/bell": "مرحبا",
    [`/g/${id}`]: "general",
    [`/g/${id}/c/${channelId}`]: "example.org",
    [`/g/${id}/c/${channelId}/media`]: "general",
    [`/g/${id}/voice`]: LONG_NAME,
    [`/g/${id}/info`]: "Channels",
    [`/g/${id}/edit`]: "Who can join",
    [`/g/${id}/members`]: LONG_NAME,
    [`/g/${id}/bans`]: "Banned",
    [`/g/${id}/channels`]: "general",
    [`/g/${id}/emoji`]: "emoji",
    "/settings": "Appearance",
    "/settings/notifications": "Quiet hours",
    "/settings/blocked": "Blocked",
    "/settings/delete": "DELETE",
    "/support": "A question",
    "/support/new": "Subject",
    [`/support/t/${ticket.id}`]: "How do campfires end?",
    "/i/NOSUCH99": "Invite expired",
  };
  return { me, screens };
}

/** Follows a link as the browser's own Back and Forward do, without loading the app again. */
export async function visit(page, path, words) {
  await page.evaluate((to) => {
    history.pushState(null, "", to);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
  await page.getByText(words).filter({ visible: true }).first().waitFor();
}
