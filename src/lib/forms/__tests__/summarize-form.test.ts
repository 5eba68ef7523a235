import { createFormContent } from '../../../../test/support/form-values';
import { summarizeForm } from '../summarize-form';

it('summarizes a triage', () => {
  expect(summarizeForm(createFormContent('structure-triage'), 'en')).toEqual({
    title: 'NZL01-0056',
    templateName: 'Structure Triage',
    detail: '2 live · 5 missing',
    category: 'A',
    time: '2027-01-10T14:30:00+03:00',
  });
});

it.each([
  { missingCount: undefined, deceasedCount: undefined, detail: 'Missing unknown' },
  { missingCount: 0, deceasedCount: undefined, detail: 'Deceased unknown' },
  { missingCount: 0, deceasedCount: 0, detail: 'No victims' },
  { missingCount: 0, deceasedCount: 3, detail: '3 deceased' },
])('tells unknown from 0: $detail', ({ detail, ...counts }) => {
  const form = createFormContent('structure-triage', { confirmedLiveCount: 0, ...counts });

  expect(summarizeForm(form, 'en').detail).toBe(detail);
});

it('names the victim by number, never by name', () => {
  const form = createFormContent('victim-extrication', { victimNumber: 2, victimName: 'Ayşe' });

  expect(summarizeForm(form, 'en')).toMatchObject({
    title: 'NZL01-0056 · Victim 2',
    detail: 'Live, stable',
  });
});

it('gives the level and counts of a report', () => {
  const form = createFormContent('worksite-report', { liveContactCount: 1 });

  expect(summarizeForm(form, 'en').detail).toBe('ASR 3 · 1 live');
});

it('counts the rows of a sector assessment', () => {
  const form = createFormContent('sector-assessment', { worksites: [{}, {}] });

  expect(summarizeForm(form, 'en')).toMatchObject({ title: 'Sector B', detail: '2 worksites' });
});

it('uses the requested language', () => {
  expect(summarizeForm(createFormContent('structure-triage'), 'fr')).toMatchObject({
    templateName: 'Triage de structure',
    detail: '2 vivants · 5 disparus',
  });
});

it('names a template that this build lacks', () => {
  const form = { templateId: 'demobilization-form', templateVersion: 1, values: {} };

  expect(summarizeForm(form, 'en').templateName).toBe('Demobilization form');
});
