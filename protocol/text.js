/** How typed text is measured and compared, alike on Hermes, browsers and Node. */
import { countGraphemes } from "unicode-segmenter/grapheme";

/** A family emoji takes 11 code units; only stacked marks take more. */
const MAX_UNITS_PER_CHARACTER = 12;

const VISIBLE = /[^\s\p{C}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
const LONE_SURROGATE_OR_NUL = /[\0\p{Cs}]/gu;
const UNACCENTED = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
};
const STROKED_LETTER = new RegExp(`[${Object.keys(UNACCENTED).join("")}]`, "g");

export const countCharacters = countGraphemes;

export const fitsLength = (text, max) =>
  text.length <= max ||
  (text.length <= max * MAX_UNITS_PER_CHARACTER &&
    countCharacters(text) <= max);

export const looksBlank = (text) => !VISIBLE.test(text);

/** Drops what no database can store and gives every line break one form. */
export const cleanText = (text) =>
  text.replace(LONE_SURROGATE_OR_NUL, "").replace(/\r\n?/g, "\n").trim();

/** A name is one line, whatever was pasted into its field. */
export const cleanName = (text) =>
  cleanText(text).replace(/\s+/g, " ").normalize("NFC");

/** The form in which names are searched and sorted: no case and no accents. */
export const foldForSearch = (text) =>
  text
    .normalize("NFKD")
    .replace(/\p{Mn}/gu, "")
    .toLowerCase()
    .replace(STROKED_LETTER, (letter) => UNACCENTED[letter]);
