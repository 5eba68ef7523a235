import type { AnnotationStatus, Change, FormRecord } from '@/api/generated/schema';
import type { WorksiteForm } from '@/lib/worksites/types';

import { sitePosition } from '../../../../test/support/worksite-forms';
import { applyChanges, emptySnapshot, type IncidentSnapshot } from '../incident-snapshot';

export const incidentId = 'incident-1';

const time = '2027-01-10T08:00:00.000Z';
const origin = { authorId: 'user-1', authorName: 'Tom Ashby', incidentId, receivedAt: time };
const sharedFields = { ...origin, photos: [], createdAt: time, updatedAt: time };
const envelope = { revision: 1, isDeleted: false };

export function createFormChange(form: WorksiteForm, fields: Partial<FormRecord> = {}): Change {
  const values = form.values as FormRecord['values'];
  return {
    ...envelope,
    recordType: 'form',
    recordId: form.id,
    payload: {
      ...sharedFields,
      templateId: form.templateId,
      templateVersion: 1,
      values,
      ...fields,
    },
  };
}

export function createWaypointChange(iconId: string, position = sitePosition): Change {
  return {
    ...envelope,
    recordType: 'waypoint',
    recordId: 'waypoint-1',
    payload: { ...sharedFields, iconId, name: 'Voice heard', note: '', ...position },
  };
}

export function createAnnotationChange(targetRecordId: string, status: AnnotationStatus): Change {
  return {
    ...envelope,
    recordType: 'annotation',
    recordId: `annotation-${status}`,
    payload: { ...origin, targetRecordId, status, note: '', createdAt: time },
  };
}

export function createSnapshot(...changes: Change[]): IncidentSnapshot {
  return applyChanges(emptySnapshot, incidentId, changes);
}
