import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { useServer } from "#testing";
import { cardOf, namesOf, promote, refusalOf } from "../../testing/places.js";

describe("channels and categories", () => {
  const server = useServer();

  async function setUp() {
    const [owner, admin, member] = await server.people("Ada", "Ben", "Cy");
    const group = await owner.makeGroup([admin, member]);
    await promote(owner, group, admin);
    const add = (kind, name, fields) =>
      owner.call("POST", `/groups/${group.id}/${kind}`, { name, ...fields });
    const layout = async (person) =>
      (await cardOf(person, group)).channels.map(
        ({ categoryName, name }) => `${categoryName ?? ""}/${name}`,
      );
    return { owner, admin, member, group, add, layout };
  }

  it("creates, renames, orders and deletes both", async () => {
    const { admin, member, add, layout } = await setUp();
    const [plans, fun] = [
      await add("categories", "Plans"),
      await add("categories", "Fun"),
    ];
    const memes = await add("channels", " #memes", { categoryId: fun.id });
    const food = await add("channels", "food", { categoryId: plans.id });
    const route = await add("channels", "route", { categoryId: plans.id });
    assert.deepEqual(await layout(member), [
      "/general",
      "Plans/food",
      "Plans/route",
      "Fun/memes",
    ]);

    const link = await member.connect();
    await admin.call("PATCH", `/channels/${food.id}`, { name: "meals" });
    await link.expect("group.updated");
    for (const path of [
      `/channels/${route.id}`,
      `/channels/${route.id}`,
      `/categories/${fun.id}`,
    ])
      await admin.call("POST", `${path}/move`, { direction: "up" });
    await admin.call("PATCH", `/categories/${fun.id}`, { name: "Play" });
    assert.deepEqual(await layout(member), [
      "/general",
      "Play/memes",
      "Plans/route",
      "Plans/meals",
    ]);

    await admin.call("PATCH", `/channels/${memes.id}`, {
      categoryId: plans.id,
    });
    await admin.call("DELETE", `/categories/${plans.id}`);
    await member.post(route.id, "north");
    await admin.call("DELETE", `/channels/${route.id}`);
    assert.deepEqual(await layout(member), ["/general", "/meals", "/memes"]);
    assert.equal(
      (await member.attempt("GET", `/channels/${route.id}/messages`)).status,
      404,
    );
  });

  it("hides a private channel, and its otherwise empty category, from other roles", async () => {
    const { owner, admin, member, group, add, layout } = await setUp();
    const vault = await add("categories", "Vault");
    await add("categories", "Empty");
    const keys = await add("channels", "keys", {
      categoryId: vault.id,
      isPrivate: true,
    });
    const categoriesOf = (person) =>
      namesOf(person, `/groups/${group.id}/categories`);
    assert.deepEqual(keys.allowedRoleIds, ["owner"]);
    assert.deepEqual(
      await Promise.all([owner, admin, member].map(categoriesOf)),
      [["Vault", "Empty"], ["Empty"], []],
    );
    for (const path of [`/channels/${keys.id}`, `/categories/${vault.id}`])
      assert.equal((await admin.attempt("DELETE", path)).status, 404);

    const link = await member.connect();
    await owner.call("PATCH", `/channels/${keys.id}`, {
      allowedRoleIds: ["admin"],
    });
    await link.settle();
    assert.deepEqual(link.all("group.updated"), []);
    assert.deepEqual(
      [await layout(admin), await layout(member)],
      [["/general", "Vault/keys"], ["/general"]],
    );
  });

  it("closes a channel to open sockets when it turns private", async () => {
    const { owner, member, add } = await setUp();
    const { id } = await add("channels", "plans");
    const link = await member.connect();
    await owner.call("PATCH", `/channels/${id}`, { isPrivate: true });
    await owner.post(id, "secret");
    await link.settle();
    assert.deepEqual(
      [link.all("group.updated").length, link.all("message.new")],
      [1, []],
    );
  });

  it("refuses members, another group's category and deleting the last channel", async () => {
    const { owner, member, group } = await setUp();
    const foreign = await (await setUp()).add("categories", "Theirs");
    const path = `/channels/${group.channelId}`;
    assert.equal(
      (await member.attempt("PATCH", path, { name: "mine" })).status,
      403,
    );
    assert.deepEqual(
      await refusalOf(owner, "PATCH", path, { categoryId: foreign.id }),
      [400, "That category no longer exists."],
    );
    assert.deepEqual(
      await refusalOf(owner, "PATCH", path, { name: "x".repeat(33) }),
      [400, "The name can have at most 32 characters."],
    );
    assert.deepEqual(await refusalOf(owner, "DELETE", path), [
      409,
      "A group needs a channel. Add another one first.",
    ]);
  });
});
