import type { Bounds } from '@/lib/map/camera';

const MAX_LINE_COUNT = 7;
const stepFactors = [1, 2, 5, 10];

export interface GraticuleLine {
  degrees: number;
  label: string;
}

interface Graticule {
  meridians: GraticuleLine[];
  parallels: GraticuleLine[];
}

function chooseStep(span: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(span / MAX_LINE_COUNT));
  const factor = stepFactors.find((candidate) => span / (candidate * magnitude) <= MAX_LINE_COUNT);
  return (factor ?? 10) * magnitude;
}

function listLines(min: number, max: number, step: number, hemispheres: string): GraticuleLine[] {
  const fractionDigits = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
  const firstIndex = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - firstIndex + 1 }, (_, index) => {
    const degrees = (firstIndex + index) * step;
    // A view that crosses the antimeridian has longitudes beyond 180.
    const wrappedDegrees = degrees - 360 * Math.round(degrees / 360);
    const hemisphere = hemispheres[wrappedDegrees < 0 ? 1 : 0];
    return { degrees, label: `${Math.abs(wrappedDegrees).toFixed(fractionDigits)}°${hemisphere}` };
  });
}

/** Returns the lines of latitude and longitude inside `bounds`, at one round interval. */
export function computeGraticule({ west, south, east, north }: Bounds): Graticule {
  const span = Math.max(east - west, north - south);
  if (!(span > 0)) return { meridians: [], parallels: [] };
  const step = chooseStep(span);
  return {
    meridians: listLines(west, east, step, 'EW'),
    parallels: listLines(south, north, step, 'NS'),
  };
}
