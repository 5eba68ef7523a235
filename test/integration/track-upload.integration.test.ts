import { isDeepStrictEqual } from 'node:util';

import { MAX_TRACK_POINT_COUNT } from '@/lib/tracks/track-progress';

import { type Account, createTeam } from '../../dev/team-setup';
import { createTestServices } from '../support/create-test-services';
import { recordTrack } from '../support/record-track';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;

async function signInPhone({ email, password }: Account) {
  const services = await createTestServices({ session: 'signedOut', serverUrl: server.url, fetch });
  await services.session.signIn({ email, password });
  return services;
}

beforeAll(async () => {
  server = await startTestServer();
}, 120_000);

afterAll(() => server.stop());

it('brings every point of a 50,000-point track to a teammate', async () => {
  const team = await createTeam(server);
  const authorPhone = await signInPhone(await team.addMember('Tom Ashby'));
  const teammatePhone = await signInPhone(team.admin);
  const track = recordTrack(authorPhone, { pointCount: MAX_TRACK_POINT_COUNT });

  authorPhone.repositories.tracks.enqueue(track.id);
  await authorPhone.uploadQueue.flush();
  await teammatePhone.teamSync.sync();
  await teammatePhone.teamSync.fetchTrackPoints(track.id);

  const { tracks } = teammatePhone.repositories;
  const receivedPoints = tracks.listFinished('teammates', 1).flatMap(tracks.listPoints);
  expect(receivedPoints).toHaveLength(MAX_TRACK_POINT_COUNT);
  // Node's comparison is many times faster than Jest's on 50,000 objects.
  expect(isDeepStrictEqual(receivedPoints, authorPhone.repositories.tracks.listPoints(track))).toBe(
    true,
  );
}, 180_000);
