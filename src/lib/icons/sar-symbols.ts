import { faBedPulse } from '@fortawesome/free-solid-svg-icons/faBedPulse';
import { faDog } from '@fortawesome/free-solid-svg-icons/faDog';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';

import type { Drawing, PathShape, Shape } from '@/lib/drawing';

import type { DrawingsByGroup } from './icon-types';
import {
  black,
  createCenteredCircle,
  createCenteredGlyph,
  createCenteredText,
  createPath,
  createSymbol,
  white,
} from './symbol-shapes';

const green = '#00AC3A';
const yellow = '#FFD718';
const orange = '#FF8918';
const red = '#FF181E';
const darkRed = '#800000';
const magenta = '#FF00FF';
const grey = '#6B7280';

const outline = { stroke: black, strokeWidth: 2 };

function createLine(d: string): PathShape {
  return createPath(d, outline);
}

function createColoredDiamond(fill: string, ...shapes: Shape[]): Drawing {
  return createSymbol(
    createPath('M24 1.5 46.5 24 24 46.5 1.5 24Z', { fill, ...outline }),
    ...shapes,
  );
}

function createDiamond(...shapes: Shape[]): Drawing {
  return createColoredDiamond(white, ...shapes);
}

function createBox(abbreviation: string, fontSize: number): Drawing {
  const box = createPath('M1.5 11h45v26h-45Z', { fill: white, ...outline });
  return createSymbol(box, createCenteredText(abbreviation, fontSize));
}

function createDisc(...shapes: Shape[]): Drawing {
  return createSymbol(createCenteredCircle(20, { fill: white, ...outline }), ...shapes);
}

const house = createLine('M16 31.5V21.5L24 14l8 7.5v10Z');
const ring = createCenteredCircle(12, { stroke: black, strokeWidth: 1.75 });
// Drawn as a line, so that the strokes that cross it stay distinct at map size.
const ringedV = [
  ring,
  createPath('M19.25 18.5 24 30.5l4.75-12', { stroke: black, strokeWidth: 3 }),
];

export const sarSymbols = {
  structures: {
    'sar-no-damage': createColoredDiamond(green, house),
    'sar-damaged': createColoredDiamond(yellow, house, createLine('M16 31.5 32 21.5')),
    'sar-failed': createColoredDiamond(orange, house, createLine('M16 31.5 32 21.5M16 21.5l16 10')),
    'sar-destroyed': createColoredDiamond(
      red,
      ring,
      createPath('M17.5 30.5V22L24 15.5l6.5 6.5v8.5Z', { fill: black }),
    ),
  },
  people: {
    'sar-victim-detected': createDiamond(createCenteredText('V', 22)),
    'sar-victim-confirmed': createDiamond(...ringedV),
    'sar-human-remains': createDiamond(...ringedV, createLine('M7.5 24h33')),
    'sar-human-remains-removed': createDiamond(
      ...ringedV,
      createPath('M13 13l22 22M35 13 13 35', { stroke: black, strokeWidth: 1.5 }),
    ),
    'sar-assisted': createDiamond(createCenteredText('A', 22)),
    'sar-evacuated': createDiamond(createCenteredText('E', 22)),
    'sar-rescued': createDiamond(createCenteredText('R', 22)),
    'sar-shelter-in-place': createDiamond(
      createLine('M13.5 22.5 24 12.5l10.5 10'),
      { kind: 'circle', cx: 24, cy: 21, r: 2.75, fill: black },
      createPath('M19.5 31v-3.5a3 3 0 0 1 3-3h3a3 3 0 0 1 3 3V31h-2v5.5h-5V31Z', { fill: black }),
    ),
  },
  hazards: {
    'sar-fire': createDiamond(createCenteredGlyph(faFire, 30)),
    'sar-hazardous-material': createDiamond(createCenteredText('HM', 15)),
    'sar-flood-level': createDiamond(
      createPath('M18 24v-6.5l6-5.5 6 5.5V24Z', { fill: black }),
      createLine('M12 27q2-2 4 0t4 0 4 0 4 0 4 0 4 0M16 32q2-2 4 0t4 0 4 0 4 0'),
    ),
    'sar-animal-issue': createDiamond(createCenteredGlyph(faDog, 26)),
    'sar-route-blocked': createSymbol(
      createCenteredCircle(20, { fill: darkRed, stroke: white, strokeWidth: 2 }),
      createPath('M11 20h26v8H11Z', { fill: white }),
    ),
  },
  search: {
    'sar-targeted-search': createSymbol(
      createCenteredCircle(17, { fill: white, stroke: magenta, strokeWidth: 3.5 }),
      createCenteredCircle(9, { stroke: magenta, strokeWidth: 3 }),
      createCenteredCircle(3, { fill: magenta }),
      createPath('M24 2.5v12M24 33.5v12M2.5 24h12M33.5 24h12', { stroke: magenta, strokeWidth: 3 }),
    ),
    'sar-follow-up-form': createDiamond(createCenteredText('F', 22)),
    'sar-other': createSymbol(
      createPath('M24 5.5 43.5 19.5 36 42.5H12L4.5 19.5Z', {
        fill: white,
        stroke: grey,
        strokeWidth: 4,
      }),
    ),
  },
  coordination: {
    'sar-command-post': createBox('CP', 18),
    'sar-osocc': createBox('OSOCC', 10.5),
    'sar-rdc': createBox('RDC', 16),
    'sar-ucc': createBox('UCC', 16),
    'sar-scc': createBox('SCC', 16),
    'sar-lema': createBox('LEMA', 13),
  },
  facilities: {
    'sar-base-of-operations': createDisc(createCenteredText('BoO', 15)),
    'sar-helicopter-landing-site': createDisc(createCenteredText('H', 26)),
    'sar-airport': createDisc(createCenteredGlyph(faPlane, 33)),
    'sar-hospital': createDisc(createCenteredGlyph(faBedPulse, 32)),
    'sar-medical-care': createDisc(
      createPath('M20 12h8v8h8v8h-8v8h-8v-8h-8v-8h8Z', { fill: black }),
    ),
    // A jerrycan: the fuel pump is the glyph of the humanitarian gas station.
    'sar-fuel': createDisc(
      createPath('M15 35V19l7-7h11v23Z', { fill: black, stroke: black }),
      createPath('M14 15.5l3.5-3.5', { stroke: black, strokeWidth: 3 }),
      createPath('M24 15.5h6M20 22l8 9M28 22l-8 9', { stroke: white, strokeWidth: 2 }),
    ),
  },
} satisfies DrawingsByGroup;
