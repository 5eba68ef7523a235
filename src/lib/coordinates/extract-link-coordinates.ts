const linkPattern = /\b(?:https?:\/\/|geo:)\S+/gi;
const degrees = String.raw`(-?\d+(?:\.\d+)?)`;

// A link often holds both a pin and the center of the sender's screen, so pins come first.
const pinPatterns = [
  new RegExp(`!3d${degrees}!4d${degrees}`),
  new RegExp(`[?&]mlat=${degrees}&mlon=${degrees}`),
  new RegExp(
    `(?:[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?|/(?:place|search)/)${degrees},[+ ]?${degrees}(?:$|[&/?( +])`,
  ),
  new RegExp(`[?&]ll=${degrees},${degrees}`),
];
const centerPatterns = [
  new RegExp(`^geo:${degrees},${degrees}`, 'i'),
  new RegExp(`/@${degrees},${degrees}`),
  new RegExp(String.raw`#map=[\d.]+/${degrees}/${degrees}`),
];
/** The center of a search or a route is not the place that the link is about. */
const searchPattern = /[?&]q(?:uery)?=|\/(?:place|search|dir)\//;

/**
 * Returns `latitude, longitude` from the one geo URI or Google, Apple or OpenStreetMap link in
 * `text`, or null. Links are never opened, so a shortened link gives null.
 */
export function extractLinkCoordinates(text: string): string | null {
  const [link, ...otherLinks] = text.match(linkPattern) ?? [];
  if (!link || otherLinks.length > 0) return null;
  const decodedLink = link.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%3A/gi, ':');
  const patterns = searchPattern.test(link) ? pinPatterns : [...pinPatterns, ...centerPatterns];
  const match = patterns.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match ? `${match[1]}, ${match[2]}` : null;
}
