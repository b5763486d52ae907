import NetInfo from "@react-native-community/netinfo";
import { act, waitFor } from "@testing-library/react-native";
import { MINUTE, SECOND } from "#protocol/limits";
import { renderHome } from "#app-testing/renderApp";
import { StandInSocket } from "#app-testing/StandInSocket";
import { connectionStore, isOnline } from "@/store/connection";
import { socket } from "./socket";

beforeEach(async () => {
  await renderHome();
  await waitFor(() => expect(isOnline()).toBe(true));
});

it("closes a link that opens after it was given up, as Android's do", () => {
  act(socket.reconnect);
  const abandoned = StandInSocket.current;
  act(socket.reconnect);
  const close = jest.spyOn(abandoned, "close");
  abandoned.onopen();
  expect(close).toHaveBeenCalled();
});

it("keeps a live link on waking, and drops one that was silent through a sleep", () => {
  act(socket.wake);
  expect(isOnline()).toBe(true);

  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + MINUTE);
  act(socket.wake);
  clock.mockRestore();
  expect(isOnline()).toBe(false);
});

it("says so when a link is slow to open, and still takes it", () => {
  jest.useFakeTimers();
  const silence = jest
    .spyOn(StandInSocket.prototype, "deliver")
    .mockReturnValue();
  act(socket.reconnect);
  const [ready] = silence.mock.lastCall;
  silence.mockRestore();
  const slow = StandInSocket.current;

  act(() => jest.advanceTimersByTime(10 * SECOND));
  expect(connectionStore.getState().status).toBe("unreachable");
  act(() => slow.onmessage({ data: JSON.stringify(ready) }));
  expect(isOnline()).toBe(true);
  jest.useRealTimers();
});

it("replaces the link when the phone walks out of Wi-Fi", () => {
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const first = StandInSocket.current;
  act(() => report({ isConnected: true, type: "wifi" }));
  expect(StandInSocket.current).toBe(first);
  act(() => report({ isConnected: true, type: "cellular" }));
  expect(StandInSocket.current).not.toBe(first);
});
