/** Every route and socket event, tried by everyone. A new one fails here until it has its row. */
import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { until, useServer } from "#testing";
import { EVENTS, inGroup, seatOf, sitIn } from "../../testing/everyEvent.js";
import { callFor, ROUTES } from "../../testing/everyRoute.js";
import { createScene, SIGNED_IN, STANDINGS } from "../../testing/roleScene.js";

describe("who may do what", () => {
  const server = useServer({ RATE_LIMIT_SCALE: "100" });
  let sharedScene;

  it("has a row for every route and event", () => {
    const { http, sockets } = server.parts;
    assert.deepEqual(
      http.routes.map(({ method, url }) => `${method} ${url}`).sort(),
      Object.keys(ROUTES).sort(),
    );
    assert.deepEqual(
      [...sockets.handlers.keys()].sort(),
      Object.keys(EVENTS).sort(),
    );
  });

  for (const [route, [allowed, { spends, refusals } = {}]] of Object.entries(
    ROUTES,
  )) {
    async function statusFor(scene, standing) {
      const person = scene[standing];
      const call = await callFor(route, scene, person);
      return (await person.attempt(...call)).status;
    }

    it(route, async () => {
      sharedScene ??= await createScene(server);
      for (const standing of STANDINGS.filter(
        (one) => !allowed.includes(one),
      )) {
        const status = await statusFor(sharedScene, standing);
        assert.ok(
          (refusals ?? (standing === "nobody" ? [401] : [403, 404])).includes(
            status,
          ),
          `${standing} got ${status}`,
        );
      }
      for (const standing of allowed) {
        const status = await statusFor(
          spends ? await createScene(server) : sharedScene,
          standing,
        );
        assert.ok(status < 300, `${standing} got ${status}`);
      }
    });
  }

  for (const [
    type,
    [allowed, fieldsFor, hasWorked, { isSeated } = {}],
  ] of Object.entries(EVENTS)) {
    it(`the ${type} event`, async () => {
      const scene = await createScene(server);
      await assert.rejects(scene.nobody.connect(), /401/);
      const watcher = await sitIn(scene, scene.bystander, { muted: false });

      async function attempt(standing) {
        const { id, connect } = scene[standing];
        const link = await connect();
        if (isSeated)
          link.emit("voice.join", { ...inGroup(scene), muted: true });
        if (isSeated && allowed.includes(standing))
          await until(() => seatOf(watcher, id), "a seat");
        link.emit(type, await fieldsFor(scene));
        await link.settle();
        return () =>
          hasWorked({ db: server.parts.db, scene, watcher, link, id });
      }

      // Refusals can be silent, so they go first and are judged once the later attempts have worked.
      const refused = [];
      for (const standing of SIGNED_IN.filter((one) => !allowed.includes(one)))
        refused.push([standing, await attempt(standing)]);
      for (const standing of allowed)
        await until(await attempt(standing), `it to work for ${standing}`);
      for (const [standing, check] of refused)
        assert.ok(!(await check()), `it worked for ${standing}`);
    });
  }
});
