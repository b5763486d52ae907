/** Faces, a picture and a recording for the sample groups, all made in code. */
import sharp from "sharp";
import { encode } from "../../server/testing/mediaFiles.js";

const pine = ([x, scale]) =>
  `<path transform="translate(${x} 700) scale(${scale})" d="M0-300l55 110h-30l55 95h-35l55 95h-200l55-95h-35l55-95h-30z" />`;
const glint = (width, row) =>
  `<rect x="${700 - width / 2}" y="${480 + row * 34}" width="${width}" height="10" rx="5" />`;

const LAKE = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="700">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5b3fc4" /><stop offset="0.6" stop-color="#f5789a" /><stop offset="1" stop-color="#ffcf8a" /></linearGradient>
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="#f0909a" /><stop offset="1" stop-color="#3a2c8f" /></linearGradient>
    <rect width="1200" height="460" fill="url(#sky)" />
    <circle cx="700" cy="350" r="90" fill="#fff1c9" />
    <path d="M0 300l190-130 170 140 110-50 230 190 210-190 110 60 180-130v270H0z" fill="#8a4fb0" />
    <path d="M0 370l140-60 240 100 260 50h160l220-90 180 40v50H0z" fill="#54349a" />
    <rect y="460" width="1200" height="240" fill="url(#water)" />
    <g fill="#fff1c9" opacity="0.7">${[210, 150, 100, 50].map(glint).join("")}</g>
    <g fill="#1b1650">${[
      [60, 1.3],
      [190, 0.9],
      [1130, 1],
    ]
      .map(pine)
      .join("")}</g>
  </svg>`;

const ROUND_EAR = `<circle cx="24" cy="-24" r="13" />`;
const POINTED_EAR = `<path d="M4-20 30-38 35 2z" />`;
const LONG_EAR = `<ellipse cx="15" cy="-34" rx="9" ry="26" />`;
const MUZZLE = `<ellipse cy="22" rx="15" ry="12" fill="#fff4e6" />`;
const CHEEK = `<path d="M-1 22Q14 4 36 12A36 32 0 0 1-1 42z" fill="#fff4e6" />`;
const eyePatch = (color) =>
  `<ellipse cx="16" cy="6" rx="11" ry="9" fill="${color}" /><circle cx="14" cy="5" r="5" fill="#fff" />`;

export const ANIMALS = {
  Fox: { sky: "#ffe29a", fur: "#f2722b", ear: POINTED_EAR, marks: CHEEK },
  Bear: { sky: "#9fe3ff", fur: "#9a6238", ear: ROUND_EAR, marks: MUZZLE },
  Panda: {
    sky: "#8fdc8a",
    fur: "#ffffff",
    ear: `<g fill="#232f3e">${ROUND_EAR}</g>`,
    marks: eyePatch("#232f3e"),
  },
  Hare: { sky: "#f58fb4", fur: "#ead2b8", ear: LONG_EAR, marks: MUZZLE },
  Wolf: { sky: "#d3c4ff", fur: "#7d93a3", ear: POINTED_EAR, marks: CHEEK },
  Lynx: { sky: "#3fc9bd", fur: "#f0b95a", ear: POINTED_EAR, marks: MUZZLE },
};

const toJpeg = (svg) =>
  sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
const mirrored = (half) => `${half}<g transform="scale(-1 1)">${half}</g>`;

export const portraitOf = ({ sky, fur, ear, marks }) =>
  toJpeg(`
    <svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="-50 -50 100 100">
      <circle r="75" fill="${sky}" />
      <g fill="${fur}">${mirrored(ear)}<ellipse cy="10" rx="36" ry="32" /></g>
      <g fill="#1b1620">${mirrored(`${marks}<circle cx="14" cy="5" r="3.5" />`)}<ellipse cy="19" rx="5.5" ry="4" /></g>
      <path d="M-6 27q6 5 12 0" fill="none" stroke="#1b1620" stroke-width="2" stroke-linecap="round" />
    </svg>`);

export const lakePicture = () => toJpeg(LAKE);

/** Nine seconds of a rising tune that swells and fades, so that its waveform has a shape. */
export const tune = () =>
  encode(
    "-f lavfi -i aevalsrc=sin(2*PI*t*(220+55*floor(2*t-4*floor(t/2))))*0.4*abs(sin(2.3*t)*sin(0.7*t+1)):d=9",
    "m4a",
  );
