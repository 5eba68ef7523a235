import { readPosition } from './answers';
import { KEY_SEPARATOR } from './build-worksites';
import {
  estimateDistanceM,
  FAR_FORM_DISTANCE_M,
  findNearest,
  SAME_WORKSITE_DISTANCE_M,
} from './distance';
import { worksiteTemplateIds } from './entries';
import { readNormalizedId } from './identifiers';
import type { Worksite, WorksiteForm } from './types';

export interface PositionWarning {
  /** `sharedId`: this triage makes a second worksite with the ID. `farForm`: over 100 m away. */
  code: 'sharedId' | 'farForm';
  worksite: Worksite;
  distanceM: number;
}

export function findWorksiteOfForm<Site extends Worksite>(
  worksites: readonly Site[],
  formId: string,
): Site | undefined {
  return worksites.find(({ entries }) => entries.some(({ form }) => form.id === formId));
}

/** Also resolves the key of a second worksite with one ID after a correction has merged it. */
export function findWorksiteByKey<Site extends Worksite>(
  worksites: readonly Site[],
  key: string,
): Site | undefined {
  const [, formId] = key.split(KEY_SEPARATOR);
  return (
    worksites.find((worksite) => worksite.key === key) ??
    (formId ? findWorksiteOfForm(worksites, formId) : undefined)
  );
}

/** Returns the nearest worksite with the ID in `values`, which may be those of a draft. */
export function findWorksiteForValues<Site extends Worksite>(
  worksites: readonly Site[],
  values: WorksiteForm['values'],
): Site | undefined {
  const normalizedId = readNormalizedId(values);
  if (!normalizedId) return undefined;
  const candidates = worksites.filter((worksite) => worksite.normalizedId === normalizedId);
  return findNearest(candidates, readPosition(values));
}

/** Compares the position of a form that is being edited with the worksite that its ID names. */
export function checkFormPosition(
  worksites: readonly Worksite[],
  { id, templateId, values }: Pick<WorksiteForm, 'id' | 'templateId' | 'values'>,
): PositionWarning | null {
  const otherWorksites = worksites.filter(({ entries }) =>
    entries.some(({ form }) => form.id !== id),
  );
  const worksite = findWorksiteForValues(otherWorksites, values);
  const position = readPosition(values);
  if (!worksite?.position || !position) return null;

  const distanceM = estimateDistanceM(worksite.position, position);
  const otherTriageExists = worksite.entries.some(
    (entry) => entry.kind === 'triage' && !entry.isExcluded && entry.form.id !== id,
  );
  if (templateId === worksiteTemplateIds.triage && otherTriageExists) {
    return distanceM > SAME_WORKSITE_DISTANCE_M ? { code: 'sharedId', worksite, distanceM } : null;
  }
  return distanceM > FAR_FORM_DISTANCE_M ? { code: 'farForm', worksite, distanceM } : null;
}
