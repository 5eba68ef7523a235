import { queryDatabase } from './runner/postgres';
import { createSampleRecords } from './sample-records';
import { uploadSampleRecords } from './samples/upload-samples';
import { createTeam, type Server, TEST_PASSWORD } from './team-setup';

const ADMIN_EMAIL = 'admin@example.org';
const MEMBER_EMAIL = 'member@example.org';

async function createSampleTeam(server: Server): Promise<void> {
  const team = await createTeam(server, { adminEmail: ADMIN_EMAIL });
  const authors = [
    team.admin,
    await team.addMember('Tom Ashby', MEMBER_EMAIL),
    await team.addMember('Sione Latu'),
  ];
  await team.addApplicant('Ana Ruiz');
  await uploadSampleRecords(
    authors.map(({ accessToken }) => ({ serverUrl: server.url, teamId: team.id, accessToken })),
    createSampleRecords(),
  );
}

/** Gives an empty database a team with sample records. Returns the lines that tell how to use it. */
export async function seedDatabase(server: Server, databaseUrl: string): Promise<string[]> {
  const listTeams = () => queryDatabase<{ code: string }>(databaseUrl, 'select code from teams');
  if ((await listTeams()).length === 0) await createSampleTeam(server);
  const teamCodes = (await listTeams()).map(({ code }) => code);
  return [
    `Logins     ${ADMIN_EMAIL} or ${MEMBER_EMAIL}, password ${TEST_PASSWORD}`,
    `Team code  ${teamCodes.join(', ')}`,
  ];
}
