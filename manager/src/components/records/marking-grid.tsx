import { useSnapshot } from '@manager/api/snapshot';
import { AgeText } from '@manager/components/ui/time-text';
import { TitleCell } from '@manager/components/ui/title-cell';
import { useTeam } from '@manager/hooks/use-team';
import { useTheme } from '@manager/hooks/use-theme';
import { formatAuthor } from '@manager/lib/format';
import { describeMarking, getMarkingTitle } from '@manager/lib/record-text';
import { listMarkingWarnings } from '@manager/lib/record-warnings';
import type { ThemeName } from '@theme/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import type { MarkingRecord } from '@/api/generated/schema';
import { createMarkingDrawing } from '@/lib/markings/marking-drawing';

import { DrawingView } from './drawing-view';
import { StatusBadges } from './record-status';

interface MarkingImageProps {
  marking: MarkingRecord;
  className: string;
  /** Defaults to the page's theme. */
  theme?: ThemeName;
}

export function MarkingImage({ marking, className, theme }: MarkingImageProps) {
  const pageTheme = useTheme();
  return (
    <DrawingView
      drawing={createMarkingDrawing(marking, theme ?? pageTheme)}
      label={`${getMarkingTitle(marking)}: ${describeMarking(marking)}`}
      className={className}
    />
  );
}

interface MarkingGridProps<Item> {
  items: Item[];
  className?: string;
  renderBadges?: (item: Item) => ReactNode;
}

export function MarkingGrid<Item extends { id: string; record: MarkingRecord }>({
  items,
  className,
  renderBadges,
}: MarkingGridProps<Item>) {
  const { buildPath } = useTeam();
  const snapshot = useSnapshot();
  return (
    <ul className={clsx('grid grid-cols-[repeat(auto-fill,minmax(15rem,1fr))] gap-3', className)}>
      {items.map((item) => (
        <li key={item.id} className="relative rounded-card border hover:border-outline">
          <MarkingImage marking={item.record} className="aspect-[4/3] w-full p-2" />
          <div className="border-t p-3">
            <TitleCell
              title={getMarkingTitle(item.record)}
              to={buildPath(`/markings/${item.id}`)}
              subtitle={describeMarking(item.record)}
            >
              <p className="user-text text-caption text-muted">
                {formatAuthor(item.record)} · <AgeText instant={item.record.receivedAt} />
              </p>
              <StatusBadges warnings={listMarkingWarnings(item.record, snapshot)} />
              {renderBadges?.(item)}
            </TitleCell>
          </div>
        </li>
      ))}
    </ul>
  );
}
