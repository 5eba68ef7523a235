import { Search } from 'lucide-react';
import { useEffect, useEffectEvent, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Calls `onChange` when typing pauses, and follows `value` when it changes elsewhere. */
export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const [pendingText, setPendingText] = useState<string | null>(null);
  const emitChange = useEffectEvent(onChange);

  // The URL updates asynchronously; the typed text stays on screen until it has caught up.
  if (pendingText === value) setPendingText(null);

  useEffect(() => {
    if (pendingText === null) return;
    const timeoutId = setTimeout(() => emitChange(pendingText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [pendingText]);

  return (
    <span className="relative flex min-w-52 flex-1">
      <Search size={18} className="pointer-events-none absolute start-3 top-[13px] text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_QUERY_LENGTH}
        className="form-control w-full ps-10"
        value={pendingText ?? value}
        onChange={(event) => setPendingText(event.target.value)}
      />
    </span>
  );
}
