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
import { enqueueForm, enqueueMessage } from '../../../../test/support/record-inputs';
import { answerWithError, anyRequest } from '../../../../test/support/request-faults';
import { installSimulatedTime } from '../../../../test/support/simulated-time';

installSimulatedTime();

let deployment: FakeDeployment;
let phone: TestServices;
let teammate: TestServices;

beforeEach(async () => {
  deployment = createFakeDeployment();
  phone = await deployment.addPhone();
  teammate = await deployment.addPhone({ displayName: 'Tane Walker' });
});

async function syncBoth() {
  await syncFully(teammate);
  await syncFully(phone);
}

async function addSecondPhone() {
  const secondPhone = await createTestServices({ session: 'signedOut', fetch: deployment.fetch });
  await secondPhone.session.signIn({ email: 'member-1@example.org', password: fakePassword });
  await syncFully(secondPhone);
  return secondPhone;
}

describe('removal from the team', () => {
  beforeEach(async () => {
    await enqueueForm(teammate);
    enqueueMessage(teammate, 'Hello');
    await enqueueForm(phone, { photoCount: 1 });
    await syncBoth();
  });

  it('deletes the records of teammates and the chat, and keeps own records', async () => {
    deployment.setMembership(phone, 'removed');
    await phone.teamSync.sync();

    const readRows = (table: string) =>
      phone.storage.database.exec(`select is_local from ${table}`);
    expect(readRows('forms')[0]?.values).toEqual([[1]]);
    expect(readRows('messages')).toEqual([]);
    expect(phone.storage.files.size).toBe(1);
  });

  it('keeps own records that were made on another phone', async () => {
    const secondPhone = await addSecondPhone();
    deployment.setMembership(phone, 'removed');

    await secondPhone.teamSync.sync();

    expect(secondPhone.repositories.authoredRecords.listAll().forms).toHaveLength(1);
  });

  it('is not concluded from a status code', async () => {
    deployment.intercept(anyRequest, answerWithError(403, 'not_approved_member'));

    await phone.teamSync.sync();

    expect(phone.repositories.forms.count()).toBe(2);
  });

  it('stores nothing from a response that was in flight', async () => {
    const { id } = await enqueueForm(teammate);
    await syncFully(teammate);
    deployment.intercept(/changes/, async (request, next) => {
      const response = await next(request);
      deployment.setMembership(phone, 'removed');
      await phone.session.refreshMembership();
      return response;
    });

    await phone.teamSync.sync();

    expect(phone.repositories.forms.get(id)).toBeNull();
  });

  it('reads everything again after a new approval', async () => {
    deployment.setMembership(phone, 'removed');
    await phone.teamSync.sync();

    deployment.setMembership(phone, 'approved');
    await phone.teamSync.sync();

    expect([phone.repositories.forms.count(), phone.repositories.messages.count()]).toEqual([2, 1]);
  });
});

describe("entering another team's code", () => {
  let teammateFormId: string;

  beforeEach(async () => {
    teammateFormId = (await enqueueForm(teammate)).id;
    enqueueMessage(teammate, 'Hello');
    await enqueueForm(phone, { photoCount: 1 });
    await syncBoth();
    deployment.api.createTeam('AUS01', 'ZZ99ZZ99', { ...fakeAdmin, email: 'other@example.org' });
    await phone.session.joinTeam('ZZ99ZZ99');
  });

  it("deletes the former teammates' records and the chat", () => {
    expect(phone.repositories.forms.get(teammateFormId)).toBeNull();
    expect(phone.storage.database.exec('select 1 from messages')).toEqual([]);
  });

  it('keeps own records and their photos', () => {
    expect(phone.repositories.authoredRecords.listAll().forms).toHaveLength(1);
    expect(phone.storage.files.size).toBe(1);
  });

  it('reads everything again after a return to the former team', async () => {
    await phone.session.joinTeam(deployment.team.code);
    await syncFully(phone);

    expect([phone.repositories.forms.count(), phone.repositories.messages.count()]).toEqual([2, 1]);
  });
});
