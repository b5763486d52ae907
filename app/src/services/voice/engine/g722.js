/** ITU-T G.722 at 64 kbit/s: two 16-bit samples to a byte. Tables carry the standard's names. */

const QMF = [3, -11, 12, 32, -210, 951, 3876, -805, 362, -156, 53, -11];
const Q6 = [
  35, 72, 110, 150, 190, 233, 276, 323, 370, 422, 473, 530, 587, 650, 714, 786,
  858, 940, 1023, 1121, 1219, 1339, 1458, 1612, 1765, 1980, 2195, 2557, 2919,
];
const QQ6 = [
  -17, -17, -17, -17, -3101, -2738, -2376, -2088, -1873, -1689, -1535, -1399,
  -1279, -1170, -1072, -982, -899, -822, -750, -682, -618, -558, -501, -447,
  -396, -347, -300, -254, -211, -170, -130, -91, 3101, 2738, 2376, 2088, 1873,
  1689, 1535, 1399, 1279, 1170, 1072, 982, 899, 822, 750, 682, 618, 558, 501,
  447, 396, 347, 300, 254, 211, 170, 130, 91, 54, 17, -54, -17,
];
const ILB = [
  2048, 2093, 2139, 2186, 2233, 2282, 2332, 2383, 2435, 2489, 2543, 2599, 2656,
  2714, 2774, 2834, 2896, 2960, 3025, 3091, 3158, 3228, 3298, 3371, 3444, 3520,
  3597, 3676, 3756, 3838, 3922, 4008,
];
const LOW_BAND = {
  QQ: [
    0, -2557, -1612, -1121, -786, -530, -323, -150, 2557, 1612, 1121, 786, 530,
    323, 150, 0,
  ],
  W: [
    -60, 3042, 1198, 538, 334, 172, 58, -30, 3042, 1198, 538, 334, 172, 58, -30,
    -60,
  ],
  maxLogStep: 18432,
  stepShift: 8,
};
const HIGH_BAND = {
  QQ: [-926, -202, 926, 202],
  W: [798, -214, 798, -214],
  maxLogStep: 22528,
  stepShift: 10,
};

const clamp = (value, min, max) =>
  value < min ? min : value > max ? max : value;
const to16Bits = (value) => clamp(value, -32768, 32767);
const magnitudeOf = (value) => value ^ (value >> 31);

/** One sub-band's predictor and step size, which encoder and decoder keep in step. */
class Band {
  estimate = 0;
  zeroEstimate = 0;
  logStep = 0;
  pole1 = 0;
  pole2 = 0;
  wasNegative1 = false;
  wasNegative2 = false;
  lastSignal = 0;
  zeros = new Int32Array(6);
  differences = new Int32Array(6);

  constructor(tables) {
    this.tables = tables;
    this.step = ILB[0] >> tables.stepShift;
  }

  /** The sample that a quantised level stands for. */
  reconstruct(level) {
    return clamp(this.estimate + ((this.step * level) >> 10), -16384, 16383);
  }

  adapt(code) {
    const { QQ, W, maxLogStep, stepShift } = this.tables;
    const difference = (this.step * QQ[code]) >> 10;
    this.adaptPoles(this.zeroEstimate + difference < 0);
    this.adaptZeros(difference);

    const signal = to16Bits((this.estimate + difference) * 2);
    this.estimate = to16Bits(
      this.zeroEstimate +
        ((this.pole1 * signal) >> 15) +
        ((this.pole2 * this.lastSignal) >> 15),
    );
    this.lastSignal = signal;

    this.logStep = clamp(((this.logStep * 127) >> 7) + W[code], 0, maxLogStep);
    const mantissa = ILB[(this.logStep >> 6) & 31];
    this.step = (mantissa << (this.logStep >> 11)) >> stepShift;
  }

  adaptPoles(isNegative) {
    const agrees1 = isNegative === this.wasNegative1 ? 1 : -1;
    const agrees2 = isNegative === this.wasNegative2 ? 1 : -1;
    this.wasNegative2 = this.wasNegative1;
    this.wasNegative1 = isNegative;

    const pull = (-agrees1 * clamp(this.pole1, -8191, 8191)) >> 5;
    const pole2 = pull + agrees2 * 128 + ((this.pole2 * 127) >> 7);
    this.pole2 = clamp(pole2, -12288, 12288);
    const limit = 15360 - this.pole2;
    const pole1 = agrees1 * 192 + ((this.pole1 * 255) >> 8);
    this.pole1 = clamp(pole1, -limit, limit);
  }

  adaptZeros(difference) {
    const { zeros, differences } = this;
    const gain = difference === 0 ? 0 : 128;
    let sum = 0;
    for (let tap = 5; tap >= 0; tap--) {
      const agrees = (differences[tap] ^ difference) >= 0;
      zeros[tap] = ((zeros[tap] * 255) >> 8) + (agrees ? gain : -gain);
      differences[tap] = tap > 0 ? differences[tap - 1] : difference * 2;
      sum += (differences[tap] * zeros[tap]) >> 15;
    }
    this.zeroEstimate = sum;
  }
}

/** The filter that splits a signal into its two bands, and joins them again. */
class MirrorFilter {
  history = new Int16Array(24);
  even = 0;
  odd = 0;

  push(first, second) {
    const history = this.history.copyWithin(0, 2);
    history[22] = first;
    history[23] = second;
    let even = 0;
    let odd = 0;
    for (let tap = 0; tap < 12; tap++) {
      even += history[2 * tap] * QMF[tap];
      odd += history[2 * tap + 1] * QMF[11 - tap];
    }
    this.even = even;
    this.odd = odd;
  }
}

function quantiseLow({ estimate, step }, sample) {
  const error = to16Bits(sample - estimate);
  const size = (magnitudeOf(error) + 1) << 10;
  let interval = 0;
  while (interval < Q6.length && size > Q6[interval] * step) interval++;
  if (error >= 0) return 61 - interval;
  return (interval < 2 ? 63 : 33) - interval;
}

function quantiseHigh({ estimate, step }, sample) {
  const error = to16Bits(sample - estimate);
  const isSmall = magnitudeOf(error) < (141 * step) >> 8;
  return (error >= 0 ? 2 : 0) + (isSmall ? 1 : 0);
}

const newState = () => [
  new Band(LOW_BAND),
  new Band(HIGH_BAND),
  new MirrorFilter(),
];

/** Returns a function from an Int16Array to its bytes, which carries its state from call to call. */
export function createEncoder() {
  const [low, high, filter] = newState();
  return (samples) => {
    const bytes = new Uint8Array(samples.length / 2);
    for (let at = 0; at < bytes.length; at++) {
      filter.push(samples[2 * at], samples[2 * at + 1]);
      const lowCode = quantiseLow(low, (filter.odd + filter.even) >> 14);
      const highCode = quantiseHigh(high, (filter.odd - filter.even) >> 14);
      low.adapt(lowCode >> 2);
      high.adapt(highCode);
      bytes[at] = (highCode << 6) | lowCode;
    }
    return bytes;
  };
}

export function createDecoder() {
  const [low, high, filter] = newState();
  return (bytes) => {
    const samples = new Int16Array(bytes.length * 2);
    for (let at = 0; at < bytes.length; at++) {
      const lowCode = bytes[at] & 63;
      const highCode = bytes[at] >> 6;
      const lowSample = low.reconstruct(QQ6[lowCode]);
      const highSample = high.reconstruct(HIGH_BAND.QQ[highCode]);
      low.adapt(lowCode >> 2);
      high.adapt(highCode);
      filter.push(lowSample + highSample, lowSample - highSample);
      samples[2 * at] = to16Bits(filter.odd >> 11);
      samples[2 * at + 1] = to16Bits(filter.even >> 11);
    }
    return samples;
  };
}
