import { createFormContent, requireTemplate } from '../../../../test/support/form-values';
import {
  createInitialValues,
  createRowFromTriage,
  toDraftValues,
  toEditorValues,
} from '../draft-values';

const triage = requireTemplate('structure-triage');

describe('createInitialValues', () => {
  const now = new Date('2027-01-10T11:30:00Z');

  it('starts with the time and the source, and with no count', () => {
    const { assessedAt, ...otherValues } = createInitialValues(triage, {}, now);

    expect(new Date(String(assessedAt))).toEqual(now);
    expect(otherValues).toEqual({ source: 'observed' });
  });

  it('takes only the known answers that the template asks for', () => {
    const knownAnswers = { sector: 'B', worksiteId: 'B-1', authorTitle: '' };

    const values = createInitialValues(requireTemplate('sector-assessment'), knownAnswers, now);

    expect(Object.keys(values)).toEqual(['sector', 'assessedAt', 'source']);
  });
});

describe('toDraftValues', () => {
  it('restores what toEditorValues received', () => {
    const template = requireTemplate('sector-assessment');
    const values = { fullyCollapsedCount: 0, worksites: [{ worksiteId: 'B-1' }, {}] };

    expect(toDraftValues(template, toEditorValues(template, values))).toStrictEqual(values);
  });

  it('keeps the answer of a hidden field', () => {
    const values = { confirmedLiveCount: 0, isRescueUnder12Hours: true };

    expect(toDraftValues(triage, values)).toEqual(values);
  });
});

describe('createRowFromTriage', () => {
  it('copies the ID, position and category', () => {
    const { values } = createFormContent('structure-triage');

    expect(createRowFromTriage(values)).toMatchObject({
      worksiteId: values.worksiteId,
      position: values.position,
      triageCategory: 'A',
    });
  });

  it.each([
    [{ confirmedLiveCount: 1, missingCount: 0 }, 'confirmedAlive'],
    [{ confirmedLiveCount: 0, missingCount: 2 }, 'missing'],
    [{ confirmedLiveCount: 0 }, 'unknown'],
    [{ confirmedLiveCount: 0, missingCount: 0 }, undefined],
  ])('reads possible victims of %j as %s', (values, possibleVictims) => {
    expect(createRowFromTriage(values).possibleVictims).toBe(possibleVictims);
  });
});
