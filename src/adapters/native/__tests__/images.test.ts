import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImageSize } from '@/lib/photos/photo-limits';

import { createNativeImagesAdapter } from '../images';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const images = createNativeImagesAdapter();

/** Mocks the manipulator for an image that has `uprightSize` once it is loaded. */
function mockManipulator(uprightSize: ImageSize) {
  let size = uprightSize;
  const releaseImage = jest.fn();
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/out.jpg', ...size }));
  const context = {
    resize: jest.fn((nextSize: ImageSize): object => {
      size = nextSize;
      return context;
    }),
    renderAsync: async () => ({ ...size, saveAsync, release: releaseImage }),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, saveAsync, releaseImage };
}

describe('compressImage', () => {
  beforeEach(() => mockDeleteFile.mockReset());

  it('reduces the longest side of an upright 3024 x 4032 image to 2048', async () => {
    mockManipulator({ width: 3024, height: 4032 });
    expect(await images.compressImage('file:///in.jpg')).toMatchObject({
      width: 1536,
      height: 2048,
    });
  });

  it('does not resize a 900-pixel image', async () => {
    const { context } = mockManipulator({ width: 900, height: 600 });
    await images.compressImage('file:///in.jpg');
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('saves a JPEG at quality 0.8', async () => {
    const { saveAsync } = mockManipulator({ width: 900, height: 600 });
    await images.compressImage('file:///in.heic');
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('deletes the temporary source file', async () => {
    mockManipulator({ width: 900, height: 600 });
    await images.compressImage('file:///in.jpg');
    expect(mockDeleteFile).toHaveBeenCalledWith('file:///in.jpg');
  });

  it("keeps a source that is in the user's library", async () => {
    mockManipulator({ width: 900, height: 600 });
    await images.compressImage('content://media/1');
    expect(mockDeleteFile).not.toHaveBeenCalled();
  });

  it('returns the JPEG when the source file cannot be deleted', async () => {
    mockManipulator({ width: 900, height: 600 });
    mockDeleteFile.mockImplementation(() => {
      throw new Error('EPERM');
    });
    expect((await images.compressImage('file:///in.jpg')).uri).toBe('file:///cache/out.jpg');
  });

  it('releases both native images when saving fails', async () => {
    const { saveAsync, releaseImage } = mockManipulator({ width: 4032, height: 3024 });
    saveAsync.mockRejectedValue(new Error('ENOSPC'));
    await expect(images.compressImage('file:///in.jpg')).rejects.toThrow('ENOSPC');
    expect(releaseImage).toHaveBeenCalledTimes(2);
  });
});

describe('pickImages', () => {
  const launchLibrary = launchImageLibraryAsync as jest.Mock;

  it('returns no image when the user cancels', async () => {
    launchLibrary.mockResolvedValue({ canceled: true, assets: null });
    expect(await images.pickImages(3)).toEqual([]);
  });

  it('limits the selection to maxCount', async () => {
    launchLibrary.mockResolvedValue({ canceled: true, assets: null });
    await images.pickImages(3);
    expect(launchLibrary).toHaveBeenLastCalledWith(expect.objectContaining({ selectionLimit: 3 }));
  });

  it.each([
    [
      { DateTimeOriginal: '2027:01:10 14:32:00', OffsetTimeOriginal: '+05:45' },
      '2027-01-10T08:47:00.000Z',
    ],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
    [{ DateTimeOriginal: '2027:13:45 14:32:00' }, null],
    [null, null],
  ])('reads the EXIF data %j as the time %s', async (exif, takenAt) => {
    launchLibrary.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.jpg', exif }] });
    expect(await images.pickImages(1)).toEqual([{ uri: 'file:///a.jpg', takenAt }]);
  });
});
