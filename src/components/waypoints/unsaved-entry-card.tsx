import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { RecordRow } from '@/components/ui/record-row';
import { useLanguage } from '@/hooks/use-language';
import { useTimeLabel } from '@/hooks/use-time-label';
import { getIconLabel } from '@/lib/icons/icon-text';
import type { UnsavedEntry } from '@/services/waypoints/unsaved-entries';

import { WaypointIcon } from './waypoint-icon';

interface UnsavedEntryCardProps {
  unsavedEntry: UnsavedEntry;
  onPress: () => void;
}

export function UnsavedEntryCard({ unsavedEntry, onPress }: UnsavedEntryCardProps) {
  const { t } = useTranslation('waypoints');
  const language = useLanguage();
  const getTimeLabel = useTimeLabel();
  const { iconId, name } = unsavedEntry.entry;
  const defaultName = iconId ? getIconLabel(iconId, language) : t('waypoint');
  return (
    <Card onPress={onPress} className="border-accent-text">
      <RecordRow
        leading={iconId ? <WaypointIcon iconId={iconId} /> : <IconTile icon={Pencil} />}
        title={name.trim() || defaultName}
        details={[t('unsaved.notSaved', { time: getTimeLabel(unsavedEntry.editedAt) })]}
        trailing={<Badge tone="warning" icon={Pencil} label={t('unsaved.continue')} />}
      />
    </Card>
  );
}
