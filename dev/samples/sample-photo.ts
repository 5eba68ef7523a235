import sharp from 'sharp';

import { createSampleSource, samplePhotoSize, type SampleSource } from './sample-source';

const { width, height } = samplePhotoSize;
const groundY = 620;

function drawStandingBuilding(source: SampleSource, x: number): string {
  const floorCount = source.pickInteger(3, 7);
  const top = groundY - floorCount * 62;
  const windows = Array.from({ length: floorCount * 3 }, (_, windowIndex) => {
    const windowX = x + 24 + (windowIndex % 3) * 58;
    const windowY = top + 18 + Math.floor(windowIndex / 3) * 62;
    return `<rect x="${windowX}" y="${windowY}" width="32" height="30" fill="#3c4650"/>`;
  });
  const fill = source.pickItem(['#cdbb9f', '#c9a58c', '#b9bdb4', '#d8cdb9']);
  return `<g transform="rotate(${source.pickInteger(-5, 5)} ${x + 100} ${groundY})">
    <rect x="${x}" y="${top}" width="196" height="${groundY - top + 30}" fill="${fill}"/>
    ${windows.join('')}</g>`;
}

function drawCollapsedFloors(source: SampleSource): string {
  return Array.from({ length: source.pickInteger(4, 6) }, (_, floorIndex) => {
    const x = 270 + source.pickInteger(-25, 25) + floorIndex * 10;
    const y = groundY - 50 - floorIndex * 44;
    return `<g transform="rotate(${source.pickInteger(-4, 9)} 512 ${y})">
      <rect x="${x + 20}" y="${y + 18}" width="410" height="46" fill="#37322e"/>
      <rect x="${x}" y="${y}" width="450" height="22" fill="#b5afa5"/></g>`;
  })
    .reverse()
    .join('');
}

function drawRubble(source: SampleSource): string {
  return Array.from({ length: 260 }, () => {
    const x = source.pickInteger(120, 880);
    const y = groundY + 50 - source.pickInteger(0, Math.round(130 - Math.abs(x - 500) / 3.2));
    const fill = source.pickItem(['#a39c91', '#857e75', '#bdb6aa', '#a8735a', '#5f5952']);
    return `<rect x="${x}" y="${y}" width="${source.pickInteger(10, 52)}"
      height="${source.pickInteger(7, 22)}" fill="${fill}"
      transform="rotate(${source.pickInteger(-50, 50)} ${x} ${y})"/>`;
  }).join('');
}

/** Draws a collapsed building as a JPEG of `samplePhotoSize`. Each `seed` gives another scene. */
export function drawSamplePhoto(seed: number): Promise<Buffer> {
  const source = createSampleSource(seed, 0);
  const skyColor = source.pickItem(['#8fb4d6', '#a9b6c2', '#7d9fc4', '#c2b2a3']);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${skyColor}"/><stop offset="0.8" stop-color="#ece6da"/>
    </linearGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    ${drawStandingBuilding(source, source.pickInteger(-20, 60))}
    ${drawStandingBuilding(source, source.pickInteger(770, 850))}
    <rect y="${groundY}" width="${width}" height="${height - groundY}" fill="#77716a"/>
    ${drawCollapsedFloors(source)}
    ${drawRubble(source)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
