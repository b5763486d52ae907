/** The server as the app's tests see it: one group, one friend, and REST routes that a test can add to. */
import { AxiosError } from "axios";
import { v7 as newId } from "uuid";

export const SERVER_URL = "https://chat.test";
export const SESSION_TOKEN = "session-token";

export function createWorld() {
  const me = {
    id: newId(),
    displayName: "Ada",
    avatarUrl: null,
    hidePresence: false,
  };
  const friend = { id: newId(), displayName: "Ben", avatarUrl: null };
  const groupId = newId();
  const channel = {
    id: newId(),
    groupId,
    name: "general",
    isPrivate: false,
    allowedRoleIds: [],
    unreadCount: 0,
    readPosition: 0,
    lastPosition: 0,
  };
  const style = {
    name: "Trip",
    emoji: "🏕️",
    colorA: "#ff7a59",
    colorB: "#7b2ff7",
    visibility: "private",
    description: "",
  };
  const standing = {
    role: "owner",
    state: "active",
    endsAt: null,
    memberCount: 2,
    pinned: false,
    archived: false,
    sortIndex: 1,
    unreadCount: 0,
  };
  const card = { id: groupId, ...style, ...standing, channels: [channel] };
  const messages = [];

  function store(author, { attachments = [], ...fields }) {
    const position = messages.length + 1;
    const message = {
      ...{
        id: newId(),
        clientId: newId(),
        groupId,
        channelId: channel.id,
        kind: "user",
        text: "",
        parentId: null,
        parent: null,
        mentions: [],
        mentioned: [],
        reactions: {},
      },
      ...{
        position,
        revision: position,
        authorId: author.id,
        author,
        createdAt: new Date().toISOString(),
      },
      ...fields,
      attachments: attachments.map((id) => world.media[id]),
    };
    messages.push(message);
    return message;
  }

  const page = (items) => ({
    items,
    hasOlder: false,
    hasNewer: false,
    revision: messages.length,
  });

  /** By "METHOD /path". Each takes axios's request and returns the answer's body. */
  const routes = {
    "POST /auth/session": () => ({ sessionToken: SESSION_TOKEN, profile: me }),
    "DELETE /auth/session": () => "",
    "GET /lamps": () => ({ items: [] }),
    "GET /me": () => me,
    "GET /groups": () => ({ items: [card] }),
    [`GET /groups/${groupId}/emoji`]: () => ({ items: [] }),
    [`GET /channels/${channel.id}/messages`]: () => page(messages),
    [`GET /channels/${channel.id}/changes`]: ({ params }) =>
      page(messages.slice(params.since)),
  };

  /** An axios adapter. */
  async function answer(request) {
    world.requests.push(request);
    if (!world.isReachable)
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    const route = routes[`${request.method.toUpperCase()} ${request.url}`];
    if (route)
      return { status: 200, data: JSON.stringify(await route(request)) };
    const response = {
      status: 404,
      data: { error: { code: "not_found", message: "Not found." } },
    };
    throw new AxiosError(
      "Not found",
      AxiosError.ERR_BAD_REQUEST,
      request,
      null,
      response,
    );
  }

  const world = {
    me,
    friend,
    card,
    channel,
    messages,
    media: {},
    routes,
    requests: [],
    isReachable: true,
    store,
    answer,
  };
  return world;
}
