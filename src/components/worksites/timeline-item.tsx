import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormIcon } from '@/components/forms/form-icon';
import { PhotoGallery } from '@/components/photos/photo-gallery';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { RecordRow } from '@/components/ui/record-row';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import type { AnnotatedForm } from '@/hooks/use-worksites';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { joinDetails } from '@/lib/text';
import { formatInstant } from '@/lib/time';
import { readCount, readText } from '@/lib/worksites/answers';
import type { WorksiteEntry } from '@/lib/worksites/types';

interface TimelineItemProps {
  time: string;
  isLast: boolean;
  children: ReactNode;
}

/** A dot and a time on the timeline's rail, above a card. */
export function TimelineItem({ time, isLast, children }: TimelineItemProps) {
  const language = useLanguage();
  return (
    <View className="flex-row gap-2">
      <View aria-hidden className="items-center gap-1 pt-1">
        <View className="size-2.5 rounded-full bg-accent-text" />
        {isLast ? null : <View className="w-0.5 flex-1 rounded-full bg-outline/40" />}
      </View>
      <View className="flex-1 gap-1.5 pb-4">
        <Text variant="caption" color="foreground" isNumeric className="font-semibold">
          {formatInstant(time, language)}
        </Text>
        {children}
      </View>
    </View>
  );
}

function EntryBadges({ entry }: { entry: WorksiteEntry<AnnotatedForm> }) {
  const { t } = useTranslation(['worksites', 'common']);
  const language = useLanguage();
  const { annotation } = entry.form;

  if (annotation && entry.isExcluded) {
    const author = annotation.authorName ?? t('common:formerMember');
    return (
      <View className="items-start gap-1">
        <Badge
          icon={Ban}
          tone="neutral"
          label={t(annotation.status === 'void' ? 'timeline.void' : 'timeline.duplicate')}
        />
        <Text variant="caption">
          {joinDetails(author, formatInstant(annotation.createdAt, language), annotation.note)}
        </Text>
      </View>
    );
  }
  if (!entry.isFarFromWorksite && !entry.hasDuplicateVictimNumber) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {entry.isFarFromWorksite ? <Badge icon={Flag} tone="info" label={t('timeline.far')} /> : null}
      {entry.hasDuplicateVictimNumber ? (
        <Badge icon={Flag} tone="info" label={t('flags.duplicateVictimNumber.title')} />
      ) : null}
    </View>
  );
}

export function TimelineFormCard({ entry }: { entry: WorksiteEntry<AnnotatedForm> }) {
  const { t } = useTranslation('worksites');
  const router = useRouter();
  const language = useLanguage();
  const { form, isExcluded } = entry;
  const { templateName, detail } = summarizeForm(form, language);
  const victimNumber = readCount(form.values, 'victimNumber');
  const author = readText(form.values, 'authorName') ?? form.authorName;

  return (
    <Card className={`gap-2.5 ${isExcluded ? 'bg-background' : 'bg-surface'}`}>
      <Pressable onPress={() => router.navigate(`/forms/${form.id}`)} className="min-h-12">
        <RecordRow
          leading={
            <View style={{ opacity: isExcluded ? 0.6 : 1 }}>
              <FormIcon form={form} />
            </View>
          }
          title={templateName}
          details={[
            joinDetails(victimNumber !== null && t('timeline.victim', { victimNumber }), detail),
            joinDetails(readText(form.values, 'teamIdLabel'), author),
          ]}
          trailing={form.state === 'uploaded' ? null : <StatusBadge state={form.state} />}
        />
      </Pressable>
      <EntryBadges entry={entry} />
      <PhotoGallery photos={form.photos} />
    </Card>
  );
}
