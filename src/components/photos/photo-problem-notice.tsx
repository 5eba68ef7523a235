import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { PhotoProblem } from '@/hooks/photos/use-photo-import';
import { MAX_PHOTO_COUNT } from '@/lib/photos/photo-limits';
import { useServices } from '@/stores/use-services';

export function PhotoProblemNotice({ problem }: { problem: PhotoProblem | null }) {
  const { t } = useTranslation(['photos', 'common']);
  const { system } = useServices().adapters;
  if (!problem) return null;

  const isPermissionProblem = problem === 'cameraDenied' || problem === 'libraryDenied';
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => void system.openSettings(),
  };
  return (
    <Notice
      tone={isPermissionProblem || problem === 'tooMany' ? 'warning' : 'danger'}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`, { max: MAX_PHOTO_COUNT })}
      action={isPermissionProblem ? settingsAction : undefined}
    />
  );
}
