import { strFromU8, unzipSync } from 'fflate';

import type { SharingAdapter } from '@/adapters/sharing';

import {
  createTestServices,
  type TestServices,
  testUser,
} from '../../../../test/support/create-test-services';
import { parseExport } from '../../../../test/support/parse-export';
import {
  addPhoto,
  createFormInput,
  smallestJpeg,
  waypointInput,
} from '../../../../test/support/record-inputs';
import { recordTrack } from '../../../../test/support/record-track';
import { exportOwnRecords } from '../export-own-records';

const options = { title: 'Records', language: 'en', onProgress: () => {} } as const;

let services: TestServices;
let writtenPieces: Uint8Array[];

const sharing: SharingAdapter = {
  shareFile: () => Promise.reject(new Error('The archive must be streamed')),
  shareStreamedFile: ({ writeContent }) =>
    writeContent((bytes) => writtenPieces.push(bytes.slice())),
};

async function exportArchive() {
  await exportOwnRecords(services, options);
  const files = unzipSync(Buffer.concat(writtenPieces));
  const readText = (path: string) => strFromU8(files[path] ?? new Uint8Array());
  return { files, readText, records: JSON.parse(readText('records.json')) };
}

async function saveFormWithPhoto() {
  const id = services.adapters.ids.createId();
  const photo = await addPhoto(services, id);
  services.repositories.forms.save({ ...createFormInput(), id, photos: [photo] });
  return photo;
}

beforeEach(async () => {
  writtenPieces = [];
  services = await createTestServices({ session: 'removed', adapters: { sharing } });
});

afterEach(() => jest.restoreAllMocks());

it("holds the answers of a removed member's draft", async () => {
  services.repositories.forms.save({
    ...createFormInput({ address: 'Kahramanmaraş' }),
    state: 'draft',
  });

  const { records } = await exportArchive();

  expect(records.forms).toMatchObject([{ state: 'draft', values: { address: 'Kahramanmaraş' } }]);
});

it('holds each photo byte for byte', async () => {
  const photo = await saveFormWithPhoto();

  expect((await exportArchive()).files[`photos/${photo.id}.jpg`]).toEqual(smallestJpeg);
});

it('holds each track as the GPX file that its record names', async () => {
  recordTrack(services, { name: 'Sweep 倒塌', pointCount: 1200 });

  const { records, readText } = await exportArchive();

  expect(parseExport(readText(records.tracks[0].file), 'gpx').tracks[0]?.times).toHaveLength(1200);
});

it('holds the waypoints as GPX', async () => {
  services.repositories.waypoints.save(waypointInput);

  const { readText } = await exportArchive();

  expect(parseExport(readText('waypoints.gpx'), 'gpx').waypoints).toMatchObject([
    { name: waypointInput.name },
  ]);
});

it("leaves out teammates' records", async () => {
  services.repositories.waypoints.save(waypointInput);
  services.storage.database.run("update waypoints set author_id = 'teammate'");

  expect(await exportOwnRecords(services, options)).toEqual({ status: 'empty' });
});

describe('after a sign-in to another account', () => {
  function signInAs(email: string) {
    const serverUrl = 'https://replacement.test';
    services.repositories.accounts.signIn({ ...testUser, id: 'new-account', email, serverUrl });
    return services.restart();
  }

  it('holds the records, photos and tracks of an earlier account with the same email', async () => {
    const photo = await saveFormWithPhoto();
    recordTrack(services, { pointCount: 2 });
    services = await signInAs(testUser.email);

    const { records, files } = await exportArchive();

    expect(records).toMatchObject({ forms: [{}], tracks: [{}], missingFiles: [] });
    expect(files[`photos/${photo.id}.jpg`]).toEqual(smallestJpeg);
  });

  it('leaves out the records of another email', async () => {
    await saveFormWithPhoto();
    services = await signInAs('tom@example.org');

    expect(await exportOwnRecords(services, options)).toEqual({ status: 'empty' });
  });
});

it('lists a photo whose file is missing instead of failing', async () => {
  const photo = await saveFormWithPhoto();
  services.storage.files.clear();

  expect((await exportArchive()).records.missingFiles).toEqual([`photos/${photo.id}.jpg`]);
});

it('writes each photo out before it reads the next', async () => {
  await saveFormWithPhoto();
  await saveFormWithPhoto();
  const writtenByteCounts: number[] = [];
  jest.spyOn(services.adapters.files, 'readBytes').mockImplementation(async () => {
    writtenByteCounts.push(Buffer.concat(writtenPieces).length);
    return smallestJpeg;
  });

  await exportArchive();

  expect(writtenByteCounts[1]).toBeGreaterThan(smallestJpeg.length);
});

it('refuses photos that exceed the ZIP format before it writes anything', async () => {
  await saveFormWithPhoto();
  services.storage.database.run('update photos set byte_count = 4000000000');

  expect(await exportOwnRecords(services, options)).toEqual({ status: 'tooLarge' });
  expect(writtenPieces).toEqual([]);
});

it("works when the phone's clock was reset to 1970", async () => {
  services.repositories.waypoints.save(waypointInput);
  jest.spyOn(Date, 'now').mockReturnValue(0);

  expect((await exportArchive()).records.waypoints).toHaveLength(1);
});
