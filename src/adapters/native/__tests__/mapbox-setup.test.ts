import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import { initializeMapbox } from '../mapbox/setup';

jest.mock('@rnmapbox/maps', () => ({ setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() }));

describe('initializeMapbox', () => {
  it('turns telemetry off, once, and only after the token is set', async () => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
    const calls: string[] = [];
    jest.mocked(setAccessToken).mockImplementation(async (token) => {
      await Promise.resolve();
      calls.push(`token ${token}`);
      return token;
    });
    jest
      .mocked(setTelemetryEnabled)
      .mockImplementation((value) => calls.push(`telemetry ${value}`));
    await Promise.all([initializeMapbox(), initializeMapbox()]);
    expect(calls).toEqual(['token pk.test', 'telemetry false']);
  });
});
