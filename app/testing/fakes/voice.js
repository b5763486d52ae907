/** The phone's live audio, modelled on the libraries' source. Tests drive it through `phone`. */
jest.mock("react-native-audio-api", () => {
  const { EventEmitter } = require("node:events");
  const system = new EventEmitter();
  const addEventListener = (name, listener) => {
    system.on(name, listener);
    return { remove: () => system.off(name, listener) };
  };

  const phone = {
    system,
    context: null,
    recorder: null,
    isSessionActive: false,
    currentOutput: { id: "ear", name: "Receiver", category: "Receiver" },

    /** Plays the oldest queued buffer to its end, and returns its samples. */
    playOne() {
      const { queue, state } = phone.context;
      if (state !== "running") return null;
      const { samples } = queue.buffers.shift();
      queue.onBufferEnded?.({});
      return samples;
    },

    capture(samples) {
      const { state, listener } = phone.recorder;
      const buffer = { getChannelData: () => samples };
      if (state === "recording")
        listener?.({ buffer, numFrames: samples.length });
    },
  };

  class AudioContext {
    state = "suspended";

    constructor({ sampleRate }) {
      this.sampleRate = sampleRate;
      phone.context = this;
    }

    createBuffer(channels, length) {
      const samples = new Float32Array(length);
      return { samples, copyToChannel: (source) => samples.set(source) };
    }

    createBufferQueueSource() {
      const buffers = [];
      const start = (when, offset = -1) => {
        if (offset < 0) throw new RangeError("offset must be non-negative");
        this.state = "running";
      };
      const enqueueBuffer = (buffer) => buffers.push(buffer);
      return (this.queue = { buffers, start, enqueueBuffer, connect() {} });
    }

    resume = async () => void (this.state = "running");
    close = async () => void (this.state = "closed");
  }

  class AudioRecorder {
    state = "idle";

    constructor() {
      phone.recorder = this;
    }

    onAudioReady(options, listener) {
      Object.assign(this, { options, listener });
    }

    start = jest.fn(async () => {
      this.state = "recording";
      return { status: "success" };
    });
    clearOnAudioReady = () => (this.listener = null);
    resume = () => (this.state = "recording");
    stop = async () => void (this.state = "idle");
  }

  function notification() {
    const manager = { shown: null, addEventListener };
    manager.show = async (info) => void (manager.shown = info);
    manager.hide = async () => void (manager.shown = null);
    return manager;
  }

  const microphones = [{ id: "own", name: "iPhone Microphone" }];
  return {
    phone,
    AudioContext,
    AudioRecorder,
    PlaybackNotificationManager: notification(),
    RecordingNotificationManager: notification(),
    AudioManager: {
      addSystemEventListener: addEventListener,
      observeAudioInterruptions: jest.fn(),
      setAudioSessionOptions: jest.fn(),
      setInputDevice: jest.fn(),
      setAudioSessionActivity: async (isActive) =>
        void (phone.isSessionActive = isActive),
      getDevicesInfo: async () => ({
        availableInputs: microphones,
        currentInputs: microphones,
        currentOutputs: [phone.currentOutput],
      }),
    },
  };
});

jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  chooseAudioRoute: jest.fn(async () => {}),
}));

jest.mock(
  "react-native/Libraries/PermissionsAndroid/NativePermissionsAndroid",
  () => ({
    __esModule: true,
    default: { requestPermission: jest.fn(async () => "granted") },
  }),
);
