import { Eta } from "eta";

/** Sends the server-rendered pages of one folder. `<%= %>` escapes whatever it prints. */
export function createPages(folder) {
  const eta = new Eta({ views: folder, cache: true });
  return (reply, name, data) =>
    reply.type("text/html; charset=utf-8").send(eta.render(name, data));
}
