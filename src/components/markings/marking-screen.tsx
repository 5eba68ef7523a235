import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Share from 'lucide-react-native/icons/share';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UploadNotice } from '@/components/outbox/upload-notice';
import { DeleteRecordButton } from '@/components/records/delete-record-button';
import { NotFoundScreen } from '@/components/records/not-found-screen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeading } from '@/components/ui/section-heading';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { canDeleteRecord } from '@/db/records/permissions';
import type { Marking } from '@/db/schema/markings';
import { useStoredForm } from '@/hooks/forms/use-stored-form';
import { useShareMarking } from '@/hooks/markings/use-share-marking';
import { useLanguage } from '@/hooks/use-language';
import { useMarking } from '@/hooks/use-markings';
import { useWorksites } from '@/hooks/use-worksites';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { isMarkingOfWorksite } from '@/lib/markings/marking-site';
import { summarizeMarking } from '@/lib/markings/summarize-marking';
import { formatInstant } from '@/lib/time';
import { useServices } from '@/stores/use-services';

import { MarkingLegend } from './marking-legend';
import { MarkingPicture } from './marking-picture';
import { OutdatedNotice } from './outdated-notice';

function MarkingLinks({ marking }: { marking: Marking }) {
  const { t } = useTranslation(['markings', 'common']);
  const router = useRouter();
  const language = useLanguage();
  const form = useStoredForm(marking.formId);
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
        label={marking.authorName ?? t('common:formerMember')}
        value={formatInstant(marking.updatedAt, language)}
      />
    </ListGroup>
  );
}

function MarkingDetails({ marking }: { marking: Marking }) {
  const { t } = useTranslation(['markings', 'common']);
  const router = useRouter();
  const { markings } = useServices().repositories;
  const { pictureRef, isSharing, shareMarking } = useShareMarking();
  const { id, fields, isLocal } = marking;
  const meaning = summarizeMarking(fields, t);
  const isTeamInside = fields.kind === 'search' && !fields.timeOut;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`titles.${fields.kind}`)}
          subtitle={fields.worksiteId ?? undefined}
          actions={
            canDeleteRecord(marking) ? (
              <DeleteRecordButton
                namespace="markings"
                revision={marking.revision}
                onDelete={() => markings.delete(id)}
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
                router.navigate(`/markings/${id}/edit${isTeamInside ? '?stage=exit' : ''}`)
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
          <Text variant="label" className="max-w-full grow">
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
    </Screen>
  );
}

export function MarkingScreen({ markingId }: { markingId: string }) {
  const marking = useMarking(markingId);
  return marking ? <MarkingDetails marking={marking} /> : <NotFoundScreen listName="markings" />;
}
