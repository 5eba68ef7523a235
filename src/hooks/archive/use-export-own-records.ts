import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/use-language';
import { formatInstant } from '@/lib/time';
import { type ArchiveResult, exportOwnRecords } from '@/services/archive/export-own-records';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

interface OwnRecordsExport {
  /** Builds the archive and opens the share sheet. A problem is reported in a toast. */
  exportRecords(): void;
  isExporting: boolean;
  /** From 0 to 1. */
  progress: number;
}

export function useExportOwnRecords(): OwnRecordsExport {
  const { t } = useTranslation('tracks');
  const language = useLanguage();
  const services = useServices();
  const [progress, setProgress] = useState(0);

  function reportResult(result: ArchiveResult): void {
    if (result.status !== 'shared') {
      showToast({ tone: 'info', message: t(`archive.${result.status}`) });
    } else if (result.missingFileCount > 0) {
      showToast({
        tone: 'info',
        message: t('archive.incomplete', { count: result.missingFileCount }),
      });
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      exportOwnRecords(services, {
        title: t('archive.name', { time: formatInstant(Date.now(), language) }),
        language,
        onProgress: setProgress,
      }),
    onSuccess: reportResult,
    onError: () => showToast({ tone: 'error', message: t('export.failed') }),
    onSettled: () => setProgress(0),
  });

  return { exportRecords: () => void (isPending || mutate()), isExporting: isPending, progress };
}
