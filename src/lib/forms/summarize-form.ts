import type { TFunction } from 'i18next';

import { joinDetails } from '@/lib/text';
import { readCategory, readCount, readText } from '@/lib/worksites/answers';
import type { TriageCategory } from '@/lib/worksites/types';
import type { Language } from '@/translations/languages';

import { isInstant, readRows } from './answer-checks';
import { humanizeKey } from './format-answer';
import type { FormContent, FormValues } from './template';
import { getClosestTemplate, templateIds } from './template-registry';
import { getFormsTranslator } from './translate';

export interface FormSummary {
  /** `NZL01-0056`, `NZL01-0051 · Victim 2` or `Sector B`. */
  title: string;
  templateName: string;
  /** `2 live · 5 missing`; empty while the form has no such answer. Never a sensitive answer. */
  detail: string;
  category: TriageCategory | null;
  /** The form's own time, with its UTC offset. */
  time: string | null;
}

type Translate = TFunction<'forms'>;
type DetailPart = string | false;

const asrLevelPattern = /^asr(\d)$/;

function describeTriage(values: FormValues, t: Translate): DetailPart[] {
  const live = readCount(values, 'confirmedLiveCount');
  const missing = readCount(values, 'missingCount');
  const deceased = readCount(values, 'deceasedCount');
  if (live === 0 && missing === 0 && !deceased) {
    return [t(deceased === 0 ? 'summary.noVictims' : 'summary.deceasedUnknown')];
  }
  return [
    !!live && t('summary.live', { count: live }),
    !!missing && t('summary.missing', { count: missing }),
    live !== null && missing === null && t('summary.missingUnknown'),
    !!deceased && t('summary.deceased', { count: deceased }),
  ];
}

function describeReport(values: FormValues, t: Translate): DetailPart[] {
  const level = asrLevelPattern.exec(readText(values, 'asrLevel') ?? '')?.[1];
  const live = readCount(values, 'liveContactCount');
  const missing = readCount(values, 'missingCount');
  return [
    values.isAssignmentComplete === true
      ? t('summary.assignmentComplete')
      : !!level && t('summary.asrLevel', { level }),
    !!live && t('summary.live', { count: live }),
    !!missing && t('summary.missing', { count: missing }),
  ];
}

function describeExtrication({ condition, injuries }: FormValues, t: Translate): DetailPart[] {
  if (condition !== 'live') return [condition === 'deceased' && t('summary.victim.deceased')];
  const isKnownInjury = injuries === 'none' || injuries === 'stable' || injuries === 'critical';
  return [t(`summary.victim.${isKnownInjury ? injuries : 'live'}`)];
}

function describeSector(values: FormValues, t: Translate): DetailPart[] {
  const rowCount = readRows(values.worksites).length;
  return [rowCount > 0 && t('summary.worksites', { count: rowCount })];
}

const describersByTemplateId = new Map<string, typeof describeTriage>([
  [templateIds.triage, describeTriage],
  [templateIds.report, describeReport],
  [templateIds.extrication, describeExtrication],
  [templateIds.sectorAssessment, describeSector],
]);

function createTitle({ templateId, values }: FormContent, t: Translate): string {
  if (templateId === templateIds.sectorAssessment) {
    const sector = readText(values, 'sector');
    return sector ? t('summary.sector', { sector }) : t('summary.noSector');
  }
  const worksiteId = readText(values, 'worksiteId') ?? t('summary.noWorksiteId');
  const victimNumber = readCount(values, 'victimNumber');
  return victimNumber === null
    ? worksiteId
    : joinDetails(worksiteId, t('summary.victimNumber', { victimNumber }));
}

/** Returns the words that stand for a form in a list. It accepts any template and any values. */
export function summarizeForm(form: FormContent, language: Language): FormSummary {
  const { templateId, templateVersion, values } = form;
  const t = getFormsTranslator(language);
  const detailParts = describersByTemplateId.get(templateId)?.(values, t) ?? [];
  return {
    title: createTitle(form, t),
    templateName:
      getClosestTemplate(templateId, templateVersion)?.name[language] ?? humanizeKey(templateId),
    detail: joinDetails(...detailParts),
    category: readCategory(values),
    time: [values.assessedAt, values.reportedAt, values.extricatedAt].find(isInstant) ?? null,
  };
}
