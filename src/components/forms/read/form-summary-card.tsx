import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { RecordRow } from '@/components/ui/record-row';
import { StatusBadge } from '@/components/ui/status-badge';
import { HazardNotice } from '@/components/worksites/hazard-notice';
import type { FormRecord } from '@/db/schema/forms';
import { useLanguage } from '@/hooks/use-language';
import { useWorksites } from '@/hooks/use-worksites';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { formatInstant } from '@/lib/time';
import { findWorksiteOfForm } from '@/lib/worksites/find-worksite';

import { FormIcon } from '../form-icon';

interface FormSummaryCardProps {
  form: FormRecord;
  /** True for a form marked void or duplicate. */
  isExcluded: boolean;
}

export function FormSummaryCard({ form, isExcluded }: FormSummaryCardProps) {
  const { t } = useTranslation('forms');
  const router = useRouter();
  const language = useLanguage();
  const worksite = findWorksiteOfForm(useWorksites(), form.id);
  const { title, detail, time } = summarizeForm(form, language);
  return (
    <>
      {worksite ? <HazardNotice hazards={worksite.hazards} /> : null}
      <Card className="p-0">
        <View className="p-3">
          <RecordRow
            leading={<FormIcon form={form} isExcluded={isExcluded} />}
            title={detail || title}
            details={[
              form.authorName,
              formatInstant(time ?? new Date(form.createdAt), language),
              form.revision > 1 ? t('read.revision', { revision: form.revision }) : null,
            ]}
            trailing={<StatusBadge state={form.state} />}
          />
        </View>
        {worksite ? (
          <View className="border-t border-border px-4">
            <ListRow
              icon={Building}
              label={t('read.openWorksite')}
              onPress={() =>
                router.navigate({ pathname: '/worksites/[key]', params: { key: worksite.key } })
              }
            />
          </View>
        ) : null}
      </Card>
    </>
  );
}
