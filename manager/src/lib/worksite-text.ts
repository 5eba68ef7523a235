import { joinDetails } from '@/lib/text';
import { formatHazardTypes } from '@/lib/worksites/describe-worksite';
import type { Worksite, WorksiteHazards } from '@/lib/worksites/types';
import worksiteText from '@/translations/en/worksites.json';

export function getWorksiteTitle({ worksiteId }: Worksite): string {
  return worksiteId || worksiteText.noId;
}

/** Returns `In progress · AUS01`. */
export function formatWorksiteStatus({ status, teamOnSite }: Worksite): string {
  return joinDetails(worksiteText.statuses[status], teamOnSite);
}

export function formatWorksiteLocation({ address, sector }: Worksite): string {
  return joinDetails(address, sector && `Sector ${sector}`);
}

/** Returns the ticked hazards and the notes on them; empty when none is reported. */
export function formatHazards(hazards: WorksiteHazards): string {
  return joinDetails(formatHazardTypes(hazards, 'en'), ...hazards.notes);
}

export function hasLiveCount({ live }: Worksite): boolean {
  return (live?.value ?? 0) > 0;
}

/** A closed worksite that still reports someone alive stays prominent. */
export function isWorksiteDimmed(worksite: Worksite): boolean {
  return worksite.isClosed && !hasLiveCount(worksite);
}
