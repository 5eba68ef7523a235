import type { MembershipState } from '@/api/generated/schema';

import type { FetchHandler } from '../../dev/adapters/network';
import { createFakeApi, type FakeApi } from '../../dev/fake-api/fake-api';
import { readJson } from '../../dev/fake-api/read-json';
import type { FakeTeam } from '../../dev/fake-api/state';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './create-test-services';

export const fakePassword = 'sectormark-dev';
export const fakeAdmin = {
  email: 'admin@example.org',
  password: fakePassword,
  displayName: 'Mere Tahana',
};

export type Interceptor = (request: Request, next: FetchHandler) => Promise<Response> | Response;

interface PhoneOptions extends Pick<TestServicesOptions, 'adapters'> {
  displayName?: string;
  membership?: MembershipState;
}

/** A team on the fake API, and phones that sync with it. */
export interface FakeDeployment {
  api: FakeApi;
  team: FakeTeam;
  fetch: FetchHandler;
  /** Every request so far, as `METHOD /path`. */
  requests: string[];
  /** The record ids of each mutations request so far. */
  batches: string[][];
  /** Passes matching requests to `interceptor` until the returned function is called. */
  intercept(pattern: RegExp, interceptor: Interceptor): () => void;
  /** Signs up on a new phone, joins the team and syncs. The member is approved by default. */
  addPhone(options?: PhoneOptions): Promise<TestServices>;
  addAdminPhone(): Promise<TestServices>;
  /** An admin's decision on the phone's current membership. The phone learns of it by sync. */
  setMembership(phone: TestServices, state: MembershipState): void;
}

/** Waits until the phone has sent all that is due and has read the result back. */
export async function syncFully({ teamSync, uploadQueue }: TestServices): Promise<void> {
  await teamSync.sync();
  await uploadQueue.flush();
  await teamSync.sync();
}

export function createFakeDeployment(): FakeDeployment {
  const api = createFakeApi();
  const team = api.createTeam('NZL01 Heavy USAR', 'AB12CD34', fakeAdmin);
  const requests: string[] = [];
  const batches: string[][] = [];
  const rules = new Set<{ pattern: RegExp; interceptor: Interceptor }>();
  let phoneCount = 0;

  async function fetch(request: Request) {
    const description = `${request.method} ${new URL(request.url).pathname}`;
    requests.push(description);
    if (description.endsWith('/mutations')) {
      const { mutations } = await readJson<{ mutations: { recordId: string }[] }>(request.clone());
      batches.push(mutations.map(({ recordId }) => recordId));
    }
    const rule = [...rules].findLast(({ pattern }) => pattern.test(description));
    return rule ? rule.interceptor(request, api.fetch) : api.fetch(request);
  }

  function setMembership(phone: TestServices, state: MembershipState) {
    const userId = phone.getScope().accountId;
    const membership = api.getState().memberships.findLast((one) => one.userId === userId);
    if (!membership) throw new Error(`User ${userId} has no membership`);
    membership.state = state;
  }

  return {
    api,
    team,
    fetch,
    requests,
    batches,
    intercept(pattern, interceptor) {
      const rule = { pattern, interceptor };
      rules.add(rule);
      return () => rules.delete(rule);
    },
    async addPhone({ adapters, displayName = 'Aroha Ngata', membership = 'approved' } = {}) {
      const phone = await createTestServices({ session: 'signedOut', fetch, adapters });
      const email = `member-${++phoneCount}@example.org`;
      await phone.session.signUp({ email, password: fakePassword, displayName });
      await phone.session.joinTeam(team.code);
      setMembership(phone, membership);
      await syncFully(phone);
      return phone;
    },
    async addAdminPhone() {
      const phone = await createTestServices({ session: 'signedOut', fetch });
      await phone.session.signIn(fakeAdmin);
      await syncFully(phone);
      return phone;
    },
    setMembership,
  };
}
