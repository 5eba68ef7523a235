import { LoaderCircle } from 'lucide-react';

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  return (
    <p role="status" className="m-auto flex items-center gap-2 px-6 py-16 text-muted">
      <LoaderCircle size={20} className="animate-spin" />
      {label}…
    </p>
  );
}
