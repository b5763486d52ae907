/** A real server for a jest file. Each message from the test is answered with new people in a new group. */
import { startServer } from "../../server/testing/server.js";

const server = await startServer();

process.on("message", async () => {
  const [me, friend] = await server.people("Ada", "Ben");
  const group = await friend.makeGroup([me]);
  process.send({ url: server.url, me, friend, group });
});
process.on("disconnect", () => server.stop().then(() => process.exit()));
process.send("ready");
