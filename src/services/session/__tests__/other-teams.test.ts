import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  fakeAdmin,
  type FakeDeployment,
  syncFully,
} from '../../../../test/support/fake-deployment';
import { createFormInput, enqueueForm, enqueueTrack } from '../../../../test/support/record-inputs';
import { installSimulatedTime } from '../../../../test/support/simulated-time';

installSimulatedTime();

let deployment: FakeDeployment;
let phone: TestServices;

beforeEach(async () => {
  deployment = createFakeDeployment();
  phone = await deployment.addPhone();
});

describe('records made for another team', () => {
  async function switchTeam() {
    const otherTeam = deployment.api.createTeam('AUS01', 'ZZ99ZZ99', {
      ...fakeAdmin,
      email: 'other-admin@example.org',
    });
    await phone.session.joinTeam(otherTeam.code);
    deployment.setMembership(phone, 'approved');
    await syncFully(phone);
    return otherTeam;
  }

  beforeEach(() => deployment.setMembership(phone, 'removed'));

  it('are listed with that team and not sent to the new one', async () => {
    await enqueueForm(phone);

    const otherTeam = await switchTeam();

    expect(otherTeam.records.size).toBe(0);
    expect(phone.repositories.transfers.listTransferable()).toMatchObject([
      { teamName: 'NZL01 Heavy USAR', serverUrl: null, recordCount: 1 },
    ]);
  });

  it('go to the new team, with photos, points and markings, when the user moves them', async () => {
    const { markings, forms, transfers } = phone.repositories;
    const form = await enqueueForm(phone, { photoCount: 1 });
    const fields = { kind: 'victim' as const, liveCounts: [1], deadCounts: [] };
    markings.saveAndEnqueue({ fields, formId: form.id });
    enqueueTrack(phone, 2);
    const otherTeam = await switchTeam();

    transfers.listTransferable().forEach(transfers.moveToCurrentTeam);
    await syncFully(phone);

    expect([...otherTeam.records.values()]).toMatchObject([
      { recordType: 'form' },
      { payload: { formId: forms.list()[0]?.id } },
      { payload: { points: [{ seq: 0 }, { seq: 1 }] } },
    ]);
    expect(otherTeam.photoFiles.size).toBe(1);
  });

  it('stay drafts when they are moved', async () => {
    const { forms, transfers } = phone.repositories;
    forms.save({ ...createFormInput(), state: 'draft' });
    const otherTeam = await switchTeam();

    transfers.listTransferable().forEach(transfers.moveToCurrentTeam);

    expect(forms.list()).toMatchObject([{ state: 'draft', teamId: otherTeam.id }]);
  });
});
