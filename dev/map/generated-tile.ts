import type { ThemeName } from '@theme/tokens';

import type { BaseMap } from '@/lib/map/base-maps';
import { projectLatitude } from '@/lib/map/camera';

import { sampleOrigin, STREET_BEARING } from '../samples/sample-source';
import { createSeededRandom } from '../seeded-random';

export const tileSize = 512;
const pixelRatio = 2;
const equatorLengthM = 40_075_017;
const worldSizeM = equatorLengthM * Math.cos((sampleOrigin.lat * Math.PI) / 180);
const blockSizeM = 100;
const avenueInterval = 4;
/** Further out, the grid is enlarged so that a tile never holds thousands of blocks. */
const minimumDetailZoom = 14;

interface Palette {
  street: string;
  block: string;
  park: string;
}

const palettes: Record<ThemeName | 'satellite', Palette> = {
  light: { street: '#FFFFFF', block: '#E4E8EC', park: '#CFE5CF' },
  dark: { street: '#334155', block: '#172033', park: '#16352A' },
  satellite: { street: '#55534E', block: '#857B68', park: '#4B5C37' },
};
const roofColors = ['#A8664A', '#B9B4A8', '#94553F', '#D2CDC2', '#8C8D8A', '#B57A58'];

type Context = OffscreenCanvasRenderingContext2D;
type Block = { x: number; y: number; width: number; height: number; random: () => number };

function drawTrees(context: Context, { x, y, width, height, random }: Block, count: number): void {
  for (let index = 0; index < count; index++) {
    context.fillStyle = random() < 0.5 ? '#2F4426' : '#3F552C';
    context.beginPath();
    context.arc(x + random() * width, y + random() * height, 2 + random() * 3, 0, 2 * Math.PI);
    context.fill();
  }
}

function drawRoofs(context: Context, { x, y, width, height, random }: Block): void {
  const [lotWidth, lotHeight] = [width / 4, height / 4];
  for (let lot = 0; lot < 16; lot++) {
    if (random() < 0.12) continue;
    const left = x + (lot % 4) * lotWidth + random() * 2;
    const top = y + Math.floor(lot / 4) * lotHeight + random() * 2;
    const [roofWidth, roofHeight] = [lotWidth - 3 - random() * 4, lotHeight - 3 - random() * 4];
    context.fillStyle = '#00000066';
    context.fillRect(left + 1.5, top + 1.5, roofWidth, roofHeight);
    context.fillStyle = roofColors[Math.floor(random() * roofColors.length)] ?? '';
    context.fillRect(left, top, roofWidth, roofHeight);
    context.fillStyle = '#00000022';
    context.fillRect(left, top + roofHeight / 2, roofWidth, roofHeight / 2);
  }
}

function getHalfStreetWidthM(index: number): number {
  return index % avenueInterval === 0 ? 7 : 3.5;
}

function drawBlock(context: Context, column: number, row: number, palette: Palette): void {
  const block = {
    x: column * blockSizeM + getHalfStreetWidthM(column),
    y: row * blockSizeM + getHalfStreetWidthM(row),
    width: blockSizeM - getHalfStreetWidthM(column) - getHalfStreetWidthM(column + 1),
    height: blockSizeM - getHalfStreetWidthM(row) - getHalfStreetWidthM(row + 1),
    random: createSeededRandom(Math.imul(column, 7919) ^ Math.imul(row, 104_729)),
  };
  const isPark = block.random() < 0.06;
  context.fillStyle = isPark ? palette.park : palette.block;
  context.fillRect(block.x, block.y, block.width, block.height);
  if (palette !== palettes.satellite) return;
  if (!isPark) drawRoofs(context, block);
  drawTrees(context, block, isPark ? 50 : 6);
}

/** Draws one tile of an endless town whose streets line up with the sample records. */
export function drawGeneratedTile(
  tile: { zoom: number; x: number; y: number },
  baseMap: BaseMap,
  themeName: ThemeName,
): ImageBitmap {
  const canvas = new OffscreenCanvas(tileSize * pixelRatio, tileSize * pixelRatio);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const palette = palettes[baseMap === 'satellite' ? baseMap : themeName];
  context.fillStyle = palette.street;
  context.fillRect(0, 0, canvas.width, canvas.height);

  // The tile's center and side in grid meters, from the origin of the sample records.
  const tileCount = 2 ** tile.zoom;
  const sideM = worldSizeM / 2 ** Math.max(tile.zoom, minimumDetailZoom);
  const eastM = (tile.x + 0.5 - ((sampleOrigin.lon + 180) / 360) * tileCount) * sideM;
  const southM = (tile.y + 0.5 - projectLatitude(sampleOrigin.lat) * tileCount) * sideM;
  const angle = (STREET_BEARING * Math.PI) / 180;
  const centerX = eastM * Math.cos(angle) + southM * Math.sin(angle);
  const centerY = southM * Math.cos(angle) - eastM * Math.sin(angle);

  context.translate(canvas.width / 2, canvas.height / 2);
  context.scale(canvas.width / sideM, canvas.width / sideM);
  context.rotate(angle);
  context.translate(-centerX, -centerY);
  const reach = Math.ceil((sideM * 0.65) / blockSizeM);
  const centerColumn = Math.floor(centerX / blockSizeM);
  const centerRow = Math.floor(centerY / blockSizeM);
  for (let column = centerColumn - reach; column <= centerColumn + reach; column++) {
    for (let row = centerRow - reach; row <= centerRow + reach; row++) {
      drawBlock(context, column, row, palette);
    }
  }
  return canvas.transferToImageBitmap();
}
