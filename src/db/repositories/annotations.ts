import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { RepositoryContext } from '@/db/records/context';
import { annotationDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import { enqueueUpsert } from '@/db/records/record-rows';
import { type Annotation, annotations } from '@/db/schema/annotations';
import { mapEffectiveAnnotations } from '@/lib/annotations';

export type AnnotationInput = RecordInput<typeof annotations>;

export interface AnnotationRepository extends RecordRepository<Annotation, AnnotationInput> {
  /** Maps each annotated record's id to the annotation in force, whichever incident that is in. */
  mapEffective(): Map<string, Annotation>;
}

export function createAnnotationRepository(context: RepositoryContext): AnnotationRepository {
  const { orm, runTransaction } = context.database;
  const records = createRecordRepository<Annotation, AnnotationInput>(
    context,
    annotationDefinition,
  );

  function selectAnnotations(where?: SQL) {
    return orm
      .select()
      .from(annotations)
      .where(and(eq(annotations.accountId, context.getScope().accountId), where))
      .orderBy(annotations.createdAt)
      .all();
  }

  /** The last annotation to arrive is in force, so a retried one must not arrive after a new one. */
  function requeueUnsentAnnotations(targetRecordId: string) {
    const unsentAnnotations = selectAnnotations(
      and(
        eq(annotations.targetRecordId, targetRecordId),
        inArray(annotations.state, ['queued', 'failed']),
      ),
    );
    for (const annotation of unsentAnnotations) {
      enqueueUpsert(context, annotationDefinition, annotation);
    }
  }

  return {
    ...records,
    saveAndEnqueue: (input) =>
      runTransaction(() => {
        requeueUnsentAnnotations(input.targetRecordId);
        return records.saveAndEnqueue(input);
      }),
    mapEffective: () => mapEffectiveAnnotations(selectAnnotations()),
  };
}
