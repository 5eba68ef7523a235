import { derivePdfTitle, hasPdfSignature, parsePdfAddress, resolveHttpsUrl } from '../pdf-source';

describe('parsePdfAddress', () => {
  it.each([
    [' HTTPS://maps.test/Sector B.pdf\n', 'https://maps.test/Sector%20B.pdf'],
    ['maps.test/b.pdf', 'https://maps.test/b.pdf'],
    ['maps.test:8443/b.pdf', 'https://maps.test:8443/b.pdf'],
  ])('normalizes %j', (text, url) => {
    expect(parsePdfAddress(text)).toEqual({ url });
  });

  it.each(['http://maps.test/b.pdf', 'ftp://maps.test/b.pdf', 'file:///b.pdf'])(
    'refuses %j as not https',
    (text) => expect(parsePdfAddress(text)).toEqual({ problem: 'notHttps' }),
  );

  it.each(['', 'sector b map', 'https://', 'https://ana:secret@maps.test/b.pdf'])(
    'refuses %j as invalid',
    (text) => expect(parsePdfAddress(text)).toEqual({ problem: 'invalidAddress' }),
  );
});

describe('resolveHttpsUrl', () => {
  it('resolves a relative location', () => {
    expect(resolveHttpsUrl('../c.pdf', 'https://maps.test/a/b.pdf')).toBe(
      'https://maps.test/c.pdf',
    );
  });

  it('refuses an http location', () => {
    expect(resolveHttpsUrl('http://maps.test/c.pdf', 'https://maps.test/')).toBeNull();
  });
});

describe('hasPdfSignature', () => {
  it('accepts a signature after leading bytes', () => {
    expect(hasPdfSignature([...Buffer.from('\ufeff\r\n%PDF-1.7')])).toBe(true);
  });

  it('refuses an HTML page', () => {
    expect(hasPdfSignature([...Buffer.from('<!doctype html>')])).toBe(false);
  });
});

it.each([
  ['https://maps.test/Sector_B%20Kahramanmara%C5%9F.PDF?token=1', 'Sector B Kahramanmaraş'],
  ['https://maps.test/100%.pdf', '100%'],
  ['https://maps.test/', 'maps.test'],
])('derives the title of %s', (url, expectedTitle) => {
  expect(derivePdfTitle(url)).toBe(expectedTitle);
});
