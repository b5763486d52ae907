/** Files on the fake phone, and the stand-in server's side of an upload. */
import { disk } from "expo-file-system";
import { Image } from "react-native";
import { v7 as newId } from "uuid";

const HEADS = {
  jpeg: "\xff\xd8\xff\xe1",
  png: "\x89PNG\r\n\x1a\n",
  gif: "GIF89a",
  mp4: "\0\0\0\x18ftypmp42",
  text: "Dear Ben,",
};

const sizes = new Map();

beforeEach(() => {
  disk.clear();
  jest
    .spyOn(Image, "getSize")
    .mockImplementation(async (uri) => sizes.get(uri));
});

/** Puts a file of that format in the cache, as a picker or a keyboard does, and returns its URI. */
export function putFile(name, format, { bytes = 100, ...size } = {}) {
  const uri = `file:///cache/${name}`;
  const content = Buffer.alloc(bytes);
  content.write(HEADS[format] + name, "latin1");
  disk.set(uri, content);
  sizes.set(uri, { width: 400, height: 300, ...size });
  return uri;
}

/** The part of an upload, with the `content` that the phone would have streamed. */
export function partOf(request) {
  const [part] = request.data.getParts();
  return { ...part, content: disk.get(part.uri).toString("latin1") };
}

export function newRecord(world, type = "image") {
  const id = newId();
  return (world.media[id] = {
    id,
    type,
    state: "ready",
    url: `/media/${id}/file`,
    thumbnailUrl: `/media/${id}/thumbnail`,
    mime: { image: "image/jpeg", gif: "image/gif", video: "video/mp4" }[type],
    width: 400,
    height: 300,
    durationMs: type === "video" ? 12_000 : null,
  });
}
