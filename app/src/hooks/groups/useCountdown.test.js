import { DAY, HOUR, MINUTE } from "#protocol/limits";
import { countdownOf } from "./useCountdown";

test("the countdown starts under 7 days and grows finer", () => {
  const endsAt = new Date(10 * DAY).toISOString();
  const withLeft = (ms) => countdownOf({ endsAt }, 10 * DAY - ms);
  expect(
    [7 * DAY, 7 * DAY - MINUTE, 5 * HOUR, MINUTE + 5000, 1, 0].map(withLeft),
  ).toEqual([
    null,
    "6d 23h left",
    "5h 0m left",
    "1m 5s left",
    "1s left",
    "Ended",
  ]);
});
