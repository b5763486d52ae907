import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { get } from "node:https";
import { join } from "node:path";
import { WebSocket } from "ws";
import { temporaryFolder } from "./machine.js";

/** Settings for a server with a new, self-signed certificate for 127.0.0.1. Clients trust TLS_CERT_FILE. */
export function newCertificate(folder = temporaryFolder()) {
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1
    -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1,DNS:localhost -out cert.pem -keyout key.pem`;
  execFileSync("openssl", request.split(/\s+/), {
    cwd: folder,
    stdio: "ignore",
  });
  return {
    TLS_CERT_FILE: join(folder, "cert.pem"),
    TLS_KEY_FILE: join(folder, "key.pem"),
  };
}

/** Asks an HTTPS server for its health and opens a socket on it, trusting only `caFile`. */
export async function visitSecurely(url, caFile, token) {
  const ca = readFileSync(caFile);
  const [response] = await once(
    get(`${url}/health`, { ca, agent: false }),
    "response",
  );
  const socket = new WebSocket(`${url.replace("http", "ws")}/socket`, {
    ca,
    headers: { authorization: `Bearer ${token}` },
  });
  const [greeting] = await once(socket, "message");
  socket.close();
  return {
    status: response.resume().statusCode,
    greeting: [JSON.parse(greeting)].flat()[0].type,
  };
}
