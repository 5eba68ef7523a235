import { randomUUID } from 'node:crypto';

import { gzipSync, strToU8 } from 'fflate';

import { createUniqueEmail, TEST_PASSWORD } from '../../dev/team-setup';
import { type Backend, startFakeBackend, startRealBackend } from '../support/api-backends';
import { smallestJpeg, waypointInput } from '../support/record-inputs';

const time = '2027-01-10T11:32:00.000Z';

function createWaypoint(content: object = {}, revision = 1, recordId: string = randomUUID()) {
  const payload = { ...waypointInput, photos: [], createdAt: time, updatedAt: time, ...content };
  return { recordType: 'waypoint', recordId, revision, operation: 'upsert', payload };
}

function createDelete(recordId: string) {
  return { recordType: 'waypoint', recordId, revision: 9, operation: 'delete' };
}

describe.each([
  ['the fake API', startFakeBackend],
  ['the real server', startRealBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend;
  let teamPath: string;
  let adminToken: string;
  let memberToken: string;

  /** A JSON body is sent compressed, as the phone sends its batches. */
  async function send(method: string, path: string, token?: string, body?: object) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json', 'content-encoding': 'gzip' }),
    };
    const content = isJson ? new Uint8Array(gzipSync(strToU8(JSON.stringify(body)))) : body;
    const init = { method, headers, body: content as BodyInit };
    const response = await backend.fetch(new Request(`${backend.url}/api/v1${path}`, init));
    const hasJson = response.headers.get('content-type') === 'application/json';
    const text = await response.text();
    return { status: response.status, body: hasJson && text ? JSON.parse(text) : text };
  }

  async function signUp(email = createUniqueEmail()) {
    const account = { email, password: TEST_PASSWORD, displayName: 'Tom Ashby' };
    return send('POST', '/auth/sign-up', undefined, account);
  }

  async function addApplicant(decision?: object) {
    const token: string = (await signUp()).body.accessToken;
    const { body } = await send('POST', '/memberships', token, { teamCode: backend.teamCode });
    if (decision) await send('PATCH', `${teamPath}/memberships/${body.id}`, adminToken, decision);
    return token;
  }

  /** Returns `accepted` or the error code of each mutation. */
  async function mutate(mutations: object[], token = memberToken): Promise<string[]> {
    const { body } = await send('POST', `${teamPath}/mutations`, token, { mutations });
    return body.results.map(
      (result: { status: string; error?: { code: string } }) => result.error?.code ?? result.status,
    );
  }

  async function readChange(recordId: string) {
    const { body } = await send('GET', `${teamPath}/changes?cursor=0`, adminToken);
    return body.changes.find((change: { recordId: string }) => change.recordId === recordId);
  }

  async function addPhotoOwner() {
    const photoId = randomUUID();
    const owner = createWaypoint({ photos: [{ id: photoId, width: 1, height: 1, takenAt: time }] });
    await mutate([owner]);
    return { photoId, ownerId: owner.recordId };
  }

  function putPhoto(photoId: string, token = memberToken, content: BlobPart = smallestJpeg) {
    const form = new FormData();
    form.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
    return send('PUT', `${teamPath}/photos/${photoId}`, token, form);
  }

  function refresh(refreshToken: string) {
    return send('POST', '/auth/refresh', undefined, { refreshToken });
  }

  function describeError(status: number, code: string) {
    return { status, body: { code, detail: expect.any(String) } };
  }

  beforeAll(async () => {
    backend = await startBackend();
    teamPath = `/teams/${backend.teamId}`;
    const credentials = { email: backend.adminEmail, password: TEST_PASSWORD };
    adminToken = (await send('POST', '/auth/sign-in', undefined, credentials)).body.accessToken;
    memberToken = await addApplicant({ state: 'approved' });
  });

  afterAll(() => backend.stop());

  it('answers the probe without an account', async () => {
    expect(await send('GET', '/ready')).toEqual({ status: 200, body: { service: 'sectormark' } });
  });

  it('refuses a second account for one email', async () => {
    expect(await signUp(backend.adminEmail)).toEqual(describeError(409, 'email_taken'));
  });

  it('refuses a wrong password', async () => {
    const credentials = { email: backend.adminEmail, password: 'not-the-password' };

    const response = await send('POST', '/auth/sign-in', undefined, credentials);

    expect(response).toEqual(describeError(401, 'invalid_credentials'));
  });

  it('answers an unknown token with 401', async () => {
    const response = await send('GET', `${teamPath}/changes`, 'expired');

    expect(response).toEqual(describeError(401, 'not_authenticated'));
  });

  it('accepts a refresh token until its successor has been used', async () => {
    const first = (await signUp()).body.refreshToken;
    await refresh(first);
    const second = (await refresh(first)).body.refreshToken;

    expect((await refresh(second)).status).toBe(200);
    expect(await refresh(first)).toEqual(describeError(401, 'invalid_refresh_token'));
  });

  it('revokes the session on sign-out', async () => {
    const { refreshToken } = (await signUp()).body;

    await send('POST', '/auth/sign-out', undefined, { refreshToken });

    expect((await refresh(refreshToken)).status).toBe(401);
  });

  it('has no membership for a new account', async () => {
    const response = await send('GET', '/memberships/current', (await signUp()).body.accessToken);

    expect(response).toEqual(describeError(404, 'membership_not_found'));
  });

  it('answers an unknown team code with 404', async () => {
    const response = await send('POST', '/memberships', memberToken, { teamCode: 'ZZZZZZ' });

    expect(response).toEqual(describeError(404, 'unknown_team_code'));
  });

  it('reports a decline with its reason', async () => {
    const token = await addApplicant({ state: 'declined', declineReason: 'Wrong team' });

    expect((await send('GET', '/memberships/current', token)).body).toMatchObject({
      state: 'declined',
      role: 'member',
      declineReason: 'Wrong team',
      team: { id: backend.teamId, currentIncident: { name: expect.any(String) } },
    });
  });

  it('answers a pending member with 403', async () => {
    const body = { mutations: [createWaypoint()] };

    const response = await send('POST', `${teamPath}/mutations`, await addApplicant(), body);

    expect(response).toEqual(describeError(403, 'not_approved_member'));
  });

  it('accepts a replay and an older revision without changing the record', async () => {
    const edit = createWaypoint({ name: 'Edited' }, 2);
    await mutate([edit]);

    expect(await mutate([edit])).toEqual(['accepted']);
    expect(await mutate([createWaypoint({}, 1, edit.recordId)])).toEqual(['accepted']);
    expect(await readChange(edit.recordId)).toMatchObject({ payload: { name: 'Edited' } });
  });

  it('rejects the same revision with other content', async () => {
    const waypoint = createWaypoint();
    await mutate([waypoint]);

    const results = await mutate([createWaypoint({ name: 'Other' }, 1, waypoint.recordId)]);

    expect(results).toEqual(['revision_conflict']);
  });

  it('rejects an invalid mutation and accepts the rest of its batch', async () => {
    const results = await mutate([createWaypoint(), createWaypoint({ lat: 91 }), createWaypoint()]);

    expect(results).toEqual(['accepted', 'invalid_payload', 'accepted']);
  });

  it("lets an admin delete a member's record but not edit it", async () => {
    const waypoint = createWaypoint();
    await mutate([waypoint]);

    expect(await mutate([{ ...waypoint, revision: 2 }], adminToken)).toEqual(['not_record_author']);
    expect(await mutate([createDelete(waypoint.recordId)], adminToken)).toEqual(['accepted']);
  });

  it('leaves a tombstone even for an unknown id', async () => {
    const waypoint = createWaypoint();

    await mutate([createDelete(waypoint.recordId)]);

    expect(await mutate([waypoint])).toEqual(['record_deleted']);
    expect(await readChange(waypoint.recordId)).toMatchObject({ isDeleted: true, payload: null });
  });

  it('shows a photo as pending until its file has arrived', async () => {
    const { photoId, ownerId } = await addPhotoOwner();
    expect((await readChange(ownerId)).payload.photos).toMatchObject([{ remotePath: null }]);

    const { remotePath } = (await putPhoto(photoId)).body;

    expect((await readChange(ownerId)).payload.photos).toMatchObject([{ remotePath }]);
    expect((await send('GET', `${teamPath}/photos/${photoId}`, adminToken)).status).toBe(200);
  });

  it('accepts the same photo twice', async () => {
    const { photoId } = await addPhotoOwner();

    expect(await putPhoto(photoId)).toEqual(await putPhoto(photoId));
  });

  it('refuses a photo that no record lists', async () => {
    expect(await putPhoto(randomUUID())).toEqual(describeError(404, 'photo_not_found'));
  });

  it("refuses a photo from anyone but its owner's author", async () => {
    const { photoId } = await addPhotoOwner();

    expect(await putPhoto(photoId, adminToken)).toEqual(describeError(403, 'not_record_author'));
  });

  it('refuses a file that is not a JPEG', async () => {
    const { photoId } = await addPhotoOwner();

    const response = await putPhoto(photoId, memberToken, '<html></html>');

    expect(response).toEqual(describeError(415, 'invalid_photo'));
  });

  it('pages the feed from a cursor', async () => {
    const readPage = async (query: string) =>
      (await send('GET', `${teamPath}/changes?${query}`, memberToken)).body;
    const { nextCursor, databaseEpoch } = await readPage('cursor=0');
    const waypoints = [createWaypoint(), createWaypoint()];
    await mutate(waypoints);

    const firstPage = await readPage(`cursor=${nextCursor}&limit=1`);
    const secondPage = await readPage(`cursor=${firstPage.nextCursor}&limit=1`);

    expect([firstPage, secondPage]).toMatchObject([
      { changes: [{ recordId: waypoints[0]?.recordId }], hasMore: true, databaseEpoch },
      { changes: [{ payload: { authorName: 'Tom Ashby' } }], hasMore: false },
    ]);
  });

  it('pages messages in both directions by their arrival', async () => {
    const readPage = async (query: string) =>
      (await send('GET', `${teamPath}/messages?${query}`, memberToken)).body;
    await mutate(
      ['1', '2', '3'].map((text) => ({
        ...createWaypoint(),
        recordType: 'message',
        payload: { text, sentAt: time },
      })),
    );

    const newest = await readPage('limit=2');
    const boundary = encodeURIComponent(newest.messages[0].receivedAt);

    expect([
      newest,
      await readPage(`receivedAfter=${boundary}`),
      await readPage(`receivedBefore=${boundary}`),
    ]).toMatchObject([
      { messages: [{ text: '2' }, { text: '3' }], hasMore: true },
      { messages: [{ text: '3' }], hasMore: false },
      { messages: [{ text: '1' }], hasMore: false },
    ]);
  });
});
