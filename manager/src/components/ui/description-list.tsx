import type { ReactNode } from 'react';

export function DescriptionList({ children }: { children: ReactNode }) {
  return <dl className="divide-y">{children}</dl>;
}

interface DescriptionProps {
  term: string;
  /** The field's code on the paper form. */
  code?: string;
  testId?: string;
  children: ReactNode;
}

export function Description({ term, code, testId, children }: DescriptionProps) {
  return (
    <div className="grid break-inside-avoid grid-cols-[minmax(6rem,2fr)_3fr] gap-4 py-2 last:pb-0 print:py-1">
      <dt className="flex items-baseline justify-between gap-2 text-muted">
        <span className="user-text">{term}</span>
        {code ? <span className="shrink-0 font-medium text-caption">{code}</span> : null}
      </dt>
      <dd data-testid={testId} className="user-text min-w-0 font-medium">
        {children}
      </dd>
    </div>
  );
}
