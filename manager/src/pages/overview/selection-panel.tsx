import { StatusBadges } from '@manager/components/records/record-status';
import {
  FormSymbol,
  TrackSymbol,
  WaypointSymbol,
} from '@manager/components/records/record-symbols';
import { IconButton } from '@manager/components/ui/button';
import { TitleCell } from '@manager/components/ui/title-cell';
import { WorksiteTitle } from '@manager/components/worksites/worksite-columns';
import { useTeam } from '@manager/hooks/use-team';
import { formatAuthor } from '@manager/lib/format';
import type { IncidentSnapshot } from '@manager/lib/incident-snapshot';
import { getTrackTitle, getWaypointTitle, summarizeTrack } from '@manager/lib/record-text';
import { formatWorksiteStatus } from '@manager/lib/worksite-text';
import { X } from 'lucide-react';

import { summarizeForm } from '@/lib/forms/summarize-form';
import { getIconLabel } from '@/lib/icons/icon-text';
import { getFeatureKey, type MapFeatureReference } from '@/lib/map/layer-data';
import { joinDetails } from '@/lib/text';
import { findWorksiteByKey } from '@/lib/worksites/find-worksite';

const MAX_LISTED_COUNT = 20;

function describeRecord(snapshot: IncidentSnapshot, recordId: string) {
  const change = snapshot.changesById.get(recordId);
  if (!change?.payload) return null;
  const { recordType, payload } = change;
  if (recordType === 'form') {
    const { title, templateName, detail } = summarizeForm(payload, 'en');
    return {
      symbol: <FormSymbol form={payload} />,
      title,
      subtitle: joinDetails(templateName, detail),
    };
  }
  if (recordType === 'waypoint') {
    return {
      symbol: <WaypointSymbol iconId={payload.iconId} />,
      title: getWaypointTitle(payload),
      subtitle: joinDetails(getIconLabel(payload.iconId, 'en'), payload.note),
    };
  }
  if (recordType !== 'track') return null;
  return {
    symbol: <TrackSymbol track={payload} />,
    title: getTrackTitle(payload),
    subtitle: joinDetails(summarizeTrack(payload), formatAuthor(payload)),
  };
}

interface SelectedFeatureProps {
  snapshot: IncidentSnapshot;
  reference: MapFeatureReference;
}

function SelectedFeature({ snapshot, reference: { kind, id } }: SelectedFeatureProps) {
  const { buildPath } = useTeam();
  const worksite = kind === 'worksite' ? findWorksiteByKey(snapshot.worksites, id) : undefined;
  if (worksite) {
    const subtitle = joinDetails(
      `${worksite.live?.value ?? 'Unknown'} live`,
      `${worksite.missing?.value ?? 'unknown'} missing`,
      formatWorksiteStatus(worksite),
    );
    return <WorksiteTitle worksite={worksite} subtitle={subtitle} />;
  }
  const description = describeRecord(snapshot, id);
  if (!description) return <p className="text-muted">No longer in this incident</p>;
  return (
    <TitleCell to={buildPath(`/${kind}s/${id}`)} {...description}>
      <StatusBadges annotation={snapshot.annotations.get(id)} warnings={[]} />
    </TitleCell>
  );
}

interface SelectionPanelProps {
  snapshot: IncidentSnapshot;
  references: MapFeatureReference[];
  onClose: () => void;
}

export function SelectionPanel({ snapshot, references, onClose }: SelectionPanelProps) {
  return (
    <div className="absolute inset-x-2.5 bottom-14 z-10 flex max-h-[55%] max-w-md items-stretch rounded-card border bg-surface shadow-lg">
      <ul aria-label="Selected on the map" className="min-w-0 flex-1 divide-y overflow-y-auto">
        {references.slice(0, MAX_LISTED_COUNT).map((reference) => (
          <li key={getFeatureKey(reference)} className="relative p-3">
            <SelectedFeature snapshot={snapshot} reference={reference} />
          </li>
        ))}
        {references.length > MAX_LISTED_COUNT ? (
          <li className="p-3 text-muted">Zoom in to tell the others apart.</li>
        ) : null}
      </ul>
      <IconButton icon={X} label="Close" className="m-1 self-start" onClick={onClose} />
    </div>
  );
}
