/** The channels of a group, and the categories that hold them. */
import { createCategories } from "./categories.js";
import { addCategoryRoutes } from "./categoryRoutes.js";
import { createChannels } from "./channels.js";
import { addRoutes } from "./routes.js";

export function setUp(parts) {
  const channels = createChannels(parts);
  addRoutes({ ...parts, channels });
  addCategoryRoutes({ ...parts, categories: createCategories(parts) });
  return channels;
}
