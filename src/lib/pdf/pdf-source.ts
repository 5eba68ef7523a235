/** A PDF map must be smaller than this. Phones count a megabyte as 1,000,000 bytes. */
export const PDF_SIZE_LIMIT_BYTES = 50_000_000;
export const MAX_PDF_TITLE_LENGTH = 60;
/** PDF readers accept the signature anywhere in this many leading bytes. */
export const PDF_HEADER_BYTE_COUNT = 1024;

const MAX_ADDRESS_LENGTH = 4096;
const schemePattern = /^[a-z][a-z\d+.-]*:(?!\d)/i;

export type PdfAddressResult = { url: string } | { problem: 'invalidAddress' | 'notHttps' };

function parseUrl(text: string, baseUrl?: string): URL | null {
  try {
    return new URL(text, baseUrl);
  } catch {
    return null;
  }
}

/** Reads a typed or pasted address. One without a scheme is taken to be https. */
export function parsePdfAddress(text: string): PdfAddressResult {
  const address = text.trim();
  if (address.length > MAX_ADDRESS_LENGTH) return { problem: 'invalidAddress' };
  const url = parseUrl(schemePattern.test(address) ? address : `https://${address}`);
  if (!url || url.username !== '' || url.password !== '') return { problem: 'invalidAddress' };
  return url.protocol === 'https:' ? { url: url.href } : { problem: 'notHttps' };
}

/** Resolves `location` against `baseUrl`. Returns null unless the result is an https URL. */
export function resolveHttpsUrl(location: string, baseUrl: string): string | null {
  const url = parseUrl(location, baseUrl);
  return url?.protocol === 'https:' ? url.href : null;
}

export function hasPdfSignature(header: readonly number[]): boolean {
  return String.fromCharCode(...header).includes('%PDF-');
}

function decodeFileName(encodedName: string): string {
  try {
    return decodeURIComponent(encodedName);
  } catch {
    return encodedName;
  }
}

/** Names a map after the file in its `url`, or after the host when there is none. */
export function derivePdfTitle(url: string): string {
  const { pathname, hostname } = new URL(url);
  const words = decodeFileName(pathname.split('/').at(-1) ?? '')
    .replace(/\.pdf$/i, '')
    .replace(/[\s_+\p{Cc}]+/gu, ' ')
    .trim();
  return Array.from(words || hostname)
    .slice(0, MAX_PDF_TITLE_LENGTH)
    .join('');
}
