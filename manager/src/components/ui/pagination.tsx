import { ChevronLeft, ChevronRight, ChevronsLeft } from 'lucide-react';

import { Button, IconButton } from './button';

interface PaginationProps {
  summary: string;
  /** Each handler is absent when there is no such page. */
  onFirst?: () => void;
  onPrevious?: () => void;
  onNext?: () => void;
}

export function Pagination({ summary, onFirst, onPrevious, onNext }: PaginationProps) {
  function createHandler(changePage: (() => void) | undefined) {
    return () => {
      changePage?.();
      window.scrollTo({ top: 0 });
    };
  }

  return (
    <nav
      aria-label="Pages"
      className="flex min-h-12 flex-wrap items-center gap-2 border-t px-4 py-2.5"
    >
      <p aria-live="polite" className="me-auto text-caption tabular-nums text-muted">
        {summary}
      </p>
      {onFirst ? (
        <IconButton icon={ChevronsLeft} label="First page" onClick={createHandler(onFirst)} />
      ) : null}
      {onPrevious || onNext ? (
        <>
          <Button icon={ChevronLeft} disabled={!onPrevious} onClick={createHandler(onPrevious)}>
            Previous
          </Button>
          <Button disabled={!onNext} onClick={createHandler(onNext)}>
            Next
            <ChevronRight size={18} />
          </Button>
        </>
      ) : null}
    </nav>
  );
}
