/** The whole app on a phone that is signed in to a real server. Only the operating system is faked. */
import { fork } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { AppState } from "react-native";
import { v7 as newId } from "uuid";
import App from "@/App";
import { saveCredentials } from "@/services/accounts/credentials";
import { saveServerUrl } from "@/services/accounts/serverAddress";
import { saveProfile } from "@/services/accountStorage";
import { api } from "@/services/api";
import { socket } from "@/services/socket/socket";
import { sessionStore } from "@/store/session";

export { press } from "./renderApp";

// By its path, since the phone's export conditions lead to a stub.
const NodeWebSocket = require(
  join(__dirname, "../../node_modules/ws/index.js"),
);

/** `isUp` is the phone's connection, and `hosts` are all that the app has contacted. */
export const network = { isUp: true, hosts: new Set() };

async function send(url, { method, headers, data }) {
  const [response] = await once(
    request(url, { method, headers }).end(data),
    "response",
  );
  return { status: response.statusCode, data: await text(response) };
}

async function adapter(config) {
  const url = api.getUri(config);
  network.hosts.add(new URL(url).host);
  if (!network.isUp)
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
  const response = await send(url, {
    ...config,
    headers: config.headers.toJSON(),
  });
  if (response.status < 300) return response;
  throw new AxiosError(
    "Refused",
    AxiosError.ERR_BAD_REQUEST,
    config,
    null,
    response,
  );
}

class PhoneSocket extends NodeWebSocket {
  constructor(url, protocols, options) {
    super(url, protocols, options);
    network.hosts.add(new URL(url).host);
    this.on("error", () => {});
    if (!network.isUp) this.terminate();
  }
}

/** Someone on another device, who knows only the REST API. */
function actAs(url, { token, ...profile }) {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "application/json",
  };
  async function call(method, path, body = {}) {
    const data = method === "GET" ? undefined : JSON.stringify(body);
    const length = data && { "content-length": Buffer.byteLength(data) };
    const response = await send(url + path, {
      method,
      headers: { ...headers, ...length },
      data,
    });
    if (response.status >= 300)
      throw new Error(`${method} ${path}: ${response.data}`);
    return response.data && JSON.parse(response.data);
  }
  return {
    ...profile,
    call,
    post: (channelId, text) =>
      call("POST", `/channels/${channelId}/messages`, {
        clientId: newId(),
        text,
      }),
    texts: async (channelId) =>
      (await call("GET", `/channels/${channelId}/messages`)).items.map(
        (one) => one.text,
      ),
    async emit(type, fields) {
      const link = new PhoneSocket(`${url.replace("http", "ws")}/socket`, [], {
        headers,
      });
      await once(link, "message");
      link.send(JSON.stringify({ type, ...fields }));
    },
  };
}

const appStateListeners = new Set();

export const moveApp = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const listener of [...appStateListeners]) listener(state);
  });

export function setNetwork(isUp) {
  network.isUp = isUp;
  socket.reconnect();
}

let server;

beforeAll(async () => {
  server = fork(join(__dirname, "serverProcess.mjs"), { execArgv: [] });
  await once(server, "message");
  globalThis.WebSocket = PhoneSocket;
  api.defaults.adapter = adapter;
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterAll(async () => {
  server.disconnect();
  await once(server, "exit");
});

/** Leaves the phone signed in as a new scene's `me`, with the app not running. */
export async function enterScene(name) {
  Object.assign(network, { isUp: true, hosts: new Set() });
  AppState.currentState = "background";
  server.send(name);
  const [scene] = await once(server, "message");
  const { url, me } = scene;
  const { token, ...profile } = me;
  await saveServerUrl(url);
  await saveCredentials(url, token);
  sessionStore.setState({ serverUrl: url });
  await saveProfile(profile);
  return scene;
}

export async function setUpPhone() {
  const { url, me, friend, group } = await enterScene("friends");
  return {
    url,
    me: actAs(url, me),
    friend: actAs(url, friend),
    group,
    channelId: group.channelId,
  };
}

export function launch() {
  AppState.currentState = "active";
  render(<App />);
}

/** Starts the app, and resolves once it shows Home and takes pushes. */
export async function launchToHome() {
  const asked = [];
  const watcher = api.interceptors.request.use((config) => {
    asked.push(config.url);
    return config;
  });
  launch();
  await screen.findByRole("button", { name: /^Trip/ });
  // The app asks for missed pushes once its device is registered.
  await waitFor(() => expect(asked).toContain("/pushes"));
  api.interceptors.request.eject(watcher);
}

/** As when the system ends the process: what is on the device stays. */
export async function killApp() {
  screen.unmount();
  socket.stop();
  AppState.currentState = "background";
  sessionStore.setState(sessionStore.getInitialState());
}
