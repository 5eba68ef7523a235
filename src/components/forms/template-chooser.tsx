import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { listLatestTemplates } from '@/lib/forms/template-registry';

import { getTemplateIcon } from './form-icon';

export function TemplateChooser({ onSelect }: { onSelect: (templateId: string) => void }) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  return (
    <Screen header={<ScreenHeader title={t('chooser.title')} subtitle={t('chooser.subtitle')} />}>
      {listLatestTemplates().map(({ id, name, description }) => (
        <Card key={id} onPress={() => onSelect(id)} className="gap-2 p-4">
          <View className="flex-row items-center gap-3">
            <View className="size-12 items-center justify-center rounded-card bg-accent-soft">
              <Icon as={getTemplateIcon(id)} size={26} color="accentText" />
            </View>
            <Text variant="heading" className="flex-1">
              {name[language]}
            </Text>
            <Icon as={ChevronRight} size={20} color="muted" />
          </View>
          <Text color="muted" className="text-label">
            {description[language]}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
