import type {
  AnnotationRecord,
  Change,
  FormRecord,
  MarkingRecord,
  TrackRecord,
  WaypointRecord,
} from '@/api/generated/schema';
import { mapEffectiveAnnotations } from '@/lib/annotations';
import { isMarkingOfWorksite } from '@/lib/markings/marking-site';
import { buildWorksites } from '@/lib/worksites/build-worksites';
import type { Worksite, WorksiteEntry } from '@/lib/worksites/types';

type WithId<Record> = Record & { id: string };

type IncidentForm = WithId<FormRecord> & { annotationStatus: string | null };
export type IncidentWorksite = Worksite<IncidentForm>;

export interface WorksiteMembership {
  worksite: IncidentWorksite;
  entry: WorksiteEntry<IncidentForm>;
}

/** Every record of one incident, without sensitive answers of other authors, and what follows. */
export interface IncidentSnapshot {
  /** The latest change of each record that the incident holds. */
  changesById: ReadonlyMap<string, Change>;
  deletedMessageIds: ReadonlySet<string>;
  forms: IncidentForm[];
  waypoints: WithId<WaypointRecord>[];
  tracks: WithId<TrackRecord>[];
  markings: WithId<MarkingRecord>[];
  /** The effective annotation of each resolved, duplicate or void record. */
  annotations: ReadonlyMap<string, AnnotationRecord>;
  /** By priority. */
  worksites: IncidentWorksite[];
  worksitesByFormId: ReadonlyMap<string, WorksiteMembership>;
  authorNamesById: ReadonlyMap<string, string | null>;
  lastReceivedAt: string | null;
}

function deriveSnapshot(
  changesById: ReadonlyMap<string, Change>,
  deletedMessageIds: ReadonlySet<string>,
): IncidentSnapshot {
  const formRecords: WithId<FormRecord>[] = [];
  const waypoints: IncidentSnapshot['waypoints'] = [];
  const tracks: IncidentSnapshot['tracks'] = [];
  const markings: IncidentSnapshot['markings'] = [];
  const annotationRecords: AnnotationRecord[] = [];
  const authorNamesById = new Map<string, string | null>();
  let lastReceivedAt: string | null = null;

  for (const [id, { recordType, payload }] of changesById) {
    if (!payload) continue;
    if (recordType === 'annotation') {
      annotationRecords.push(payload);
      continue;
    }
    if (recordType === 'form') formRecords.push({ ...payload, id });
    if (recordType === 'waypoint') waypoints.push({ ...payload, id });
    if (recordType === 'track') tracks.push({ ...payload, id });
    if (recordType === 'marking') markings.push({ ...payload, id });
    authorNamesById.set(payload.authorId, payload.authorName);
    if (payload.receivedAt > (lastReceivedAt ?? '')) lastReceivedAt = payload.receivedAt;
  }

  const annotations = mapEffectiveAnnotations(annotationRecords);
  const forms = formRecords.map((form) => ({
    ...form,
    annotationStatus: annotations.get(form.id)?.status ?? null,
  }));
  const worksites = buildWorksites<IncidentForm>(forms);
  const worksitesByFormId = new Map(
    worksites.flatMap((worksite) =>
      worksite.entries.map((entry) => [entry.form.id, { worksite, entry }]),
    ),
  );
  return {
    changesById,
    deletedMessageIds,
    forms,
    waypoints,
    tracks,
    markings,
    annotations,
    worksites,
    worksitesByFormId,
    authorNamesById,
    lastReceivedAt,
  };
}

export const emptySnapshot = deriveSnapshot(new Map(), new Set());

/** Applies `changes` of the team's feed. A record that belongs to another incident is dropped. */
export function applyChanges(
  snapshot: IncidentSnapshot,
  incidentId: string,
  changes: readonly Change[],
): IncidentSnapshot {
  if (changes.length === 0) return snapshot;
  const changesById = new Map(snapshot.changesById);
  const deletedMessageIds = new Set(snapshot.deletedMessageIds);
  for (const change of changes) {
    if (change.recordType === 'message') deletedMessageIds.add(change.recordId);
    if (change.payload?.incidentId === incidentId) changesById.set(change.recordId, change);
    else changesById.delete(change.recordId);
  }
  return deriveSnapshot(changesById, deletedMessageIds);
}

export function isAtWorksite(
  { formId, worksiteId }: MarkingRecord,
  worksite: IncidentWorksite,
  { worksites }: IncidentSnapshot,
): boolean {
  return isMarkingOfWorksite(worksites, worksite, {
    formId: formId ?? null,
    worksiteId: worksiteId ?? '',
  });
}
