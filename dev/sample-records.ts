import type {
  FormUpsert,
  MarkingUpsert,
  MessageUpsert,
  TrackUpsert,
  WaypointUpsert,
} from '@/api/generated/schema';

import {
  createMarking,
  createMessages,
  createTrack,
  createWaypoint,
} from './samples/sample-field-records';
import { createSectorAssessment, createWorksiteForms } from './samples/sample-forms';
import { createSampleSource } from './samples/sample-source';
import { createRandomWorksite, typicalWorksites } from './samples/sample-worksites';

export interface SampleRecords {
  forms: FormUpsert[];
  waypoints: WaypointUpsert[];
  tracks: TrackUpsert[];
  markings: MarkingUpsert[];
  messages: MessageUpsert[];
}

interface SampleOptions {
  /** Decides record ids too, so two teams on one server need different seeds. */
  seed?: number;
  /** Every record is dated before this time. */
  nowMs?: number;
  /** Random worksites are added to the typical ones until there are this many forms. */
  minFormCount?: number;
  waypointCount?: number;
  trackCount?: number;
}

const FIRST_RANDOM_WORKSITE_NUMBER = 100;

/**
 * Generates an earthquake response in Antakya as API mutations, oldest first within each type. The
 * default is 19 forms at seven worksites. Only those worksites and two waypoints have photos.
 */
export function createSampleRecords({
  seed = 1,
  nowMs = Date.now(),
  minFormCount = 0,
  waypointCount = 9,
  trackCount = 2,
}: SampleOptions = {}): SampleRecords {
  const source = createSampleSource(seed, nowMs);
  const radiusM = 330 + Math.round(40 * Math.sqrt(minFormCount));
  const forms = [createSectorAssessment(source, typicalWorksites.slice(2, 4))];
  const markings: MarkingUpsert[] = [];

  for (const worksite of typicalWorksites) {
    const worksiteForms = createWorksiteForms(source, worksite, true);
    forms.push(...worksiteForms);
    markings.push(createMarking(source, worksite, worksiteForms[0].recordId));
  }
  for (let number = FIRST_RANDOM_WORKSITE_NUMBER; forms.length < minFormCount; number += 1) {
    const worksite = createRandomWorksite(source, number, radiusM);
    forms.push(...createWorksiteForms(source, worksite, false));
  }

  return {
    forms: sortByUpdate(forms),
    waypoints: sortByUpdate(
      Array.from({ length: waypointCount }, (_, index) => createWaypoint(source, index, radiusM)),
    ),
    tracks: Array.from({ length: trackCount }, (_, index) => createTrack(source, index, radiusM)),
    markings: sortByUpdate(markings),
    messages: createMessages(source),
  };
}

function sortByUpdate<Upsert extends { payload: { updatedAt: string } }>(upserts: Upsert[]) {
  return upserts.sort(
    (first, second) => Date.parse(first.payload.updatedAt) - Date.parse(second.payload.updatedAt),
  );
}
