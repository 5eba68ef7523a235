import type { Repositories } from '@/db/repositories';
import type { WaypointInput, WaypointQuery } from '@/db/repositories/waypoints';

import { createTestServices } from '../../../../test/support/create-test-services';

let repositories: Repositories;

beforeEach(async () => {
  ({ repositories } = await createTestServices({ session: 'withoutTeam' }));
});

afterEach(() => jest.useRealTimers());

function addWaypoint(name: string, changes: Partial<WaypointInput> = {}): string {
  const fields = { iconId: 'sar-fire', name, note: '', lat: 36.2, lon: 36.16, ...changes };
  return repositories.waypoints.save(fields).id;
}

function resolveWaypoint(targetRecordId: string): void {
  repositories.annotations.save({ targetRecordId, status: 'resolved' });
}

function searchNames(query: Partial<WaypointQuery>): string[] {
  return repositories.waypoints
    .search({ text: '', language: 'en', filter: 'all', origin: null, limit: 50, ...query })
    .map((waypoint) => waypoint.name);
}

describe('searching waypoints by text', () => {
  it.each([
    ['kahramanmaras', 'Kahramanmaraş bazaar'],
    ['ÉCOLE', 'ecole nord'],
    ['iskenderun', 'İskenderun'],
    ['школа', 'Школа 5'],
    ['倒塌', '东侧倒塌'],
    ['gate north', 'North gate'],
    ['[b]', 'Block [B]'],
  ])('finds by "%s" the name "%s"', (text, name) => {
    addWaypoint(name);
    addWaypoint('Other');

    expect(searchNames({ text })).toEqual([name]);
  });

  it.each(['*', '?', '%', "'"])('takes %s literally', (text) => {
    addWaypoint('North gate');

    expect(searchNames({ text })).toEqual([]);
  });

  it('searches the note', () => {
    addWaypoint('North gate', { note: 'Smell of gas' });

    expect(searchNames({ text: 'smell' })).toEqual(['North gate']);
  });

  it("searches the icon's label in the current language", () => {
    addWaypoint('North gate', { iconId: 'ocha-bridge-destroyed' });

    expect(searchNames({ text: 'puente', language: 'es' })).toEqual(['North gate']);
  });
});

describe('ordering waypoints', () => {
  it('puts the newest first without an origin', () => {
    jest.useFakeTimers();
    addWaypoint('Older');
    jest.advanceTimersByTime(1000);
    addWaypoint('Newer');

    expect(searchNames({})).toEqual(['Newer', 'Older']);
  });

  it('allows for the length of a degree of longitude at the origin', () => {
    addWaypoint('111 m north', { lat: 60.001, lon: 10 });
    addWaypoint('84 m east', { lat: 60, lon: 10.0015 });

    expect(searchNames({ origin: { lat: 60, lon: 10 } })).toEqual(['84 m east', '111 m north']);
  });

  it('measures across the antimeridian', () => {
    addWaypoint('Far', { lat: -16.8, lon: 179 });
    addWaypoint('Near', { lat: -16.8, lon: -179.99 });

    expect(searchNames({ origin: { lat: -16.8, lon: 179.99 }, limit: 1 })).toEqual(['Near']);
  });
});

describe('resolved waypoints', () => {
  beforeEach(() => {
    addWaypoint('Fire');
    addWaypoint('Trapped', { iconId: 'sar-victim-confirmed' });
    resolveWaypoint(addWaypoint('Rescued', { iconId: 'sar-victim-confirmed' }));
  });

  it.each([
    ['all', ['Fire', 'Rescued', 'Trapped']],
    ['active', ['Fire', 'Trapped']],
    ['liveVictims', ['Trapped']],
    ['resolved', ['Rescued']],
  ] as const)('lists for the filter %s: %j', (filter, expectedNames) => {
    expect(searchNames({ filter }).sort()).toEqual(expectedNames);
  });
});
