import { clsx } from 'clsx';
import { type ReactNode, useId } from 'react';

interface CardProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** For content that brings its own padding, such as a table or a map. */
  isFlush?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ title, accessory, isFlush = false, className, children }: CardProps) {
  const titleId = useId();
  return (
    <section
      aria-labelledby={title ? titleId : undefined}
      className={clsx('flex min-w-0 flex-col rounded-card border bg-surface', className)}
    >
      {title ? (
        <header className="flex flex-wrap items-center justify-between gap-x-3 px-4 pb-2 pt-4">
          <h2 id={titleId} className="font-bold text-heading">
            {title}
          </h2>
          {accessory}
        </header>
      ) : null}
      {isFlush ? children : <div className={clsx('p-4', title && 'pt-1')}>{children}</div>}
    </section>
  );
}
