import type { RepositoryContext } from '@/db/records/context';
import { formDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import type { FormRecord, forms } from '@/db/schema/forms';

export type FormInput = RecordInput<typeof forms, 'draft' | 'complete'> & {
  state: 'draft' | 'complete';
};

export type FormRepository = RecordRepository<FormRecord, FormInput>;

export function createFormRepository(context: RepositoryContext): FormRepository {
  return createRecordRepository(context, formDefinition);
}
