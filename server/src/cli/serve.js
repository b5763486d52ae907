import { readConfig, SetupError } from "../infra/config.js";
import { createServer } from "../main.js";

/** Runs a server until the process is told to stop. */
export async function serve(env = process.env) {
  const config = readConfig(env);
  const server = await createServer({ config });
  const url = await server.listen().catch(async (error) => {
    await server.close();
    throw error.code === "EADDRINUSE"
      ? new SetupError(`Port ${config.port} is in use. Set PORT to another.`)
      : error;
  });

  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, server.close);
  console.log(`Group Chat Messenger is running at ${url}`);
  return { ...server, url };
}
