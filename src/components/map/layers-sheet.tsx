import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { Sheet } from '@/components/ui/sheet';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { MapRecords } from '@/hooks/map/use-map-records';
import { countByGroup, type FilterGroup, filterGroups } from '@/lib/map/filter-groups';

interface LayersSheetProps {
  isOpen: boolean;
  onClose: () => void;
  records: MapRecords;
  hiddenGroups: readonly FilterGroup[];
  onChangeHiddenGroups: (groups: FilterGroup[]) => void;
  onShowAllRecords: () => void;
  onShowList: () => void;
  onDownloadArea: () => void;
}

export function LayersSheet({
  isOpen,
  onClose,
  records,
  hiddenGroups,
  ...props
}: LayersSheetProps) {
  const { t } = useTranslation('map');
  const isLargeText = useIsLargeText();
  const router = useRouter();
  const { markers, trackLines } = records;
  const counts = useMemo(() => countByGroup(markers, trackLines), [markers, trackLines]);

  function toggleGroup(group: FilterGroup) {
    const otherGroups = hiddenGroups.filter((hiddenGroup) => hiddenGroup !== group);
    props.onChangeHiddenGroups(
      hiddenGroups.includes(group) ? otherGroups : [...otherGroups, group],
    );
  }

  function renderAction(icon: LucideIcon, label: string, action: () => void) {
    const handlePress = () => {
      onClose();
      action();
    };
    return <ListRow icon={icon} label={label} onPress={handlePress} />;
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('layers')}>
      <View className="flex-row flex-wrap gap-2">
        {filterGroups.map((group) => {
          const isShown = !hiddenGroups.includes(group);
          return (
            <Chip
              key={group}
              icon={isShown ? Check : EyeOff}
              color="muted"
              className={`grow justify-start px-3 ${isLargeText ? 'basis-full' : 'basis-[45%]'}`}
              label={`${t(`groups.${group}`)} (${counts.get(group) ?? 0})`}
              isSelected={isShown}
              onPress={() => toggleGroup(group)}
            />
          );
        })}
      </View>
      <ListGroup>
        {counts.size > 0 ? renderAction(Scan, t('fitAll'), props.onShowAllRecords) : null}
        {renderAction(List, t('listByDistance'), props.onShowList)}
        {renderAction(MapPin, t('waypointList'), () => router.navigate('/waypoints'))}
      </ListGroup>
      <SectionHeading title={t('offlineSection')} />
      <ListGroup>
        {renderAction(Download, t('download.title'), props.onDownloadArea)}
        {renderAction(HardDrive, t('packs.title'), () => router.navigate('/offline-maps'))}
      </ListGroup>
    </Sheet>
  );
}
