import { type ColorToken, themeColors } from '@theme/tokens';
import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';

import type { Drawing, Shape } from '@/lib/drawing';
import { genericPin, icons } from '@/lib/icons/catalog';
import { formSymbolName, genericPinSymbolName, getTriageSymbolName } from '@/lib/icons/map-symbols';
import {
  createCenteredGlyph,
  createCenteredText,
  createPath,
  createSymbol,
  white,
} from '@/lib/icons/symbol-shapes';

const colors = themeColors.light;

function createSquare(fill: string, stroke: string, content: Shape): Drawing {
  const square = 'M13 4h22a9 9 0 0 1 9 9v22a9 9 0 0 1-9 9H13a9 9 0 0 1-9-9V13a9 9 0 0 1 9-9Z';
  return createSymbol(createPath(square, { fill, stroke, strokeWidth: 2 }), content);
}

function createTriageSquare(letter: string, fill: ColorToken, text: ColorToken): Drawing {
  return createSquare(colors[fill], white, createCenteredText(letter, 24, colors[text]));
}

/** Every image that a map layer can name, by symbol name. */
export const mapDrawings: Record<string, Drawing> = {
  ...Object.fromEntries(icons.map((icon) => [icon.id, icon.drawing])),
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
