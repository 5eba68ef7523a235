import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createNativeSharingAdapter } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const adapter = createNativeSharingAdapter();
const sharedDirectory = new Directory(Paths.cache, 'shared');

function readSharedFile(): Promise<string> {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '').text();
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockReset();
  sharedDirectory.delete();
});

it("shares a file under its title with each platform's name for its type", async () => {
  await adapter.shareFile({ title: 'Sector B/2', type: 'gpx', content: '<gpx/>' });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Sector-B-2\.gpx$/), {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
    dialogTitle: 'Sector B/2',
  });
});

it('decodes base64 content', async () => {
  await adapter.shareFile({
    title: 'Marking',
    type: 'png',
    content: btoa('PNG'),
    encoding: 'base64',
  });

  expect(await readSharedFile()).toBe('PNG');
});

it('writes the pieces of a streamed file in order', async () => {
  await adapter.shareStreamedFile({
    title: 'Records',
    type: 'zip',
    writeContent: async (appendBytes) =>
      ['one', 'two'].forEach((text) => appendBytes(Buffer.from(text))),
  });

  expect(await readSharedFile()).toBe('onetwo');
});

it('leaves no file when writing fails', async () => {
  const writeContent = () => Promise.reject(new Error('No space left on device'));

  await expect(
    adapter.shareStreamedFile({ title: 'Records', type: 'zip', writeContent }),
  ).rejects.toThrow();

  expect(sharedDirectory.list()).toEqual([]);
});

it('deletes a file that was shared two days ago', async () => {
  await adapter.shareFile({ title: 'Old', type: 'gpx', content: '' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 48 * 60 * 60 * 1000);

  await adapter.shareFile({ title: 'New', type: 'gpx', content: '' });

  expect(sharedDirectory.list().map(({ name }) => name)).toEqual(['New.gpx']);
});
