/** A real server for a jest file. Each message from the test names a scene, and is answered with a new one. */
import { startServer } from "../../server/testing/server.js";
import { furnishTour } from "../../e2e/support/tour.js";

const server = await startServer();

const SCENES = {
  async friends() {
    const [me, friend] = await server.people("Ada", "Ben");
    return { me, friend, group: await friend.makeGroup([me]) };
  },
  tour: () => furnishTour(server),
};

process.on("message", async (name) =>
  process.send({ url: server.url, ...(await SCENES[name]()) }),
);
process.on("disconnect", () => server.stop().then(() => process.exit()));
process.send("ready");
