/* global AudioWorkletProcessor, currentFrame, registerProcessor, sampleRate */
/** The voice room on the browser's audio thread. It only converts between the device's rate and the engine's. */

const RING_LENGTH = 1 << 15;
const wrap = (position) => position & (RING_LENGTH - 1);

/** A windowed sinc, in samples of the engine's rate, that passes G.722's 7 kHz. */
const REACH = 12;
const STEPS = 256;
const CUTOFF = 0.94;
const KERNEL = Float32Array.from({ length: REACH * STEPS + 1 }, (_, step) => {
  const angle = (Math.PI * step) / STEPS;
  const sinc = step === 0 ? CUTOFF : Math.sin(CUTOFF * angle) / angle;
  return sinc * (0.5 + 0.5 * Math.cos(angle / REACH));
});

/** The signal between a ring's samples. `density` is how many of them make one of the engine's. */
function sampleAt(ring, position, density) {
  const reach = REACH * density;
  let sum = 0;
  for (let at = Math.ceil(position - reach); at < position + reach; at++) {
    const step = Math.round((Math.abs(at - position) * STEPS) / density);
    sum += ring[wrap(at)] * KERNEL[step];
  }
  return sum / density;
}

/** Plays `{ position, samples }` messages at their place on the context's clock. */
class Playback extends AudioWorkletProcessor {
  ring = new Float32Array(RING_LENGTH);
  clearedTo = 0;
  end = 0;

  constructor({ processorOptions: { engineRate } }) {
    super();
    this.stride = engineRate / sampleRate;
    this.port.onmessage = ({ data: { position, samples } }) => {
      const end = position + samples.length;
      for (let at = Math.max(position, this.clearedTo); at < end; at++)
        this.ring[wrap(at)] = samples[at - position];
      this.end = Math.max(this.end, end);
    };
  }

  process(inputs, [[output]]) {
    // Reading trails the clock, so that the filter never reaches for samples that are not due yet.
    const start = currentFrame * this.stride - REACH;
    while (this.clearedTo < start - REACH)
      this.ring[wrap(this.clearedTo++)] = 0;
    if (start - REACH < this.end)
      for (let at = 0; at < output.length; at++)
        output[at] = sampleAt(this.ring, start + at * this.stride, 1);
    return true;
  }
}

/** Posts the microphone's samples, one frame at a time. They come by its input, or as `{ samples, rate }` messages. */
class Capture extends AudioWorkletProcessor {
  ring = new Float32Array(RING_LENGTH);
  heardCount = 0;
  position = 0;
  filled = 0;

  constructor({ processorOptions: { engineRate, frameSamples } }) {
    super();
    this.engineRate = engineRate;
    this.frame = new Float32Array(frameSamples);
    this.port.onmessage = ({ data }) => this.hear(data.samples, data.rate);
  }

  hear(samples, rate) {
    const { ring, frame } = this;
    const density = rate / this.engineRate;
    for (const sample of samples) ring[wrap(this.heardCount++)] = sample;
    while (this.position + REACH * density < this.heardCount) {
      frame[this.filled] = sampleAt(ring, this.position, density);
      this.position += density;
      this.filled = (this.filled + 1) % frame.length;
      if (this.filled === 0) this.port.postMessage(frame);
    }
  }

  process([[input]]) {
    if (input) this.hear(input, sampleRate);
    return true;
  }
}

registerProcessor("playback", Playback);
registerProcessor("capture", Capture);
