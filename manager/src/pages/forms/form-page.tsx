import { useFormDetail } from '@manager/api/records';
import { useSnapshot } from '@manager/api/snapshot';
import { Page } from '@manager/components/layout/page';
import { LocationCard } from '@manager/components/map/location-card';
import { PhotosCard } from '@manager/components/photos/photo-grid';
import { MarkingGrid } from '@manager/components/records/marking-grid';
import { RecordCard } from '@manager/components/records/record-card';
import { DetailColumns, RecordLoader } from '@manager/components/records/record-detail';
import { RecordNotices } from '@manager/components/records/record-status';
import { FormSymbol } from '@manager/components/records/record-symbols';
import { ButtonLink } from '@manager/components/ui/button';
import { Card } from '@manager/components/ui/card';
import { Notice } from '@manager/components/ui/notice';
import { InstantText } from '@manager/components/ui/time-text';
import { HazardNotice } from '@manager/components/worksites/hazards';
import { WorksiteLink } from '@manager/components/worksites/worksite-link';
import { useTeam } from '@manager/hooks/use-team';
import { Lock, Printer } from 'lucide-react';
import { useParams } from 'react-router';

import type { FormDetail } from '@/api/generated/schema';
import { describeForm } from '@/lib/forms/describe-form';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { formSymbolName, getTriageSymbolName } from '@/lib/icons/map-symbols';
import { joinDetails } from '@/lib/text';

import { FormAnswers } from './form-answers';

export const formsParent = { label: 'Forms', path: '/forms' };

function FormAside({ detail }: { detail: FormDetail }) {
  const { lat, lon, photos } = detail.record;
  const { title, category } = summarizeForm(detail.record, 'en');
  return (
    <>
      {typeof lat === 'number' && typeof lon === 'number' ? (
        <LocationCard
          kind="form"
          lat={lat}
          lon={lon}
          symbolId={category ? getTriageSymbolName(category) : formSymbolName}
        />
      ) : null}
      <PhotosCard photos={photos.map((photo) => ({ ...photo, ownerTitle: title }))} />
      {detail.markings.length > 0 ? (
        <Card title="Markings">
          <MarkingGrid items={detail.markings} />
        </Card>
      ) : null}
      <RecordCard recordType="form" item={detail} />
    </>
  );
}

function FormView({ detail }: { detail: FormDetail }) {
  const { isAdmin, buildPath } = useTeam();
  const worksite = useSnapshot()?.worksitesByFormId.get(detail.id)?.worksite;
  const summary = summarizeForm(detail.record, 'en');

  return (
    <Page
      title={summary.title}
      subtitle={
        <>
          {joinDetails(summary.templateName, summary.detail)}
          {summary.time ? (
            <>
              {' · '}
              <InstantText instant={summary.time} />
            </>
          ) : null}
        </>
      }
      symbol={<FormSymbol form={detail.record} size="large" />}
      parent={formsParent}
      actions={
        <>
          {worksite ? <WorksiteLink worksite={worksite} /> : null}
          <ButtonLink icon={Printer} to={buildPath(`/forms/${detail.id}/print`)}>
            Print view
          </ButtonLink>
        </>
      }
    >
      <RecordNotices item={detail} />
      {worksite ? <HazardNotice hazards={worksite.hazards} /> : null}
      {detail.hasWithheldAnswers ? (
        <Notice tone="neutral" icon={Lock}>
          This form has answers that only team admins can read.
        </Notice>
      ) : null}
      <DetailColumns aside={<FormAside detail={detail} />}>
        {describeForm(detail.record, 'en').map(({ key, title, answers }) => (
          <Card key={key} title={title}>
            <FormAnswers
              answers={answers}
              violations={detail.violations}
              withheldText={isAdmin ? undefined : 'Admins only'}
            />
          </Card>
        ))}
      </DetailColumns>
    </Page>
  );
}

export function FormPage() {
  const { recordId = '' } = useParams();
  return (
    <RecordLoader parent={formsParent} query={useFormDetail(recordId)}>
      {(detail) => <FormView key={detail.id} detail={detail} />}
    </RecordLoader>
  );
}
