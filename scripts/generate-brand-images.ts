// Renders the app icon, adaptive icon, splash image and notification icon from the mark.
import { readFileSync } from 'node:fs';

import { themeColors } from '@theme/tokens';
import sharp from 'sharp';

const markSvg = readFileSync('assets/brand/mark.svg', 'utf8');
const whiteMarkSvg = markSvg.replace(/fill="#\w+"/g, 'fill="#FFFFFF"');

// Android crops an adaptive icon to the middle two thirds, so its mark is smaller.
const images = [
  { name: 'icon', svg: markSvg, size: 1024, markSize: 760, isOpaque: true },
  { name: 'adaptive-icon', svg: markSvg, size: 1024, markSize: 560 },
  { name: 'monochrome-icon', svg: whiteMarkSvg, size: 1024, markSize: 560 },
  { name: 'splash', svg: markSvg, size: 512, markSize: 512 },
  { name: 'notification-icon', svg: whiteMarkSvg, size: 96, markSize: 96 },
];

async function writeImage({ name, svg, size, markSize, isOpaque }: (typeof images)[number]) {
  const margin = (size - markSize) / 2;
  const mark = await sharp(Buffer.from(svg), { density: 800 })
    .resize(markSize)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: 'transparent' })
    .toBuffer();
  await sharp(mark)
    .flatten(isOpaque ? { background: themeColors.light.banner } : false)
    .toFile(`assets/brand/${name}.png`);
}

void Promise.all(images.map(writeImage));
