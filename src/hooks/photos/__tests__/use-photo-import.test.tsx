import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { SourceImage } from '@/adapters/images';
import type { PhotoReference } from '@/api/generated/schema';
import type { AppServices } from '@/services/app-services';
import { ServicesContext } from '@/stores/use-services';

import { usePhotoImport } from '../use-photo-import';

const owner = { ownerType: 'form', ownerId: 'form-1' } as const;
const noPhotos: PhotoReference[] = [];

/** Each imported photo has its source URI as its id. */
function renderPhotoImport(pickImages: () => Promise<SourceImage[]> = async () => []) {
  const importPhoto = async (_: unknown, { uri }: SourceImage) => ({
    status: 'imported',
    photo: { id: uri },
  });
  const services = { adapters: { images: { pickImages } }, photoImporter: { importPhoto } };
  const onChange = jest.fn();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services as unknown as AppServices}>{children}</ServicesContext>
  );
  return { onChange, ...renderHook(() => usePhotoImport(owner, noPhotos, onChange), { wrapper }) };
}

const pickTwoImages = async () => ['a', 'b'].map((uri) => ({ uri, takenAt: null }));

it('reports each photo as soon as it is stored, without waiting for the owner to render', async () => {
  const { result, onChange } = renderPhotoImport(pickTwoImages);
  await act(() => result.current.importFromLibrary());
  expect(onChange.mock.calls).toEqual([[[{ id: 'a' }]], [[{ id: 'a' }, { id: 'b' }]]]);
});

it('finishes an import after the screen has closed', async () => {
  const { result, onChange, unmount } = renderPhotoImport(pickTwoImages);
  const importPromise = result.current.importFromLibrary();
  unmount();
  await importPromise;
  expect(onChange).toHaveBeenLastCalledWith([{ id: 'a' }, { id: 'b' }]);
});

it('adds the first ten of eleven images and reports the rest', async () => {
  const images = Array.from({ length: 11 }, (_, index) => ({ uri: `${index}`, takenAt: null }));
  const { result, onChange } = renderPhotoImport(async () => images);
  await act(() => result.current.importFromLibrary());
  expect([onChange.mock.lastCall[0].length, result.current.problem]).toEqual([10, 'tooMany']);
});

it('reports a failed capture and frees its slot', async () => {
  const { result } = renderPhotoImport();
  await act(() =>
    result.current.importFromCamera(() => Promise.reject(new Error('Camera is closed'))),
  );
  expect(result.current).toMatchObject({ problem: 'captureFailed', remainingCount: 10 });
});

it('reports a library that cannot be opened', async () => {
  const { result } = renderPhotoImport(() => Promise.reject(new Error('Blocked by policy')));
  await act(() => result.current.importFromLibrary());
  expect(result.current.problem).toBe('libraryDenied');
});
