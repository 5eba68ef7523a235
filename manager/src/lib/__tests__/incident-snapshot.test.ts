import { createReport, createTriage } from '../../../../test/support/worksite-forms';
import { applyChanges } from '../incident-snapshot';
import { createAnnotationChange, createFormChange, createSnapshot, incidentId } from './changes';

describe('applyChanges', () => {
  const triage = createTriage({ confirmedLiveCount: 2, triageCategory: 'A' });
  const snapshot = createSnapshot(createFormChange(triage));

  it('returns the same snapshot when nothing changed', () => {
    expect(applyChanges(snapshot, incidentId, [])).toBe(snapshot);
  });

  it('replaces a record with its correction', () => {
    const correction = { ...triage, values: { ...triage.values, confirmedLiveCount: 3 } };

    const { worksites } = applyChanges(snapshot, incidentId, [createFormChange(correction)]);

    expect(worksites.map(({ live, entries }) => [live?.value, entries.length])).toEqual([[3, 1]]);
  });

  it('drops a deleted record', () => {
    const tombstone = { ...createFormChange(triage), isDeleted: true, payload: null };

    expect(applyChanges(snapshot, incidentId, [tombstone]).forms).toEqual([]);
  });

  it('drops a record that moved to another incident', () => {
    const move = createFormChange(triage, { incidentId: 'incident-2' });

    expect(applyChanges(snapshot, incidentId, [move]).forms).toEqual([]);
  });

  it('leaves a void form out of the counts', () => {
    const report = createReport({ liveContactCount: 0 });
    const changes = [createFormChange(report), createAnnotationChange(report.id, 'void')];

    expect(applyChanges(snapshot, incidentId, changes).worksites[0]?.live?.value).toBe(2);
  });

  it('remembers a deleted message', () => {
    const { deletedMessageIds } = applyChanges(snapshot, incidentId, [
      { recordType: 'message', recordId: 'message-1', revision: 1, isDeleted: true, payload: null },
    ]);

    expect([...deletedMessageIds]).toEqual(['message-1']);
  });
});
