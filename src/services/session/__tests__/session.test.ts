import { createFakeApi } from '../../../../dev/fake-api/fake-api';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  fakeAdmin,
  type FakeDeployment,
  fakePassword,
  syncFully,
} from '../../../../test/support/fake-deployment';
import { addPhoto, enqueueForm } from '../../../../test/support/record-inputs';
import { anyRequest, dropConnection } from '../../../../test/support/request-faults';
import { installSimulatedTime, settlePromises } from '../../../../test/support/simulated-time';

installSimulatedTime();

let deployment: FakeDeployment;
let phone: TestServices;

beforeEach(async () => {
  deployment = createFakeDeployment();
  phone = await deployment.addPhone();
});

const credentials = { email: 'member-1@example.org', password: fakePassword };

function getSession() {
  return phone.session.store.getState();
}

async function enqueueFormOffline(photoCount = 0) {
  const endOutage = deployment.intercept(anyRequest, dropConnection);
  const form = await enqueueForm(phone, { photoCount });
  await settlePromises();
  endOutage();
  return form;
}

describe('sign-in', () => {
  it('accepts an email with capitals and a trailing space', async () => {
    await phone.session.signOut();

    await phone.session.signIn({ ...credentials, email: 'Member-1@Example.org ' });

    expect(getSession().user?.email).toBe(credentials.email);
  });

  it('knows the membership by the time the user is set', async () => {
    const newPhone = await createTestServices({ session: 'signedOut', fetch: deployment.fetch });
    const states: unknown[] = [];
    newPhone.session.store.subscribe(
      ({ user, membership }) => user && states.push(membership?.state),
    );

    await newPhone.session.signIn(credentials);

    expect(states[0]).toBe('approved');
  });

  it('rejects a wrong password with its code', async () => {
    const attempt = phone.session.signIn({ ...credentials, password: 'wrong-password' });

    await expect(attempt).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  it('rejects with no_connection in airplane mode', async () => {
    phone.device.setState({ isAirplaneMode: true });

    await expect(phone.session.signIn(credentials)).rejects.toMatchObject({
      code: 'no_connection',
    });
  });

  it('is restored, with the team, by a restart without a connection', async () => {
    const sessionBefore = getSession();
    phone.device.setState({ isAirplaneMode: true });

    phone = await phone.restart();

    expect(getSession()).toEqual(sessionBefore);
  });
});

describe('sign-out', () => {
  it('works offline and deletes the tokens', async () => {
    phone.device.setState({ isAirplaneMode: true });

    await phone.session.signOut();

    expect(getSession().user).toBeNull();
    expect(phone.storage.secrets.size).toBe(0);
  });

  it('ends the session on the server', async () => {
    await phone.session.signOut();
    await settlePromises();

    expect(deployment.api.getState().sessions).toEqual([]);
  });

  it('keeps unsent records for the next sign-in', async () => {
    const { id } = await enqueueFormOffline();
    await phone.session.signOut();

    await phone.session.signIn(credentials);
    await settlePromises();

    expect(deployment.team.records.has(id)).toBe(true);
  });

  it('neither shows nor sends those records under another account', async () => {
    await enqueueFormOffline();
    await phone.session.signOut();

    await phone.session.signIn(fakeAdmin);
    await syncFully(phone);

    expect(phone.repositories.forms.list()).toEqual([]);
    expect(phone.repositories.transfers.listTransferable()).toEqual([]);
    expect(deployment.team.records.size).toBe(0);
  });

  it("keeps the device's settings and not the account's", async () => {
    phone.settings.update({ theme: 'dark', teamIdLabel: 'NZL01' });
    await phone.session.signOut();

    await phone.session.signIn(fakeAdmin);

    expect(phone.settings.store.getState()).toMatchObject({ theme: 'dark', teamIdLabel: '' });
  });
});

describe('before approval', () => {
  beforeEach(async () => {
    phone = await deployment.addPhone({ membership: 'pending' });
  });

  it('keeps records queued without trying to send them', async () => {
    const { id } = await enqueueForm(phone);

    await syncFully(phone);

    expect(phone.repositories.forms.get(id)?.state).toBe('queued');
    expect(deployment.batches).toEqual([]);
  });

  it('sends them to the team that approves, within one sync', async () => {
    const { id } = await enqueueForm(phone);
    deployment.setMembership(phone, 'approved');

    await phone.teamSync.sync();

    expect(deployment.team.records.has(id)).toBe(true);
  });

  it('rejects an unknown team code and keeps the earlier request', async () => {
    await expect(phone.session.joinTeam('ZZZZZZ')).rejects.toMatchObject({
      code: 'unknown_team_code',
    });
    expect(getSession().membership?.state).toBe('pending');
  });
});

describe('changing the server address', () => {
  it('signs out, so that no token reaches the new host', async () => {
    await phone.session.changeServerUrl('base.example.org');

    expect(getSession()).toMatchObject({ serverUrl: 'https://base.example.org', user: null });
  });

  it('goes on sending when it is the same server at a new address', async () => {
    const { id } = await enqueueFormOffline();
    await phone.session.changeServerUrl('https://10.0.0.2');

    await phone.session.signIn(credentials);
    await settlePromises();

    expect(deployment.team.records.has(id)).toBe(true);
  });

  it('sends unsent records to another server only when the user moves them', async () => {
    await enqueueFormOffline(1);
    await phone.session.changeServerUrl('base.example.org');
    const otherApi = createFakeApi();
    const otherTeam = otherApi.createTeam('Base', 'BASE2345', { ...fakeAdmin, ...credentials });
    deployment.intercept(anyRequest, (request) => otherApi.fetch(request));
    await phone.session.signIn(credentials);
    await syncFully(phone);
    const groups = phone.repositories.transfers.listTransferable();
    expect(groups).toMatchObject([{ serverUrl: 'https://sectormark.test', recordCount: 1 }]);
    expect(otherTeam.records.size).toBe(0);

    groups.forEach(phone.repositories.transfers.moveToCurrentTeam);
    await syncFully(phone);

    expect([otherTeam.records.size, otherTeam.photoFiles.size]).toEqual([1, 1]);
  });
});

describe('a server that was replaced without a backup', () => {
  beforeEach(async () => {
    await enqueueForm(phone);
    await syncFully(phone);
    const newApi = createFakeApi();
    newApi.createTeam('Base', 'BASE2345', { ...fakeAdmin, ...credentials });
    deployment.intercept(anyRequest, (request) => newApi.fetch(request));
    await enqueueForm(phone);
    await syncFully(phone);
  });

  it('makes the app ask for sign-in', () => {
    expect(getSession().needsSignIn).toBe(true);
  });

  it('leaves the new account the unsent record to move, and both to export', async () => {
    await phone.session.signIn(credentials);

    const { transfers, authoredRecords } = phone.repositories;
    expect(transfers.listTransferable()).toMatchObject([{ recordCount: 1 }]);
    expect(authoredRecords.listAll().forms).toHaveLength(2);
  });
});

describe('the account', () => {
  it('signs new records with a changed display name', async () => {
    await phone.session.updateProfile({ displayName: 'Aroha N.' });

    expect((await enqueueForm(phone)).authorName).toBe('Aroha N.');
  });

  it('signs in with a changed password', async () => {
    const newPassword = 'a-new-password';
    await phone.session.changePassword({ currentPassword: fakePassword, newPassword });
    await phone.session.signOut();

    await phone.session.signIn({ ...credentials, password: newPassword });

    expect(getSession().user).not.toBeNull();
  });

  it('shows that the admin role has been requested', async () => {
    await phone.session.requestAdminRole();

    expect(getSession().membership?.adminRequestedAt).toEqual(expect.any(String));
  });

  it("keeps an admin's member list for offline use", async () => {
    const admin = await deployment.addAdminPhone();
    admin.device.setState({ isAirplaneMode: true });

    const { session } = await admin.restart();

    expect(session.store.getState().members).toHaveLength(2);
  });

  it('is erased from the phone when it is deleted', async () => {
    await enqueueForm(phone, { photoCount: 1 });

    await phone.session.deleteAccount(fakePassword);

    const { database, files, secrets } = phone.storage;
    expect(database.exec('select 1 from forms union all select 1 from outbox')).toEqual([]);
    expect([getSession().user, files.size, secrets.size]).toEqual([null, 0, 0]);
  });

  it('leaves no photo of an unsaved record when it is deleted', async () => {
    await addPhoto(phone, 'unsaved-form');

    await phone.session.deleteAccount(fakePassword);

    expect(phone.storage.files.size).toBe(0);
  });

  it('loses nothing when the password for deleting it is wrong', async () => {
    await enqueueForm(phone);

    await expect(phone.session.deleteAccount('wrong')).rejects.toMatchObject({
      code: 'wrong_password',
    });
    expect(phone.repositories.forms.count()).toBe(1);
  });
});
