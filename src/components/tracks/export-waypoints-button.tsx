import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useRecordCount } from '@/hooks/use-record-count';
import type { ExportDocument } from '@/lib/export/export-document';
import { createExportWaypoint } from '@/lib/export/export-waypoint';
import { formatInstant } from '@/lib/time';
import { useServices } from '@/stores/use-services';

import { ExportButtons } from './export-buttons';

function ExportWaypointsContent() {
  const { t } = useTranslation('tracks');
  const language = useLanguage();
  const { repositories } = useServices();
  const waypointCount = useRecordCount('waypoints');

  function createDocument(): ExportDocument {
    return {
      name: t('export.waypointsName', { time: formatInstant(Date.now(), language) }),
      tracks: [],
      waypoints: repositories.waypoints
        .list()
        .map((waypoint) => createExportWaypoint(waypoint, language)),
    };
  }

  if (waypointCount === 0) return <Notice tone="info" message={t('export.noWaypoints')} />;
  return (
    <>
      <Text color="muted" className="pb-2">
        {t('export.waypointCount', { count: waypointCount })} {t('export.formats')}
      </Text>
      <ExportButtons createDocument={createDocument} />
    </>
  );
}

/** A header button that exports every waypoint of the viewed incident. */
export function ExportWaypointsButton() {
  const { t } = useTranslation('tracks');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={t('export.waypointsTitle')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('export.waypointsTitle')}>
        <ExportWaypointsContent />
      </Sheet>
    </>
  );
}
