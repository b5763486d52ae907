import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import { newRecord, partOf, putFile } from "#app-testing/mediaFiles";
import { press, renderChat } from "#app-testing/renderApp";
import { StandInSocket } from "#app-testing/StandInSocket";
import { createWorld, SERVER_URL, SESSION_TOKEN } from "#app-testing/world";

const headers = { Authorization: `Bearer ${SESSION_TOKEN}` };
const TYPES = {
  "image/jpeg": "image",
  "image/gif": "gif",
  "video/mp4": "video",
};

async function openChat() {
  const world = createWorld();
  const parts = [];
  Object.assign(world.routes, {
    [`GET /groups/${world.card.id}/gifs`]: () => ({ items: [] }),
    [`GET /channels/${world.channel.id}/media`]: () => ({ items: [] }),
    "POST /media"(request) {
      parts.push(partOf(request));
      return newRecord(world, TYPES[parts.at(-1).type]);
    },
  });
  await renderChat(world);
  return { world, parts };
}

const answerWith = (picker, ...uris) =>
  picker.mockResolvedValueOnce({
    canceled: false,
    assets: uris.map((uri) => ({ uri })),
  });

it("sends an album from the gallery and the camera, and a GIF from the keyboard", async () => {
  const { world, parts } = await openChat();
  const { launchCameraAsync, launchImageLibraryAsync } = ImagePicker;

  answerWith(launchCameraAsync, putFile("shot.jpg", "jpeg"));
  await press("Attach");
  await press("Take a photo");
  await screen.findByLabelText("Remove Photo");

  answerWith(
    launchImageLibraryAsync,
    putFile("clip.mp4", "mp4"),
    putFile("notes.jpg", "text"),
  );
  await press("Attach");
  await press("Photos and videos");
  await screen.findByText("Only photos, videos and GIFs can be sent.");
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    quality: 1,
    allowsEditing: false,
    orderedSelection: true,
    selectionLimit: 9,
  });

  fireEvent(screen.getByLabelText("Message #general"), "paste", {
    type: "images",
    uris: [putFile("wave.gif", "gif")],
  });
  await screen.findByLabelText("Remove GIF 3 of 3");
  await press("Send");
  await screen.findByRole("button", { name: "GIF 3 of 3" });

  expect(world.messages[0].attachments.map(({ type }) => type)).toEqual([
    "image",
    "video",
    "gif",
  ]);
  expect(parts[2].content).toMatch(/^GIF89awave/);
  expect(
    world.requests.findLast(({ url }) => url === "/media").headers,
  ).toMatchObject(headers);
  expect(screen.queryByLabelText(/^Remove/)).toBeNull();
});

it("explains a denied camera, and leads to the settings", async () => {
  await openChat();
  ImagePicker.launchCameraAsync.mockClear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });
  await press("Attach");
  await press("Record a video");
  await screen.findByText(/^The camera is needed/);
  await press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it("saves to the gallery a recording that is too large to send", async () => {
  await openChat();
  const uri = putFile("concert.mp4", "mp4", { bytes: 104_857_601 });
  answerWith(ImagePicker.launchCameraAsync, uri);
  await press("Attach");
  await press("Record a video");
  await screen.findByText(/^That video is over 100 MB, so it was saved/);
  expect(Asset.create).toHaveBeenLastCalledWith(uri);
  expect(screen.queryByLabelText(/^Remove/)).toBeNull();
});

it("offers that recording to other apps when the gallery is denied", async () => {
  await openChat();
  const uri = putFile("concert.mp4", "mp4", { bytes: 104_857_601 });
  answerWith(ImagePicker.launchCameraAsync, uri);
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press("Attach");
  await press("Record a video");
  await screen.findByText(/could not go to your photos/);
  await press("Keep it elsewhere");
  expect(shareAsync).toHaveBeenLastCalledWith(uri);
});

it("fetches pictures with the session's token, and saves and shares them from the viewer", async () => {
  const { world } = await openChat();
  const photo = newRecord(world);
  const message = world.store(world.friend, {
    text: "",
    attachments: [photo.id],
  });
  StandInSocket.current.deliver({ type: "message.new", message });

  await waitFor(() =>
    expect(screen.getByTestId("picture").props.source).toEqual([
      { uri: SERVER_URL + photo.thumbnailUrl, headers },
    ]),
  );

  await press("Photo");
  Asset.create.mockClear();
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press("Save");
  await screen.findByText(/allow the app to add photos/);
  await press("Save");
  await screen.findByText("Saved to your gallery.");
  const [url, { uri }, options] = File.downloadFileAsync.mock.lastCall;
  expect([url, options]).toMatchObject([SERVER_URL + photo.url, { headers }]);
  expect(Asset.create.mock.calls).toEqual([[uri]]);

  await press("Share");
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: "image/jpeg" }),
  );
});
