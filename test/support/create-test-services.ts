import initSqlJs from 'sql.js';
import { createStore } from 'zustand/vanilla';

import type { AppAdapters } from '@/adapters/app-adapters';
import type { CurrentMembership, MembershipState } from '@/api/generated/schema';
import { type CoreServices, createCoreServices } from '@/services/core-services';

import { createFakeCoreAdapters, type FakeStorage } from '../../dev/adapters/core-adapters';
import type { DeviceStore } from '../../dev/adapters/device-store';
import type { FetchHandler } from '../../dev/adapters/network';
import { deviceStore } from '../../dev/device-state';

export const testUser = { id: 'test-user', email: 'aroha@example.org', displayName: 'Aroha Ngata' };
export const testIncident = {
  id: 'test-incident',
  name: 'Hatay earthquake',
  isExercise: false,
  startedAt: '2027-01-09T00:00:00.000Z',
};
export const testTeam = {
  id: 'test-team',
  name: 'NZL01 Heavy USAR',
  currentIncident: testIncident,
};

export interface TestServicesOptions {
  /** The feature adapters that the test needs, and any core adapter that it replaces. */
  adapters?: Partial<AppAdapters>;
  /** The stored session of `testUser` in `testTeam`; `approved` by default. */
  session?: MembershipState | 'withoutTeam' | 'signedOut';
  /** Answers the requests. Without it no server can be reached. */
  fetch?: FetchHandler;
  serverUrl?: string;
}

export interface TestServices extends CoreServices {
  /** This phone's own airplane mode, network type and free space. */
  device: DeviceStore;
  storage: FakeStorage;
  /** Kills the app and launches it again on the same storage. */
  restart(): Promise<TestServices>;
}

const runningServices = new Set<CoreServices>();

/** Stops every phone. Jest runs it after each test. */
export function stopTestServices(): void {
  runningServices.forEach((services) => services.stop());
  runningServices.clear();
}

// Benchmarks use this module outside Jest.
(globalThis as { afterEach?: (cleanUp: () => void) => void }).afterEach?.(stopTestServices);

function createMembership(state: MembershipState): CurrentMembership {
  return {
    id: 'test-membership',
    state,
    role: 'member',
    declineReason: null,
    adminRequestedAt: null,
    updatedAt: testIncident.startedAt,
    team: testTeam,
  };
}

async function storeSession(services: CoreServices, session: MembershipState | 'withoutTeam') {
  const { accounts } = services.repositories;
  const { network, secureStorage } = services.adapters;
  const tokens = { accessToken: 'test-access-token', refreshToken: 'test-refresh-token' };
  await services.database.open();
  await secureStorage.setItem(`tokens.${testUser.id}`, JSON.stringify(tokens));
  accounts.signIn({ ...testUser, serverUrl: network.defaultServerUrl });
  if (session === 'withoutTeam') return;
  accounts.update(testUser.id, { membership: createMembership(session) });
  if (session === 'approved') {
    accounts.enterTeam({ accountId: testUser.id, teamId: testTeam.id }, testTeam.name);
  }
}

/** The real core services, started, on sql.js and the in-memory fakes. */
export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const {
    session = 'approved',
    serverUrl = 'https://sectormark.test',
    fetch = () => Promise.reject(new Error('No server')),
  } = options;
  const { Database } = await initSqlJs();
  const storage: FakeStorage = { database: new Database(), files: new Map(), secrets: new Map() };
  const device = createStore(() => deviceStore.getInitialState());

  function launchApp(): TestServices {
    const coreAdapters = createFakeCoreAdapters({ device, storage, serverUrl, fetch });
    const adapters = {
      ...coreAdapters,
      log: { writeLine: () => undefined },
      ...options.adapters,
    } as AppAdapters;
    const services = createCoreServices(adapters);
    runningServices.add(services);

    async function restart() {
      services.stop();
      const nextServices = launchApp();
      await nextServices.start();
      return nextServices;
    }

    return { ...services, device, storage, restart };
  }

  const services = launchApp();
  if (session !== 'signedOut') await storeSession(services, session);
  await services.start();
  return services;
}
