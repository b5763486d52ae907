/** A row for each route, from which the roles test and the benchmarks make their calls. */
import { newId } from "../src/infra/ids.js";
import { TRIP } from "./client.js";
import {
  ADMINS,
  AUTHOR,
  formWith,
  MEMBERS,
  MODERATOR,
  OWNER,
  PICTURE,
  SIGNED_IN,
  STANDINGS as ANYONE,
  UNBANNED,
  uploadAs,
} from "./roleScene.js";

/** The call uses up what it acts on, so each person who may make it gets a scene of their own. */
const SPENDS = { spends: true };
/** The route takes a credential of its own, which nobody here has; a session must not stand in for it. */
const OWN_CREDENTIAL = [[], { refusals: [400, 401, 403, 404] }];

const NOT_SET_UP = [[], { refusals: [404] }];

const sending = (body, options) => ({ body, ...options });
const withOwnUpload = (fields) => async (scene, person) => ({
  ...fields,
  mediaId: person.id ? await uploadAs(person) : newId(),
});
const text = () => ({ clientId: newId(), text: "hi" });
const bystander = (scene) => ({ userId: scene.bystander.id });

/** Who may make the call, and how it is made. `ids` swaps what a path's `:name` stands for. */
export const ROUTES = {
  "GET /health": [ANYONE],
  "GET /.well-known/assetlinks.json": NOT_SET_UP,
  "GET /.well-known/apple-app-site-association": NOT_SET_UP,
  "POST /auth/provider/accounts": [
    ANYONE,
    sending(() => ({
      username: newId().slice(-12),
      password: "long enough",
      displayName: "New",
      codeChallenge: "c".repeat(43),
    })),
  ],
  "POST /auth/provider/login": OWN_CREDENTIAL,
  "GET /auth/provider": [
    ANYONE,
    {
      query: `?redirect_uri=/signed-in&state=12345678&code_challenge=${"c".repeat(43)}`,
    },
  ],
  "POST /auth/provider": OWN_CREDENTIAL,
  "POST /auth/session": OWN_CREDENTIAL,
  "DELETE /auth/session": [SIGNED_IN, SPENDS],
  "GET /me/sign-in": [SIGNED_IN],
  "PUT /me/password": [
    [],
    sending(
      { currentPassword: "a wrong one", newPassword: "long enough" },
      { refusals: [400, 401, 403, 404] },
    ),
  ],
  "GET /me": [SIGNED_IN],
  "PATCH /me": [SIGNED_IN, sending({ hidePresence: false })],
  "DELETE /me": [SIGNED_IN, SPENDS],
  "GET /me/bequests": [SIGNED_IN],
  "PUT /me/avatar": [SIGNED_IN, sending(withOwnUpload())],
  "DELETE /me/avatar": [SIGNED_IN],
  "PUT /me/card-order": [
    SIGNED_IN,
    sending((scene) => ({ groupIds: [scene.group.id] })),
  ],
  "GET /blocks": [SIGNED_IN],
  "PUT /blocks/:userId": [SIGNED_IN],
  "DELETE /blocks/:userId": [SIGNED_IN],
  "POST /people/lookup": [SIGNED_IN, sending({ ids: [] })],

  "GET /explore": [SIGNED_IN],
  "GET /groups": [SIGNED_IN],
  "POST /groups": [SIGNED_IN, sending(TRIP)],
  "GET /groups/:groupId": [MEMBERS],
  "PATCH /groups/:groupId": [ADMINS, sending({ description: "New" })],
  "DELETE /groups/:groupId": [OWNER, SPENDS],
  "PATCH /groups/:groupId/card": [MEMBERS, sending({ pinned: true })],
  "POST /groups/:groupId/join": [
    UNBANNED,
    { ids: { groupId: "publicGroupId" } },
  ],
  "GET /groups/:groupId/members": [MEMBERS],
  "PATCH /groups/:groupId/members/:userId": [
    OWNER,
    sending({ role: "admin" }, SPENDS),
  ],
  "DELETE /groups/:groupId/members/:userId": [ADMINS, SPENDS],
  "PUT /groups/:groupId/owner": [OWNER, sending(bystander, SPENDS)],
  "GET /groups/:groupId/bans": [ADMINS],
  "PUT /groups/:groupId/bans/:userId": [ADMINS, SPENDS],
  "DELETE /groups/:groupId/bans/:userId": [
    ADMINS,
    { ids: { userId: "outcastId" }, ...SPENDS },
  ],
  "GET /groups/:groupId/invites": [ADMINS],
  "POST /groups/:groupId/invites": [ADMINS],
  "GET /invites/:code": [ANYONE],
  "POST /invites/:code/join": [UNBANNED, SPENDS],
  "DELETE /invites/:code": [ADMINS, SPENDS],
  "POST /groups/:groupId/verification": [
    ADMINS,
    sending({ text: "It is us" }, SPENDS),
  ],
  "GET /groups/:groupId/vouches": [MEMBERS],
  "GET /groups/:groupId/presence": [MEMBERS],
  "GET /lamps": [SIGNED_IN],
  "PUT /groups/:groupId/lamp": [MEMBERS],
  "DELETE /groups/:groupId/lamp": [MEMBERS],

  "GET /groups/:groupId/channels": [MEMBERS],
  "POST /groups/:groupId/channels": [
    ADMINS,
    sending(() => ({ name: newId().slice(-12) })),
  ],
  "PATCH /channels/:channelId": [ADMINS, sending({ name: "renamed" })],
  "POST /channels/:channelId/move": [ADMINS, sending({ direction: "down" })],
  "DELETE /channels/:channelId": [
    ADMINS,
    { ids: { channelId: "spareChannelId" }, ...SPENDS },
  ],
  "GET /groups/:groupId/categories": [MEMBERS],
  "POST /groups/:groupId/categories": [
    ADMINS,
    sending(() => ({ name: newId().slice(-12) })),
  ],
  "PATCH /categories/:categoryId": [ADMINS, sending({ name: "Renamed" })],
  "POST /categories/:categoryId/move": [ADMINS, sending({ direction: "down" })],
  "DELETE /categories/:categoryId": [ADMINS, SPENDS],

  "GET /channels/:channelId/messages": [MEMBERS],
  "POST /channels/:channelId/messages": [MEMBERS, sending(text)],
  "GET /channels/:channelId/changes": [MEMBERS, { query: "?since=0" }],
  "GET /channels/:channelId/ticks": [MEMBERS, { query: "?from=1" }],
  "GET /messages/:messageId": [MEMBERS],
  "PATCH /messages/:messageId": [AUTHOR, sending({ text: "edited" })],
  "DELETE /messages/:messageId": [MEMBERS, SPENDS],
  "GET /messages/:messageId/reactions": [MEMBERS],
  "PUT /messages/:messageId/reactions/:emoji": [MEMBERS],
  "DELETE /messages/:messageId/reactions/:emoji": [MEMBERS],
  "GET /groups/:groupId/emoji": [MEMBERS],
  "POST /groups/:groupId/emoji": [
    ADMINS,
    sending((...args) =>
      withOwnUpload({ shortcode: newId().slice(-12) })(...args),
    ),
  ],
  "DELETE /groups/:groupId/emoji/:emojiId": [ADMINS, SPENDS],

  "POST /media": [SIGNED_IN, sending(() => formWith(PICTURE))],
  "GET /media/:mediaId": [MEMBERS],
  "GET /media/:mediaId/file": [MEMBERS],
  "GET /media/:mediaId/thumbnail": [MEMBERS],
  "POST /media/:mediaId/copies": [MEMBERS],
  "DELETE /media/:mediaId": [
    AUTHOR,
    { ids: { mediaId: "looseMediaId" }, ...SPENDS },
  ],
  "GET /channels/:channelId/media": [MEMBERS],
  "GET /groups/:groupId/gifs": [MEMBERS],

  "GET /notifications": [SIGNED_IN],
  "POST /notifications/read": [SIGNED_IN, sending({})],
  "GET /notifications/settings": [SIGNED_IN],
  "PATCH /notifications/settings": [
    SIGNED_IN,
    sending({ screenshotAlerts: true }),
  ],
  "PUT /groups/:groupId/notify-level": [MEMBERS, sending({ level: "none" })],
  "POST /devices": [
    SIGNED_IN,
    sending(() => ({ pushToken: newId(), platform: "web" })),
  ],
  "GET /pushes": [SIGNED_IN],
  "POST /channels/:channelId/screenshots": [MEMBERS, sending(text)],
  "POST /channels/:channelId/bubble-ticket": [MEMBERS],
  "POST /bubbles/:channelId": OWN_CREDENTIAL,
  "GET /bubbles/:channelId": OWN_CREDENTIAL,
  "POST /bubbles/:channelId/messages": [[], sending(text, OWN_CREDENTIAL[1])],
  "POST /bubbles/:channelId/read": [
    [],
    sending(() => ({ messageId: newId() }), OWN_CREDENTIAL[1]),
  ],

  "GET /tickets": [SIGNED_IN],
  "POST /tickets": [SIGNED_IN, sending({ subject: "Help", body: "Please" })],
  "GET /tickets/:ticketId": [AUTHOR],
  "POST /tickets/:ticketId/messages": [AUTHOR, sending({ text: "More" })],
  "POST /reports": [
    MEMBERS,
    sending((scene) => ({
      kind: "group",
      targetId: scene.group.id,
      reason: "spam",
    })),
  ],

  "GET /console": [MODERATOR],
  "GET /console/tickets/:ticketId": [MODERATOR],
  "POST /console/tickets/:ticketId": [
    MODERATOR,
    sending({ text: "Done", action: "answer" }),
  ],
  "GET /console/reports": [MODERATOR],
  "POST /console/reports/:reportId": [
    MODERATOR,
    sending({ outcome: "dismissed" }),
  ],
  "GET /console/people": [MODERATOR],
  "POST /console/people/:userId/suspension": [
    MODERATOR,
    sending({ isSuspended: "true" }, SPENDS),
  ],
  "GET /console/groups": [MODERATOR],
  "GET /console/groups/:groupId": [MODERATOR],
  "POST /console/groups/:groupId/verification": [
    MODERATOR,
    sending({ isVerified: "true", name: TRIP.name }, SPENDS),
  ],
  "POST /console/groups/:groupId/vouches": [
    MODERATOR,
    sending(
      async (scene) => ({
        vouchedGroupId: await scene.idOf("publicGroupId"),
        isVouched: "true",
      }),
      { ids: { groupId: "verifiedGroupId" }, ...SPENDS },
    ),
  ],
  "POST /console/groups/:groupId/owner": [
    MODERATOR,
    sending(bystander, SPENDS),
  ],
  "POST /console/groups/:groupId/removal": [
    MODERATOR,
    sending({ isSure: "on" }, SPENDS),
  ],
};

/** Resolves to the `[method, path, body]` with which `person` calls a route in a scene. */
export async function callFor(route, scene, person) {
  const [method, pattern] = route.split(" ");
  const [, { body, query = "", ids = {} } = {}] = ROUTES[route];
  const parts = pattern
    .split("/")
    .map((part) =>
      part.startsWith(":")
        ? scene.idOf(ids[part.slice(1)] ?? part.slice(1))
        : part,
    );
  return [
    method,
    (await Promise.all(parts)).join("/") + query,
    typeof body === "function" ? await body(scene, person) : body,
  ];
}
