import { useRouter } from 'expo-router';
import SprayCan from 'lucide-react-native/icons/spray-can';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import type { Marking } from '@/db/schema/markings';
import { useStoredForm } from '@/hooks/forms/use-stored-form';
import { useFormMarkings } from '@/hooks/use-markings';
import { summarizeMarking } from '@/lib/markings/summarize-marking';
import { worksiteTemplateIds } from '@/lib/worksites/entries';

import { MarkingPicture } from './marking-picture';
import { OutdatedNotice } from './outdated-notice';

interface FormMarkingsProps {
  formId: string;
  /** Offers a new marking, if the form is a Structure Triage. */
  isEditable?: boolean;
}

function FormMarkingCard({ marking }: { marking: Marking }) {
  const { t } = useTranslation('markings');
  const router = useRouter();
  const meaning = summarizeMarking(marking.fields, t);
  return (
    <Card onPress={() => router.navigate(`/markings/${marking.id}`)} className="gap-1">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="shrink grow basis-36">
          <Text variant="strong">{t(`titles.${marking.fields.kind}`)}</Text>
          <Text variant="caption">{meaning}</Text>
        </View>
        {marking.state === 'uploaded' ? null : <StatusBadge state={marking.state} />}
      </View>
      <OutdatedNotice marking={marking} isCompact />
      <MarkingPicture content={marking.fields} />
    </Card>
  );
}

/** The markings that are saved to a form. */
export function FormMarkings({ formId, isEditable = false }: FormMarkingsProps) {
  const { t } = useTranslation('markings');
  const router = useRouter();
  const markings = useFormMarkings(formId);
  const form = useStoredForm(formId);
  const canAdd = isEditable && form?.templateId === worksiteTemplateIds.triage;
  if (markings.length === 0 && !canAdd) return null;

  return (
    <View className="gap-3">
      <SectionHeading title={t('title')} />
      {markings.map((marking) => (
        <FormMarkingCard key={marking.id} marking={marking} />
      ))}
      {canAdd ? (
        <Button
          variant="secondary"
          icon={SprayCan}
          label={t('add')}
          onPress={() => router.navigate({ pathname: '/markings/new', params: { formId } })}
        />
      ) : null}
    </View>
  );
}
