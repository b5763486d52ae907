/** The phone's files, gallery, camera, image tools and video player. */

// React Native's own, which takes `{ uri }` parts where Node's would turn them into text.
globalThis.FormData =
  require("react-native/Libraries/Network/FormData").default;

// `disk` maps each file's URI to its bytes. Folders exist while they hold a file.
jest.mock("expo-file-system", () => {
  const disk = new Map();
  const join = (parts) =>
    parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");

  class Directory {
    constructor(...parts) {
      this.uri = `${join(parts)}/`;
    }
    get exists() {
      return this.list().length > 0;
    }
    create() {}
    list() {
      return [...disk.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new File(uri));
    }
    delete() {
      for (const file of this.list()) file.delete();
    }
  }

  class File {
    static downloadFileAsync = jest.fn(async (url, file) => {
      file.write(url);
      return file;
    });
    constructor(...parts) {
      this.uri = join(parts);
      this.name = this.uri.split("/").at(-1);
    }
    get exists() {
      return disk.has(this.uri);
    }
    get size() {
      return disk.get(this.uri)?.length ?? 0;
    }
    bytesSync() {
      if (!this.exists) throw new Error(`No such file: ${this.uri}`);
      return disk.get(this.uri);
    }
    write(content) {
      disk.set(this.uri, Buffer.from(content));
    }
    open() {
      const bytes = this.bytesSync();
      return { readBytes: (length) => bytes.subarray(0, length), close() {} };
    }
    async copy(to) {
      const copy = to instanceof Directory ? new File(to, this.name) : to;
      disk.set(copy.uri, this.bytesSync());
    }
    async move(to) {
      await this.copy(to);
      this.delete();
      this.uri = to instanceof Directory ? new File(to, this.name).uri : to.uri;
    }
    delete() {
      this.bytesSync();
      disk.delete(this.uri);
    }
  }

  return {
    disk,
    Directory,
    File,
    FileMode: { ReadOnly: "r" },
    Paths: {
      cache: new Directory("file:///cache"),
      document: new Directory("file:///documents"),
    },
  };
});

jest.mock("expo-image-picker", () => {
  const backOut = async () => ({ canceled: true, assets: null });
  return {
    launchImageLibraryAsync: jest.fn(backOut),
    launchCameraAsync: jest.fn(backOut),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  };
});

jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn(async () => ({})) },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

// What it saves is a description of what it was asked to do.
jest.mock("expo-image-manipulator", () => {
  const { File, Paths } = require("expo-file-system");
  let count = 0;

  function manipulate(source) {
    let size = { width: source.width, height: source.height };
    async function saveAsync({ format = "jpeg" } = {}) {
      const file = new File(Paths.cache, `manipulated-${++count}.${format}`);
      file.write(JSON.stringify({ format, ...size }));
      return { uri: file.uri, ...size };
    }
    const context = {
      resize(to) {
        size = to;
        return context;
      },
      renderAsync: async () => ({ saveAsync, release() {} }),
      release() {},
    };
    return context;
  }

  return { ImageManipulator: { manipulate } };
});

jest.mock("expo-video", () => {
  const { useState } = require("react");
  const { View } = require("react-native");

  // As on both phones, a source is still loading when `replaceAsync` resolves.
  function createVideoPlayer(source) {
    const events = require("mitt")();
    const player = {
      source,
      duration: 0,
      currentTime: 0,
      playing: false,
      status: "readyToPlay",
      play: jest.fn(),
      pause: jest.fn(),
      async replaceAsync() {
        setTimeout(() => {
          player.duration = 12;
          events.emit("sourceLoad", { duration: player.duration });
        });
      },
      generateThumbnailsAsync: async () =>
        player.duration ? [{ width: 405, height: 720 }] : [],
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
      release() {},
    };
    return player;
  }

  return {
    createVideoPlayer,
    useVideoPlayer: (source) => useState(() => createVideoPlayer(source))[0],
    VideoView: View,
  };
});

jest.mock("expo-paste-input", () => ({
  TextInputWrapper: require("react-native").View,
}));
