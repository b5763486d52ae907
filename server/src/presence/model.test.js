/** Random days in the life of a few devices, held against a simple model of who is here. */
import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { v4 as newId } from "uuid";
import { useServer } from "#testing";
import {
  createStillClock,
  fallSilent,
  go,
  hangUp,
  listOf,
  toldOf,
} from "../../testing/presence.js";

const LAPSE = 30_000;
/** Whose each device is. */
const OWNERS = ["Ben", "Ben", "Cleo", "Cleo"];

const clock = createStillClock();
const server = useServer({ clock, RATE_LIMIT_SCALE: "1000" });

/** An app: what its screen shows, its link if it has one, and the `stay` that the model gives it. */
class Device {
  runId = newId();
  group = null;
  background = false;
  link = null;
  stay = null;

  constructor(person) {
    this.person = person;
  }

  isIn(group) {
    return this.stay?.group === group && this.stay.until > clock.now();
  }

  startLapse() {
    if (this.stay)
      this.stay.until = Math.min(this.stay.until, clock.now() + LAPSE);
  }

  async report() {
    const { link, group, background, runId } = this;
    if (!link) return;
    await go(link, group, { background, runId });
    if (group && background) this.startLapse();
    else this.stay = group && { group, until: Infinity };
  }

  async connect() {
    this.link ??= await this.person.connect();
    await this.report();
  }

  async lose(how) {
    if (!this.link) return;
    await how(this.link);
    this.link = null;
    this.startLapse();
  }
}

const linksOf = ({ devices, home }) =>
  [home, ...devices.map(({ link }) => link)].filter(Boolean);

const STEPS = {
  open: (device, { groups }, choice) =>
    Object.assign(device, {
      group: groups[choice % 2],
      background: false,
    }).report(),
  goHome: (device) => Object.assign(device, { group: null }).report(),
  background: (device) => Object.assign(device, { background: true }).report(),
  close: (device) => device.lose((link) => hangUp(server, link)),
  fallSilent: (device) => device.lose(fallSilent),
  reconnect: (device) => device.connect(),
  switchNetwork: (device) =>
    device.lose(fallSilent).then(() => device.connect()),
  wait: (device, scene, seconds) => clock.pass(seconds, linksOf(scene)),

  async toggleHiding({ person }, { hiddenIds }) {
    const hidePresence = !hiddenIds.delete(person.id);
    if (hidePresence) hiddenIds.add(person.id);
    await person.call("PATCH", "/me", { hidePresence });
  },

  async restart(device, scene) {
    await server.restart();
    scene.home = await scene.viewer.connect();
    for (const each of scene.devices) {
      const wasUp = each.link;
      Object.assign(each, { link: null, stay: null });
      if (wasUp) await each.connect();
    }
  },
};

const WEIGHTS = {
  open: 8,
  wait: 6,
  goHome: 4,
  reconnect: 4,
  switchNetwork: 4,
  restart: 1,
  toggleHiding: 1,
};

const step = fc.tuple(
  fc.oneof(
    ...Object.keys(STEPS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 2,
    })),
  ),
  fc.nat(OWNERS.length - 1),
  fc.integer({ min: 1, max: 31 }),
);

async function setScene() {
  const viewer = await server.person("Ada");
  const subject = newId();
  const devices = [];
  for (const name of OWNERS)
    devices.push(new Device(await server.person(name, subject + name)));
  const members = [devices[0].person, devices[2].person];
  const groups = [
    await viewer.makeGroup(members),
    await viewer.makeGroup(members),
  ];
  for (const device of devices) await device.connect();
  const home = await viewer.connect();
  return { viewer, devices, groups, home, hiddenIds: new Set() };
}

const idsOf = (people) => [...new Set(people.map(({ id }) => id))].sort();

const expectedIn = (group, { devices, hiddenIds }) =>
  idsOf(
    devices
      .filter(
        (device) => device.isIn(group) && !hiddenIds.has(device.person.id),
      )
      .map(({ person }) => person),
  );

async function play(steps) {
  const scene = await setScene();
  for (const [name, index, choice] of steps) {
    await STEPS[name](scene.devices[index], scene, choice);
    for (const group of scene.groups)
      assert.deepEqual(
        idsOf(await listOf(scene.viewer, group)),
        expectedIn(group, scene),
      );
  }

  // Once every lapse has run out and every update has gone, a card shows exactly the model.
  await clock.pass(31, linksOf(scene));
  for (const group of scene.groups)
    assert.deepEqual(
      idsOf(toldOf(scene.home, group).faces),
      expectedIn(group, scene),
    );
}

it("agrees with the model through enters, leaves, drops and restarts", () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 40 }), play),
    { seed: 3, numRuns: 6, endOnFailure: true },
  ));
