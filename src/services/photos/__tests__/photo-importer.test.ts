import type { ImagesAdapter } from '@/adapters/images';
import { StorageFullError } from '@/db/storage-full-error';

import { createTestServices } from '../../../../test/support/create-test-services';
import { createPhotoImporter } from '../photo-importer';

const owner = { ownerType: 'form', ownerId: 'unsaved-form' } as const;
const image = { uri: 'file:///cache/shot.jpg', takenAt: '2027-01-10T08:47:00.000Z' };
const jpegBytes = [0xff, 0xd8, 0xff];

const images: ImagesAdapter = {
  pickImages: async () => [],
  async compressImage(uri) {
    if (uri !== image.uri) throw new Error(`${uri} is not an image`);
    const base64 = Buffer.from(jpegBytes).toString('base64');
    return { uri: `data:image/jpeg;base64,${base64}`, width: 1536, height: 2048 };
  },
};

async function createImporter() {
  const services = await createTestServices({ adapters: { images } });
  return { services, importPhoto: createPhotoImporter(services).importPhoto };
}

it('returns the compressed size and the capture time', async () => {
  const { importPhoto } = await createImporter();
  expect(await importPhoto(owner, image)).toEqual({
    status: 'imported',
    photo: { id: expect.any(String), width: 1536, height: 2048, takenAt: image.takenAt },
  });
});

it('keeps the file, under a relative path, through a restart', async () => {
  const { services, importPhoto } = await createImporter();
  const result = await importPhoto(owner, image);
  const photoId = result.status === 'imported' ? result.photo.id : '';

  const { repositories, adapters } = await services.restart();

  expect(repositories.photos.get(photoId)?.localPath).toBe(`photos/${photoId}.jpg`);
  expect([...(await adapters.files.readBytes(`photos/${photoId}.jpg`))]).toEqual(jpegBytes);
});

it('reports a file that is not an image', async () => {
  const { importPhoto } = await createImporter();
  const result = await importPhoto(owner, { uri: 'file:///notes.txt', takenAt: null });
  expect(result).toEqual({ status: 'unreadable' });
});

it('reports full storage', async () => {
  const { services, importPhoto } = await createImporter();
  services.device.setState({ isStorageFull: true });
  expect(await importPhoto(owner, image)).toEqual({ status: 'notStored' });
});

it('leaves no file behind when the row cannot be written', async () => {
  const { services, importPhoto } = await createImporter();
  jest.spyOn(services.repositories.photos, 'add').mockImplementation(() => {
    throw new StorageFullError('SQLITE_FULL');
  });
  await importPhoto(owner, image);
  expect(services.storage.files.size).toBe(0);
});
