import { execFileSync } from "node:child_process";
import { join } from "node:path";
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
