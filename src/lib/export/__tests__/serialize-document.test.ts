import { parseExport } from '../../../../test/support/parse-export';
import {
  type ExportDocument,
  exportFormats,
  type ExportTrackPoint,
  type ExportWaypoint,
} from '../export-document';
import { serializeGpx } from '../gpx';
import { serializeKml } from '../kml';
import { serializeDocument } from '../serialize-document';

const firstPoint = {
  segmentIndex: 0,
  lat: 36.2,
  lon: 36.1,
  ele: 89.5,
  time: '2027-01-10T08:00:00Z',
};
const secondPoint = { ...firstPoint, lat: 36.2001, time: '2027-01-10T08:00:10Z' };

function createTrackDocument(points: ExportTrackPoint[], name = 'Sweep'): ExportDocument {
  return { name, tracks: [{ name, points }], waypoints: [] };
}

function createWaypointDocument(overrides: Partial<ExportWaypoint>): ExportDocument {
  const waypoint = {
    name: 'North gate',
    note: '',
    lat: 36.2,
    lon: 36.1,
    createdAt: '2027-01-10T08:00:05Z',
    iconId: 'ocha-road-barrier',
    iconLabel: 'Road barrier',
    ...overrides,
  };
  return { name: 'Waypoints', tracks: [], waypoints: [waypoint] };
}

describe.each(exportFormats)('%s', (format) => {
  function roundTrip(content: ExportDocument) {
    return parseExport(serializeDocument(content, format), format);
  }

  afterEach(() => jest.restoreAllMocks());

  it('keeps markup and non-Latin text in a name and drops a control character', () => {
    const content = createTrackDocument([firstPoint, secondPoint], 'A&B <3> ]]> \u0007倒塌');

    expect(roundTrip(content).tracks[0]?.name).toBe('A&B <3> ]]> 倒塌');
  });

  it('drops an unpaired surrogate and keeps a paired one', () => {
    const content = createWaypointDocument({ name: 'Dog \ud83d\udc15\ud83d' });

    expect(roundTrip(content).waypoints[0]?.name).toBe('Dog 🐕');
  });

  it.each(['fa-IR', 'de-DE'])('writes the same bytes in the %s locale', (locale) => {
    const content = createTrackDocument([firstPoint, secondPoint]);
    const expectedText = serializeDocument(content, format);
    const { NumberFormat, DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'NumberFormat').mockImplementation(() => new NumberFormat(locale));
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => new DateTimeFormat(locale));
    jest.spyOn(Number.prototype, 'toLocaleString').mockReturnValue(locale);
    jest.spyOn(Date.prototype, 'toLocaleString').mockReturnValue(locale);

    expect(serializeDocument(content, format)).toBe(expectedText);
  });

  it('converts a time with an offset to UTC', () => {
    const content = createWaypointDocument({ createdAt: '2027-01-10T13:45:00+05:45' });

    expect(roundTrip(content).waypoints[0]?.time).toBe('2027-01-10T08:00:00.000Z');
  });

  it('writes a small coordinate without an exponent', () => {
    const text = serializeDocument(createWaypointDocument({ lat: 1e-7 }), format);

    expect(text).toContain('0.0000001');
  });

  it('leaves out the altitude of a point that has none', () => {
    const content = createTrackDocument([firstPoint, { ...secondPoint, ele: null }]);

    expect(roundTrip(content).tracks[0]?.segments).toEqual([
      [
        [36.1, 36.2, 89.5],
        [36.1, 36.2001],
      ],
    ]);
  });

  it('writes no geometry for a track without points', () => {
    expect(roundTrip(createTrackDocument([]))).toEqual({ tracks: [], waypoints: [] });
  });

  it('does not join the segments on either side of a gap', () => {
    const laterPoints = [firstPoint, secondPoint].map((point) => ({ ...point, segmentIndex: 1 }));
    const content = createTrackDocument([firstPoint, secondPoint, ...laterPoints]);

    expect(roundTrip(content).tracks[0]?.segments).toHaveLength(2);
  });

  it('names an unnamed waypoint after its icon', () => {
    expect(roundTrip(createWaypointDocument({ name: '' })).waypoints[0]?.name).toBe('Road barrier');
  });
});

describe('serializeGpx', () => {
  it.each([180, 179.99999999])('writes longitude %d as -180', (lon) => {
    expect(serializeGpx(createWaypointDocument({ lon }))).toContain('lon="-180.0000000"');
  });

  it('writes every waypoint before the first track', () => {
    const { tracks } = createTrackDocument([firstPoint]);

    const text = serializeGpx({ ...createWaypointDocument({}), tracks });

    expect(text).toMatch(/<\/wpt>\s*<trk>/);
  });

  it('writes a track of one point', () => {
    expect(serializeGpx(createTrackDocument([firstPoint]))).toContain(
      '<trkseg>\n<trkpt lat="36.2000000" lon="36.1000000"><ele>89.5</ele>' +
        '<time>2027-01-10T08:00:00.000Z</time></trkpt>\n</trkseg>',
    );
  });
});

describe('serializeKml', () => {
  it('writes a track of one point as a Point', () => {
    const text = serializeKml(createTrackDocument([firstPoint]));

    expect(text).not.toContain('<LineString>');
    expect(parseExport(text, 'kml').tracks[0]?.segments).toEqual([[[36.1, 36.2, 89.5]]]);
  });

  it('escapes a note so that a viewer shows its markup as text', () => {
    const text = serializeKml(createWaypointDocument({ note: '<b>Gas</b> & fire\nKeep out' }));

    expect(parseExport(text, 'kml').waypoints[0]?.description).toBe(
      '&lt;b&gt;Gas&lt;/b&gt; &amp; fire<br>Keep out',
    );
  });
});
