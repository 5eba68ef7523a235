import { useState } from 'react';

import { PdfMapsSheet } from '@/components/pdf-maps/pdf-maps-sheet';
import { useMapRecords } from '@/hooks/map/use-map-records';
import { useReceiver } from '@/hooks/position/use-position';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import { useServices } from '@/stores/use-services';

import { LiveMap } from './live-map';
import { NearbyList } from './nearby-list';

interface MapScreenProps {
  /** A point that another screen asked to show. */
  focus: Coordinates | null;
  onFocusShown: () => void;
}

/** The Map tab: the live map, or the same records as a list, which is all a build without a token has. */
export function MapScreen({ focus, onFocusShown }: MapScreenProps) {
  const hasMap = useServices().adapters.map.isAvailable();
  const records = useMapRecords();
  const [isListChosen, setIsListChosen] = useState(false);
  const [isPdfSheetOpen, setIsPdfSheetOpen] = useState(false);
  useReceiver({ mayPrompt: true });
  if (focus && isListChosen) setIsListChosen(false);

  const openPdfMaps = () => setIsPdfSheetOpen(true);
  return (
    <>
      {hasMap && !isListChosen ? (
        <LiveMap
          records={records}
          focus={focus}
          onFocusShown={onFocusShown}
          onShowList={() => setIsListChosen(true)}
          onOpenPdfMaps={openPdfMaps}
        />
      ) : (
        <NearbyList
          records={records}
          onShowMap={hasMap ? () => setIsListChosen(false) : undefined}
          onOpenPdfMaps={openPdfMaps}
        />
      )}
      <PdfMapsSheet isOpen={isPdfSheetOpen} onClose={() => setIsPdfSheetOpen(false)} />
    </>
  );
}
