/** Sample groups, labelled as such, with animals for members. All of it is made through the public API. */
import { randomBytes } from "node:crypto";
import { DAY } from "#protocol/limits";
import { signUp } from "#testing";
import { upload } from "../../server/testing/media.js";
import { connectVoice } from "../../server/testing/voice.js";
import { ANIMALS, lakePicture, portraitOf, tune } from "./sampleMedia.js";

const GROUPS = [
  {
    name: "Lake trip",
    emoji: "🏕️",
    colorA: "#ff7a59",
    colorB: "#7b2ff7",
    description: "Three days, two tents and one very small car.",
  },
  {
    name: "Flat 4B",
    emoji: "🏠",
    colorA: "#5cb85c",
    colorB: "#0b6b63",
  },
  {
    name: "Book club",
    emoji: "📚",
    colorA: "#6f86ff",
    colorB: "#2a1a7a",
    visibility: "public",
    talk: { Hare: "No spoilers past chapter twelve, please" },
  },
  {
    name: "Game night",
    emoji: "🎮",
    colorA: "#13c2b3",
    colorB: "#1d5fe0",
    talk: {
      Lynx: "Anyone up for a round at nine?",
      Wolf: "In. Loser picks the next game",
    },
  },
  {
    name: "Hare's party",
    emoji: "🎉",
    colorA: "#ffe29a",
    colorB: "#ffa99f",
    isCampfire: true,
    endsAt: new Date(Date.now() + 2.5 * DAY).toISOString(),
  },
  {
    name: "The band",
    emoji: "🎸",
    colorA: "#f0478f",
    colorB: "#6a1bb0",
    visibility: "public",
  },
];

/** Who stays connected, in which of the groups above, and whether in its first channel and voice room. */
const WHEREABOUTS = [
  ["Fox", 0, true],
  ["Bear", 0, true],
  ["Panda", 0, true],
  ["Hare", 0, false],
  ["Wolf", 3, false],
  ["Lynx", 3, false],
];

/** The first group has some of everything: a category, a private channel, a photo, a reply and a voice note. */
async function planTrip(
  { id, channelId },
  { Visitor, Fox, Bear, Panda, Hare },
) {
  const add = (what, fields) =>
    Visitor.call("POST", `/groups/${id}/${what}`, fields);
  await add("channels", { name: "photos" });
  const { id: categoryId } = await add("categories", { name: "Planning" });
  await add("channels", { name: "packing", categoryId });
  await add("channels", { name: "surprise", categoryId, isPrivate: true });

  const share = async (person, text, bytes) =>
    person.post(channelId, text, {
      attachments: [(await upload(person, bytes)).id],
    });
  await Hare.post(channelId, "So where are we sleeping?");
  const photo = await share(Fox, "Our view on the 14th", await lakePicture());
  for (const person of [Bear, Panda])
    await person.call(
      "PUT",
      `/messages/${photo.id}/reactions/${encodeURIComponent("😍")}`,
    );
  await Visitor.post(channelId, "Book it! I can drive", { parentId: photo.id });
  await share(Panda, "", await tune());
  await Bear.post(channelId, `<@${Visitor.id}> save me a seat`);
}

async function signUpAnimal(server, name) {
  const person = await signUp(server, name);
  const { id } = await upload(person, await portraitOf(ANIMALS[name]));
  await person.call("PUT", "/me/avatar", { mediaId: id });
  return person;
}

export async function addSamples(server) {
  const visitor = await signUp(server, "Visitor", {
    username: "visitor",
    password: randomBytes(5).toString("hex"),
  });
  const others = await Promise.all(
    Object.keys(ANIMALS).map((name) => signUpAnimal(server, name)),
  );
  const people = Object.fromEntries(
    [visitor, ...others].map((person) => [person.displayName, person]),
  );

  const groups = [];
  for (const { name, talk = {}, ...style } of GROUPS) {
    const group = await visitor.makeGroup(others, {
      ...style,
      name: `${name} (sample)`,
    });
    for (const [author, text] of Object.entries(talk))
      await people[author].post(group.channelId, text);
    groups.push(group);
  }
  await planTrip(groups[0], people);

  const links = {};
  for (const [name, groupIndex, isInChannel] of WHEREABOUTS) {
    const { id: groupId, channelId } = groups[groupIndex];
    const link = await connectVoice(people[name]);
    link.emit("presence.set", { groupId, ...(isInChannel && { channelId }) });
    if (isInChannel) await link.join(groupId, { muted: name === "Panda" });
    links[name] = link;
  }
  return { visitor, groups, links };
}
