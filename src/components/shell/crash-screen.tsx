import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow py-16">
      <EmptyState
        tone="danger"
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('crash.action')} icon={RotateCw} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
  );
}
