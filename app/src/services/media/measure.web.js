/** The size, as displayed, of a file in this browser, and a video's length and poster. */

/** The poster is stored with its queued message, so it is kept small. */
const POSTER_EDGE = 360;
const POSTER_QUALITY = 0.6;

/** Some browsers load no frame until a video is played. */
const PATIENCE = 5000;

const once = (element, event) =>
  new Promise((resolve, reject) => {
    element.addEventListener(event, resolve);
    element.addEventListener("error", reject);
    setTimeout(reject, PATIENCE);
  });

export async function measureImage(uri) {
  const image = Object.assign(new Image(), { src: uri });
  await once(image, "load");
  return { width: image.naturalWidth, height: image.naturalHeight };
}

function drawPoster(video) {
  const { videoWidth, videoHeight } = video;
  const scale = POSTER_EDGE / Math.max(videoWidth, videoHeight);
  const canvas = Object.assign(document.createElement("canvas"), {
    width: videoWidth * scale,
    height: videoHeight * scale,
  });
  canvas.getContext("2d").drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", POSTER_QUALITY);
}

export async function measureVideo(uri) {
  const video = Object.assign(document.createElement("video"), {
    muted: true,
    preload: "auto",
    src: uri,
  });
  try {
    await once(video, "loadedmetadata");
    video.currentTime = 0.001;
    await once(video, "seeked");
    const { videoWidth: width, videoHeight: height, duration } = video;
    return {
      width,
      height,
      // A browser's own recording states no length, and an unknown codec shows no picture.
      durationMs: Number.isFinite(duration) ? duration * 1000 : null,
      thumbnailUrl: width > 0 ? drawPoster(video) : null,
    };
  } finally {
    video.removeAttribute("src");
    video.load();
  }
}
