import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import * as BackgroundTask from 'expo-background-task';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseSync } from 'expo-sqlite';
import * as TaskManager from 'expo-task-manager';
import { AppState, type AppStateStatus } from 'react-native';

import { createNativeBackgroundTaskAdapter } from '@/adapters/native/background-task';
import { createNativeConnectivityAdapter } from '@/adapters/native/connectivity';
import { createNativeDatabaseAdapter } from '@/adapters/native/database';
import { createNativeLifecycleAdapter } from '@/adapters/native/lifecycle';
import { createNativeSecureStorageAdapter } from '@/adapters/native/secure-storage';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('database', () => {
  function openConnection(executeSync: () => unknown) {
    const statement = { executeSync, finalizeSync: jest.fn() };
    const database = { execSync: jest.fn(), prepareSync: () => statement };
    (openDatabaseSync as jest.Mock).mockReturnValue(database);
    return { connection: createNativeDatabaseAdapter().openConnection(), database, statement };
  }

  it('syncs each commit to the disk', () => {
    const { database } = openConnection(jest.fn());

    expect(database.execSync).toHaveBeenCalledWith(expect.stringContaining('synchronous = FULL'));
  });

  it('returns the rows and the change count of a statement', () => {
    const { connection } = openConnection(() => ({ changes: 2, getAllSync: () => [{ id: 'a' }] }));

    expect(connection.executeStatement('update', [])).toEqual({
      changeCount: 2,
      rows: [{ id: 'a' }],
    });
  });

  it('finalizes a statement that fails', () => {
    const { connection, statement } = openConnection(() => {
      throw new Error('database or disk is full');
    });

    expect(() => connection.executeStatement('insert', [])).toThrow('disk is full');
    expect(statement.finalizeSync).toHaveBeenCalled();
  });
});

describe('secure storage', () => {
  it('stores values so that they can be read after the first unlock', async () => {
    await createNativeSecureStorageAdapter().setItem('tokens.a', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens.a', 'secret', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('connectivity', () => {
  it("turns off NetInfo's internet probe", () => {
    createNativeConnectivityAdapter();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    ['wifi', 'wifi'],
    ['ethernet', 'wifi'],
    ['vpn', 'cellular'],
    ['none', 'none'],
  ])('reports %s without internet as %s', (type, expectedType) => {
    const listener = jest.fn();
    createNativeConnectivityAdapter().subscribe(listener);

    jest
      .mocked(NetInfo.addEventListener)
      .mock.lastCall?.[0]({ type, isInternetReachable: false } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expectedType);
  });
});

describe('lifecycle', () => {
  it.each<[AppStateStatus, boolean]>([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('takes the state %s for open: %s', (state, isActive) => {
    const listener = jest.fn();
    createNativeLifecycleAdapter().subscribe(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

    expect(listener).toHaveBeenCalledWith(isActive);
  });
});

describe('background task', () => {
  it('is defined before the call returns, under the name that is registered', () => {
    void createNativeBackgroundTaskAdapter().registerTask(async () => undefined);

    const taskName = jest.mocked(TaskManager.defineTask).mock.lastCall?.[0];
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  it('reports a rejection to the OS as a failure', async () => {
    void createNativeBackgroundTaskAdapter().registerTask(() =>
      Promise.reject(new Error('Failed')),
    );
    const runTask = jest.mocked(TaskManager.defineTask).mock
      .lastCall?.[1] as () => Promise<unknown>;

    await expect(runTask()).resolves.toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });
});
