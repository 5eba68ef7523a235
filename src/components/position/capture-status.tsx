import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { LocationFix } from '@/adapters/location';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFixDescription } from '@/hooks/position/use-fix-description';
import { useThemeColors } from '@/hooks/use-theme';
import { usePositionStore } from '@/stores/position-store';

import { usePositionProblem } from './use-position-problem';

interface CaptureStatusProps {
  onUseLastFix: (fix: LocationFix) => void;
  onCancel: () => void;
}

/** Takes the place of "Use my position" while a `PositionField` waits for a fix. */
export function CaptureStatus({ onUseLastFix, onCancel }: CaptureStatusProps) {
  const { t } = useTranslation(['position', 'common']);
  const colors = useThemeColors();
  const status = usePositionStore((state) => state.status);
  const lastFix = usePositionStore((state) => (state.fix ? null : state.lastFix));
  const problem = usePositionProblem(status);
  const isSearching = status === 'searching' || status === 'noFix' || status === 'fix';

  return (
    <>
      {isSearching ? (
        <View className="min-h-[54px] flex-row items-center gap-3 rounded-card border border-border pe-2 ps-3">
          <ActivityIndicator color={colors.accentText} aria-hidden />
          <Text aria-live="polite" variant="label" className="flex-1">
            {t(status === 'fix' ? 'field.refining' : 'field.searching')}
          </Text>
          <Button variant="link" label={t('field.stop')} onPress={onCancel} />
        </View>
      ) : null}
      {problem ? <Notice tone="warning" {...problem} /> : null}
      {problem && lastFix ? <LastFixButton fix={lastFix} onPress={onUseLastFix} /> : null}
    </>
  );
}

function LastFixButton({
  fix,
  onPress,
}: {
  fix: LocationFix;
  onPress: (fix: LocationFix) => void;
}) {
  const { t } = useTranslation('position');
  const description = useFixDescription(fix);
  return (
    <Button
      variant="secondary"
      label={t('field.useLastFix', { description })}
      onPress={() => onPress(fix)}
    />
  );
}
