import { useCallback } from 'react';

import { useServices } from '@/stores/use-services';

import { useLocalQuery } from './use-local-query';

/** Reads and writes one of the account's stored preferences. Setting null forgets it. */
export function usePreference<Value>(key: string): [Value | null, (value: Value | null) => void] {
  const { preferences } = useServices().repositories;
  const value = useLocalQuery({
    key: ['preference', key],
    tables: ['preferences'],
    read: (repositories) => repositories.preferences.get<Value>(key),
  });
  const setValue = useCallback(
    (nextValue: Value | null) => preferences.set(key, nextValue),
    [preferences, key],
  );
  return [value, setValue];
}
