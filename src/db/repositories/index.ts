import type { RepositoryContext } from '@/db/records/context';

import { type AccountRepository, createAccountRepository } from './accounts';
import { type AnnotationRepository, createAnnotationRepository } from './annotations';
import { type AuthoredRecordRepository, createAuthoredRecordRepository } from './authored-records';
import { createFormRepository, type FormRepository } from './forms';
import { createMarkingRepository, type MarkingRepository } from './markings';
import { createMessageRepository, type MessageRepository } from './messages';
import { createOutboxRepository, type OutboxRepository } from './outbox';
import { createPdfMapRepository, type PdfMapRepository } from './pdf-maps';
import { createPhotoRepository, type PhotoRepository } from './photos';
import { createPreferenceRepository, type PreferenceRepository } from './preferences';
import { createTrackRecordingRepository, type TrackRecordingRepository } from './track-recordings';
import { createTrackRepository, type TrackRepository } from './tracks';
import { createTransferRepository, type TransferRepository } from './transfers';
import { createWaypointRepository, type WaypointRepository } from './waypoints';

export interface Repositories {
  accounts: AccountRepository;
  annotations: AnnotationRepository;
  authoredRecords: AuthoredRecordRepository;
  forms: FormRepository;
  markings: MarkingRepository;
  messages: MessageRepository;
  outbox: OutboxRepository;
  pdfMaps: PdfMapRepository;
  photos: PhotoRepository;
  /** A feature's own memory, kept for each account. */
  preferences: PreferenceRepository;
  trackRecordings: TrackRecordingRepository;
  tracks: TrackRepository;
  transfers: TransferRepository;
  waypoints: WaypointRepository;
}

export function createRepositories(context: RepositoryContext): Repositories {
  return {
    accounts: createAccountRepository(context),
    annotations: createAnnotationRepository(context),
    authoredRecords: createAuthoredRecordRepository(context),
    forms: createFormRepository(context),
    markings: createMarkingRepository(context),
    messages: createMessageRepository(context),
    outbox: createOutboxRepository(context),
    pdfMaps: createPdfMapRepository(context),
    photos: createPhotoRepository(context),
    preferences: createPreferenceRepository(context.database, () => context.getScope().accountId),
    trackRecordings: createTrackRecordingRepository(context),
    tracks: createTrackRepository(context),
    transfers: createTransferRepository(context),
    waypoints: createWaypointRepository(context),
  };
}
