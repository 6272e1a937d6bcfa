import type { Category } from "@fencerow/core/records/observation";
import sharp from "sharp";
import { randomFor } from "../landscape/noise";

type Random = () => number;

const many = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

const BLADE = "M-620 0Q-200-210 260-120T700 10Q300 170-120 150T-620 0Z";

/** What each kind of trouble leaves on a leaf that lies along the x axis. */
const SYMPTOMS: Partial<Record<Category, (random: Random) => string>> = {
  disease: (random) =>
    many(
      26,
      () =>
        `<ellipse cx="${random() * 1000 - 480}" cy="${random() * 260 - 130}" rx="${14 + random() * 55}" ry="${5 + random() * 9}" fill="#a98a55" stroke="#d3cb62" stroke-width="6" stroke-opacity=".6"/>`,
    ),
  insects: (random) =>
    many(
      34,
      () =>
        `<ellipse cx="${random() * 900 - 420}" cy="${random() * 280 - 140}" rx="${8 + random() * 20}" ry="${7 + random() * 12}" fill="#1c2a14" stroke="#8d7a3c" stroke-width="4"/>`,
    ),
  nutrient: () =>
    `<path d="M-260 0 720-150V150Z" fill="#d8c84e" opacity=".85"/><path d="M280 0 720-80V80Z" fill="#9c7434" opacity=".85"/>`,
};

const leafCloseUp = (symptom: string, random: Random): string => `
  <g filter="url(#far)">${many(40, () => `<path d="${BLADE}" transform="translate(${random() * 1400 - 700} ${random() * 1400 - 700}) rotate(${50 + random() * 80}) scale(.7 .3)" fill="hsl(${88 + random() * 25} 45% ${14 + random() * 24}%)"/>`)}</g>
  <g transform="rotate(${-50 + random() * 35})" clip-path="url(#blade)">
    <path d="${BLADE}" fill="url(#sheen)"/>
    ${many(21, (vein) => `<path d="M-620 0Q0 ${(vein - 10) * 30} 700 10" fill="none" stroke="#c4e29a" stroke-opacity="${vein === 10 ? 0.9 : 0.22}" stroke-width="${vein === 10 ? 13 : 2.5}"/>`)}
    ${symptom}
  </g>`;

const rosette = (random: Random): string =>
  `<g transform="translate(${random() * 800 - 400} ${random() * 800 - 400}) scale(${0.6 + random()})">${many(11, (leaf) => `<path d="M0 0Q50-42 130 0Q50 42 0 0H110" transform="rotate(${leaf * 137}) scale(${1 - leaf * 0.06})" fill="hsl(${92 + random() * 14} 42% ${28 + leaf * 2.2}%)" stroke="#28401b" stroke-width="2"/>`)}</g>`;

const groundView = (category: Category, random: Random): string => `
  <rect x="-700" y="-700" width="1400" height="1400" fill="#5b4733"/>
  ${many(900, () => `<ellipse cx="${random() * 1300 - 650}" cy="${random() * 1300 - 650}" rx="${4 + random() * 20}" ry="${3 + random() * 12}" fill="hsl(30 28% ${18 + random() * 22}%)"/>`)}
  ${many(50, () => `<rect width="${60 + random() * 140}" height="7" transform="translate(${random() * 1200 - 600} ${random() * 1200 - 600}) rotate(${random() * 180})" fill="#cdb880"/>`)}
  ${category === "water" ? `<g filter="url(#far)" fill="#8496a0">${many(7, () => `<ellipse cx="${random() * 500 - 250}" cy="${random() * 400 - 200}" rx="${160 + random() * 180}" ry="${60 + random() * 70}"/>`)}</g>` : many(8, () => rosette(random))}`;

/** A drawn stand-in for a scout's photo, as a JPEG. Every third one is upright. */
export const drawPicture = (
  category: Category,
  number: number,
): Promise<Buffer> => {
  const random = randomFor(number, 2);
  const [width, height] = number % 3 === 2 ? [900, 1200] : [1200, 900];
  const symptom = SYMPTOMS[category]?.(random);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${-width / 2} ${-height / 2} ${width} ${height}">
    <filter id="far"><feGaussianBlur stdDeviation="11"/></filter>
    <clipPath id="blade"><path d="${BLADE}"/></clipPath>
    <linearGradient id="sheen" x2="0" y2="1"><stop stop-color="#7db24a"/><stop offset=".5" stop-color="#4a8a32"/><stop offset="1" stop-color="#5d9c3c"/></linearGradient>
    ${symptom ? leafCloseUp(symptom, random) : groundView(category, random)}
  </svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: "#16240f" })
    .jpeg({ quality: 80 })
    .toBuffer();
};
