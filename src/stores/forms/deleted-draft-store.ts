import { create } from 'zustand';

/** Longer than the toast that offers the undo. */
export const UNDO_WINDOW_MS = 10_000;

/**
 * Drafts that the user deleted and may still restore. They are only hidden until the undo window
 * ends, so a process that is killed meanwhile keeps them.
 */
export const useDeletedDraftStore = create<{ hiddenIds: string[] }>(() => ({ hiddenIds: [] }));

function unhideDraft(id: string) {
  useDeletedDraftStore.setState(({ hiddenIds }) => ({
    hiddenIds: hiddenIds.filter((hiddenId) => hiddenId !== id),
  }));
}

/** Hides a draft, calls `deleteDraft` after the undo window, and returns the undo function. */
export function scheduleDraftDeletion(id: string, deleteDraft: () => void): () => void {
  useDeletedDraftStore.setState(({ hiddenIds }) => ({ hiddenIds: [...hiddenIds, id] }));
  const timer = setTimeout(() => {
    deleteDraft();
    unhideDraft(id);
  }, UNDO_WINDOW_MS);

  return () => {
    clearTimeout(timer);
    unhideDraft(id);
  };
}
