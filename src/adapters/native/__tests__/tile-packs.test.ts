import { offlineManager } from '@rnmapbox/maps';

import type { TilePackDefinition } from '@/lib/map/tile-packs';

import { STATUS_POLL_INTERVAL_MS } from '../mapbox/download-region';
import { createNativeTilePacksAdapter } from '../tile-packs';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  OfflinePackDownloadState: { Complete: 'complete' },
  offlineManager: Object.fromEntries(
    ['createPack', 'deletePack', 'getPack', 'getPacks', 'subscribe', 'unsubscribe'].map((name) => [
      name,
      jest.fn(),
    ]),
  ),
}));

const manager = offlineManager as unknown as Record<keyof typeof offlineManager, jest.Mock>;
const adapter = createNativeTilePacksAdapter();
const streetPack: TilePackDefinition = {
  id: 'pack',
  name: 'Antakya',
  baseMap: 'street',
  bounds: { west: 1, south: 2, east: 3, north: 4 },
  createdAt: '2027-01-10T10:00:00Z',
};
const satellitePack: TilePackDefinition = { ...streetPack, baseMap: 'satellite' };
const completeStatus = {
  state: 'complete',
  completedResourceCount: 4,
  requiredResourceCount: 4,
  completedResourceSize: 9000,
};

function createRegion(name: string, status: object = completeStatus) {
  return {
    name,
    metadata: { definition: streetPack },
    status: async () => status,
    resume: jest.fn(),
  };
}

function mockProgressEvents(...statuses: object[]): void {
  manager.createPack.mockImplementation(async (_options, onStatus) =>
    statuses.forEach((status) => onStatus(null, status)),
  );
}

function downloadPack(definition: TilePackDefinition, options: object = {}): Promise<void> {
  const { signal } = new AbortController();
  return adapter.downloadPack(definition, { onProgress: jest.fn(), signal, ...options });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
});

describe('downloadPack', () => {
  it('stores the light and the dark street style, north-east corner first', async () => {
    mockProgressEvents(completeStatus);
    await downloadPack(streetPack);
    const bounds = [
      [3, 4],
      [1, 2],
    ];
    expect(manager.createPack.mock.calls.map(([options]) => options)).toMatchObject([
      { styleURL: expect.stringContaining('streets'), bounds },
      { styleURL: expect.stringContaining('dark'), bounds },
    ]);
  });

  it('does not take 0 of 0 resources for a finished download', async () => {
    const onProgress = jest.fn();
    mockProgressEvents(
      { state: 'complete', completedResourceCount: 0, requiredResourceCount: 0 },
      { state: 'active', completedResourceCount: 1, requiredResourceCount: 4 },
      completeStatus,
    );
    await downloadPack(satellitePack, { onProgress });
    expect(onProgress.mock.calls).toEqual([[0], [0.25]]);
  });

  it('finishes a region that completes without an event', async () => {
    manager.getPack.mockResolvedValueOnce(undefined).mockResolvedValue(createRegion('pack-0'));
    const download = downloadPack(satellitePack);
    await jest.advanceTimersByTimeAsync(STATUS_POLL_INTERVAL_MS);
    await expect(download).resolves.toBeUndefined();
  });

  it('resumes a stored region', async () => {
    const region = createRegion('pack-0');
    manager.getPack.mockResolvedValue(region);
    manager.subscribe.mockImplementation((_name, onStatus) =>
      region.resume.mockImplementation(() => onStatus(region, completeStatus)),
    );
    await downloadPack(satellitePack);
    expect(manager.createPack).not.toHaveBeenCalled();
  });

  it("rejects on the library's error event", async () => {
    manager.createPack.mockImplementation((_options, _onStatus, onError) =>
      onError(null, { message: 'Disk is full' }),
    );
    await expect(downloadPack(satellitePack)).rejects.toThrow('Disk is full');
  });

  it('rejects when aborted', async () => {
    const controller = new AbortController();
    manager.createPack.mockImplementation(() => controller.abort());
    await expect(downloadPack(streetPack, { signal: controller.signal })).rejects.toThrow(
      'aborted',
    );
  });
});

describe('listPacks', () => {
  it('joins the regions of one pack, counting their shared tiles once', async () => {
    manager.getPacks.mockResolvedValue([createRegion('pack-0'), createRegion('pack-1')]);
    expect(await adapter.listPacks()).toEqual([
      { ...streetPack, isComplete: true, byteCount: 9000 },
    ]);
  });

  it('reports a pack that lacks one of its styles as incomplete', async () => {
    manager.getPacks.mockResolvedValue([createRegion('pack-0')]);
    expect(await adapter.listPacks()).toMatchObject([{ isComplete: false }]);
  });

  it('does not touch Mapbox without a token', async () => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';
    await adapter.listPacks();
    expect(manager.getPacks).not.toHaveBeenCalled();
  });
});

describe('deletePack', () => {
  it('deletes every region of the pack and no other', async () => {
    const otherRegion = { name: 'other-0', metadata: { definition: { id: 'other' } } };
    manager.getPacks.mockResolvedValue([
      createRegion('pack-0'),
      otherRegion,
      createRegion('pack-1'),
    ]);
    await adapter.deletePack('pack');
    expect(manager.deletePack.mock.calls).toEqual([['pack-0'], ['pack-1']]);
  });
});
