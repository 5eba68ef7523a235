import type { TilePackDownloadOptions } from '@/adapters/tile-packs';
import type { TilePack, TilePackArea, TilePackDefinition } from '@/lib/map/tile-packs';

import { createTilePackLibrary } from '../tile-pack-library';

const area: TilePackArea = {
  baseMap: 'street',
  bounds: { west: 36.15, south: 36.19, east: 36.17, north: 36.21 },
};

function createTestLibrary() {
  const storedPacks = new Map<string, TilePack>();
  const tilePacks = {
    listPacks: jest.fn(async () => [...storedPacks.values()]),
    deletePack: jest.fn(async (id: string) => void storedPacks.delete(id)),
    downloadPack: jest.fn(async (definition: TilePackDefinition, _: TilePackDownloadOptions) => {
      storedPacks.set(definition.id, { ...definition, isComplete: true, byteCount: 1000 });
    }),
  };
  const library = createTilePackLibrary({ adapters: { tilePacks, ids: { createId: () => 'id' } } });

  function stallNextDownload(fraction: number): void {
    tilePacks.downloadPack.mockImplementationOnce((_definition, { onProgress, signal }) => {
      onProgress(fraction);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
  }
  return { library, tilePacks, stallNextDownload, getState: library.store.getState };
}

describe('tile pack library', () => {
  it('lists a downloaded pack with its size', async () => {
    const { library, getState } = createTestLibrary();
    await library.createPack('Antakya', area);
    expect(getState()).toMatchObject({
      download: null,
      packs: [{ name: 'Antakya', isComplete: true, byteCount: 1000 }],
    });
  });

  it('lists a pack with its progress while it downloads', () => {
    const { library, stallNextDownload, getState } = createTestLibrary();
    stallNextDownload(0.4);
    void library.createPack('Antakya', area);
    expect(getState()).toMatchObject({ download: { fraction: 0.4 }, packs: [{ name: 'Antakya' }] });
  });

  it('refuses an area past the size limit', async () => {
    const { library } = createTestLibrary();
    const bounds = { west: 26, south: 36, east: 45, north: 42 };
    expect(await library.createPack('Türkiye', { ...area, bounds })).toBe('tooLarge');
  });

  it('refuses a second download while one runs', async () => {
    const { library, stallNextDownload } = createTestLibrary();
    stallNextDownload(0);
    void library.createPack('First', area);
    expect(await library.createPack('Second', area)).toBe('busy');
  });

  it('resumes a pack that failed before anything was stored', async () => {
    const { library, tilePacks, getState } = createTestLibrary();
    tilePacks.downloadPack.mockRejectedValueOnce(new Error('No connection'));
    await library.createPack('Antakya', area);
    await library.resumePack(getState().packs[0]!);
    expect(getState().packs).toMatchObject([{ name: 'Antakya', isComplete: true }]);
  });

  it('cancels the download of a deleted pack', async () => {
    const { library, stallNextDownload, getState } = createTestLibrary();
    stallNextDownload(0.4);
    const outcome = library.createPack('Antakya', area);
    await library.deletePack('id');
    expect([await outcome, getState().packs]).toEqual(['canceled', []]);
  });

  it('keeps a pack that could not be deleted', async () => {
    const { library, tilePacks, getState } = createTestLibrary();
    await library.createPack('Antakya', area);
    tilePacks.deletePack.mockRejectedValueOnce(new Error('Store is locked'));
    await expect(library.deletePack('id')).rejects.toThrow();
    expect(getState().packs).toHaveLength(1);
  });

  it('reports a store that cannot be read', async () => {
    const { library, tilePacks, getState } = createTestLibrary();
    tilePacks.listPacks.mockRejectedValueOnce(new Error('Store is locked'));
    await library.loadPacks();
    expect(getState().loadState).toBe('failed');
  });
});
