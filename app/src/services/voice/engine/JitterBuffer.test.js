import { FRAME_MS, FRAME_SAMPLES } from "#protocol/voice/frame";
import { seededRandom } from "#app-testing/sound";
import { JitterBuffer } from "./JitterBuffer";
import { samplesIn } from "./samples";

const SEEDS = [1, 2, 3];
const inMs = (samples) => samples / samplesIn(1);
const withPauses = (index) => (index % 25 < 20 ? 105 : 70);

/**
 * Sends a spurt over a link that keeps order, as TCP does. `delayOf(ms)` is the network's delay for what
 * is spoken then, and `drift` how much faster the listener's clock runs. `behind` counts from speaking.
 */
function listen({
  seconds,
  delayOf,
  drift = 0,
  from = 0,
  levelOf = withPauses,
}) {
  const buffer = new JitterBuffer();
  const heard = [];
  let [now, end] = [0, 0];
  for (let index = 0; index < (seconds * 1000) / FRAME_MS; index++) {
    const spokenAt = index * FRAME_MS * (1 + drift);
    now = Math.max(now, Math.round(samplesIn(spokenAt + delayOf(spokenAt))));
    const level = levelOf(index);
    const frame = {
      sequence: (from + index) & 0xffff,
      level,
      isFirst: index === 0,
    };
    const { position, cut } = buffer.place(frame, now);
    if (position === null) continue;
    if (position < Math.max(now, end)) throw new Error("Played in the past.");

    const isBroken = index > 0 && (position > end || cut > 0);
    const behind = inMs(position) - spokenAt;
    heard.push({ spokenAt, behind, isAudiblyBroken: isBroken && level > 100 });
    end = position + FRAME_SAMPLES - cut;
  }
  return heard;
}

const after = (ms, heard) => heard.filter(({ spokenAt }) => spokenAt >= ms);
const worstOf = (heard) =>
  heard.reduce((most, one) => Math.max(most, one.behind), 0);
const breaksIn = (heard) => heard.filter((one) => one.isAudiblyBroken).length;

test("a steady link is played whole, 20 ms behind, across the sequence's wrap", () => {
  const heard = listen({ seconds: 10, delayOf: () => 0, from: 65_400 });
  expect([heard.length, breaksIn(heard), worstOf(heard)]).toEqual([500, 0, 20]);
});

test.each(SEEDS)(
  "jitter is absorbed, and its margin given back when it ends (seed %i)",
  (seed) => {
    const random = seededRandom(seed);
    const heard = listen({
      seconds: 70,
      delayOf: (ms) => (ms < 60_000 ? 100 * random() : 0),
    });
    expect(heard).toHaveLength(3500);
    expect(breaksIn(after(2000, heard))).toBe(0);
    expect(worstOf(heard)).toBeLessThanOrEqual(140);
    expect(worstOf(after(66_000, heard))).toBeLessThanOrEqual(25);
  },
);

test.each([1000, 3000, 10_000])(
  "after a stall of %i ms the backlog is dropped, and the delay returns",
  (stall) => {
    const random = seededRandom(stall);
    const resumesAt = 5000 + stall;
    for (const levelOf of [withPauses, () => 105]) {
      const heard = listen({
        seconds: 25,
        levelOf,
        delayOf: (ms) =>
          ms >= 5000 && ms < resumesAt ? resumesAt - ms : 10 * random(),
      });
      expect(worstOf(heard)).toBeLessThanOrEqual(401);
      expect(after(resumesAt, heard)).toHaveLength(
        (25_000 - resumesAt) / FRAME_MS,
      );
      expect(worstOf(after(resumesAt + 8000, heard))).toBeLessThanOrEqual(70);
    }
  },
);

test.each(SEEDS)(
  "on a link that keeps stalling, nothing plays more than 400 ms behind (seed %i)",
  (seed) => {
    const random = seededRandom(seed);
    const heard = listen({
      seconds: 120,
      delayOf: () => (random() < 0.004 ? 1500 * random() : 0),
    });
    expect(heard.length).toBeGreaterThan(4500);
    expect(worstOf(heard)).toBeLessThanOrEqual(400);
  },
);

test.each([0.0005, -0.0005])(
  "an hour of clocks that drift by %f adds no delay and breaks no speech",
  (drift) => {
    const random = seededRandom(4);
    const heard = listen({
      seconds: 3600,
      drift,
      delayOf: () => 15 * random(),
    });
    expect(heard).toHaveLength(180_000);
    expect(breaksIn(after(2000, heard))).toBe(0);
    expect(worstOf(heard)).toBeLessThanOrEqual(40);
  },
);

test("a spurt after a silence longer than the sequence can count is played at once", () => {
  const buffer = new JitterBuffer();
  buffer.place({ sequence: 0, level: 100, isFirst: true }, 0);
  const now = samplesIn(15 * 60_000);
  const { position } = buffer.place(
    { sequence: 45_000, level: 100, isFirst: true },
    now,
  );
  expect(inMs(position - now)).toBe(20);
});
