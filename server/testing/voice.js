/** Someone in a voice room, who knows only the public API. */
import { FRAME_SAMPLES, readFrames, writeFrame } from "#protocol/voice/frame";
import { until } from "./client.js";

export const frameOf = (fields) =>
  writeFrame({
    sequence: 0,
    level: 100,
    audio: new Uint8Array(FRAME_SAMPLES / 2).fill(0x55),
    ...fields,
  });

/** A socket with what a test of voice needs. It has not joined yet. */
export async function connectVoice(person, url) {
  const link = await person.connect(url);
  let sequence = 0;

  return Object.assign(link, {
    heard: () => link.binary.flatMap(readFrames),
    hears: (count) => until(() => link.heard().length >= count, "audio"),
    speak: (fields) =>
      link.socket.send(frameOf({ sequence: sequence++, ...fields })),

    /** Resolves once the newest list of a room passes `matches`. */
    sees: (matches) =>
      until(() => {
        const participants = link
          .all("voice.participants")
          .at(-1)?.participants;
        return participants && matches(participants) && participants;
      }, "the participants"),

    /** Resolves to `voice.joined`, or to whatever came in its place. */
    async join(groupId, { visitId = crypto.randomUUID(), ...fields } = {}) {
      const seen = link.events.length;
      link.emit("voice.join", { groupId, visitId, ...fields });
      const answer = await until(
        () => link.events.slice(seen).find((one) => one.visitId === visitId),
        "an answer to the join",
      );
      link.slot = answer.slot;
      return answer;
    },
  });
}

/** A new group whose members all sit in its room, each on the next of `urls`. The first is the owner. */
export async function fillRoom(server, count, urls = [server.url]) {
  const people = await server.people(
    ...Array.from({ length: count }, (_, index) => `Person ${index}`),
  );
  const group = await people[0].makeGroup(people.slice(1));
  const links = [];
  for (const [index, person] of people.entries()) {
    links.push(await connectVoice(person, urls[index % urls.length]));
    await links[index].join(group.id);
  }
  for (const link of links) await link.sees((all) => all.length === count);
  return { people, group, links };
}
