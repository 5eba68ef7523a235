import type { Drawing } from '@/lib/drawing';

import { createClearanceDrawing } from './clearance-drawing';
import { createSearchDrawing } from './search-drawing';
import { formatPath, listRectangleCorners, type MarkingPalette, markingPalettes } from './shapes';
import type { MarkingPreviewContent } from './types';
import { createVictimDrawing } from './victim-drawing';
import { createWorksiteDrawing } from './worksite-drawing';

function createForeground(marking: MarkingPreviewContent, palette: MarkingPalette): Drawing {
  switch (marking.kind) {
    case 'search':
      return createSearchDrawing(marking, palette);
    case 'worksite':
      return createWorksiteDrawing(marking, palette);
    case 'victim':
      return createVictimDrawing(marking, palette);
    case 'clearance':
      return createClearanceDrawing(marking, palette);
  }
}

/** Returns what to paint, on an opaque background so that a shared image is legible anywhere. */
export function createMarkingDrawing(
  marking: MarkingPreviewContent,
  theme: keyof typeof markingPalettes = 'light',
): Drawing {
  const palette = markingPalettes[theme];
  const { width, height, shapes } = createForeground(marking, palette);
  const outline = formatPath(listRectangleCorners(0, 0, width, height));
  return {
    width,
    height,
    shapes: [{ kind: 'path', d: outline, fill: palette.background }, ...shapes],
  };
}
