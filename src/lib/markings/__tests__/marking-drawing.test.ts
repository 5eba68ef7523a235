import { createMarkingDrawing } from '../marking-drawing';
import type { MarkingPreviewContent } from '../types';
import { listStrokes, listTexts, type Point } from './drawing-geometry';
import { clearanceMarking, searchMarking, victimMarking, worksiteMarking } from './marking-samples';

function readTexts(marking: MarkingPreviewContent, isSelected = (_: Point) => true): string[] {
  return listTexts(createMarkingDrawing(marking))
    .filter(isSelected)
    .map(({ text }) => text);
}

function getBounds(marking: MarkingPreviewContent, strokeIndex: number) {
  const points = listStrokes(createMarkingDrawing(marking)).at(strokeIndex)?.points ?? [];
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

function countStrokes(marking: MarkingPreviewContent): number {
  return listStrokes(createMarkingDrawing(marking)).length;
}

describe('search X', () => {
  const cross = getBounds(searchMarking, 0);
  const box = getBounds(searchMarking, -1);

  function getRegion({ x, y }: Point): string {
    if (y > box.top) return 'box';
    const offsetX = x - (cross.left + cross.right) / 2;
    const offsetY = y - (cross.top + cross.bottom) / 2;
    if (Math.abs(offsetX) > Math.abs(offsetY)) return offsetX < 0 ? 'left' : 'right';
    return offsetY < 0 ? 'top' : 'bottom';
  }

  const readRegion = (marking: MarkingPreviewContent, region: string) =>
    readTexts(marking, (point) => getRegion(point) === region);

  it.each([
    ['left', ['NZL01', '09 JAN', '23:35']],
    ['top', ['10 JAN', '00:20']],
    ['right', ['GAS']],
    ['bottom', ['2 L', '1 D']],
    ['box', ['ALL']],
  ])('writes in the %s %j, in the local time at the site', (region, expectedTexts) => {
    expect(readRegion(searchMarking, region)).toEqual(expectedTexts);
  });

  it('draws the box below the X, never around it', () => {
    expect(box.top).toBeGreaterThan(cross.bottom);
  });

  it('draws one stroke from top left to bottom right on entry', () => {
    const strokes = listStrokes(createMarkingDrawing({ ...searchMarking, timeOut: null }));
    expect(strokes.map(({ points }) => points)).toEqual([
      [
        { x: cross.left, y: cross.top },
        { x: cross.right, y: cross.bottom },
      ],
    ]);
  });

  it('writes only the left text on entry', () => {
    expect(readTexts({ ...searchMarking, timeOut: null })).toEqual(['NZL01', '09 JAN', '23:35']);
  });

  it('crosses the first stroke after a complete search', () => {
    expect(listStrokes(createMarkingDrawing(searchMarking))[1]?.points).toEqual([
      { x: cross.right, y: cross.top },
      { x: cross.left, y: cross.bottom },
    ]);
  });

  it('draws a dot in place of the second stroke after an incomplete search', () => {
    const marking = { ...searchMarking, complete: false };
    const dots = createMarkingDrawing(marking).shapes.filter((shape) => shape.kind === 'circle');
    expect(dots).toMatchObject([
      { cx: (cross.left + cross.right) / 2, cy: (cross.top + cross.bottom) / 2 },
    ]);
    expect(countStrokes(marking)).toBe(countStrokes(searchMarking) - 1);
  });

  it('still writes all known text after an incomplete search, with PARTIAL in the box', () => {
    const expectedTexts = readTexts(searchMarking).map((text) =>
      text === 'ALL' ? 'PARTIAL' : text,
    );
    expect(readTexts({ ...searchMarking, complete: false })).toEqual(expectedTexts);
  });

  it('tells none from unknown', () => {
    const marking = { ...searchMarking, liveCount: 0, deadCount: null };
    expect(readRegion(marking, 'bottom')).toEqual(['0 L', '? D']);
  });

  it('writes the searched area in the box', () => {
    expect(readRegion({ ...searchMarking, searchedArea: 'f 1-4' }, 'box')).toEqual(['F 1-4']);
  });

  it('wraps a long Team ID after a hyphen', () => {
    const marking = { ...searchMarking, teamIdLabel: 'NEW-SOUTH-WALES-TF12' };
    expect(readRegion(marking, 'left').slice(0, 2)).toEqual(['NEW-SOUTH-WALES-', 'TF12']);
  });

  it('wraps hazards between words', () => {
    const marking = { ...searchMarking, hazards: 'gas, electricity, asbestos' };
    expect(readRegion(marking, 'right').join(' ')).toBe('GAS, ELECTRICITY, ASBESTOS');
  });
});

describe('worksite marking', () => {
  const box = getBounds(worksiteMarking, 0);

  it('writes hazards above the box', () => {
    expect(readTexts(worksiteMarking, ({ y }) => y < box.top)).toEqual(['ASBESTOS']);
  });

  it('writes the ID and a row for each ASR level in the box', () => {
    const texts = readTexts(worksiteMarking, ({ y }) => y > box.top && y < box.bottom);
    expect(texts.join('|')).toBe('B-2b|AUS01|ASR 2|05 OCT|TUR02|ASR 3|06 OCT');
  });

  it('writes the category below the box', () => {
    expect(readTexts(worksiteMarking, ({ y }) => y > box.bottom)).toEqual(['B']);
  });

  it('widens the box for a ten-character ID', () => {
    const wideBox = getBounds({ ...worksiteMarking, worksiteId: 'NZL01-0056' }, 0);
    expect(wideBox.left).toBeLessThan(box.left);
  });

  it('draws no line while further work may be needed', () => {
    expect(countStrokes(worksiteMarking)).toBe(1);
  });

  it('draws a horizontal line through both sides of the box when no further work is needed', () => {
    const line = getBounds({ ...worksiteMarking, isNoFurtherWork: true }, 1);
    expect(line.top === line.bottom && line.left < box.left && line.right > box.right).toBe(true);
  });
});

describe('victim marking', () => {
  it('is a V alone for a possible victim', () => {
    const marking = { ...victimMarking, liveCounts: [], deadCounts: [] };
    expect([countStrokes(marking), readTexts(marking)]).toEqual([1, []]);
  });

  it('writes the counts below the V', () => {
    const { bottom } = getBounds(victimMarking, 0);
    expect(readTexts(victimMarking, ({ y }) => y > bottom)).toEqual(['L-2', 'D-1']);
  });

  it('strikes through the earlier count and not the remainder', () => {
    const marking = { ...victimMarking, liveCounts: [2, 1] };
    const strike = getBounds(marking, 1);
    expect(readTexts(marking, ({ y }) => y > strike.top && y < strike.bottom + 20)).toEqual([
      'L-2',
    ]);
    expect(countStrokes(marking)).toBe(2);
  });

  it.each([
    ['up', [0, -1]],
    ['down', [0, 1]],
    ['left', [-1, 0]],
    ['right', [1, 0]],
  ] as const)('points the arrow %s', (arrow, expectedSigns) => {
    const [, shaft, head] = listStrokes(createMarkingDrawing({ ...victimMarking, arrow }));
    const [tail = { x: NaN, y: NaN }] = shaft?.points ?? [];
    const [, tip = tail] = head?.points ?? [];
    expect([Math.sign(tip.x - tail.x), Math.sign(tip.y - tail.y)]).toEqual(expectedSigns);
  });
});

describe('clearance marking', () => {
  const diamond = getBounds(clearanceMarking, 0);

  it('writes the letter in the diamond', () => {
    expect(readTexts(clearanceMarking, ({ y }) => y < diamond.bottom)).toEqual(['C']);
  });

  it('writes the Team ID and date below it', () => {
    expect(readTexts(clearanceMarking, ({ y }) => y > diamond.bottom)).toEqual(['AUS01', '05 OCT']);
  });

  it('previews an empty diamond until a letter is chosen', () => {
    expect(readTexts({ ...clearanceMarking, letter: null })).toEqual(['AUS01', '05 OCT']);
  });
});
