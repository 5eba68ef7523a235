import { buildWorksites } from '@/lib/worksites/build-worksites';

import { createTestServices, testUser } from '../../../../test/support/create-test-services';
import { createFormContent, requireTemplate } from '../../../../test/support/form-values';
import { startForm } from '../start-form';

const triage = requireTemplate('structure-triage');

it("fills the author's name, title and Team ID", async () => {
  const services = await createTestServices();
  services.settings.update({ teamIdLabel: 'NZL01', title: 'Squad leader' });

  expect(startForm(services, triage).values).toMatchObject({
    authorName: testUser.displayName,
    authorTitle: 'Squad leader',
    teamIdLabel: 'NZL01',
  });
});

it('suggests no worksite ID without a number range', async () => {
  const services = await createTestServices();
  services.settings.update({ teamIdLabel: 'NZL01' });

  expect(startForm(services, triage).values).not.toHaveProperty('worksiteId');
});

it('suggests the worksite ID after that of an unfinished draft', async () => {
  const services = await createTestServices();
  services.settings.update({ teamIdLabel: 'NZL01', worksiteNumberRange: { first: 51, last: 99 } });
  services.repositories.forms.saveWorkingCopy(startForm(services, triage));

  expect(startForm(services, triage).values.worksiteId).toBe('NZL01-0052');
});

describe('from a worksite', () => {
  async function startAtWorksite(templateId: 'worksite-report' | 'victim-extrication') {
    const services = await createTestServices();
    const { forms } = services.repositories;
    forms.save({ ...createFormContent('structure-triage', { sector: 'B' }), state: 'complete' });
    forms.save({ ...createFormContent('victim-extrication'), state: 'complete' });
    const [worksite] = buildWorksites(forms.list());
    return startForm(services, requireTemplate(templateId), worksite).values;
  }

  it('fills the ID, sector and position', async () => {
    expect(await startAtWorksite('worksite-report')).toMatchObject({
      worksiteId: 'NZL01-0056',
      sector: 'B',
      position: { lat: 36.2025, lon: 36.1606 },
    });
  });

  it('copies no count', async () => {
    expect(await startAtWorksite('worksite-report')).not.toHaveProperty('missingCount');
  });

  it('suggests the next victim number', async () => {
    expect((await startAtWorksite('victim-extrication')).victimNumber).toBe(2);
  });
});
