import type { PhotoReference } from '@/api/generated/schema';

import type { Member, Team } from '../../../dev/team-setup';
import type { TestServices } from '../../support/create-test-services';
import {
  addPhoto,
  createFormInput,
  saveTrack,
  smallestJpeg,
  waypointInput,
} from '../../support/record-inputs';
import type { UnreliableLink } from './unreliable-link';

export const modelTypes = ['form', 'waypoint', 'track', 'message'] as const;

export interface ModelPhone {
  member: Member;
  /** Replaced at each restart. */
  services: TestServices;
  isRemoved: boolean;
}

/** One state of a record's content. `label` is unique in a run. */
export interface ModelVersion {
  label: string;
  photos: PhotoReference[];
}

/** What a user did to a record, noted without asking the code under test. */
export interface ModelRecord {
  id: string;
  type: (typeof modelTypes)[number];
  phone: ModelPhone;
  saved: ModelVersion;
  /** Null until the user has uploaded it. */
  queued: ModelVersion | null;
  revision: number;
  deletedBy: 'author' | 'admin' | null;
}

export interface World {
  team: Team;
  link: UnreliableLink;
  phones: ModelPhone[];
  records: ModelRecord[];
  random(): number;
  createLabel(): string;
}

/** The label in a phone's row or in the server's payload. */
export function readLabel(content: object): unknown {
  const { values, name, text } = content as {
    values?: { worksiteId?: string };
    name?: string;
    text?: string;
  };
  return values?.worksiteId ?? name ?? text;
}

export function getRepository({ type }: ModelRecord, phone: ModelPhone) {
  return phone.services.repositories[`${type}s`];
}

/** A JPEG that differs from every other, so that a mix-up of files is noticed. */
export function addModelPhoto(
  world: World,
  { id, type, phone }: ModelRecord,
): Promise<PhotoReference> {
  const content = Buffer.concat([smallestJpeg, Buffer.from(world.createLabel())]);
  return addPhoto(phone.services, id, { ownerType: type === 'form' ? type : 'waypoint', content });
}

/** Writes `record.saved` through the real repositories. */
export function saveRecord({ id, type, phone, saved: { label, photos } }: ModelRecord): void {
  const { forms, waypoints, tracks, messages } = phone.services.repositories;
  if (type === 'form') forms.save({ ...createFormInput({ worksiteId: label }), id, photos });
  if (type === 'waypoint') waypoints.save({ ...waypointInput, id, name: label, photos });
  if (type === 'message') messages.save({ id, text: label, sentAt: new Date().toISOString() });
  if (type === 'track' && tracks.get(id)) tracks.update(id, { name: label });
  else if (type === 'track') saveTrack(phone.services, { id, name: label });
}

export function enqueueRecord(record: ModelRecord): void {
  getRepository(record, record.phone).enqueue(record.id);
  record.queued = record.saved;
  record.revision += 1;
}
