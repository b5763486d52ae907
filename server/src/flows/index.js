/** What spans several areas. */
import { setUpArranging } from "./arranging.js";
import { setUpCards } from "./cards.js";
import { setUpFounding } from "./founding.js";
import { setUpVoiceCounts } from "./voiceCounts.js";

export function setUp(parts) {
  setUpCards(parts);
  setUpVoiceCounts(parts);
  setUpArranging(parts);
  return { foundGroup: setUpFounding(parts) };
}
