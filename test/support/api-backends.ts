import type { FetchHandler } from '../../dev/adapters/network';
import { createFakeApi } from '../../dev/fake-api/fake-api';
import { createTeam, createUniqueEmail, TEST_PASSWORD } from '../../dev/team-setup';
import { startTestServer } from './server';

/** An implementation of the API with one team. */
export interface Backend {
  fetch: FetchHandler;
  url: string;
  teamId: string;
  teamCode: string;
  adminEmail: string;
  stop(): Promise<void>;
}

export async function startFakeBackend(): Promise<Backend> {
  const api = createFakeApi();
  const admin = { email: createUniqueEmail(), password: TEST_PASSWORD, displayName: 'Mere Tahana' };
  const { id: teamId, code: teamCode } = api.createTeam('NZL01 Heavy USAR', 'AB12CD34', admin);
  const url = 'https://sectormark.test';
  return { fetch: api.fetch, url, teamId, teamCode, adminEmail: admin.email, stop: async () => {} };
}

export async function startRealBackend(): Promise<Backend> {
  const server = await startTestServer();
  const { id: teamId, code: teamCode, admin } = await createTeam(server);
  return { fetch, url: server.url, teamId, teamCode, adminEmail: admin.email, stop: server.stop };
}
