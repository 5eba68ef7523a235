import { CircleAlert, CircleCheck } from 'lucide-react';
import { create } from 'zustand';

const TOAST_DURATION_MS = 6000;

interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  const toast = { message, tone };
  useToastStore.setState({ toast });
  setTimeout(() => {
    if (useToastStore.getState().toast === toast) useToastStore.setState({ toast: null });
  }, TOAST_DURATION_MS);
}

export function ToastRegion() {
  const toast = useToastStore((state) => state.toast);
  return (
    <div
      role="status"
      className="pointer-events-none fixed inset-x-4 bottom-6 z-50 flex justify-center print:hidden"
    >
      {toast ? (
        <p className="flex max-w-xl items-center gap-3 rounded-card border border-slate-fill bg-banner px-4 py-3 font-medium text-on-banner shadow-xl [overflow-wrap:anywhere]">
          {toast.tone === 'success' ? (
            <CircleCheck size={20} className="shrink-0 text-on-banner-success" />
          ) : (
            <CircleAlert size={20} className="shrink-0 text-on-banner-warning" />
          )}
          {toast.message}
        </p>
      ) : null}
    </div>
  );
}
