import type { FetchHandler } from '../../dev/adapters/network';
import type { Account } from '../../dev/team-setup';
import { createTestServices, type TestServices } from './create-test-services';
import { syncFully } from './fake-deployment';

/** A new installation, signed in as `account` at a real server, after its first sync. */
export async function connectPhone(
  serverUrl: string,
  account: Account,
  fetchHandler: FetchHandler = (request) => fetch(request),
): Promise<TestServices> {
  const phone = await createTestServices({ session: 'signedOut', serverUrl, fetch: fetchHandler });
  await phone.session.signIn(account);
  await syncFully(phone);
  return phone;
}
