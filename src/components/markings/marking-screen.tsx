import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UploadNotice } from '@/components/outbox/upload-notice';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeading } from '@/components/ui/section-heading';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import type { Marking } from '@/db/schema/markings';
import { useShareMarking } from '@/hooks/markings/use-share-marking';
import { useGoBack } from '@/hooks/use-go-back';
import { useLanguage } from '@/hooks/use-language';
import { useMarking, useMarkingForm } from '@/hooks/use-markings';
import { useSaveAction } from '@/hooks/use-save-action';
import { useWorksites } from '@/hooks/use-worksites';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { isMarkingOfWorksite } from '@/lib/markings/marking-site';
import { summarizeMarking } from '@/lib/markings/summarize-marking';
import { formatInstant } from '@/lib/time';
import { useServices } from '@/stores/use-services';

import { MarkingLegend } from './marking-legend';
import { MarkingNotFound } from './marking-not-found';
import { MarkingPicture } from './marking-picture';
import { OutdatedNotice } from './outdated-notice';

function MarkingLinks({ marking }: { marking: Marking }) {
  const { t } = useTranslation('markings');
  const router = useRouter();
  const language = useLanguage();
  const form = useMarkingForm(marking.formId);
  const worksites = useWorksites();
  const reference = { formId: marking.formId, worksiteId: marking.fields.worksiteId ?? '' };
  const worksite = worksites.find((site) => isMarkingOfWorksite(worksites, site, reference));
  const formSummary = form && summarizeForm(form, language);

  return (
    <ListGroup>
      {worksite ? (
        <ListRow
          icon={Building}
          label={t('details.worksite')}
          value={worksite.worksiteId}
          onPress={() => router.navigate(`/worksites/${worksite.key}`)}
        />
      ) : null}
      {formSummary ? (
        <ListRow
          icon={ClipboardList}
          label={formSummary.templateName}
          value={formSummary.title}
          onPress={() => router.navigate(`/forms/${marking.formId}`)}
        />
      ) : null}
      <ListRow
        icon={User}
        label={marking.authorName ?? t('details.formerMember')}
        value={formatInstant(marking.updatedAt, language)}
      />
    </ListGroup>
  );
}

function MarkingDetails({ marking }: { marking: Marking }) {
  const { t } = useTranslation(['markings', 'common']);
  const router = useRouter();
  const goBack = useGoBack();
  const runSaveAction = useSaveAction();
  const { markings } = useServices().repositories;
  const { pictureRef, isSharing, shareMarking } = useShareMarking();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id, fields, isLocal } = marking;
  const meaning = summarizeMarking(fields, t);
  const isTeamInside = fields.kind === 'search' && !fields.timeOut;

  function deleteMarking() {
    if (runSaveAction(() => markings.delete(id), t('details.deleted'))) goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`titles.${fields.kind}`)}
          subtitle={fields.worksiteId ?? undefined}
          actions={
            isLocal ? (
              <IconButton
                icon={Trash}
                label={t('details.delete')}
                onPress={() => setIsConfirmingDelete(true)}
              />
            ) : null
          }
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant={isLocal ? 'secondary' : 'primary'}
            icon={Share}
            label={t('common:share')}
            isLoading={isSharing}
            onPress={() => void shareMarking(fields)}
          />
          {isLocal ? (
            <Button
              label={t(isTeamInside ? 'details.recordExit' : 'common:edit')}
              onPress={() =>
                router.push(`/markings/${id}/edit${isTeamInside ? '?stage=exit' : ''}`)
              }
            />
          ) : null}
        </ButtonRow>
      }
    >
      <OutdatedNotice marking={marking} />
      <UploadNotice recordId={id} />
      <Card className="gap-2">
        <MarkingPicture ref={pictureRef} content={fields} />
        <View className="flex-row flex-wrap items-center gap-2 border-t border-border pt-3">
          <Text variant="label" className="shrink grow basis-36">
            {meaning}
          </Text>
          {isLocal ? <StatusBadge state={marking.state} /> : null}
        </View>
      </Card>
      <MarkingLinks marking={marking} />
      <SectionHeading title={t('legend.title')} />
      <Card className="px-4 py-1">
        <MarkingLegend kind={fields.kind} />
      </Card>
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
        title={t('details.deleteTitle')}
        message={t('details.deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={deleteMarking}
      />
    </Screen>
  );
}

export function MarkingScreen({ markingId }: { markingId: string }) {
  const marking = useMarking(markingId);
  return marking ? <MarkingDetails marking={marking} /> : <MarkingNotFound />;
}
