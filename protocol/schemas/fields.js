/** Building blocks for the schemas of every area. */
import { z } from "zod";
import { cleanName, cleanText, fitsLength, looksBlank } from "../text.js";

export const id = z.uuid("That id is not valid.").toLowerCase();
export const time = z.iso.datetime({
  offset: true,
  error: "That time is not valid.",
});

export const listOf = (item) => z.object({ items: z.array(item) });

const limited = (label, max, clean) =>
  z
    .string(`${label} is required.`)
    .overwrite(clean)
    .refine(
      (text) => fitsLength(text, max),
      `${label} can have at most ${max.toLocaleString("en")} characters.`,
    );

/** One visible line of text. */
export const name = (label, max) =>
  limited(label, max, cleanName)
    .refine((text) => !looksBlank(text), `${label} is required.`)
    .describe(`1 to ${max} characters`);

/** Any number of lines, which may be empty. */
export const prose = (label, max) =>
  limited(label, max, cleanText).describe(`Up to ${max} characters`);
