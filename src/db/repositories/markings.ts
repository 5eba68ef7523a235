import type { RepositoryContext } from '@/db/records/context';
import { markingDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import type { Marking, markings } from '@/db/schema/markings';

export type MarkingInput = RecordInput<typeof markings>;

export type MarkingRepository = RecordRepository<Marking, MarkingInput>;

export function createMarkingRepository(context: RepositoryContext): MarkingRepository {
  return createRecordRepository(context, markingDefinition);
}
