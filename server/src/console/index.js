/** The moderator console: plain pages under /console, signed in by the web app's cookie. */
import { addGroupPages } from "./groupPages.js";
import { addPeoplePages } from "./peoplePages.js";
import { createSite } from "./site.js";
import { addTicketPages } from "./ticketPages.js";

export function setUp(parts) {
  const site = createSite(parts);
  for (const addPages of [addTicketPages, addPeoplePages, addGroupPages])
    addPages({ ...parts, site });
  return {};
}
