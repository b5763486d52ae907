/** Phones film in HDR, which looks washed out wherever it is shown as it is. */
import { ffmpeg } from "./ffmpeg.js";

/** Editors often leave these two out, and no filter would guess them. */
const WIDE_COLOURS = "setparams=color_primaries=bt2020:colorspace=bt2020nc";

const TONE_MAPPING = [
  "zscale=transfer=linear:npl=100",
  "format=gbrpf32le",
  "zscale=primaries=bt709",
  "tonemap=hable:desat=0",
  "zscale=transfer=bt709:matrix=bt709:range=tv",
];

/** For an ffmpeg built without zimg. It suits a phone's HLG, which was made to pass for ordinary video. */
const COLOURS_ONLY = ["colorspace=all=bt709:iall=bt2020:format=yuv420p"];

export const MARK_AS_SDR = [
  ["-color_trc", "bt709"],
  ["-color_primaries", "bt709"],
  ["-colorspace", "bt709"],
];

export const isHdr = (video) =>
  ["smpte2084", "arib-std-b67"].includes(video.color_transfer);

let hasZimg;

export async function filtersToSdr() {
  hasZimg ??= (await ffmpeg(["-filters"])).includes(" zscale ");
  return [WIDE_COLOURS, ...(hasZimg ? TONE_MAPPING : COLOURS_ONLY)];
}
