/** The whole app, as on a phone, against the stand-in server. */
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as ReactNative from "react-native";
import { MINUTE } from "#protocol/limits";
import App from "@/App";
import { preloadAll } from "@/components/ui/onDemand";
import { saveServerUrl } from "@/services/accounts/serverAddress";
import { clearDevice } from "@/services/accounts/session";
import { api } from "@/services/api";
import { queryClient } from "@/services/queryClient";
import { sessionStore } from "@/store/session";
import { StandInSocket } from "./StandInSocket";
import { createWorld, SERVER_URL } from "./world";

// The cache's five-minute timers would keep jest from ending.
for (const defaults of Object.values(queryClient.getDefaultOptions()))
  defaults.gcTime = Infinity;

// Screens and parts of React Native load on first use, and compiling them mid-test would run out its timers.
beforeAll(() => {
  for (const part of ["Animated", "Modal", "ScrollView", "TextInput"])
    void ReactNative[part];
  ReactNative.findNodeHandle(null);
  return preloadAll();
}, 10 * MINUTE);

afterEach(async () => {
  await act(clearDevice);
  await act(async () => sessionStore.setState(sessionStore.getInitialState()));
});

export const press = async (name) =>
  fireEvent.press(await screen.findByRole("button", { name }));

/** Starts at Sign-in, and resolves to the world that the stand-ins answer from. */
export async function renderApp(world = createWorld()) {
  StandInSocket.world = world;
  globalThis.WebSocket = StandInSocket;
  api.defaults.adapter = world.answer;
  await saveServerUrl(SERVER_URL);
  render(<App />);
  return world;
}

export async function renderHome(world) {
  const running = await renderApp(world);
  await press("Sign in");
  await screen.findByRole("button", { name: /^Trip/ });
  return running;
}

export async function renderChat(world) {
  const running = await renderHome(world);
  await press(/^Trip/);
  await press(/^general/);
  await screen.findByLabelText("Message #general");
  return running;
}
