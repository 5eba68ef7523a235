import { getTemplate } from '@/lib/forms/template-registry';
import { validateFormValues } from '@/lib/forms/validate-form-values';
import { isKnownIcon } from '@/lib/icons/icon-ids';

import { createSampleRecords } from '../sample-records';

describe('createSampleRecords', () => {
  it('repeats for the same seed and time', () => {
    const options = { seed: 7, nowMs: Date.UTC(2027, 0, 10) };

    expect(createSampleRecords(options)).toEqual(createSampleRecords(options));
  });

  it('generates only forms that satisfy their templates', () => {
    const errors = createSampleRecords({ minFormCount: 300 }).forms.flatMap(({ payload }) => {
      const template = getTemplate(payload.templateId, payload.templateVersion);
      if (!template) throw new Error(`No template has templateId ${payload.templateId}`);
      return validateFormValues(template, payload.values);
    });

    expect(errors).toEqual([]);
  });

  it('uses only icons of the catalog', () => {
    const iconIds = createSampleRecords().waypoints.map(({ payload }) => payload.iconId);

    expect(iconIds.filter((iconId) => !isKnownIcon(iconId))).toEqual([]);
  });
});
