import { desc, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type * as Api from '@/api/generated/schema';
import { type Annotation, annotations } from '@/db/schema/annotations';
import { type FormRecord, forms } from '@/db/schema/forms';
import { type Marking, markings } from '@/db/schema/markings';
import { type Message, messages } from '@/db/schema/messages';
import { uploadPriorities } from '@/db/schema/outbox';
import type { RecordColumnName } from '@/db/schema/record-columns';
import { type Track, tracks } from '@/db/schema/tracks';
import { type Waypoint, waypoints } from '@/db/schema/waypoints';
import { hasLiveVictims } from '@/lib/forms/live-victims';
import { createFormSearchText } from '@/lib/forms/search-text';
import { isLiveVictimIcon } from '@/lib/icons/icon-ids';
import { createWaypointSearchText } from '@/lib/waypoints/search-text';

export type RecordTable = SQLiteTable & Record<RecordColumnName | 'state', SQLiteColumn>;

/** A row of any record type. */
export type StoredRecord = Pick<FormRecord, RecordColumnName> &
  Partial<Pick<FormRecord, 'photos' | 'correction'>> & { state: string };

/** All that storage, the queue and the feed need to know about one record type. */
export interface RecordDefinition<Row extends StoredRecord = StoredRecord> {
  recordType: Api.RecordType;
  table: RecordTable;
  /** The state of a record that may be queued and has changes that are not. */
  readyState: Row['state'];
  uploadedState: Row['state'];
  /** Fields that never leave the phone, so that changing them is not a new revision. */
  localFields: readonly string[];
  /** Newest first. */
  listOrder: SQL[];
  /** Returns the columns that are computed from the others, wherever a row is written. */
  deriveColumns?(row: Partial<Row>): Partial<Row>;
  getPriority(row: Row): number;
  buildPayload(row: Row): object;
}

/** Leaves out `remotePath`, which belongs to the photo's own row. */
export function toPhotoReference(photo: Api.PhotoReference): Api.PhotoReference {
  return { id: photo.id, width: photo.width, height: photo.height, takenAt: photo.takenAt };
}

export const formDefinition: RecordDefinition<FormRecord> = {
  recordType: 'form',
  table: forms,
  readyState: 'complete',
  uploadedState: 'uploaded',
  localFields: ['correction'],
  listOrder: [desc(forms.updatedAt)],
  deriveColumns: ({ values = {} }) => ({ searchText: createFormSearchText(values) }),
  getPriority: ({ values }) =>
    hasLiveVictims(values) ? uploadPriorities.urgent : uploadPriorities.normal,
  buildPayload: (form): Api.FormPayload => ({
    templateId: form.templateId,
    templateVersion: form.templateVersion,
    values: form.values as Api.FormPayload['values'],
    lat: form.lat,
    lon: form.lon,
    address: form.address,
    photos: form.photos.map(toPhotoReference),
    createdAt: form.createdAt,
    updatedAt: form.updatedAt,
  }),
};

export const waypointDefinition: RecordDefinition<Waypoint> = {
  recordType: 'waypoint',
  table: waypoints,
  readyState: 'local',
  uploadedState: 'uploaded',
  localFields: [],
  listOrder: [desc(waypoints.createdAt)],
  deriveColumns: ({ name = '', note = '' }) => ({
    searchText: createWaypointSearchText(name, note),
  }),
  getPriority: ({ iconId }) =>
    isLiveVictimIcon(iconId) ? uploadPriorities.urgent : uploadPriorities.normal,
  buildPayload: (waypoint): Api.WaypointPayload => ({
    iconId: waypoint.iconId,
    name: waypoint.name,
    note: waypoint.note,
    lat: waypoint.lat,
    lon: waypoint.lon,
    accuracyM: waypoint.accuracyM,
    photos: waypoint.photos.map(toPhotoReference),
    createdAt: waypoint.createdAt,
    updatedAt: waypoint.updatedAt,
  }),
};

export const trackDefinition: RecordDefinition<Track> = {
  recordType: 'track',
  table: tracks,
  readyState: 'saved',
  uploadedState: 'uploaded',
  localFields: [],
  listOrder: [desc(tracks.createdAt)],
  getPriority: () => uploadPriorities.bulk,
  buildPayload: (track): Omit<Api.TrackPayload, 'points'> => ({
    name: track.name,
    startedAt: track.startedAt,
    endedAt: track.endedAt ?? track.updatedAt,
    distanceM: track.distanceM,
    simplifiedLine: track.simplifiedLine,
  }),
};

export const markingDefinition: RecordDefinition<Marking> = {
  recordType: 'marking',
  table: markings,
  readyState: 'local',
  uploadedState: 'uploaded',
  localFields: [],
  listOrder: [desc(markings.createdAt)],
  getPriority: () => uploadPriorities.normal,
  buildPayload: ({ fields, formId, createdAt, updatedAt }): Api.MarkingPayload => ({
    ...fields,
    formId,
    createdAt,
    updatedAt,
  }),
};

export const messageDefinition: RecordDefinition<Message> = {
  recordType: 'message',
  table: messages,
  readyState: 'local',
  uploadedState: 'sent',
  localFields: [],
  // The server's order, then unsent messages in the order they were written. No phone clock counts.
  listOrder: [sql`${messages.receivedAt} desc nulls first`, sql`rowid desc`],
  getPriority: () => uploadPriorities.urgent,
  buildPayload: ({ text, sentAt }): Api.MessagePayload => ({ text, sentAt }),
};

export const annotationDefinition: RecordDefinition<Annotation> = {
  recordType: 'annotation',
  table: annotations,
  readyState: 'local',
  uploadedState: 'uploaded',
  localFields: [],
  listOrder: [desc(annotations.createdAt)],
  getPriority: () => uploadPriorities.normal,
  buildPayload: ({ targetRecordId, status, note, createdAt }): Api.AnnotationPayload => ({
    targetRecordId,
    status,
    note,
    createdAt,
  }),
};

export const recordDefinitions: Record<Api.RecordType, RecordDefinition> = {
  form: formDefinition,
  waypoint: waypointDefinition,
  track: trackDefinition,
  marking: markingDefinition,
  message: messageDefinition,
  annotation: annotationDefinition,
};
