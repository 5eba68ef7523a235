import { client } from '@manager/api/client';
import { useRecordDetail } from '@manager/api/records';
import { useSnapshot } from '@manager/api/snapshot';
import { Page } from '@manager/components/layout/page';
import { MarkingImage } from '@manager/components/records/marking-grid';
import { RecordCard } from '@manager/components/records/record-card';
import { DetailColumns, RecordLoader } from '@manager/components/records/record-detail';
import { RecordNotices, WarningNotices } from '@manager/components/records/record-status';
import { ButtonLink } from '@manager/components/ui/button';
import { Card } from '@manager/components/ui/card';
import { WorksiteLink } from '@manager/components/worksites/worksite-link';
import { useTeam } from '@manager/hooks/use-team';
import { isAtWorksite } from '@manager/lib/incident-snapshot';
import { describeMarking, getMarkingTitle } from '@manager/lib/record-text';
import { listMarkingWarnings } from '@manager/lib/record-warnings';
import { ClipboardList } from 'lucide-react';
import { useParams } from 'react-router';

import type { MarkingItem } from '@/api/generated/schema';

const parent = { label: 'Markings', path: '/markings' };

function MarkingView({ item }: { item: MarkingItem }) {
  const { buildPath } = useTeam();
  const snapshot = useSnapshot();
  const { formId } = item.record;
  const worksite = snapshot?.worksites.find((candidate) =>
    isAtWorksite(item.record, candidate, snapshot),
  );
  // The form can be a draft that is still on its phone.
  const hasUploadedForm = snapshot?.changesById.has(formId ?? '');
  return (
    <Page
      title={getMarkingTitle(item.record)}
      subtitle={describeMarking(item.record)}
      parent={parent}
      actions={
        <>
          {worksite ? <WorksiteLink worksite={worksite} /> : null}
          {hasUploadedForm ? (
            <ButtonLink icon={ClipboardList} to={buildPath(`/forms/${formId}`)}>
              Open form
            </ButtonLink>
          ) : null}
        </>
      }
    >
      <WarningNotices warnings={listMarkingWarnings(item.record, snapshot)} />
      <RecordNotices item={item} />
      <DetailColumns aside={<RecordCard recordType="marking" item={item} />}>
        <Card>
          <MarkingImage marking={item.record} className="max-h-[36rem] w-full" />
        </Card>
      </DetailColumns>
    </Page>
  );
}

export function MarkingPage() {
  const { recordId = '' } = useParams();
  const query = useRecordDetail('marking', recordId, (options) =>
    client.GET('/api/v1/teams/{teamId}/markings/{recordId}', options),
  );
  return (
    <RecordLoader parent={parent} query={query}>
      {(item) => <MarkingView key={item.id} item={item} />}
    </RecordLoader>
  );
}
