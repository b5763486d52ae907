import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { isQuiet, shouldPush } from "./decision.js";

const NIGHT = { start: "22:00", end: "07:00", timeZone: "Europe/Berlin" };
const MIDNIGHT = Date.parse("2027-01-10T23:00Z");
const NOON = Date.parse("2027-01-10T11:00Z");

describe("quiet hours", () => {
  const quietAt = (hours, times) =>
    times.map((time) => isQuiet(hours, Date.parse(time)));

  it("follow the wall clock through the change to summer time", () => {
    const times = [
      "2027-03-27T05:30Z",
      "2027-03-27T20:59Z",
      "2027-03-27T21:00Z",
      "2027-03-28T04:59Z",
      "2027-03-28T05:00Z",
    ];
    assert.deepEqual(quietAt(NIGHT, times), [true, false, true, true, false]);
  });

  it("may lie within one day, start at midnight, or be in a half-hour zone", () => {
    const nap = { start: "00:00", end: "01:15", timeZone: "Asia/Kolkata" };
    const times = ["18:29", "18:30", "19:44", "19:45"];
    assert.deepEqual(
      quietAt(
        nap,
        times.map((time) => `2027-01-10T${time}Z`),
      ),
      [false, true, true, false],
    );
  });
});

describe("the decision", () => {
  function decide({ memberCount = 3, isViewing, settings, ...news }) {
    return shouldPush(
      {
        kind: "message",
        at: NOON,
        authorId: "ben",
        mentions: [],
        blockerIds: [],
        place: { groupId: "trip", channelId: "general", memberCount },
        ...news,
      },
      {
        userId: "ada",
        isViewing,
        settings: {
          levels: {},
          quietHours: NIGHT,
          screenshotAlerts: true,
          ...settings,
        },
      },
    );
  }
  const at = (level, more) => ({
    settings: { levels: { trip: level, ...more } },
  });
  const MENTION = { mentions: ["ada"] };
  const NUDGE = { kind: "nudge", ...MENTION };
  const SCREENSHOT = { kind: "screenshot" };

  for (const [what, isPushed, ...given] of [
    ["a message", true],
    ["my own message", false, { authorId: "ada" }],
    ["a mention in the channel on screen", false, MENTION, { isViewing: true }],
    ["a mention by someone blocked", false, MENTION, { blockerIds: ["ada"] }],
    ["a message among 50", true, { memberCount: 50 }],
    ["a message among 51", false, { memberCount: 51 }],
    ["a mention among 51", true, MENTION, { memberCount: 51 }],
    ["a message among 51, at all", true, at("all"), { memberCount: 51 }],
    ["another's mention", false, at("mentions"), { mentions: ["cy"] }],
    ["a mention at none", false, MENTION, at("none")],
    ["a muted channel", false, at("all", { general: "none" })],
    ["a loud channel of a muted group", true, at("none", { general: "all" })],
    ["a message at night", false, { at: MIDNIGHT }],
    ["a mention at night, at all", false, MENTION, { at: MIDNIGHT }],
    ["a mention at night", true, MENTION, at("mentions"), { at: MIDNIGHT }],
    ["my nudge at mentions", true, NUDGE, at("mentions")],
    ["my nudge at none", false, NUDGE, at("none")],
    ["my nudge at night", false, NUDGE, at("mentions"), { at: MIDNIGHT }],
    ["another's nudge", false, NUDGE, { mentions: ["cy"] }],
    ["a screenshot at mentions", true, SCREENSHOT, at("mentions")],
    ["a screenshot at none", false, SCREENSHOT, at("none")],
    ["a screenshot at night", false, SCREENSHOT, { at: MIDNIGHT }],
    [
      "a screenshot with its alerts off",
      false,
      SCREENSHOT,
      { settings: { screenshotAlerts: false } },
    ],
  ])
    it(`${isPushed ? "pushes" : "holds back"} ${what}`, () =>
      assert.equal(decide(Object.assign({}, ...given)), isPushed));
});
