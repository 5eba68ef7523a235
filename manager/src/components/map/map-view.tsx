import { useClientConfig } from '@manager/api/session';
import { EmptyState } from '@manager/components/ui/empty-state';
import { LoadingState } from '@manager/components/ui/loading-state';
import { clsx } from 'clsx';
import { MapPinOff } from 'lucide-react';
import { lazy, type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { MapCanvasProps } from './map-canvas';

const MapCanvas = lazy(async () => ({ default: (await import('./map-canvas')).MapCanvas }));

interface MapViewProps extends MapCanvasProps {
  /** Sets the size. */
  className: string;
  /** Drawn above the map. */
  children?: ReactNode;
}

const mapFailure = (
  <EmptyState
    icon={MapPinOff}
    title="The map cannot be shown"
    message="It needs WebGL in this browser. Reload the page to try again; the lists hold the same records."
  />
);

export function MapView({ className, children, ...canvasProps }: MapViewProps) {
  const config = useClientConfig();
  const mapboxToken = config.data?.mapboxToken ?? null;
  const loadingState = <LoadingState label="Loading the map" />;
  return (
    <div
      className={clsx(
        'relative isolate flex overflow-hidden rounded-card border bg-border dark:bg-inset',
        className,
      )}
    >
      <ErrorBoundary fallback={mapFailure}>
        <Suspense fallback={loadingState}>
          {config.isFetched ? (
            <MapCanvas key={mapboxToken} mapboxToken={mapboxToken} {...canvasProps} />
          ) : (
            loadingState
          )}
        </Suspense>
        {children}
      </ErrorBoundary>
    </div>
  );
}
