import { randomBytes } from 'node:crypto';

import type { CurrentMembership } from '@/api/generated/schema';

import { sendApiRequest } from './api-request';

export const TEST_PASSWORD = 'sectormark-dev';

export interface Server {
  url: string;
  runCommand(...commandArguments: string[]): Promise<string>;
}

export interface Account {
  email: string;
  password: string;
  displayName: string;
  userId: string;
  accessToken: string;
  /** Calls `/api/v1{path}` as this user. */
  sendRequest<Result = unknown>(method: string, path: string, body?: unknown): Promise<Result>;
}

export interface Member extends Account {
  membershipId: string;
}

export interface Team {
  id: string;
  name: string;
  code: string;
  admin: Member;
  /** Signs a new user up and approves them. */
  addMember(displayName: string, email?: string): Promise<Member>;
  /** Signs a new user up and leaves their request pending. */
  addApplicant(displayName: string, email?: string): Promise<Member>;
  updateMembership(member: Member, change: object): Promise<unknown>;
}

export function createUniqueEmail(): string {
  return `user-${randomBytes(5).toString('hex')}@example.org`;
}

export async function signUpAccount(
  serverUrl: string,
  displayName: string,
  email = createUniqueEmail(),
): Promise<Account> {
  const credentials = { email, password: TEST_PASSWORD, displayName };
  const { accessToken, user } = await sendApiRequest<{ accessToken: string; user: { id: string } }>(
    serverUrl,
    'POST',
    '/auth/sign-up',
    { body: credentials },
  );
  return {
    ...credentials,
    userId: user.id,
    accessToken,
    sendRequest: (method, path, body) =>
      sendApiRequest(serverUrl, method, path, { accessToken, body }),
  };
}

/** Creates a team as an operator does, with the CLI. */
export async function createTeam(
  server: Server,
  { name = 'NZL01 Heavy USAR', adminEmail = createUniqueEmail() } = {},
): Promise<Team> {
  const adminAccount = await signUpAccount(server.url, 'Mere Tahana', adminEmail);
  const output = await server.runCommand(
    'create-team',
    `--name=${name}`,
    `--admin-email=${adminEmail}`,
    '--incident-name=Hatay earthquake',
  );
  const code = output.trim().split('\n').at(-1) ?? '';
  const { id: membershipId, team } = await adminAccount.sendRequest<CurrentMembership>(
    'GET',
    '/memberships/current',
  );

  async function addApplicant(displayName: string, email?: string): Promise<Member> {
    const account = await signUpAccount(server.url, displayName, email);
    const { id } = await account.sendRequest<CurrentMembership>('POST', '/memberships', {
      teamCode: code,
    });
    return { ...account, membershipId: id };
  }

  function updateMembership(member: Member, change: object) {
    const path = `/teams/${team.id}/memberships/${member.membershipId}`;
    return adminAccount.sendRequest('PATCH', path, change);
  }

  return {
    id: team.id,
    name,
    code,
    admin: { ...adminAccount, membershipId },
    addApplicant,
    updateMembership,
    async addMember(displayName, email) {
      const member = await addApplicant(displayName, email);
      await updateMembership(member, { state: 'approved' });
      return member;
    },
  };
}
