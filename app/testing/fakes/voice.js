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
    /** Another library can change it. Only a start of the engine puts the room's back. */
    category: "playAndRecord",
    /** The notification that Android's foreground service holds, which cannot be hidden. */
    serviceNotification: null,
    currentOutput: { id: "ear", name: "Receiver", category: "Receiver" },

    /** Plays the oldest queued buffer to its end, and returns its samples. */
    playOne() {
      const { queue, state } = phone.context ?? {};
      if (state !== "running") return null;
      const { samples } = queue.buffers.shift();
      queue.onBufferEnded?.({});
      return samples;
    },

    capture(samples) {
      const { state, listener } = phone.recorder;
      const buffer = { getChannelData: () => samples };
      if (state === "recording" && phone.category === "playAndRecord")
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

    async resume() {
      if (this.state !== "running") phone.category = "playAndRecord";
      this.state = "running";
    }

    suspend = async () => void (this.state = "suspended");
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

  const notifications = ["playback", "recording"].map((type) => ({
    type,
    shown: null,
    addEventListener,
    enableControl: jest.fn(async () => {}),
    async show(info) {
      const isNew = !this.shown;
      this.shown = info;
      if (isNew)
        phone.serviceNotification = notifications.find((one) => one.shown).type;
    },
    async hide() {
      this.shown = null;
      if (!notifications.some((one) => one.shown))
        phone.serviceNotification = null;
    },
  }));

  const microphones = [{ id: "own", name: "iPhone Microphone" }];
  return {
    phone,
    AudioContext,
    AudioRecorder,
    PlaybackNotificationManager: notifications[0],
    RecordingNotificationManager: notifications[1],
    AudioManager: {
      addSystemEventListener: addEventListener,
      observeAudioInterruptions: jest.fn(),
      setAudioSessionOptions: jest.fn(),
      setInputDevice: jest.fn(),
      setAudioSessionActivity: async (isActive) =>
        void (phone.isSessionActive = isActive),
      getDevicesInfo: async () => ({
        availableInputs: microphones,
        currentInputs: phone.category === "playAndRecord" ? microphones : [],
        currentOutputs: [phone.currentOutput],
      }),
    },
  };
});

jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setKeepScreenOn: jest.fn(),
  requestAudioFocus: jest.fn(async () => "AUDIOFOCUS_REQUEST_GRANTED"),
  abandonAudioFocus: jest.fn(async () => "AUDIOFOCUS_REQUEST_GRANTED"),
  chooseAudioRoute: jest.fn(async () => {}),
}));

jest.mock(
  "react-native/Libraries/PermissionsAndroid/NativePermissionsAndroid",
  () => ({
    __esModule: true,
    default: {
      checkPermission: async () => false,
      requestPermission: jest.fn(async () => "granted"),
    },
  }),
);
