import type { ChangePage, MessagePage, PhotoRecord } from '@/api/generated/schema';

import { getRepository, type ModelRecord, readLabel, type World } from './model';

function isExpectedOnServer({ queued, deletedBy }: ModelRecord): boolean {
  return queued !== null && deletedBy === null;
}

function sortById<Row extends { id: string }>(rows: Row[]): Row[] {
  return rows.sort((first, second) => first.id.localeCompare(second.id));
}

/** Holds after every action. */
export function expectNothingUnsentIsLost({ records, link }: World): void {
  for (const record of records.filter(({ deletedBy }) => deletedBy !== 'author')) {
    const { id, saved, phone } = record;
    const row = getRepository(record, phone).get(id);
    // Only an admin's delete, or the removal of a member's chat, takes a sent record from its phone.
    const mayBeGone = record.deletedBy === 'admin' || record.type === 'message';
    const isSent = saved === record.queued && link.isAccepted(id, record.revision);
    if (!row && mayBeGone && isSent) continue;

    expect(row && readLabel(row)).toBe(saved.label);
    const { adapters, repositories } = phone.services;
    const paths = saved.photos.map((photo) => repositories.photos.get(photo.id)?.localPath ?? '');
    expect(paths.filter((path) => !adapters.files.exists(path))).toEqual([]);
  }
}

/** Holds after every action: no action revokes or expires the refresh token of a signed-in phone. */
export function expectNoSignInPrompt({ phones }: World): void {
  const promptedPhones = phones.filter(
    ({ services }) => services.session.store.getState().needsSignIn,
  );
  expect(promptedPhones.map(({ member }) => member.displayName)).toEqual([]);
}

async function readServerRecords({ team }: World) {
  const { sendRequest } = team.admin;
  const feed = await sendRequest<ChangePage>('GET', `/teams/${team.id}/changes?cursor=0&limit=500`);
  const chat = await sendRequest<MessagePage>('GET', `/teams/${team.id}/messages?limit=100`);
  const records = [
    ...feed.changes.flatMap(({ recordId: id, revision, payload }) =>
      payload ? { id, revision, ...payload } : [],
    ),
    ...chat.messages,
  ];
  return { records, messageIds: chat.messages.map(({ id }) => id) };
}

async function expectSameFile(
  world: World,
  record: ModelRecord,
  photoId: string,
  serverUrl: string,
) {
  const { adapters, repositories } = record.phone.services;
  const response = await fetch(`${serverUrl}/api/v1/teams/${world.team.id}/photos/${photoId}`, {
    headers: { authorization: `Bearer ${world.team.admin.accessToken}` },
  });
  const localBytes = await adapters.files.readBytes(
    repositories.photos.get(photoId)?.localPath ?? '',
  );
  expect(Buffer.from(await response.arrayBuffer()).equals(localBytes)).toBe(true);
}

/** Holds once the faults have stopped and every phone has synced. */
export async function expectConvergence(world: World, serverUrl: string): Promise<void> {
  const expectedRecords = world.records.filter(isExpectedOnServer);
  const server = await readServerRecords(world);

  const serverSummaries = server.records.map((record) => ({
    id: record.id,
    revision: record.revision,
    label: readLabel(record),
    photoIds: ('photos' in record ? record.photos : ([] as PhotoRecord[])).map(({ id }) => id),
  }));
  const expectedSummaries = expectedRecords.map(({ id, revision, queued }) => ({
    id,
    revision,
    label: queued?.label,
    photoIds: queued?.photos.map((photo) => photo.id),
  }));
  expect(sortById(serverSummaries)).toEqual(sortById(expectedSummaries));

  for (const record of expectedRecords) {
    for (const { id } of record.queued?.photos ?? [])
      await expectSameFile(world, record, id, serverUrl);
  }

  for (const phone of world.phones) {
    const { outbox, messages } = phone.services.repositories;
    expect(outbox.listPending()).toEqual([]);
    expect(
      messages
        .list()
        .map(({ id }) => id)
        .reverse(),
    ).toEqual(server.messageIds);
    for (const record of world.records.filter((other) => other.phone !== phone)) {
      const row = getRepository(record, phone).get(record.id);
      expect(row && readLabel(row)).toBe(isExpectedOnServer(record) ? record.queued?.label : null);
    }
  }
}
