import type { RepositoryContext } from '@/db/records/context';
import { trackDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import type { Track, tracks } from '@/db/schema/tracks';

export type TrackInput = RecordInput<typeof tracks, 'recording' | 'saved'>;

export type TrackRepository = RecordRepository<Track, TrackInput>;

export function createTrackRepository(context: RepositoryContext): TrackRepository {
  return createRecordRepository(context, trackDefinition);
}
