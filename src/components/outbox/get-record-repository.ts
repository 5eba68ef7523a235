import type { RecordType } from '@/api/generated/schema';
import type { Repositories } from '@/db/repositories';

export function getRecordRepository(
  repositories: Repositories,
  recordType: RecordType,
): Pick<Repositories['forms'], 'enqueue' | 'delete'> {
  return repositories[`${recordType}s`];
}
