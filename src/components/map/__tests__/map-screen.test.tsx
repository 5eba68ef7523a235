import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import type { MapViewProps } from '@/adapters/map';
import { computeDestination } from '@/lib/coordinates/geodesic';
import type { TilePack } from '@/lib/map/tile-packs';

import { deviceStore } from '../../../../dev/device-state';
import { waypointInput } from '../../../../test/support/record-inputs';
import { createScreenServices, renderRoutes } from '../../../../test/support/render-routes';
import { MapScreen } from '../map-screen';

const { gpsPosition } = deviceStore.getInitialState();
const satellitePack: TilePack = {
  id: 'pack',
  name: 'Antakya',
  baseMap: 'satellite',
  bounds: { west: 36, south: 36, east: 37, north: 37 },
  createdAt: '2027-01-10T10:00:00Z',
  isComplete: true,
  byteCount: 1,
};

async function renderMapScreen({ isAvailable = true, packs = [] as TilePack[] } = {}) {
  const services = await createScreenServices();
  const MapView = jest.fn((_props: MapViewProps) => null);
  services.adapters.map = { isAvailable: () => isAvailable, MapView };
  services.adapters.tilePacks.listPacks = async () => packs;
  const saveWaypoint = (name: string, bearing: number, distanceM: number) =>
    services.repositories.waypoints.save({
      ...waypointInput,
      ...computeDestination(gpsPosition, bearing, distanceM),
      name,
    });
  const nearWaypoint = saveWaypoint('Near gate', 45, 140);
  saveWaypoint('Far gate', 180, 900);

  renderRoutes(services, { index: () => <MapScreen focus={null} onFocusShown={jest.fn()} /> }, '/');
  await act(async () => {
    const layout = { width: 390, height: 700 };
    if (isAvailable)
      fireEvent(screen.getByTestId('map-canvas'), 'layout', { nativeEvent: { layout } });
  });
  const getMapProps = () => MapView.mock.lastCall![0];
  return { services, MapView, getMapProps, nearWaypoint };
}

// `renderRouter` installs new fake timers, which would drop the database's pending notification.
beforeEach(() => jest.useRealTimers());
afterEach(() => deviceStore.setState(deviceStore.getInitialState()));

describe('MapScreen', () => {
  it('rebuilds only the own position on a GPS fix', async () => {
    const { getMapProps } = await renderMapScreen();
    const previousData = getMapProps().layerData;
    const nextPosition = { ...gpsPosition, ...computeDestination(gpsPosition, 0, 30) };
    await act(async () => deviceStore.setState({ gpsPosition: nextPosition }));

    const changedSources = Object.entries(getMapProps().layerData).filter(
      ([id, data]) => data !== previousData[id as keyof typeof previousData],
    );
    expect(changedSources.map(([id]) => id)).toEqual(['ownPosition']);
  });

  it('keeps every marker on the blank style when the base map fails', async () => {
    const { getMapProps } = await renderMapScreen();
    act(() => getMapProps().onBaseMapError());
    expect(getMapProps()).toMatchObject({
      baseMap: 'blank',
      layerData: { markers: { features: { length: 2 } } },
    });
  });

  it('offers the other base map when only that one is saved for this area', async () => {
    const { services, getMapProps } = await renderMapScreen({ packs: [satellitePack] });
    await act(async () => services.device.setState({ isAirplaneMode: true }));
    act(() => getMapProps().onBaseMapError());
    expect(screen.getByRole('button', { name: /Show Satellite/ })).toBeOnTheScreen();
  });

  it('tries the base map again when a network link returns', async () => {
    const { services, getMapProps } = await renderMapScreen();
    await act(async () => services.device.setState({ isAirplaneMode: true }));
    act(() => getMapProps().onBaseMapError());
    await act(async () => services.device.setState({ isAirplaneMode: false }));
    expect(getMapProps().baseMap).toBe('street');
  });

  it('closes the details of a record that is deleted', async () => {
    const { services, getMapProps, nearWaypoint } = await renderMapScreen();
    await act(async () => getMapProps().onPress?.([{ kind: 'waypoint', id: nearWaypoint.id }]));
    expect(screen.getByText('Near gate')).toBeOnTheScreen();
    services.repositories.waypoints.delete(nearWaypoint.id);
    await waitForElementToBeRemoved(() => screen.getByLabelText('Close details'));
  });

  it('says that a layer is hidden while it is', async () => {
    const { getMapProps } = await renderMapScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Layers' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Waypoints (2)' }));
    expect(getMapProps().layerData.markers?.features).toEqual([]);
    expect(screen.getByText(/1 layer is hidden/)).toBeOnTheScreen();
  });

  describe('without a Mapbox token', () => {
    it('shows a notice and mounts no map', async () => {
      const { MapView } = await renderMapScreen({ isAvailable: false });
      expect(screen.getByText('This app has no live map')).toBeOnTheScreen();
      expect(MapView).not.toHaveBeenCalled();
    });

    it('lists each record with its distance and bearing', async () => {
      await renderMapScreen({ isAvailable: false });
      expect(screen.getByRole('button', { name: /Near gate/ })).toHaveTextContent(/140 m NE/);
    });
  });
});
