import { foldText, formatByteCount, normalizeDigits, stripInvalidCharacters } from '@/lib/text';

describe('stripInvalidCharacters', () => {
  it('removes NUL and unpaired surrogates', () => {
    expect(stripInvalidCharacters('a\0b\uD83Dc\uDE00')).toBe('abc');
  });

  it('keeps a surrogate pair', () => {
    expect(stripInvalidCharacters('𠮷 倒塌')).toBe('𠮷 倒塌');
  });
});

it.each([
  ['٣٫٥', '3.5'],
  ['۱۲', '12'],
  ['१०', '10'],
  ['４２ m', '42 m'],
])('normalizeDigits converts %s to %s', (text, expected) => {
  expect(normalizeDigits(text)).toBe(expected);
});

it('foldText ignores case and accents', () => {
  expect(foldText('Kahramanmaraş İSKENDERUN Kırıkhan')).toBe('kahramanmaras iskenderun kirikhan');
});

it.each([
  [0, '0 kB'],
  [850_000, '850 kB'],
  [1_100_000, '1.1 MB'],
  [2_500_000_000, '2.5 GB'],
])('formatByteCount writes %d as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount, 'en')).toBe(expected);
});

it.each([
  ['es', '28,7 MB'],
  ['fr', '28,7 Mo'],
] as const)('formatByteCount in %s writes %s', (language, expected) => {
  expect(formatByteCount(28_700_000, language)).toBe(expected);
});
