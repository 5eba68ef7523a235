import { type Account, accounts } from '@/db/schema/accounts';

import type { RepositoryContext } from './context';

/** The signed-in account, and those that its email had on another server or before a data loss. */
export function listOwnAccounts({ database, getScope }: RepositoryContext): Account[] {
  const allAccounts = database.orm.select().from(accounts).all();
  const email = allAccounts.find(({ id }) => id === getScope().accountId)?.email;
  return allAccounts.filter((account) => account.email === email);
}
