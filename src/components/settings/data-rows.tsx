import FileArchive from 'lucide-react-native/icons/file-archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Siren from 'lucide-react-native/icons/siren';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SwitchRow } from '@/components/ui/switch-row';
import { measureStorageUsage } from '@/db/storage-usage';
import { useExportOwnRecords } from '@/hooks/archive/use-export-own-records';
import { useApprovedTeam } from '@/hooks/auth/use-membership';
import { useLanguage } from '@/hooks/use-language';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useViewedIncident } from '@/hooks/use-viewed-incident';
import { formatByteCount, joinDetails } from '@/lib/text';
import { formatDay } from '@/lib/time';
import { useSessionStore } from '@/stores/session-store';
import { useSettingsStore } from '@/stores/settings-store';
import { useServices } from '@/stores/use-services';

import { ChoiceRow } from './choice-row';

export function IncidentRow() {
  const { t } = useTranslation(['settings', 'team']);
  const language = useLanguage();
  const updateSettings = useUpdateSettings();
  const incidents = useSessionStore((state) => state.incidents);
  const currentIncidentId = useApprovedTeam()?.currentIncident.id;
  const viewedIncident = useViewedIncident();

  const options = incidents.map(({ id, name, isExercise, startedAt }) => ({
    value: id,
    label: name,
    description: joinDetails(
      id === currentIncidentId && t('incidentCurrent'),
      isExercise && t('team:exercise'),
      t('incidentStarted', { day: formatDay(startedAt, language) }),
    ),
  }));

  return (
    <ChoiceRow
      icon={Siren}
      label={t('incident')}
      options={options}
      value={viewedIncident?.id}
      // Null follows the current incident, also after an admin starts the next one.
      onChange={(id) => updateSettings({ viewedIncidentId: id === currentIncidentId ? null : id })}
    />
  );
}

export function HoldPhotosRow() {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  const holdsPhotosUntilWifi = useSettingsStore((settings) => settings.holdsPhotosUntilWifi);
  return (
    <SwitchRow
      icon={Wifi}
      label={t('holdPhotos')}
      description={t('holdPhotosHelp')}
      value={holdsPhotosUntilWifi}
      onChange={(value) => updateSettings({ holdsPhotosUntilWifi: value })}
    />
  );
}

export function StorageRow() {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const { database } = useServices();
  const { recordByteCount, photoByteCount, pdfMapByteCount } = useLocalQuery({
    key: ['storageUsage'],
    tables: ['photos', 'pdf_maps'],
    read: () => measureStorageUsage(database),
  });
  return (
    <ListRow
      icon={HardDrive}
      label={t('storage', {
        size: formatByteCount(recordByteCount + photoByteCount + pdfMapByteCount, language),
      })}
      description={t('storageDetail', {
        records: formatByteCount(recordByteCount, language),
        photos: formatByteCount(photoByteCount, language),
        pdfMaps: formatByteCount(pdfMapByteCount, language),
      })}
    />
  );
}

export function ExportRow() {
  const { t } = useTranslation('settings');
  const { exportRecords, isExporting, progress } = useExportOwnRecords();
  return (
    <>
      <ListRow
        icon={FileArchive}
        label={t('export')}
        description={t('exportHelp')}
        onPress={isExporting ? undefined : exportRecords}
      />
      {isExporting ? (
        <View className="pb-3">
          <ProgressBar fraction={progress} label={t('export')} />
        </View>
      ) : null}
    </>
  );
}
