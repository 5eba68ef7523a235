import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { type ColorToken, themeColors } from '@theme/tokens';

import type { Drawing, Shape } from '@/lib/drawing';
import { genericPin, icons } from '@/lib/icons/catalog';
import { formSymbolName, genericPinSymbolName, getTriageSymbolName } from '@/lib/icons/map-symbols';
import {
  createCenteredCircle,
  createCenteredGlyph,
  createCenteredText,
  createPath,
  createSymbol,
  white,
} from '@/lib/icons/symbol-shapes';
import { clusterSymbols } from '@/lib/map/cluster-symbols';

const colors = themeColors.light;

function createSquare(fill: string, stroke: string, content: Shape): Drawing {
  const square = 'M13 4h22a9 9 0 0 1 9 9v22a9 9 0 0 1-9 9H13a9 9 0 0 1-9-9V13a9 9 0 0 1 9-9Z';
  return createSymbol(createPath(square, { fill, stroke, strokeWidth: 2 }), content);
}

function createTriageSquare(letter: string, fill: ColorToken, text: ColorToken): Drawing {
  return createSquare(colors[fill], white, createCenteredText(letter, 24, colors[text]));
}

function createClusterDisc(label: string): Drawing {
  return createSymbol(
    createCenteredCircle(21, { fill: colors.banner, stroke: white, strokeWidth: 2.5 }),
    createCenteredText(label, label.length > 3 ? 13 : 17, white),
  );
}

/** Every image that a map layer can name, by symbol name. */
export const mapDrawings: Record<string, Drawing> = {
  ...Object.fromEntries(icons.map((icon) => [icon.id, icon.drawing])),
  ...Object.fromEntries(clusterSymbols.map(({ name, label }) => [name, createClusterDisc(label)])),
  [genericPinSymbolName]: genericPin,
  [formSymbolName]: createSquare(
    white,
    colors.slateFill,
    createCenteredGlyph(faClipboardList, 33, colors.slateFill),
  ),
  [getTriageSymbolName('A')]: createTriageSquare('A', 'triageA', 'onAccent'),
  [getTriageSymbolName('B')]: createTriageSquare('B', 'triageB', 'foreground'),
  [getTriageSymbolName('C')]: createTriageSquare('C', 'triageC', 'foreground'),
  [getTriageSymbolName('D')]: createTriageSquare('D', 'triageD', 'onAccent'),
  [getTriageSymbolName(null)]: createSquare(
    white,
    colors.slateFill,
    createCenteredText('?', 24, colors.slateFill),
  ),
};
