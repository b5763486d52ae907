/** Nothing leaves this machine unencrypted: either we hold the certificate, or a declared proxy does. */
import { readFileSync } from "node:fs";
import { BlockList, isIPv6 } from "node:net";
import { createSecureContext } from "node:tls";
import { SetupError } from "../config.js";

const HOW_TO_ENCRYPT = `Do one of these:
  - set TLS_CERT_FILE and TLS_KEY_FILE, to serve HTTPS;
  - put a proxy that serves HTTPS in front, and set TRUST_PROXY to its address and PUBLIC_URL to yours;
  - leave HOST unset, to serve this machine only.`;

const THIS_MACHINE = ["127.0.0.1", "::1"];

export function demandEncryption({ host, isLoopback, tls, proxies }) {
  if (isLoopback || tls || proxies) return;
  throw new SetupError(
    `Plain HTTP on ${host} would let others read passwords and messages. ${HOW_TO_ENCRYPT}`,
  );
}

/** Options for an HTTPS server, known to work. */
export function readCertificate({ certFile, keyFile }) {
  try {
    const pair = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(pair);
    return pair;
  } catch ({ message }) {
    throw new SetupError(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a readable PEM certificate and its key (${message}).`,
    );
  }
}

/** Takes up a renewed certificate without dropping anyone. A broken one leaves the old in use. */
export function reloadCertificate(server, tls, log) {
  try {
    server.setSecureContext(readCertificate(tls));
  } catch (error) {
    log.error({ err: error }, "kept the old certificate");
  }
}

const familyOf = (address) => (isIPv6(address) ? "ipv6" : "ipv4");

/** Closes plain connections that went around the proxy, before anything is read from them. */
export function admitOnlyProxies(server, proxies, log) {
  const allowed = new BlockList();
  for (const network of [...proxies, ...THIS_MACHINE]) {
    const [address, bits] = network.split("/");
    if (bits) allowed.addSubnet(address, Number(bits), familyOf(address));
    else allowed.addAddress(address, familyOf(address));
  }
  server.on("connection", (stream) => {
    const { remoteAddress = "" } = stream;
    if (allowed.check(remoteAddress, familyOf(remoteAddress))) return;
    log.warn({ remoteAddress }, "refused an address outside TRUST_PROXY");
    stream.destroy();
  });
}
