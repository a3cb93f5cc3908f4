// Draws the app's icons into assets/icons/: npm run icons
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../src/constants/theme.js';
import { ROOT_DIRECTORY } from './stack/stack.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/icons');

const drawTile = (cornerRadius) =>
  `<rect width="68" height="68" rx="${cornerRadius}" fill="${colors.accent}"/>`;

const drawTick = (scale) =>
  `<path d="M19 33.5 30 44.5 50 23" fill="none" stroke="${colors.onDark}" stroke-width="7.5"
    transform="translate(34 34) scale(${scale}) translate(-34 -34)"/>`;

const ICONS = {
  // iOS rounds the corners itself.
  icon: { size: 1024, shapes: drawTile(0) + drawTick(1.1) },
  // Android shows the middle two thirds of this layer, over the background colour.
  adaptiveForeground: { size: 1024, shapes: drawTick(0.72) },
  splash: { size: 512, shapes: drawTile(20) + drawTick(1) },
  favicon: { size: 96, shapes: drawTile(20) + drawTick(1.1) },
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, { size, shapes }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 68 68">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
