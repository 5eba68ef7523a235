import { Notice } from '@manager/components/ui/notice';
import { formatHazards } from '@manager/lib/worksite-text';
import { TriangleAlert } from 'lucide-react';

import type { WorksiteHazards } from '@/lib/worksites/types';

export function HazardLine({ hazards }: { hazards: WorksiteHazards }) {
  const text = formatHazards(hazards);
  return text ? (
    <p className="flex gap-1 font-medium text-caption text-warning">
      <TriangleAlert role="img" aria-label="Hazards" size={14} className="mt-0.5 shrink-0" />
      <span className="user-text line-clamp-2">{text}</span>
    </p>
  ) : null;
}

export function HazardNotice({ hazards }: { hazards: WorksiteHazards }) {
  const text = formatHazards(hazards);
  return text ? (
    <Notice tone="warning">
      <p className="user-text">
        <strong>Hazards at this worksite:</strong> {text}
      </p>
    </Notice>
  ) : null;
}
