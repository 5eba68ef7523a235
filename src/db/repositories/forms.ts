import { and, count, eq, notInArray, sql } from 'drizzle-orm';

import type { RepositoryContext } from '@/db/records/context';
import { formDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import { type FormRecord, forms, type FormState } from '@/db/schema/forms';
import { splitSearchTerms } from '@/lib/forms/search-text';
import { getFormLocation } from '@/lib/forms/upload-values';

export type FormInput = RecordInput<typeof forms, 'draft' | 'complete'> & {
  state: 'draft' | 'complete';
};

/** A form as the editor holds it. It need not be stored yet. */
export type WorkingCopy = Pick<
  FormRecord,
  'id' | 'templateId' | 'templateVersion' | 'values' | 'photos'
>;

export const formStages = ['all', 'drafts', 'completed', 'uploaded'] as const;

export type FormStage = (typeof formStages)[number];

export interface FormFilter {
  stage?: FormStage;
  templateId?: string;
  query?: string;
  isOwnOnly?: boolean;
  excludedIds?: string[];
}

export interface FormRepository extends RecordRepository<FormRecord, FormInput> {
  /** Newest change first. */
  listMatching(filter: FormFilter, limit: number): FormRecord[];
  countByStage(filter: Omit<FormFilter, 'stage'>): Record<FormStage, number>;
  listByTemplate(templateId: string): FormRecord[];
  /**
   * Stores unfinished work. For a finished form it goes into `correction`, so that the form keeps
   * its answers, its state and its entry in the outbox until `complete` is called.
   */
  saveWorkingCopy(copy: WorkingCopy): void;
  /** Makes `copy` the form's content. A form that was queued before gets its next revision. */
  complete(copy: WorkingCopy): void;
  discardCorrection(id: string): void;
}

const stagesByState: Record<FormState, FormStage> = {
  draft: 'drafts',
  complete: 'completed',
  queued: 'completed',
  failed: 'completed',
  uploaded: 'uploaded',
};

const formStates = Object.keys(stagesByState) as FormState[];

export function createFormRepository(context: RepositoryContext): FormRepository {
  const records = createRecordRepository<FormRecord, FormInput>(context, formDefinition);

  function matchFilter(filter: FormFilter) {
    const { templateId, query = '', isOwnOnly, excludedIds = [] } = filter;
    return and(
      templateId ? eq(forms.templateId, templateId) : undefined,
      isOwnOnly ? eq(forms.authorId, context.getScope().accountId) : undefined,
      excludedIds.length > 0 ? notInArray(forms.id, excludedIds) : undefined,
      ...splitSearchTerms(query).map((term) => sql`instr(${forms.searchText}, ${term}) > 0`),
    );
  }

  function listMatching({ stage = 'all', ...filter }: FormFilter, limit: number) {
    const where = matchFilter(filter);
    if (stage === 'all') return records.list({ where, limit });
    // One query for each state: given several, SQLite reads every form in date order instead.
    return formStates
      .filter((state) => stagesByState[state] === stage)
      .flatMap((state) => records.list({ where: and(eq(forms.state, state), where), limit }))
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
      .slice(0, limit);
  }

  function countByStage(filter: FormFilter) {
    const stateCounts = context.database.orm
      .select({ state: forms.state, formCount: count() })
      .from(forms)
      .where(and(records.matchVisible(), matchFilter(filter)))
      .groupBy(forms.state)
      .all();
    const counts = { all: 0, drafts: 0, completed: 0, uploaded: 0 };
    for (const { state, formCount } of stateCounts) {
      counts.all += formCount;
      counts[stagesByState[state]] += formCount;
    }
    return counts;
  }

  function saveWorkingCopy(copy: WorkingCopy) {
    const { id, values, photos } = copy;
    const form = records.get(id);
    if (!form || form.state === 'draft') {
      records.save({ ...copy, ...getFormLocation(values), state: 'draft' });
      return;
    }
    const isChanged =
      JSON.stringify([values, photos]) !== JSON.stringify([form.values, form.photos]);
    records.update(id, { correction: isChanged ? { values, photos } : null });
  }

  function completeForm(copy: WorkingCopy) {
    context.database.runTransaction(() => {
      const location = getFormLocation(copy.values);
      const form = records.save({ ...copy, ...location, state: 'complete', correction: null });
      if (form.revision > 0) records.enqueue(form.id);
    });
  }

  return {
    ...records,
    listMatching,
    countByStage,
    listByTemplate: (templateId) => records.list({ where: eq(forms.templateId, templateId) }),
    saveWorkingCopy,
    complete: completeForm,
    discardCorrection(id) {
      records.update(id, { correction: null });
    },
  };
}
