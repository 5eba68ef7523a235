import { symbolImages } from '@assets/symbols';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { MapViewHandle, MapViewProps } from '@/adapters/map';
import { SYMBOL_PIXEL_RATIO } from '@/lib/icons/map-symbols';
import { buildMarkerData, buildOwnPositionData } from '@/lib/map/layer-data';
import { mapLayers } from '@/lib/map/layer-styles';

import { createNativeMapAdapter } from '../map';
import { STYLE_TIMEOUT_MS } from '../mapbox/mapbox-view';

const mockMethods = {
  setCamera: jest.fn(),
  queryRenderedFeaturesInRect: jest.fn(),
  getClusterExpansionZoom: jest.fn(),
};
const mockOnRender = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const React = require('react');
  const { View } = require('react-native');
  const createComponent = (name: string) =>
    function MapboxComponent({ ref, ...props }: { ref: unknown; id?: string }) {
      React.useImperativeHandle(ref, () => mockMethods);
      mockOnRender(name, props.id);
      return <View testID={props.id ?? name} {...props} />;
    };
  const layerNames = ['CircleLayer', 'FillLayer', 'LineLayer', 'SymbolLayer'];
  const names = ['MapView', 'Camera', 'Images', 'ShapeSource', ...layerNames];
  return {
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
    ...Object.fromEntries(names.map((name) => [name, createComponent(name)])),
  };
});

const { MapView, isAvailable } = createNativeMapAdapter();
const antakya = { lat: 36.2025, lon: 36.1606 };
const pressEvent = {
  geometry: { coordinates: [antakya.lon, antakya.lat] },
  properties: { screenPointX: 100, screenPointY: 300 },
};

async function renderMap(changes: Partial<MapViewProps> = {}): Promise<MapViewProps> {
  const props: MapViewProps = {
    baseMap: 'street',
    themeName: 'light',
    layerData: {},
    initialCamera: { center: antakya, zoom: 16 },
    isInteractive: true,
    bottomInset: 0,
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onInteraction: jest.fn(),
    onCameraChange: jest.fn(),
    onBaseMapError: jest.fn(),
    ...changes,
  };
  render(<MapView {...props} />);
  await act(async () => undefined);
  return props;
}

async function emitMapEvent(eventName: string, payload?: object): Promise<void> {
  await act(async () => fireEvent(screen.getByTestId('MapView'), eventName, payload));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
});

describe('without a token', () => {
  beforeEach(() => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = ' ';
  });

  it('is not available', () => {
    expect(isAvailable()).toBe(false);
  });

  it('neither mounts a map nor calls Mapbox, which would crash Android', async () => {
    await renderMap();
    expect(
      [mockOnRender, setAccessToken, setTelemetryEnabled].flatMap(
        (call) => jest.mocked(call).mock.calls,
      ),
    ).toEqual([]);
  });
});

describe('base map', () => {
  it('passes the blank style as JSON, with no URL', async () => {
    await renderMap({ baseMap: 'blank' });
    const { styleURL, styleJSON } = screen.getByTestId('MapView').props;
    expect([styleURL, JSON.parse(styleJSON).version]).toEqual([undefined, 8]);
  });

  it('reports a style that fails to load', async () => {
    const { onBaseMapError } = await renderMap();
    await emitMapEvent('mapLoadingError');
    expect(onBaseMapError).toHaveBeenCalledTimes(1);
  });

  it('reports a style that hangs', async () => {
    const { onBaseMapError } = await renderMap();
    await act(() => jest.advanceTimersByTimeAsync(STYLE_TIMEOUT_MS));
    expect(onBaseMapError).toHaveBeenCalledTimes(1);
  });

  it('keeps a loaded style when only tiles are missing', async () => {
    const { onBaseMapError } = await renderMap();
    await emitMapEvent('didFinishLoadingStyle');
    await emitMapEvent('mapLoadingError');
    await act(() => jest.advanceTimersByTimeAsync(STYLE_TIMEOUT_MS));
    expect(onBaseMapError).not.toHaveBeenCalled();
  });
});

describe('layers', () => {
  it('uses only style properties that the library knows', async () => {
    const { getStyleType } = jest.requireActual(
      '../../../../node_modules/@rnmapbox/maps/src/utils/styleMap',
    );
    await renderMap();
    const propertyNames = mapLayers.flatMap(({ id }) =>
      Object.keys(screen.getByTestId(id).props.style),
    );
    expect(() => propertyNames.map(getStyleType)).not.toThrow();
  });

  it('clusters markers, and never live-victim markers', async () => {
    await renderMap();
    const clusterFlags = ['markers', 'liveVictimMarkers'].map(
      (id) => screen.getByTestId(id).props.cluster,
    );
    expect(clusterFlags).toEqual([true, undefined]);
  });

  it('renders only the own position again on a GPS fix', async () => {
    const props = await renderMap({ layerData: buildMarkerData([]) });
    mockOnRender.mockClear();
    const layerData = { ...props.layerData, ownPosition: buildOwnPositionData(antakya) };
    screen.rerender(<MapView {...props} layerData={layerData} />);
    const sourceRenders = mockOnRender.mock.calls.filter(([name]) => name === 'ShapeSource');
    expect(sourceRenders).toEqual([['ShapeSource', 'ownPosition']]);
  });
});

describe('camera', () => {
  it('holds a move until the style has loaded', async () => {
    const ref = createRef<MapViewHandle>();
    await renderMap({ ref });
    act(() => ref.current?.moveCamera({ center: { lat: 1, lon: 2 }, zoom: 17 }));
    expect(mockMethods.setCamera).not.toHaveBeenCalled();
    await emitMapEvent('didFinishLoadingStyle');
    expect(mockMethods.setCamera.mock.calls).toMatchObject([[{ centerCoordinate: [2, 1] }]]);
  });

  it("ignores the library's default camera before the style has loaded", async () => {
    const { onCameraChange } = await renderMap();
    await emitMapEvent('cameraChanged', { properties: { center: [0, 0], zoom: 0 } });
    expect(onCameraChange).not.toHaveBeenCalled();
  });
});

describe('gestures', () => {
  function mockRenderedFeature(properties: object): void {
    mockMethods.queryRenderedFeaturesInRect.mockResolvedValue({ features: [{ properties }] });
  }

  it('reports the record under a tap', async () => {
    mockRenderedFeature({ kind: 'waypoint', id: 'a' });
    const { onPress } = await renderMap();
    await emitMapEvent('press', pressEvent);
    expect(onPress).toHaveBeenCalledWith([{ kind: 'waypoint', id: 'a' }]);
  });

  it('queries a box in the order top, left, bottom, right', async () => {
    await renderMap();
    await emitMapEvent('press', pressEvent);
    expect(mockMethods.queryRenderedFeaturesInRect.mock.lastCall[0]).toEqual([290, 90, 310, 110]);
  });

  it('zooms into a tapped cluster', async () => {
    mockRenderedFeature({ point_count: 5 });
    mockMethods.getClusterExpansionZoom.mockResolvedValue(14);
    await renderMap();
    await emitMapEvent('didFinishLoadingStyle');
    await emitMapEvent('press', pressEvent);
    expect(mockMethods.setCamera.mock.calls).toMatchObject([[{ zoomLevel: 14 }]]);
  });

  it('wraps the longitude of a long-press beyond the antimeridian', async () => {
    const { onLongPress } = await renderMap();
    await emitMapEvent('longPress', { geometry: { coordinates: [181, -16] } });
    expect(onLongPress).toHaveBeenCalledWith({ lat: -16, lon: -179 });
  });
});

describe('symbols', () => {
  it('registers the images without a scale', async () => {
    await renderMap();

    expect(screen.getByTestId('Images').props.images).toBe(symbolImages);
  });

  it.each([
    ['markersSymbol', 0.95],
    ['markersCluster', 1],
  ])('divides the icon size of %s by the pixel ratio of the images', async (layerId, size) => {
    await renderMap();

    expect(screen.getByTestId(layerId).props.style.iconSize).toBeCloseTo(size / SYMBOL_PIXEL_RATIO);
  });
});
