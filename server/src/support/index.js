/** The support desk: tickets between a person and the moderators. */
import { addRoutes } from "./routes.js";
import { createTickets } from "./tickets.js";

export function setUp(parts) {
  const tickets = createTickets(parts);
  addRoutes({ ...parts, tickets });
  return { tickets };
}
