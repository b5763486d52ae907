import { MAX_ATTACHMENTS } from "#protocol/limits";
import { MAX_BYTES, MAX_IMAGE_PIXELS, MEGABYTE } from "#protocol/media";

const ONE = { image: "Photo", video: "Video", gif: "GIF", audio: "Voice note" };
const MANY = {
  image: "photos",
  video: "videos",
  gif: "GIFs",
  audio: "voice notes",
  mixed: "attachments",
};

/** Rounded up, so that a file just over a limit never seems to be within it. */
const megabytes = (bytes) => `${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB`;

export default {
  one: ONE,
  many: (type, count) => `${count} ${MANY[type]}`,
  nth: (type, index, count) =>
    count > 1 ? `${ONE[type]} ${index + 1} of ${count}` : ONE[type],

  attach: "Attach",
  gallery: "Photos and videos",
  galleryHelp: `Up to ${MAX_ATTACHMENTS} in one message`,
  takePhoto: "Take a photo",
  recordVideo: "Record a video",
  recentGifs: "Recent GIFs",
  noRecentGifs:
    "GIFs sent in this group appear here. Add one from your keyboard or gallery, or paste it.",
  tray: "Attachments to send",
  remove: (name) => `Remove ${name}`,
  dropHere: "Drop photos, videos or GIFs to attach them",

  uploading: "Uploading",
  uploaded: (bytes, total) => `${megabytes(bytes)} of ${megabytes(total)}`,
  cancelUpload: "Cancel upload",
  cancelled: "Upload cancelled.",
  sendTextAlone: "Send the text",
  stalled: "The upload stopped moving. Check your connection.",
  notKept:
    "This device has no room to save the message. Keep the app open until it is sent.",
  processing: "Preparing…",
  conversionFailed: "This could not be converted.",
  playGif: "Play GIF",

  unsaved: {
    title: "This video is not saved",
    help: `It is over ${megabytes(MAX_BYTES.video)}, too large to send, and it could not go to your photos. Keep it in another app before you close this.`,
    keep: "Keep it elsewhere",
  },

  refused: {
    empty: "That file is empty.",
    unreadable: "That file could not be opened as a photo or video.",
    gone: "The file is no longer on this device.",
    notMedia: "Only photos, videos and GIFs can be sent.",
    notPicture: "Choose a picture, not a video.",
    full: `A message holds up to ${MAX_ATTACHMENTS} attachments. Send these first.`,
    tooManyPixels: `Photos can have up to ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
    savedInstead: `That video is over ${megabytes(MAX_BYTES.video)}, so it was saved to this device. Trim it there, then send it.`,
    tooLarge: (type, bytes) =>
      `That file is ${megabytes(bytes)}. The limit for ${MANY[type]} is ${megabytes(MAX_BYTES[type])}.`,
  },

  grid: {
    title: "Media",
    open: "Photos and videos in this channel",
    emptyTitle: "No photos or videos yet",
    emptyHelp: "Photos, videos and GIFs sent in this channel collect here.",
    backToChat: "Go to the chat",
  },

  viewer: {
    title: "Media viewer",
    previous: "Previous",
    next: "Next",
    save: "Save",
    saved: "Saved to your gallery.",
    mayNotSave:
      "To save this, allow the app to add photos in your phone's settings.",
    share: "Share",
    showInChat: "Show in chat",
    couldNotFetch: "The file could not be fetched. Check your connection.",
    couldNotLoad: "This did not load. Check your connection.",
    play: "Play",
    playVideo: "Play video",
    pause: "Pause",
    mute: "Mute",
    unmute: "Unmute",
    position: "Position",
    positionOf: (at, length) => `${at} of ${length}`,
  },

  permission: {
    camera: {
      title: "Allow the camera",
      why: "The camera is needed to take photos and videos for your chats. It is used only when you open it.",
    },
    microphone: {
      title: "Allow the microphone",
      why: "The microphone is needed to record voice notes and to talk in voice rooms. It is on only while you do.",
    },
    openSettings: "Open settings",
    inBrowser: (need) =>
      `Press the icon at the start of the address bar, allow the ${need} for this site, then try again.`,
    notNow: "Not now",
  },

  avatar: {
    add: "Add a photo",
    change: "Change photo",
    remove: "Remove photo",
  },
};
