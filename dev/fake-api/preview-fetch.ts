import type { DeviceStore } from '../adapters/device-store';
import type { FetchHandler } from '../adapters/network';
import { createFakeApi } from './fake-api';
import { applyFault } from './fault-modes';

/** The fake API's only team. It starts empty at each page load, and the account is its admin. */
export const fakeTeamCode = 'FAKE2345';
export const fakeLogin = {
  email: 'fake@example.org',
  password: 'sectormark-dev',
  displayName: 'Mere Tahana',
};

/**
 * Sends the preview's API requests where `apiMode` says. A fault applies to whichever of the real
 * server and the fake API was chosen last, so that it can be tried without signing in again.
 */
export function createPreviewFetch(device: DeviceStore): FetchHandler {
  const fakeApi = createFakeApi();
  fakeApi.createTeam('Fake API team', fakeTeamCode, fakeLogin);
  const fetchFromNetwork: FetchHandler = (request) => fetch(request);
  let backend = device.getState().apiMode === 'fake' ? fakeApi.fetch : fetchFromNetwork;

  device.subscribe(({ apiMode }) => {
    if (apiMode === 'real') backend = fetchFromNetwork;
    if (apiMode === 'fake') backend = fakeApi.fetch;
  });

  return (request) => {
    const { apiMode } = device.getState();
    if (!new URL(request.url).pathname.startsWith('/api/v1/')) return fetchFromNetwork(request);
    if (apiMode === 'real' || apiMode === 'fake') return backend(request);
    return applyFault(apiMode, request, backend);
  };
}
