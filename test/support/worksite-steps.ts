import { randomInt } from 'node:crypto';

import { createSampleRecords, type SampleRecords } from '../../dev/sample-records';
import { uploadSampleRecords } from '../../dev/samples/upload-samples';
import type { Team } from '../../dev/team-setup';
import type { TestServer } from './server';

/** Uploads the forms, photos and markings of the seven sample worksites as the team's admin. */
export async function uploadSampleWorksites(
  server: TestServer,
  team: Team,
): Promise<SampleRecords> {
  // The seed decides the record ids, which must differ between the teams of one server.
  const samples = createSampleRecords({
    seed: randomInt(2 ** 31),
    waypointCount: 0,
    trackCount: 0,
  });
  const records = { ...samples, messages: [] };
  const target = { serverUrl: server.url, teamId: team.id, accessToken: team.admin.accessToken };
  await uploadSampleRecords([target], records);
  return records;
}
