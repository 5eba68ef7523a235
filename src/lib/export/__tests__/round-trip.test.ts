import fc from 'fast-check';

import { parseExport } from '../../../../test/support/parse-export';
import { type ExportDocument, exportFormats, type ExportTrack } from '../export-document';
import { serializeDocument } from '../serialize-document';

const propertyOptions = { seed: Number(process.env.TEST_SEED ?? 20270110), numRuns: 100 };

function createDegreesArbitrary(limit: number): fc.Arbitrary<number> {
  return fc.integer({ min: -limit * 1e7, max: limit * 1e7 - 1 }).map((units) => units / 1e7);
}

const latArbitrary = createDegreesArbitrary(90);
const lonArbitrary = createDegreesArbitrary(180);
const instantArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const textArbitrary = fc.string({
  minLength: 1,
  unit: fc.oneof(
    fc.constantFrom('&', '<', '>', '"', "'", ']]>', '&amp;', '<!--', '\r', '\n', '\u2028'),
    fc.stringMatching(/^[a-z0-9ş倒塌🐕]$/u),
  ),
});

const pointArbitrary = fc.record({
  lat: latArbitrary,
  lon: lonArbitrary,
  ele: fc.option(fc.integer({ min: -4000, max: 90_000 }).map((decimeters) => decimeters / 10)),
  time: instantArbitrary,
});

// togeojson drops a GPX segment of one point, so those are covered by example.
const trackArbitrary = fc
  .tuple(textArbitrary, fc.array(fc.array(pointArbitrary, { minLength: 2 }), { minLength: 1 }))
  .map(([name, segments]) => ({
    name,
    points: segments.flatMap((points, segmentIndex) =>
      points.map((point) => ({ ...point, segmentIndex })),
    ),
  }));

const waypointArbitrary = fc.record({
  name: textArbitrary,
  note: textArbitrary,
  lat: latArbitrary,
  lon: lonArbitrary,
  createdAt: instantArbitrary,
  iconId: fc.constant('sar-failed'),
  iconLabel: textArbitrary,
});

const documentArbitrary: fc.Arbitrary<ExportDocument> = fc.record({
  name: textArbitrary,
  tracks: fc.array(trackArbitrary, { maxLength: 2 }),
  waypoints: fc.array(waypointArbitrary, { maxLength: 3 }),
});

function describeTrack({ name, points }: ExportTrack) {
  const segments: number[][][] = [];
  for (const { segmentIndex, lon, lat, ele } of points) {
    (segments[segmentIndex] ??= []).push(typeof ele === 'number' ? [lon, lat, ele] : [lon, lat]);
  }
  return { name, segments, times: points.map(({ time }) => time) };
}

it.each(exportFormats)('%s round-trips names, positions, segments and times', (format) => {
  const property = fc.property(documentArbitrary, (content) => {
    const parsed = parseExport(serializeDocument(content, format), format);

    expect(parsed).toMatchObject({
      tracks: content.tracks.map(describeTrack),
      waypoints: content.waypoints.map(({ name, lon, lat, createdAt }) => ({
        name,
        position: [lon, lat],
        time: createdAt,
      })),
    });
  });

  fc.assert(property, propertyOptions);
});
