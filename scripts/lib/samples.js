/** Sample groups and people, labelled as such and made through the public API. */
import { randomBytes } from "node:crypto";
import { signUp } from "#testing";

const PEOPLE = ["Fox", "Heron", "Otter", "Wren"];

const GROUPS = [
  {
    style: {
      name: "Lake trip (sample)",
      emoji: "🏕️",
      colorA: "#ff7a59",
      colorB: "#7b2ff7",
      description: "Three days, two tents, one very small car.",
    },
    channels: ["packing", "photos"],
    talk: [
      ["Fox", "The cabin by the north shore is free on the 14th"],
      ["Fox", "It has a canoe!"],
      ["Heron", "Book it before someone else does"],
      ["Visitor", "I can drive. Four seats, five if we like each other a lot"],
      ["Otter", "I'll bring the stove and the good coffee ☕"],
      [
        "Wren",
        "What time are we leaving? I finish work at three and can be at the station by half past.",
      ],
    ],
  },
  {
    style: {
      name: "Game night (sample)",
      emoji: "🎮",
      colorA: "#13c2b3",
      colorB: "#1d5fe0",
    },
    talk: [
      ["Otter", "Anyone up for a round at nine?"],
      ["Heron", "In. Loser picks the next game"],
    ],
  },
  {
    style: {
      name: "Book club (sample)",
      emoji: "📚",
      colorA: "#ffe29a",
      colorB: "#ffa99f",
      visibility: "public",
    },
    talk: [["Wren", "No spoilers past chapter twelve, please"]],
  },
  {
    style: {
      name: "Flat 4B (sample)",
      emoji: "🏠",
      colorA: "#5cb85c",
      colorB: "#0b6b63",
    },
  },
  {
    style: {
      name: "Band practice (sample)",
      emoji: "🎸",
      colorA: "#f0478f",
      colorB: "#6a1bb0",
      visibility: "public",
    },
  },
];

/** Who stays connected, in which of the groups above, and whether in its first channel and voice room. */
const WHEREABOUTS = [
  ["Fox", 0, true],
  ["Heron", 0, true],
  ["Wren", 0, false],
  ["Otter", 1, false],
];

export async function addSamples(server) {
  const visitor = await signUp(server, "Visitor", {
    username: "visitor",
    password: randomBytes(5).toString("hex"),
  });
  const others = await Promise.all(
    PEOPLE.map((name) => signUp(server, `${name} (sample)`)),
  );
  const people = {
    Visitor: visitor,
    ...Object.fromEntries(PEOPLE.map((name, index) => [name, others[index]])),
  };

  const groups = [];
  for (const { style, channels = [], talk = [] } of GROUPS) {
    const group = await visitor.makeGroup(others, style);
    for (const name of channels)
      await visitor.call("POST", `/groups/${group.id}/channels`, { name });
    for (const [name, text] of talk)
      await people[name].post(group.channelId, text);
    groups.push(group);
  }

  for (const [name, groupIndex, isInChannel] of WHEREABOUTS) {
    const { id: groupId, channelId } = groups[groupIndex];
    const link = await people[name].connect();
    link.emit("presence.set", { groupId, ...(isInChannel && { channelId }) });
    if (isInChannel) link.emit("voice.join", { groupId, muted: true });
  }
  return { visitor, people, groups };
}
