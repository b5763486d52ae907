import { readConfig, SetupError } from "../infra/config.js";
import { demandEncryption } from "../infra/http/encryption.js";
import { createServer } from "../main.js";

const STOP_SIGNALS = ["SIGINT", "SIGTERM"];

function explain(error, { host, port }) {
  const advice = {
    EADDRINUSE: `Port ${port} is in use. Set PORT to another.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to one above 1023.`,
    EADDRNOTAVAIL: `HOST is ${host}, which is not an address of this machine.`,
  }[error.code];
  return advice ? new SetupError(advice) : error;
}

/** Runs a server until the process is told to stop. */
export async function serve(env = process.env) {
  const config = readConfig(env);
  demandEncryption(config);
  const server = await createServer({ config });
  const url = await server.listen().catch(async (error) => {
    await server.close();
    throw explain(error, config);
  });

  // A second signal finds no listener, and ends the process at once.
  function stop() {
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
    return server.close();
  }
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  if (config.tls) process.on("SIGHUP", server.parts.http.reloadCertificate);
  console.log(`Group Chat Messenger is running at ${url}`);
  return { ...server, url };
}
