import { readConfig, SetupError } from "../infra/config.js";
import { demandEncryption } from "../infra/http/encryption.js";
import { createServer } from "../main.js";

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
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, server.close);
  if (config.tls) process.on("SIGHUP", server.parts.http.reloadCertificate);
  console.log(`Group Chat Messenger is running at ${url}`);
  return { ...server, url };
}
