import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request as openRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { escapeIdentifier } from 'pg';

import { dropDatabase, queryDatabase, replaceDatabaseName } from '../../dev/runner/postgres';
import { createTeam, type Member, type Team } from '../../dev/team-setup';
import { connectPhone } from '../support/connect-phone';
import { syncFully } from '../support/fake-deployment';
import {
  addPhoto,
  createFormInput,
  enqueueForm,
  enqueueMessage,
  enqueueTrack,
  smallestJpeg,
} from '../support/record-inputs';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let team: Team;
let member: Member;

beforeAll(async () => {
  server = await startTestServer();
  team = await createTeam(server);
  member = await team.addMember('Tom Ashby');
});

afterAll(() => server.stop());

function fetchPhoto(photoId: string) {
  return fetch(`${server.url}/api/v1/teams/${team.id}/photos/${photoId}`, {
    headers: { authorization: `Bearer ${team.admin.accessToken}` },
  });
}

async function countStoredRecords(ids: string[]) {
  const statement = 'select id from record_versions where id = any($1) and not is_deleted';
  return (await queryDatabase(server.databaseUrl, statement, [ids])).length;
}

/** Sends 60% of the body to the server, and then closes the connection. */
async function cutConnection(request: Request): Promise<never> {
  const body = Buffer.from(await request.arrayBuffer());
  const headers = { ...Object.fromEntries(request.headers), 'content-length': body.length };
  const connection = openRequest(request.url, { method: request.method, headers });
  await new Promise((resolve) => connection.write(body.subarray(0, body.length * 0.6), resolve));
  connection.destroy();
  const [error] = await once(connection, 'error');
  throw error;
}

/** PostgreSQL copies a database only while nobody is connected, so the server must be down. */
async function copyDatabase(sourceUrl: string, targetUrl: string) {
  const [source, target] = [sourceUrl, targetUrl].map((url) =>
    escapeIdentifier(new URL(url).pathname.slice(1)),
  );
  await dropDatabase(targetUrl);
  await queryDatabase(
    replaceDatabaseName(sourceUrl, 'postgres'),
    `create database ${target} template ${source}`,
  );
}

it('uploads a photo whose connection was cut at 60%, and never serves part of it', async () => {
  const content = Buffer.concat([smallestJpeg, randomBytes(300_000)]);
  let statusAfterCut: number | undefined;
  const phone = await connectPhone(server.url, member, (request) => {
    if (request.method !== 'PUT' || statusAfterCut) return fetch(request);
    return cutConnection(request).finally(async () => {
      statusAfterCut = (await fetchPhoto(photo.id)).status;
    });
  });
  const id = phone.adapters.ids.createId();
  const photo = await addPhoto(phone, id, { content });

  phone.repositories.forms.saveAndEnqueue({ ...createFormInput(), id, photos: [photo] });
  await phone.uploadQueue.flush();

  expect(statusAfterCut).toBe(404);
  expect(Buffer.from(await (await fetchPhoto(photo.id)).arrayBuffer()).equals(content)).toBe(true);
});

it('stores the rest of a batch that holds an item which the server cannot store', async () => {
  const phone = await connectPhone(server.url, member);
  const { forms, outbox } = phone.repositories;
  const inputs = [
    createFormInput(),
    createFormInput({ notes: 'x'.repeat(4001) }),
    createFormInput(),
  ];
  const ids = inputs.map((input) => forms.saveAndEnqueue(input).id);

  await phone.uploadQueue.flush();

  expect(ids.map((id) => forms.get(id)?.state)).toEqual(['uploaded', 'failed', 'uploaded']);
  expect(ids.map((id) => outbox.get(id)?.errorCode)).toEqual([null, 'invalid_payload', null]);
  expect(await countStoredRecords(ids)).toBe(2);
});

it("brings every type of record to a teammate's phone intact", async () => {
  const phone = await connectPhone(server.url, member);
  const form = await enqueueForm(phone, { values: { assessedAt: '2027-01-10T14:32:00+05:45' } });
  const track = enqueueTrack(phone);
  const fields = {
    kind: 'victim' as const,
    liveCounts: [2, 1],
    deadCounts: [],
    arrow: null,
    worksiteId: 'B-2',
  };
  const marking = phone.repositories.markings.saveAndEnqueue({ fields, formId: form.id });
  await syncFully(phone);
  const admin = await connectPhone(server.url, team.admin);
  admin.repositories.annotations.saveAndEnqueue({ targetRecordId: form.id, status: 'duplicate' });

  await syncFully(admin);
  await phone.teamSync.sync();

  expect(admin.repositories.forms.get(form.id)?.values).toEqual(form.values);
  expect(admin.repositories.tracks.get(track.id)).toMatchObject({
    name: track.name,
    pointCount: 3,
  });
  expect(admin.repositories.markings.get(marking.id)).toMatchObject({ fields, formId: form.id });
  expect(phone.repositories.annotations.mapEffective().get(form.id)?.status).toBe('duplicate');
});

it('keeps a sensitive answer on the phone of its author, and from every other phone', async () => {
  const phone = await connectPhone(server.url, member);
  const values = { isIdentityRequested: true, victimName: 'Ayşe Yılmaz' };
  const { id } = phone.repositories.forms.saveAndEnqueue({
    ...createFormInput(values),
    templateId: 'victim-extrication',
  });
  await syncFully(phone);

  const teammate = await connectPhone(server.url, await team.addMember('Tane Walker'));

  expect(phone.repositories.forms.get(id)?.values).toMatchObject(values);
  expect(teammate.repositories.forms.get(id)?.values).not.toHaveProperty('victimName');
});

it('loses nothing when the server is killed while it takes batches', async () => {
  let batchCount = 0;
  let kill: Promise<void> | undefined;
  const phone = await connectPhone(server.url, member, (request) => {
    const response = fetch(request);
    if (request.url.endsWith('/mutations') && ++batchCount === 2)
      kill = sleep(5).then(server.killProcess);
    return response;
  });
  const input = createFormInput({ notes: 'x'.repeat(3000) });
  const ids = Array.from({ length: 100 }, () => phone.repositories.forms.saveAndEnqueue(input).id);
  await phone.uploadQueue.flush();
  await kill;
  const uploadedIds = ids.filter((id) => phone.repositories.forms.get(id)?.state === 'uploaded');
  expect(await countStoredRecords(uploadedIds)).toBe(uploadedIds.length);

  await server.startProcess();
  await phone.teamSync.syncNow();

  expect(await countStoredRecords(ids)).toBe(ids.length);
});

it('resends what a restored server has lost, and what was queued while it was down', async () => {
  const backupUrl = `${server.databaseUrl}_backup`;
  const phone = await connectPhone(server.url, member);
  await server.killProcess();
  await copyDatabase(server.databaseUrl, backupUrl);
  await server.startProcess();
  const lostForm = await enqueueForm(phone, { photoCount: 1 });
  const lostMessage = enqueueMessage(phone, 'After the backup');
  await syncFully(phone);
  expect(phone.repositories.outbox.countUnsent()).toBe(0);

  await server.killProcess();
  const offlineForm = await enqueueForm(phone);
  await copyDatabase(backupUrl, server.databaseUrl);
  await dropDatabase(backupUrl);
  await server.runCommand('mark-restored');
  await server.startProcess();
  await syncFully(phone);

  expect(await countStoredRecords([lostForm.id, lostMessage.id, offlineForm.id])).toBe(3);
  expect((await fetchPhoto(lostForm.photos[0]?.id ?? '')).status).toBe(200);
}, 180_000);
