import assert from "node:assert/strict";
import { test } from "node:test";
import { receiptScatter } from "./messages.js";

test("receipts spread over a millisecond a member, and five seconds at most", ({
  mock,
}) => {
  mock.method(Math, "random", () => 0.5);
  assert.deepEqual([2, 2000, 50_000].map(receiptScatter), [1, 1000, 2500]);
});
