import { FRAME_SAMPLES, readFrames } from "#protocol/voice/frame";
import { peakOf, seededRandom, tone } from "#app-testing/sound";
import { Mix } from "./Mix";
import { Playback } from "./Playback";
import { Sender } from "./Sender";

const [SPEECH, SILENCE] = [tone(0.3), tone(0)];

function createTalker({ isAcknowledged = true } = {}) {
  const wire = [];
  const frames = () => wire.flatMap((bytes) => readFrames(bytes));
  const sender = new Sender({
    send(bytes) {
      wire.push(Uint8Array.of(0, ...bytes));
      if (isAcknowledged)
        sender.acknowledge(readFrames(wire.at(-1))[0].sequence);
    },
    onUnheard: jest.fn(),
    onStall: jest.fn(),
  });
  sender.isOnAir = true;
  const say = (samples, count) => {
    for (let done = 0; done < count; done++) sender.hear(samples);
  };
  return { sender, wire, frames, say };
}

describe("sending", () => {
  test("a spurt has one frame of pre-roll and 300 ms of hangover, and silence sends nothing", () => {
    const { frames, say } = createTalker();
    say(SILENCE, 100);
    say(SPEECH, 10);
    say(SILENCE, 100);

    expect(frames()).toHaveLength(1 + 10 + 15);
    expect(frames()[0]).toMatchObject({ sequence: 99, isFirst: true });
    expect(frames().at(-1)).toMatchObject({ sequence: 124, isLast: true });
  });

  test("the gate learns a fan's noise, and still opens for speech over it", () => {
    const random = seededRandom(1);
    const fan = Float32Array.from(SILENCE, () => 0.03 * (random() - 0.5));
    const { wire, say } = createTalker();
    say(fan, 300);
    wire.length = 0;
    say(fan, 100);
    expect(wire).toHaveLength(0);
    say(SPEECH, 1);
    expect(wire).toHaveLength(2);
  });

  test("nothing said off the air is sent, not even as pre-roll, but talking is noticed", () => {
    const { sender, frames, say } = createTalker();
    sender.isOnAir = false;
    say(SPEECH, 5);
    expect(sender.onUnheard).not.toHaveBeenCalled();
    say(SPEECH, 25);
    expect(sender.onUnheard).toHaveBeenCalled();

    sender.isOnAir = true;
    say(SPEECH, 1);
    expect(frames()).toMatchObject([{ sequence: 30, isFirst: true }]);
  });

  test("a stalled uplink holds at most 500 ms, and resumes live with a new spurt", () => {
    const { sender, frames, say } = createTalker({ isAcknowledged: false });
    say(SPEECH, 150);
    expect(frames()).toHaveLength(25);
    expect(sender.onStall).toHaveBeenCalled();

    sender.acknowledge(24);
    say(SPEECH, 1);
    expect(frames().at(-1)).toMatchObject({ sequence: 150, isFirst: true });
  });

  test("samples of any size are framed, and the sequence runs on while the microphone is off", () => {
    const { sender, frames, say } = createTalker();
    say(SPEECH.subarray(0, 80), 8);
    sender.skip(1000);
    say(SPEECH, 1);
    expect(frames().map(({ sequence }) => sequence)).toEqual([0, 1, 52]);
  });
});

describe("playing", () => {
  /** What comes out when 30 frames of a tone reach the listener in each of `slots`, at `arrivalOf(index)`. */
  function play({ slots = [0], volume = 1, arrivalOf = (index) => index }) {
    const { wire, say } = createTalker();
    say(SPEECH, 30);
    const mix = new Mix();
    let now = 0;
    const device = { position: () => now, onMixed() {} };
    const playback = new Playback({ mix, device, volumeOf: () => volume });
    wire.forEach((bytes, index) => {
      now = arrivalOf(index) * FRAME_SAMPLES;
      for (const slot of slots)
        playback.receive(bytes.slice().fill(slot, 0, 1));
    });
    return mix.read(0, 45 * FRAME_SAMPLES);
  }
  const settled = (samples) => samples.subarray(5 * FRAME_SAMPLES);

  test("speech comes out as it went in, with no trace of the frames' fades", () => {
    const CODEC_DELAY = 22;
    const start = 10 * FRAME_SAMPLES + CODEC_DELAY;
    const errors = play({})
      .subarray(start, start + 10 * FRAME_SAMPLES)
      .map((sample, at) => sample - SPEECH[at % FRAME_SAMPLES]);
    expect(peakOf(errors)).toBeLessThan(0.005);
  });

  test("a gap and an abrupt end do not click", () => {
    const out = settled(
      play({ arrivalOf: (at) => (at < 15 ? at : Math.max(20, at)) }),
    );
    const steps = out.map((sample, at) => sample - (out[at - 1] ?? sample));
    expect(out.subarray(12 * FRAME_SAMPLES, 13 * FRAME_SAMPLES)).toEqual(
      SILENCE.map(() => 0),
    );
    expect(peakOf(steps)).toBeLessThan(0.04);
  });

  test("voices add up, at their volume, and never pass full scale", () => {
    expect(peakOf(settled(play({ slots: [0, 1], volume: 0.5 })))).toBeCloseTo(
      0.3,
      1,
    );
    const loud = peakOf(play({ slots: [0, 1, 2], volume: 2 }));
    expect(loud).toBeGreaterThan(0.9);
    expect(loud).toBeLessThanOrEqual(1);
  });
});
