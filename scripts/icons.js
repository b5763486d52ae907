/** Draws the app's icons: a doorway shaped like a speech bubble, lit from inside, with someone here. */
import { join } from "node:path";
import sharp from "sharp";
import { ROOT } from "./lib/run.js";

const DOORWAY =
  "M312 470a200 200 0 0 1 400 0v220a60 60 0 0 1-60 60H430l-96 72c-9 7-22 0-22-11z";
const COMPANY = [412, 512, 612]
  .map((x) => `<circle cx="${x}" cy="540" r="34" />`)
  .join("");
const HERE = 'cx="690" cy="330"';

const mark = ({ door, dot, scale }) => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -540)">
    <mask id="cuts">
      <rect width="1024" height="1024" fill="#fff" />
      <g fill="#000">${COMPANY}<circle ${HERE} r="88" /></g>
    </mask>
    <path d="${DOORWAY}" fill="${door}" mask="url(#cuts)" />
    <circle ${HERE} r="62" fill="${dot}" />
  </g>`;

const picture = (content) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="1024" height="1024">
    <linearGradient id="night" x2="1" y2="1"><stop stop-color="#0e283a" /><stop offset="1" stop-color="#16638e" /></linearGradient>
    <linearGradient id="light" x2="0.4" y2="1"><stop stop-color="#ffe29a" /><stop offset="1" stop-color="#ff7a59" /></linearGradient>
    ${content}
  </svg>`;

const LIT = { door: "url(#light)", dot: "#5bd65b" };
const whole = picture(
  `<rect width="1024" height="1024" fill="url(#night)" />${mark({ ...LIT, scale: 1.2 })}`,
);

const ICONS = [
  ["assets/icon.png", whole, 1024],
  ["assets/icon-small.png", whole, 256],
  ["public/icon.png", whole, 256],
  ["assets/icon-foreground.png", picture(mark({ ...LIT, scale: 0.85 })), 1024],
  [
    "assets/icon-monochrome.png",
    picture(mark({ door: "#fff", dot: "#fff", scale: 0.85 })),
    1024,
  ],
];

for (const [path, svg, size] of ICONS)
  await sharp(Buffer.from(svg))
    .resize(size)
    .png()
    .toFile(join(ROOT, "app", path));
