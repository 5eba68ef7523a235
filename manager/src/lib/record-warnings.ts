import type {
  AnnotationRecord,
  AnnotationStatus,
  FormItem,
  MarkingRecord,
  RecordFlag,
} from '@/api/generated/schema';
import { mapEffectiveAnnotations } from '@/lib/annotations';
import { findMarkingSite, isClosingMarking, isMarkingOutdated } from '@/lib/markings/marking-site';
import { formatAge, SECOND_MS } from '@/lib/time';
import markingText from '@/translations/en/markings.json';
import worksiteText from '@/translations/en/worksites.json';

import type { IncidentSnapshot, IncidentWorksite, WorksiteMembership } from './incident-snapshot';

/** The part that the list items of every record type share. */
export type RecordItem = Omit<FormItem, 'record'>;

export interface RecordWarning {
  title: string;
  detail: string;
}

export const annotationLabels: Record<AnnotationStatus, string> = {
  resolved: 'Resolved',
  duplicate: 'Duplicate',
  void: 'Void',
  active: 'Restored',
};

export function getEffectiveAnnotation(item: RecordItem): AnnotationRecord | undefined {
  return mapEffectiveAnnotations(item.annotations).get(item.id);
}

export function isAnnotated(item: RecordItem): boolean {
  return getEffectiveAnnotation(item) !== undefined;
}

function describeFlag(flag: RecordFlag, clockOffsetSeconds: number): RecordWarning {
  switch (flag) {
    case 'templateRuleBroken':
      return {
        title: 'Breaks a form rule',
        detail: 'The form was stored as it was sent. Check the marked answers with its author.',
      };
    case 'unknownTemplate':
      return {
        title: 'Unknown form version',
        detail:
          'The phone has a newer version of this form than the server. Only admins see the answers that are new to it.',
      };
    case 'unknownIcon':
      return {
        title: 'Unknown icon',
        detail: 'The phone has an icon that this server lacks, so it is drawn as a plain pin.',
      };
    case 'deviceClock': {
      const offset = formatAge(Math.abs(clockOffsetSeconds) * SECOND_MS, 'en');
      return {
        title: 'Phone clock was off',
        detail: `The phone’s clock was ${offset} ${clockOffsetSeconds > 0 ? 'ahead' : 'behind'} when it sent this, so the times in it may be wrong.`,
      };
    }
  }
}

export function listEntryWarnings({ worksite, entry }: WorksiteMembership): RecordWarning[] {
  const warnings: RecordWarning[] = [];
  if (entry.hasDuplicateVictimNumber) {
    warnings.push({
      title: 'Possible duplicate',
      detail:
        'Another form of this worksite has the same victim number. Both are counted until an admin marks one as a duplicate.',
    });
  }
  if (entry.kind === 'triage' && !entry.isExcluded && worksite.flags.includes('sharedId')) {
    warnings.push(worksiteText.flags.sharedId);
  }
  if (entry.isFarFromWorksite) {
    warnings.push({
      title: 'Far from its worksite',
      detail: 'Its position is more than 100 m from the worksite. Check the ID and the position.',
    });
  }
  return warnings;
}

/** Lists the server's flags of `item`, after those that follow from the forms of its worksite. */
export function listRecordWarnings(
  item: Pick<RecordItem, 'flags' | 'deviceClockOffsetSeconds'>,
  membership?: WorksiteMembership,
): RecordWarning[] {
  return [
    ...(membership ? listEntryWarnings(membership) : []),
    ...item.flags.map((flag) => describeFlag(flag, item.deviceClockOffsetSeconds ?? 0)),
  ];
}

export function listWorksiteWarnings({ flags }: IncidentWorksite): RecordWarning[] {
  return flags.map((flag) => worksiteText.flags[flag]);
}

/** Warns of a marking that says nobody is left to rescue while its worksite's forms say otherwise. */
export function listMarkingWarnings(
  marking: MarkingRecord,
  snapshot: IncidentSnapshot | undefined,
): RecordWarning[] {
  if (!snapshot || !isClosingMarking(marking)) return [];
  const form = snapshot.worksitesByFormId.get(marking.formId ?? '')?.entry.form ?? null;
  const site = findMarkingSite(snapshot.worksites, form, marking.worksiteId ?? '');
  const { outdatedTitle: title, outdatedMessage: detail } = markingText.details;
  return isMarkingOutdated(marking, site) ? [{ title, detail }] : [];
}
