import sharp from 'sharp';

/** Of 255. Versions of the renderer differ by less than this in how they anti-alias an edge. */
const CHANNEL_TOLERANCE = 48;

function decodePixels(png: Buffer): Promise<Buffer> {
  // Mid-grey makes a change in opacity visible, and hides the color of transparent pixels.
  return sharp(png).flatten({ background: '#808080' }).raw().toBuffer();
}

/** Compares decoded pixels, so the result does not depend on the PNG encoder. */
export async function areImagesAlike(firstPng: Buffer, secondPng: Buffer): Promise<boolean> {
  const [first, second] = await Promise.all([decodePixels(firstPng), decodePixels(secondPng)]);
  return (
    first.length === second.length &&
    first.every((value, index) => Math.abs(value - second.readUInt8(index)) <= CHANNEL_TOLERANCE)
  );
}
