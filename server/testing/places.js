/** Ways to run groups, and to use the moderator console, in tests. */
import { setModerator } from "../src/accounts/moderators.js";

export const cardOf = (person, { id }) => person.call("GET", `/groups/${id}`);

export const itemsOf = async (person, path) =>
  (await person.call("GET", path)).items;

export const namesOf = async (person, path) =>
  (await itemsOf(person, path)).map((item) => item.name ?? item.displayName);

export const promote = (owner, { id }, member) =>
  owner.call("PATCH", `/groups/${id}/members/${member.id}`, { role: "admin" });

/** Resolves to `[status, message]` of a call that is expected to fail. */
export async function refusalOf(person, ...call) {
  const { status, body } = await person.attempt(...call);
  return [status, body?.error?.message];
}

/** Asks for a console page as a browser would, or posts `fields` to it. Redirects are not followed. */
export async function visitConsole(
  server,
  person,
  path,
  fields,
  origin = server.url,
) {
  const response = await fetch(`${server.url}/console${path}`, {
    redirect: "manual",
    headers: {
      origin,
      ...(person && { cookie: `group_chat_session=${person.token}` }),
    },
    ...(fields && { method: "POST", body: new URLSearchParams(fields) }),
  });
  return { status: response.status, html: await response.text() };
}

export async function makeModerator(server) {
  const person = await server.person("Mo");
  await setModerator(server.parts.db, person.id, true);
  return Object.assign(person, {
    visit: (...request) => visitConsole(server, person, ...request),
    verify: ({ id, name }) =>
      person.visit(`/groups/${id}/verification`, { isVerified: true, name }),
  });
}
