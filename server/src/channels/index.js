/** The channels of a group. */
import { createChannels } from "./channels.js";
import { addRoutes } from "./routes.js";

export function setUp(parts) {
  const channels = createChannels(parts);
  addRoutes({ ...parts, channels });
  return channels;
}
