import { eq } from 'drizzle-orm';

import type { RepositoryContext } from '@/db/records/context';
import { annotationDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import { type Annotation, annotations } from '@/db/schema/annotations';
import { mapEffectiveAnnotations } from '@/lib/annotations';

export type AnnotationInput = RecordInput<typeof annotations>;

export interface AnnotationRepository extends RecordRepository<Annotation, AnnotationInput> {
  /** Maps each annotated record's id to the annotation in force, whichever incident that is in. */
  mapEffective(): Map<string, Annotation>;
}

export function createAnnotationRepository(context: RepositoryContext): AnnotationRepository {
  return {
    ...createRecordRepository<Annotation, AnnotationInput>(context, annotationDefinition),
    mapEffective: () =>
      mapEffectiveAnnotations(
        context.database.orm
          .select()
          .from(annotations)
          .where(eq(annotations.accountId, context.getScope().accountId))
          .all(),
      ),
  };
}
