import { clsx } from 'clsx';
import { ClipboardList, HardHat, HeartPulse, LandPlot, type LucideIcon } from 'lucide-react';

import type { TrackRecord } from '@/api/generated/schema';
import type { FormContent } from '@/lib/forms/template';
import { templateIds } from '@/lib/forms/template-registry';
import { getIcon } from '@/lib/icons/catalog';
import { getIconLabel } from '@/lib/icons/icon-text';
import type { TrackLine } from '@/lib/tracks/track-points';
import { createTrackSketch } from '@/lib/tracks/track-sketch';
import { readCategory } from '@/lib/worksites/answers';

import { CategoryBadge, type SymbolSize, symbolSizeClasses } from './category-badge';
import { DrawingView } from './drawing-view';

const templateIcons = new Map<string, LucideIcon>([
  [templateIds.report, HardHat],
  [templateIds.extrication, HeartPulse],
  [templateIds.sectorAssessment, LandPlot],
]);
const sketchBox = { width: 48, height: 48, padding: 9 };

function IconTile({ icon: Icon, size }: { icon: LucideIcon; size: SymbolSize }) {
  return (
    <span
      className={clsx(
        'grid shrink-0 place-items-center border bg-inset text-foreground',
        symbolSizeClasses[size],
      )}
    >
      <Icon size={size === 'large' ? 26 : 18} />
    </span>
  );
}

export function FormSymbol({ form, size = 'regular' }: { form: FormContent; size?: SymbolSize }) {
  if (form.templateId === templateIds.triage) {
    return <CategoryBadge category={readCategory(form.values)} size={size} />;
  }
  return <IconTile icon={templateIcons.get(form.templateId) ?? ClipboardList} size={size} />;
}

export function WaypointSymbol({ iconId, size }: { iconId: string; size?: SymbolSize }) {
  return (
    <DrawingView
      drawing={getIcon(iconId).drawing}
      label={getIconLabel(iconId, 'en')}
      className={size === 'large' ? 'size-14' : 'size-9'}
    />
  );
}

/** The shape of the track, north up. */
export function TrackSymbol({ track }: { track: TrackRecord }) {
  const sketch = createTrackSketch(track.simplifiedLine as TrackLine, sketchBox);
  return (
    <svg aria-hidden viewBox="0 0 48 48" className="size-11 shrink-0 rounded-lg border bg-inset">
      <path
        d={sketch?.pathData}
        fill="none"
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        className="stroke-accent-text"
      />
    </svg>
  );
}
