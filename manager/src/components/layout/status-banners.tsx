import { useSnapshotQuery } from '@manager/api/snapshot';
import { useNow } from '@manager/hooks/use-now';
import { useTeam } from '@manager/hooks/use-team';
import { clsx } from 'clsx';
import { CloudOff, FlaskConical, History, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { formatTime } from '@/lib/time';

/** A request that hangs raises no error until its timeout, so silence counts as a loss too. */
const MAX_SILENCE_MS = 10_000;

interface BannerProps {
  icon: LucideIcon;
  className: string;
  children: ReactNode;
}

function Banner({ icon: Icon, className, children }: BannerProps) {
  return (
    <p className={clsx('flex items-center gap-2.5 px-6 py-2.5 font-medium', className)}>
      <Icon size={18} className="shrink-0" />
      <span className="user-text">{children}</span>
    </p>
  );
}

export function ConnectionBanner() {
  const { isError, isFetching, dataUpdatedAt } = useSnapshotQuery();
  const now = useNow(1000);
  const isSilent = isFetching && now - dataUpdatedAt > MAX_SILENCE_MS;
  return (
    <div role="status">
      {dataUpdatedAt > 0 && (isError || isSilent) ? (
        <Banner icon={CloudOff} className="bg-danger-fill text-on-accent">
          <strong>Connection lost.</strong> Nothing uploaded after {formatTime(dataUpdatedAt)} is
          shown. Trying again…
        </Banner>
      ) : null}
    </div>
  );
}

export function IncidentBanners() {
  const { incident, isPastIncident } = useTeam();
  return (
    <>
      {incident.isExercise ? (
        <Banner icon={FlaskConical} className="bg-triage-c text-banner">
          <strong>Exercise.</strong> These records are not from a real incident.
        </Banner>
      ) : null}
      {isPastIncident ? (
        <Banner icon={History} className="bg-info-soft text-info">
          <strong>Past incident:</strong> {incident.name}.{' '}
          <Link to="/" className="font-semibold underline">
            Go to the current incident
          </Link>
        </Banner>
      ) : null}
    </>
  );
}
