/** The number in a group's voice room reaches its cards with the presence updates. */
export function setUpVoiceCounts({ voice, presence }) {
  voice.events.on("count", (groupId) =>
    presence.setVoiceCount(groupId, voice.countIn(groupId)),
  );
}
