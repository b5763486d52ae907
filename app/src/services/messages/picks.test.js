import {
  channelPick,
  distinguish,
  personPick,
  toEditable,
  toMarkup,
  wordAt,
} from "./picks";

const ben = { id: "1", displayName: "Ben" };
const otherBen = { id: "2", displayName: "Ben" };
const odd = { id: "3", displayName: "Ben (a.k.a. $&)" };
const plans = { id: "4", name: "plans" };

it("turns whole labels into markup, outside code and addresses", () => {
  const picks = [personPick(ben), personPick(odd), channelPick(plans)];
  expect(
    toMarkup("@Ben @Ben, @Benjamin me@Ben (@Ben (a.k.a. $&))", picks),
  ).toBe("<@1> <@1>, @Benjamin me@Ben (<@3>)");
  expect(
    toMarkup("#plans `@Ben` ```\n#plans``` https://a.b/#plans", picks),
  ).toBe("<#4> `@Ben` ```\n#plans``` https://a.b/#plans");
});

it("tells namesakes apart", () => {
  const picks = [personPick(ben)];
  expect(distinguish(personPick(ben), picks).label).toBe("@Ben");
  picks.push(distinguish(personPick(otherBen), picks));
  expect(toMarkup("@Ben (2) and @Ben", picks)).toBe("<@2> and <@1>");
});

it("gives an edit back unchanged, with what the editor cannot see", () => {
  const text = "<@2> <@1> <#4> <#5> `<@1>`";
  const editable = toEditable({ text, mentioned: [ben, otherBen] }, [plans]);
  expect(editable.text).toBe("@Ben (2) @Ben #plans <#5> `<@1>`");
  expect(toMarkup(editable.text, editable.picks)).toBe(text);
});

it("completes only a word that starts with a sign and ends at the caret", () => {
  expect(wordAt("hi @zo there", 6)).toEqual({
    sign: "@",
    query: "zo",
    start: 3,
  });
  for (const text of ["me@home", "at 10:30", "@zo ", "https://a"])
    expect(wordAt(text, text.length)).toBeNull();
});
