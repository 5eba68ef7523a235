import {
  scheduleDraftDeletion,
  UNDO_WINDOW_MS,
  useDeletedDraftStore,
} from '../deleted-draft-store';

jest.useFakeTimers();
afterEach(() => jest.runAllTimers());

it('hides the draft at once', () => {
  scheduleDraftDeletion('draft', jest.fn());

  expect(useDeletedDraftStore.getState().hiddenIds).toEqual(['draft']);
});

it('deletes the draft when the undo window ends', () => {
  const deleteDraft = jest.fn();

  scheduleDraftDeletion('draft', deleteDraft);
  jest.advanceTimersByTime(UNDO_WINDOW_MS);

  expect(deleteDraft).toHaveBeenCalledTimes(1);
});

it('keeps and shows the draft after an undo', () => {
  const deleteDraft = jest.fn();

  const undoDeletion = scheduleDraftDeletion('draft', deleteDraft);
  undoDeletion();
  jest.advanceTimersByTime(UNDO_WINDOW_MS);

  expect(deleteDraft).not.toHaveBeenCalled();
  expect(useDeletedDraftStore.getState().hiddenIds).toEqual([]);
});
