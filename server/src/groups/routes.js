import * as schemas from "#protocol/schemas/groups";

export function addRoutes({ http, groups, explore }) {
  http.route({
    method: "GET",
    url: "/explore",
    summary:
      "Public groups, by how well their name matches `q` and then alphabetically",
    query: schemas.listSearch,
    answer: schemas.pageOf(schemas.listedGroup),
    handle: ({ query }) => explore(query),
  });

  http.route({
    method: "PATCH",
    url: "/groups/:groupId",
    summary: "Change a group's name, style or visibility, or extend a campfire",
    params: schemas.ofGroup,
    body: schemas.groupChanges,
    answer: schemas.group,
    handle: ({ userId, params, body }) =>
      groups.update(userId, params.groupId, body),
  });

  http.route({
    method: "DELETE",
    url: "/groups/:groupId",
    summary: "Delete a group with everything in it",
    params: schemas.ofGroup,
    handle: ({ userId, params }) =>
      groups.remove(params.groupId, (access) =>
        access.demand(userId, "group.delete"),
      ),
  });
}
