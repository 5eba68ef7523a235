import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

const BRIEF_DURATION_MS = 3000;
const READING_DURATION_MS = 8000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

/** Replaces the visible toast. One that needs reading or offers an action stays longer. */
export function showToast(toast: Toast): void {
  const isBrief = toast.tone === 'success' && !toast.action;
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, isBrief ? BRIEF_DURATION_MS : READING_DURATION_MS);
  useToastStore.setState({ toast });
}
