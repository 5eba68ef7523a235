import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useLocalQuery } from '@/hooks/use-local-query';
import { findUploadProblem } from '@/services/outbox/outbox-entries';

/** For a record's own screen: says why its upload failed, and renders nothing otherwise. */
export function UploadNotice({ recordId }: { recordId: string }) {
  const { t } = useTranslation('outbox');
  const router = useRouter();
  const problem = useLocalQuery({
    key: ['outbox', 'problem', recordId],
    tables: ['outbox', 'photos'],
    read({ outbox }) {
      const item = outbox.get(recordId);
      return item && findUploadProblem(item, outbox.listPendingPhotos(recordId));
    },
  });
  if (!problem) return null;
  return (
    <Notice
      tone="danger"
      title={t('uploadFailed')}
      message={t(`problems.${problem}`)}
      action={{ label: t('actions.openOutbox'), onPress: () => router.dismissTo('/outbox') }}
    />
  );
}
