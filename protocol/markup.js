/**
 * Message markup. Text becomes a flat list of parts, and never HTML:
 * text, code and codeBlock `{ text }`, link `{ text, url }`, mention and channel `{ id }`, emoji `{ shortcode, text }`.
 */
import MarkdownIt from "markdown-it";
import { SHORTCODE } from "./messages.js";

const ID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";
const FENCE = "```";
const LANGUAGE_LINE = /^[\w+#-]{0,20}\n/;
const DIRECTION_OVERRIDES = /[\u202d\u202e]/g;
const MAY_HOLD_MARKUP = /[`<:]|www\./i;

/** Without a scheme only "www." makes a link, since "notes.md" is more often a file than a site. */
const MEANT_AS_LINK = /^(https?:\/\/|www\.)/i;

const parser = new MarkdownIt("zero", { linkify: true }).enable([
  "backticks",
  "linkify",
]);
parser.linkify.set({ fuzzyLink: true, fuzzyEmail: false });
parser.validateLink = (url) => /^https?:\/\//i.test(url);
// A link shows as it was typed: decoding it could disguise where it leads.
parser.normalizeLinkText = (text) => text;

function addPattern(type, source, toFields) {
  const pattern = new RegExp(source, "iy");
  parser.inline.ruler.push(type, (state) => {
    pattern.lastIndex = state.pos;
    const match = pattern.exec(state.src);
    if (!match) return false;
    state.push(type, "", 0).meta = toFields(match[1].toLowerCase(), match[0]);
    state.pos += match[0].length;
    return true;
  });
}

addPattern("mention", `<@(${ID})>`, (id) => ({ id }));
addPattern("channel", `<#(${ID})>`, (id) => ({ id }));
addPattern("emoji", `:(${SHORTCODE}):(?!//)`, (shortcode, text) => ({
  shortcode,
  text,
}));

// Unlike Markdown's, a fence may open and close anywhere in a line, as people type it in a chat.
parser.inline.ruler.before("backticks", "codeBlock", (state) => {
  if (!state.src.startsWith(FENCE, state.pos)) return false;
  const start = state.pos + FENCE.length;
  const end = state.src.indexOf(FENCE, start + 1);
  if (end < 0) return false;
  const body = state.src.slice(start, end);
  const text = body.replace(LANGUAGE_LINE, "").trimEnd() || body.trim();
  state.pending = state.pending.replace(/\n$/, "");
  state.push("codeBlock", "", 0).meta = { text };
  state.pos = end + FENCE.length;
  if (state.src[state.pos] === "\n") state.pos += 1;
  return true;
});

function toPart({ type, content, meta }, previous) {
  if (type === "code_inline") return { type: "code", text: content };
  if (type !== "text") return meta && { type, ...meta };
  return previous?.type === "link_open" && MEANT_AS_LINK.test(content)
    ? { type: "link", text: content, url: previous.attrGet("href") }
    : { type, text: content };
}

export function parseMarkup(source) {
  const text = source.replace(DIRECTION_OVERRIDES, "");
  if (!MAY_HOLD_MARKUP.test(text)) return text ? [{ type: "text", text }] : [];
  const [{ children: tokens }] = parser.parseInline(text, {});
  return tokens
    .map((token, index) => toPart(token, tokens[index - 1]))
    .filter(Boolean);
}

/** The people mentioned outside code, each once. */
export function mentionsIn(text) {
  if (!text.includes("<@")) return [];
  const mentions = parseMarkup(text).filter(({ type }) => type === "mention");
  return [...new Set(mentions.map(({ id }) => id))];
}

/** How a mention or a channel link reads. What the reader may not know of stays nameless. */
export function labelOf({ type, id }, { mentioned = [], channels = [] }) {
  const isMeant = (named) => named.id === id;
  return type === "mention"
    ? `@${mentioned.find(isMeant)?.displayName ?? "someone"}`
    : `#${channels.find(isMeant)?.name ?? "channel"}`;
}

/** A message or a quote as plain text, for a reader who can see `channels`. */
export const toPlainText = ({ text, mentioned }, channels) =>
  parseMarkup(text)
    .map((part) =>
      part.type === "codeBlock"
        ? `\n${part.text}\n`
        : (part.text ?? labelOf(part, { mentioned, channels })),
    )
    .join("")
    .trim();
