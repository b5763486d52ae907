/** What spans several areas. */
import { setUpAccountDeletion } from "./accountDeletion.js";
import { setUpArranging } from "./arranging.js";
import { setUpCards } from "./cards.js";
import { setUpFounding } from "./founding.js";
import { setUpVoiceCounts } from "./voiceCounts.js";

export function setUp(parts) {
  setUpAccountDeletion(parts);
  setUpCards(parts);
  setUpVoiceCounts(parts);
  setUpArranging(parts);
  return { foundGroup: setUpFounding(parts) };
}
