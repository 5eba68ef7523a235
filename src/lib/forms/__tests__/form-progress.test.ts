import { createFormContent, requireTemplate } from '../../../../test/support/form-values';
import { assessProgress } from '../form-progress';

const triage = requireTemplate('structure-triage');

it('shows no missing answer before the first attempt to complete', () => {
  expect(assessProgress(triage, {}, false).shownErrors.size).toBe(0);
});

it('shows a wrong answer at once', () => {
  const { shownErrors } = assessProgress(triage, { missingCount: '1,2,3' }, false);

  expect([...shownErrors]).toEqual([['missingCount', 'invalidType']]);
});

it('counts the errors of each section', () => {
  const { sections } = assessProgress(triage, {}, true);

  expect([...sections.values()].map(({ errorCount }) => errorCount)).toEqual([2, 1, 0, 0, 2]);
});

it('checks only the sections that have answers and no error', () => {
  const { values } = createFormContent('structure-triage', { position: undefined });

  const checkedKeys = [...assessProgress(triage, values, false).sections]
    .filter(([, { isChecked }]) => isChecked)
    .map(([key]) => key);

  expect(checkedKeys).toEqual(['victims', 'team']);
});

it('counts the errors of all rows on their section', () => {
  const template = requireTemplate('sector-assessment');

  const { sections } = assessProgress(template, { worksites: [{}, {}] }, true);

  expect(sections.get('worksites')?.errorCount).toBe(2);
});

it('lists the fields whose condition is not met', () => {
  const { hiddenPaths } = assessProgress(triage, { buildingUse: 'other' }, false);

  expect([...hiddenPaths]).toEqual(['isRescueUnder12Hours', 'constructionMaterialOther']);
});
