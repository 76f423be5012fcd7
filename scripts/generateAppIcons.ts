/** Renders the app icons to assets/images. Usage: `npx tsx scripts/generateAppIcons.ts`. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

interface IconDefinition {
  fileName: string;
  sizePx: number;
  isOpaque: boolean;
  svgContent: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'images');
const CANVAS_SIZE = 1024;

/** Radius of the circle, centred on the origin, that bounds the unscaled mark. */
const MARK_RADIUS = 372;

/** Android guarantees a 66 dp circle of the 108 dp adaptive icon; the mark spans 54 dp to leave a margin. */
const ADAPTIVE_MARK_SCALE = ((54 / 108) * CANVAS_SIZE) / (2 * MARK_RADIUS);

const GRADIENTS = `
  <linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#17596A"/>
    <stop offset="1" stop-color="#0B1F36"/>
  </linearGradient>
  <linearGradient id="sun" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#FFE3B8"/>
    <stop offset="0.5" stop-color="#FDBA74"/>
    <stop offset="1" stop-color="#FB923C"/>
  </linearGradient>`;

const BACKGROUND = '<rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#sky)"/>';

/** Returns SVG markup for the mark, centred on the origin: a half sun, the horizon and two reflection lines. */
function buildMark(scale: number, sunFill: string, lineColor: string): string {
  return `
    <g transform="scale(${scale})">
      <path d="M-252 14Q-272 14-271-6A272 272 0 0 1 271-6Q272 14 252 14Z" fill="${sunFill}"/>
      <path d="M-334 76H334M-190 170H190M-70 264H70" stroke="${lineColor}" stroke-width="56" stroke-linecap="round"/>
    </g>`;
}

function buildColorMark(scale: number): string {
  return buildMark(scale, 'url(#sun)', '#2DD4BF');
}

function buildMonochromeMark(scale: number): string {
  return buildMark(scale, '#FFFFFF', '#FFFFFF');
}

const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', sizePx: 1024, isOpaque: true, svgContent: BACKGROUND + buildColorMark(1.1) },
  { fileName: 'adaptive-icon.png', sizePx: 1024, isOpaque: false, svgContent: buildColorMark(ADAPTIVE_MARK_SCALE) },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 1024,
    isOpaque: false,
    svgContent: buildMonochromeMark(ADAPTIVE_MARK_SCALE),
  },
  { fileName: 'splash-icon.png', sizePx: 1024, isOpaque: false, svgContent: buildColorMark(1.1) },
  { fileName: 'notification-icon.png', sizePx: 96, isOpaque: false, svgContent: buildMonochromeMark(1.28) },
];

async function writeIcon({ fileName, sizePx, isOpaque, svgContent }: IconDefinition): Promise<void> {
  const viewBox = `${-CANVAS_SIZE / 2} ${-CANVAS_SIZE / 2} ${CANVAS_SIZE} ${CANVAS_SIZE}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">
    <defs>${GRADIENTS}</defs>${svgContent}
  </svg>`;

  const image = sharp(Buffer.from(svg));
  if (isOpaque) {
    // App Store Connect rejects an app icon that has an alpha channel.
    image.removeAlpha();
  }

  const { size } = await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`Wrote ${fileName} (${size} bytes)`);
}

async function generateAppIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(ICONS.map(writeIcon));
}

generateAppIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
