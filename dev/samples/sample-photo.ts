import sharp from 'sharp';

import { drawCollapseScene } from '../collapse-scene';
import { samplePhotoSize } from './sample-source';

/** Draws a collapsed building as a JPEG of `samplePhotoSize`. Each `seed` gives another scene. */
export function drawSamplePhoto(seed: number): Promise<Buffer> {
  const svg = drawCollapseScene(seed, samplePhotoSize.width, samplePhotoSize.height);
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
