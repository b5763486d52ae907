import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { groupStyle, inviteCode } from "./schemas/groups.js";
import {
  cleanName,
  cleanText,
  fitsLength,
  foldForSearch,
  looksBlank,
} from "./text.js";

test("length counts what a person sees", () => {
  assert.ok(fitsLength("👨‍👩‍👧‍👦".repeat(50), 50));
  assert.ok(!fitsLength("👨‍👩‍👧‍👦".repeat(51), 50));
  assert.ok(
    !fitsLength(`e${"\u0301".repeat(1000)}`, 50),
    "stacked marks hit the ceiling",
  );
});

test("text with nothing to see looks blank", () => {
  for (const text of ["", " \t", "\u200b\u200d", "\u3164", "\u2800", "\ufe0f"])
    assert.ok(looksBlank(text), escape(text));
  for (const text of ["a", "🏕️", "李", "."]) assert.ok(!looksBlank(text), text);
});

test("a pasted name becomes one tidy line", () => {
  assert.equal(cleanName("\ufeff  Zoe\u0308\r\n and\u00a0 co "), "Zoë and co");
});

test("cleaned text can always be stored, and cleaning again changes nothing", () => {
  const units = fc.array(
    fc.oneof(fc.constantFrom(0, 10, 13, 32, 0xd83d, 0xde00), fc.nat(0xffff)),
  );
  const holds = (codes) => {
    const clean = cleanText(String.fromCharCode(...codes));
    return (
      clean.isWellFormed() &&
      !/[\0\r]/.test(clean) &&
      cleanText(clean) === clean
    );
  };
  fc.assert(fc.property(units, holds), { seed: 1, numRuns: 500 });
});

test("search ignores case, accents and strokes", () => {
  assert.deepEqual(["Zoë", "SØREN", "Łukasz", "Straße"].map(foldForSearch), [
    "zoe",
    "soren",
    "lukasz",
    "strasse",
  ]);
});

test("colours and invite codes are read as people type them", () => {
  for (const typed of ["#FFAA00", " ffaa00 ", "#fa0", "FA0"])
    assert.equal(groupStyle.shape.colorA.parse(typed), "#ffaa00");
  assert.equal(inviteCode.parse(" abcd-23 45 "), "ABCD2345");
});

test("a group's emoji is exactly one emoji", () => {
  const accepts = (text) => groupStyle.shape.emoji.safeParse(text).success;
  assert.deepEqual(["🏕️", "🇮🇹", "1️⃣", "👩🏽‍🚀"].map(accepts), [
    true,
    true,
    true,
    true,
  ]);
  assert.deepEqual(["", "a", "1", "🏕️🏕️"].map(accepts), [
    false,
    false,
    false,
    false,
  ]);
});
