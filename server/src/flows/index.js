/** What spans several areas. */
import { setUpCards } from "./cards.js";
import { setUpFounding } from "./founding.js";

export function setUp(parts) {
  setUpCards(parts);
  return { foundGroup: setUpFounding(parts) };
}
