/** The phone's microphone and sound player. `devices` holds those made so far, for a test to drive. */

jest.mock("expo-audio", () => {
  const { File, Paths } = require("expo-file-system");
  const { RecordingPresets } = jest.requireActual(
    "expo-audio/build/RecordingConstants",
  );
  const devices = { recorders: [], players: [] };

  // As on Android, a call out of turn throws, and a stopped recorder reports no length.
  class AudioRecorder {
    state = "new";
    durationMillis = 0;
    metering = -20;

    constructor(options) {
      this.options = options;
      devices.recorders.push(this);
    }
    move(from, to) {
      if (!from.includes(this.state))
        throw new Error(`A recorder that is ${this.state} cannot be ${to}.`);
      this.state = to;
    }
    async prepareToRecordAsync() {
      this.move(["new"], "prepared");
      const name = `recording-${devices.recorders.length}.m4a`;
      this.uri = new File(Paths.cache, name).uri;
    }
    record() {
      this.move(["prepared", "paused"], "recording");
    }
    pause() {
      this.move(["recording"], "paused");
    }
    async stop() {
      this.move(["recording", "paused"], "stopped");
      new File(this.uri).write(`${this.durationMillis} ms of speech`);
      this.durationMillis = 0;
    }
    release() {
      this.isReleased = true;
    }
    getStatus() {
      const { state, durationMillis, metering } = this;
      return { isRecording: state === "recording", durationMillis, metering };
    }
  }

  function createAudioPlayer(source, options) {
    const listeners = new Set();
    const player = {
      source,
      options,
      playing: false,
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
      seekTo: jest.fn(async () => {}),
      setPlaybackRate: jest.fn(),
      remove: jest.fn(),
      release() {},
      addListener(name, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      report(status) {
        const usual = {
          isLoaded: true,
          currentTime: 0,
          playing: player.playing,
        };
        for (const listener of [...listeners])
          listener({ ...usual, ...status });
      },
    };
    devices.players.push(player);
    return player;
  }

  const granted = async () => ({ granted: true });
  return {
    devices,
    RecordingPresets,
    AudioModule: { AudioRecorder },
    createAudioPlayer,
    setAudioModeAsync: jest.fn(async () => {}),
    setIsAudioActiveAsync: jest.fn(async () => {}),
    getRecordingPermissionsAsync: jest.fn(granted),
    requestRecordingPermissionsAsync: jest.fn(granted),
  };
});

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
