import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { createQueryClient } from '@/hooks/create-query-client';
import { addFeatureServices, type AppServices } from '@/services/app-services';
import { ServicesContext } from '@/stores/use-services';

import { deviceStore } from '../../../../dev/device-state';
import type { TestServicesOptions } from '../../../../test/support/create-test-services';
import { createScreenServices } from '../../../../test/support/render-routes';

jest.mock('expo-font', () => ({ loadAsync: jest.fn(async () => undefined) }));

async function createServices(options?: TestServicesOptions) {
  return addFeatureServices(await createScreenServices(options));
}

/** Renders the real routes and layouts, as on iOS. */
async function renderApp(services: AppServices) {
  const queryClient = createQueryClient(services);
  renderRouter('./src/app', {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  await act(async () => undefined);
}

beforeEach(() => {
  jest.useRealTimers();
  deviceStore.setState({ gpsMode: 'none' });
});

it('opens on sign-in when nobody is signed in', async () => {
  await renderApp(await createServices({ session: 'signedOut' }));

  expect(await screen.findByLabelText('Sign in')).toBeOnTheScreen();
});

it('offers to try again when the database cannot be opened', async () => {
  const services = await createServices();
  jest.spyOn(services, 'start').mockRejectedValueOnce(new Error('Migration failed'));
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp(services);

  fireEvent.press(await screen.findByLabelText('Try again'));

  expect(await screen.findByText('NZL01 Heavy USAR')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('opens when the fonts cannot be loaded', async () => {
  jest.mocked(loadAsync).mockRejectedValueOnce(new Error('ENOSPC'));

  await renderApp(await createServices());

  expect(await screen.findByText('New Form')).toBeOnTheScreen();
});

it('offers a restart when the time zone has changed since the launch', async () => {
  const services = await createServices();
  const { system } = services.adapters;
  jest.spyOn(system, 'hasTimeZoneChanged').mockReturnValue(true);
  const restartApp = jest.spyOn(system, 'restartApp').mockResolvedValue();
  await renderApp(services);

  fireEvent.press(await screen.findByText('Restart'));

  expect(restartApp).toHaveBeenCalledTimes(1);
});

it('stays usable and offers sign-in when the server has ended the session', async () => {
  const services = await createServices();
  services.session.store.setState({ needsSignIn: true });
  await renderApp(services);
  expect(await screen.findByText('New Form')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Sign in again'));

  expect(await screen.findByDisplayValue('aroha@example.org')).toBeOnTheScreen();
});

it('opens every screen that needs no record, with no server in reach', async () => {
  const headingsByPath = {
    '/forms': 'Forms',
    '/chat': 'Chat',
    '/outbox': 'Outbox',
    '/gps': 'GPS',
    '/worksites': 'Worksites',
    '/waypoints': 'Waypoints',
    '/tracks': 'Tracks',
    '/markings': 'Markings',
    '/pdf-maps': 'PDF maps',
    '/offline-maps': 'Offline maps',
    '/team': 'Team',
    '/settings': 'Settings',
    '/settings/about': 'About',
  };
  await renderApp(await createServices());
  await screen.findByText('New Form');

  for (const [path, heading] of Object.entries(headingsByPath)) {
    await act(async () => router.navigate(path));
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  }
});
