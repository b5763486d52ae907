const andOthers = ([first, second, ...rest]) => {
  if (!second) return first;
  return `${first} and ${rest.length > 0 ? `${rest.length + 1} others` : second}`;
};

const theyAre = (names) =>
  `${andOthers(names)} ${names.length === 1 && names[0] !== "You" ? "is" : "are"}`;

export default {
  room: "Voice room",
  inVoice: (count) => `${count} in voice`,
  names: andOthers,
  speaking: (names) => `${theyAre(names)} speaking`,
  nobody: "Nobody is in yet",
  emptyTitle: "It's quiet in here",
  emptyHelp:
    "Join and others can drop in. Or say that you are up for talking, and get a nudge when someone turns up.",
  alone: "You are the first one here. Your group can see that you are in.",
  join: "Join",
  joinRoom: "Join voice room",
  moveHere: "Move here",
  open: "Open",
  openRoom: (where) => `Open voice room: ${where}`,
  leave: "Leave",
  leaveRoom: "Leave voice room",
  mute: "Mute",
  unmute: "Unmute",
  deafen: "Deafen",
  undeafen: "Undeafen",
  holdToTalk: "Hold to talk",
  resume: "Resume",
  you: "You",
  cannotJoin: {
    connecting: "Connecting to the server…",
    offline: "You are offline. Voice needs a connection.",
    unreachable: "The server cannot be reached. Voice returns when it can.",
    closed: "This place has ended, and its voice room with it.",
  },
  states: {
    joining: "Joining…",
    reconnecting: "Reconnecting…",
    interrupted: "Paused by a call or another app",
    recording: "Muted while you record",
    microphoneFailed: "The microphone is not working. Unmute to try again.",
    talkingUnheard: "You are muted. Unmute to be heard.",
    poorLink: "Poor connection",
  },
  person: {
    speaking: "speaking",
    muted: "muted",
    deafened: "deafened",
    reconnecting: "reconnecting",
    blocked: "blocked",
  },
  left: {
    replaced: "You joined a voice room on another device.",
    removed: "An admin removed you from the voice room.",
    not_a_member: "You are no longer in that group.",
    closed: "The voice room has closed.",
    disconnected: "You left the voice room, since the connection was lost.",
  },
  mutedByAdmin: "An admin muted you.",
  noAudio:
    "Sound could not be started. End any call and try again. In a browser, voice needs an HTTPS address.",

  settings: "Voice settings",
  pushToTalk: "Push to talk",
  pushToTalkHelp: "Be heard only while you hold the button.",
  microphone: "Microphone",
  output: "Play through",
  noOutput: "Sound cannot be played through that. Pick another.",
  stillInterrupted: "The call or app still has the sound. Try again after it.",
  noRoutes: "Microphones and speakers are listed once you have unmuted.",
  outputs: {
    earpiece: "Earpiece",
    speaker: "Speaker",
    wired: "Wired headset",
    bluetooth: "Bluetooth",
  },
  notification: {
    live: "In the voice room",
    muted: "In the voice room, muted",
    listening: "Listening in the voice room",
  },

  volume: "Volume",
  volumeHelp: "Only for you, and remembered next time.",
  percent: (gain) => `${Math.round(gain * 100)}%`,
  quieter: "Quieter",
  louder: "Louder",
  blockedHelp: "You have blocked this person, so you do not hear them.",
  muteForAll: "Mute for everyone",
  muteForAllHelp: "They can unmute themselves.",
  remove: "Remove from voice room",

  upForTalking: "Up for talking",
  lampHelp: "Lights a lamp on the card for 30 minutes. Nothing rings.",
  lampUntil: (time) =>
    `Lit until ${time}. You get a nudge if someone turns up.`,
  lampsLit: (names) => `${theyAre(names)} up for talking`,
  nudge: (name, group, isInRoom) =>
    isInRoom
      ? `${name} is in the voice room of ${group}.`
      : `${name} is up for talking too, in ${group}.`,
};
