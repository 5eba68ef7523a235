import { readCount } from './answers';
import { worksiteTemplateIds } from './entries';
import { normalizeWorksiteId, readNormalizedId } from './identifiers';
import type { WorksiteForm } from './types';

/** Pass drafts too, so that two drafts on one phone never get the same suggestion. */
type NumberedForm = Pick<WorksiteForm, 'templateId' | 'values'>;

export interface WorksiteNumberRange {
  first: number;
  last: number;
}

function suggestNextNumber(
  forms: readonly NumberedForm[],
  values: WorksiteForm['values'],
  templateId: string,
  numberKey: string,
): number {
  const normalizedId = readNormalizedId(values);
  let highestNumber = 0;
  for (const form of forms) {
    if (form.templateId !== templateId || readNormalizedId(form.values) !== normalizedId) continue;
    highestNumber = Math.max(highestNumber, readCount(form.values, numberKey) ?? 0);
  }
  return Math.floor(highestNumber) + 1;
}

/** The next G11 of the worksite that `values.worksiteId` and `values.sector` name. */
export function suggestNextReportNumber(
  forms: readonly NumberedForm[],
  values: WorksiteForm['values'],
): number {
  return suggestNextNumber(forms, values, worksiteTemplateIds.report, 'reportNumber');
}

/** The next V1 of the worksite that `values.worksiteId` and `values.sector` name. */
export function suggestNextVictimNumber(
  forms: readonly NumberedForm[],
  values: WorksiteForm['values'],
): number {
  return suggestNextNumber(forms, values, worksiteTemplateIds.extrication, 'victimNumber');
}

/**
 * Returns the ID after the highest one used in `range`, or null when there is no range or it is
 * used up. A gap is never filled, since its number may be painted on a building.
 */
export function suggestNextWorksiteId(
  forms: readonly NumberedForm[],
  teamIdLabel: string,
  range: WorksiteNumberRange | null,
): string | null {
  const teamId = teamIdLabel.trim();
  if (!range || !teamId) return null;

  const usedIds = new Set(forms.map((form) => readNormalizedId(form.values)));
  const formatId = (worksiteNumber: number) =>
    `${teamId}-${String(worksiteNumber).padStart(4, '0')}`;
  const usedNumbers = [...usedIds]
    .map((usedId) => Number(/-(\d{4})$/.exec(usedId)?.[1]))
    .filter((usedNumber) => usedNumber >= range.first && usedNumber <= range.last)
    .filter((usedNumber) => usedIds.has(normalizeWorksiteId(formatId(usedNumber))));

  const nextNumber = Math.max(range.first - 1, ...usedNumbers) + 1;
  return nextNumber <= range.last ? formatId(nextNumber) : null;
}
