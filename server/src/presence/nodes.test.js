import assert from "node:assert/strict";
import { it } from "node:test";
import { v4 as newId } from "uuid";
import { startServer, until } from "#testing";
import { startNodes } from "../../testing/nodes.js";
import {
  cardOf,
  createStillClock,
  enter,
  go,
  listOf,
} from "../../testing/presence.js";

/** Ada watches from the first node, which also answers everyone's REST calls. */
async function setScene(t) {
  const clock = createStillClock();
  const { nodes, redis, stop } = await startNodes(2, {
    clock,
    LOG_LEVEL: "error",
  });
  t.after(stop);
  const [ada, ben, cleo] = await nodes[0].people("Ada", "Ben", "Cleo");
  const trip = await ada.makeGroup([ben, cleo]);
  const home = await ada.connect();
  const here = async () =>
    (await listOf(ada, trip))
      .map(({ displayName }) => displayName)
      .sort()
      .join();
  const expectHere = (names) =>
    until(async () => (await here()) === names, `"${names}" to be here`);

  return { clock, nodes, redis, ben, cleo, trip, home, here, expectHere };
}

it("shows people across nodes, each once, and follows them as they hide and leave", async (t) => {
  const { nodes, ben, trip, home, expectHere } = await setScene(t);
  const { channelId } = trip;
  const far = await enter(ben, trip, { url: nodes[1].url, channelId });
  assert.equal((await home.expect("presence.update")).count, 1);
  assert.ok(nodes[0].parts.presence.isViewing(ben.id, channelId));

  const near = await enter(ben, trip);
  await expectHere("Ben");
  await go(near, null);

  await ben.call("PATCH", "/me", { hidePresence: true });
  await until(() => nodes[1].parts.presence.isHidden(ben.id));
  await expectHere("");
  await ben.call("PATCH", "/me", { hidePresence: false });
  await expectHere("Ben");
  await go(far, null);
  await expectHere("");
});

it("lets a dead node's people lapse after 30 seconds, unless they come back through another", async (t) => {
  const { clock, nodes, ben, cleo, trip, home, here, expectHere } =
    await setScene(t);
  const [{ url }, runId] = [nodes[1], newId()];
  await enter(ben, trip, { url, runId });
  await enter(cleo, trip, { url });
  await expectHere("Ben,Cleo");

  await nodes[1].die();
  const back = await enter(ben, trip, { runId });
  await clock.pass(29, [home, back]);
  assert.equal(await here(), "Ben,Cleo");
  await clock.pass(2, [home, back]);
  assert.equal(await here(), "Ben");
  assert.equal(home.all("presence.update").at(-1).count, 1);

  await go(back, null);
  assert.equal(await here(), "");
});

it("tells a node that starts later who is already here", async (t) => {
  const { clock, nodes, ben, cleo, trip } = await setScene(t);
  await enter(ben, trip);
  nodes.push(await startServer({ settings: nodes[0].settings, clock }));
  const link = await cleo.connect(nodes[2].url);
  assert.equal((await link.expect("presence.update")).faces[0].id, ben.id);
});

it("sends a node only the groups that it needs, and still answers for the others", async (t) => {
  const { clock, nodes, ben, cleo, home } = await setScene(t);
  const club = await ben.makeGroup([cleo]);
  const far = await enter(ben, club, { url: nodes[1].url });
  const followers = () => nodes[1].parts.bus.countOthers(`presence:${club.id}`);
  assert.equal(await followers(), 0);

  assert.equal((await cardOf(cleo, club)).hereCount, 1);
  assert.equal((await listOf(cleo, club))[0].id, ben.id);
  assert.equal(await followers(), 1);
  await clock.pass(11, [home, far]);
  await until(async () => (await followers()) === 0);
  assert.equal((await cardOf(cleo, club)).hereCount, 1);
});

it("catches up on what happened while Redis was away", async (t) => {
  const { nodes, redis, ben, cleo, trip, expectHere } = await setScene(t);
  const { url } = nodes[1];
  const leaving = await enter(ben, trip, { url });
  await expectHere("Ben");

  await redis.stop();
  await go(leaving, null);
  await enter(cleo, trip, { url });
  await redis.start();
  await expectHere("Cleo");
});
