import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { mentionsIn, parseMarkup, toPlainText } from "./markup.js";

const ID = "0190f3a2-7b1c-7d4e-8f00-123456789abc";
const brief = (text) =>
  parseMarkup(text).map(
    (part) =>
      `${part.type} ${part.url ?? part.id ?? part.shortcode ?? part.text}`,
  );

describe("markup", () => {
  it("finds code, links, mentions, channels and emoji", () => {
    assert.deepEqual(
      brief(
        `\`a b\`<@${ID.toUpperCase()}><#${ID}>:Party_Cat: (https://a.example/x_(y)).`,
      ),
      [
        "code a b",
        `mention ${ID}`,
        `channel ${ID}`,
        "emoji party_cat",
        "text  (",
        "link https://a.example/x_(y)",
        "text ).",
      ],
    );
  });

  it("takes a fence anywhere, keeps its lines, and drops only a language", () => {
    assert.deepEqual(brief("see\n```js\n  a\n\nb\n```\nok"), [
      "text see",
      "codeBlock   a\n\nb",
      "text ok",
    ]);
    assert.deepEqual(brief("x ```one two``` y"), [
      "text x ",
      "codeBlock one two",
      "text  y",
    ]);
    assert.deepEqual(brief("```word\n```"), ["codeBlock word"]);
    assert.equal(toPlainText({ text: "``` never closed" }), "``` never closed");
  });

  it("links www, but no file name, address or other scheme", () => {
    assert.deepEqual(brief("www.example.com"), ["link http://www.example.com"]);
    for (const text of [
      "see: notes.md",
      "to: a@example.com",
      "javascript:alert(1)",
      "[a](javascript:alert(1))",
      "ftp://example.com",
      '<a href="x">&amp;</a> **b** \\n',
    ]) {
      assert.ok(
        parseMarkup(text).every(({ type }) => type === "text"),
        text,
      );
      assert.equal(toPlainText({ text }), text);
    }
  });

  it("shows a link as it was typed, and drops direction overrides", () => {
    const url = "https://xn--80ak6aa92e.com/%E2%80%AEa";
    assert.equal(parseMarkup(url)[0].text, url);
    assert.equal(toPlainText({ text: "a\u202egpj.exe" }), "agpj.exe");
  });

  it("counts a mention once, and never inside code", () => {
    assert.deepEqual(mentionsIn(`<@${ID}> <@${ID}>`), [ID]);
    assert.deepEqual(
      mentionsIn(`\`<@${ID}>\` \`\`\`\n<@${ID}>\n\`\`\` <@nobody>`),
      [],
    );
  });

  it("names only what the reader may know of", () => {
    const text = `<@${ID}> <#${ID}>`;
    const mentioned = [{ id: ID, displayName: "Zoë" }];
    assert.equal(
      toPlainText({ text, mentioned }, [{ id: ID, name: "plans" }]),
      "@Zoë #plans",
    );
    assert.equal(toPlainText({ text }), "@someone #channel");
  });

  it("loses no letter of any text, and links only to the web", () => {
    const piece = fc.constantFrom(
      ..."`<@#>:[]()* \nq",
      "http://q.q",
      "www.",
      "javascript:",
      "😀",
    );
    const letters = (text) => text.replace(/[`\s]/g, "");
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 40, size: "max" }), (pieces) => {
        const text = pieces.join("").replaceAll("```", "`");
        fc.pre(!text.includes("```"));
        const parts = parseMarkup(text);
        assert.equal(
          letters(parts.map((part) => part.text).join("")),
          letters(text),
        );
        for (const { url = "http://" } of parts)
          assert.match(url, /^https?:\/\//);
      }),
      { seed: 6, numRuns: 2000 },
    );
  });
});
