import fc from 'fast-check';

import { parseNumber, toNumberAnswer } from '../parse-number';

const parameters = { seed: 20270110, numRuns: 1000 };

function toScript(asciiText: string, zeroCodePoint: number): string {
  return asciiText.replace(/\d/g, (digit) => String.fromCodePoint(zeroCodePoint + Number(digit)));
}

describe('parseNumber', () => {
  it.each([
    ['2,5', 2.5],
    ['٣٫٥', 3.5],
    [' 12.75 ', 12.75],
    [',5', 0.5],
    ['2,', 2],
    ['0,125', 0.125],
    ['007', 7],
    ['-3', -3],
    ['-0', 0],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each(['', ' ', '1,2,3', '1.2.3', '1 000', '1e3', '0x10', 'Infinity', '5 m', '.', '-', '2-3'])(
    'rejects %j',
    (text) => {
      expect(parseNumber(text)).toBeNull();
    },
  );

  it.each(['1,200', '1.200', '12,000'])('rejects %j, which may be digit grouping', (text) => {
    expect(parseNumber(text)).toBeNull();
  });

  it('rejects more digits than a double holds exactly', () => {
    expect(parseNumber('9007199254740993')).toBeNull();
  });

  it('reads every count in every supported script', () => {
    const zeroCodePoints = fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10);
    const property = fc.property(fc.nat(999_999), zeroCodePoints, (count, zeroCodePoint) => {
      expect(parseNumber(toScript(String(count), zeroCodePoint), { isInteger: true })).toBe(count);
    });

    fc.assert(property, parameters);
  });

  it('reads every value in hundredths with either decimal separator', () => {
    const property = fc.property(fc.nat(200_000), fc.constantFrom('.', ','), (units, separator) => {
      expect(parseNumber((units / 100).toFixed(2).replace('.', separator))).toBe(units / 100);
    });

    fc.assert(property, parameters);
  });

  it('never reads a count from text with a separator', () => {
    const separators = fc.constantFrom('.', ',', ' ', '’', '٫', '٬');
    const property = fc.property(fc.nat(999), separators, fc.nat(9999), (head, separator, tail) => {
      expect(parseNumber(`${head}${separator}${tail}`, { isInteger: true })).toBeNull();
    });

    fc.assert(property, parameters);
  });

  it('never reads a grouped number as a smaller one', () => {
    const counts = fc.integer({ min: 1000, max: 99_999_999 });
    const property = fc.property(counts, fc.constantFrom('en', 'de', 'fr'), (count, locale) => {
      expect(parseNumber(count.toLocaleString(locale))).toBeNull();
    });

    fc.assert(property, parameters);
  });

  it('returns null or a finite number for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,-+e ٣٫x') });
    const property = fc.property(texts, (text) => {
      expect(Number.isFinite(parseNumber(text) ?? 0)).toBe(true);
    });

    fc.assert(property, parameters);
  });
});

describe('toNumberAnswer', () => {
  it('leaves blank text unknown, never 0', () => {
    expect(toNumberAnswer('  ')).toBeUndefined();
  });

  it('keeps 0 as an answer', () => {
    expect(toNumberAnswer('0')).toBe(0);
  });

  it('keeps unreadable text, so that it fails validation', () => {
    expect(toNumberAnswer('1,2,3')).toBe('1,2,3');
  });
});
