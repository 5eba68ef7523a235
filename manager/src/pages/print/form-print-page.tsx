import { useFormDetail } from '@manager/api/records';
import { useSnapshotQuery } from '@manager/api/snapshot';
import { RecordLoader } from '@manager/components/records/record-detail';
import { RecordNotices } from '@manager/components/records/record-status';
import { FormSymbol } from '@manager/components/records/record-symbols';
import { QueryContent } from '@manager/components/ui/error-state';
import { Checkbox } from '@manager/components/ui/fields';
import { useTeam } from '@manager/hooks/use-team';
import { formsParent } from '@manager/pages/forms/form-page';
import { useState } from 'react';
import { useParams } from 'react-router';

import type { FormDetail } from '@/api/generated/schema';
import { describeForm } from '@/lib/forms/describe-form';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { isClosingMarking } from '@/lib/markings/marking-site';

import { PrintSheet } from './print-sheet';
import { PrintedForm, PrintedMarkings } from './printed-content';

function FormSheet({ detail }: { detail: FormDetail }) {
  const { isAdmin } = useTeam();
  const [includesSensitive, setIncludesSensitive] = useState(false);
  const { title, templateName } = summarizeForm(detail.record, 'en');
  const hasSensitiveAnswers = describeForm(detail.record, 'en')
    .flatMap(({ answers }) => answers)
    .some(({ isAnswered, isSensitive, field }) => isAnswered && (isSensitive || !field));

  return (
    <PrintSheet
      documentType={templateName}
      title={title}
      symbol={<FormSymbol form={detail.record} size="large" />}
      backPath={`/forms/${detail.id}`}
      options={
        isAdmin && hasSensitiveAnswers ? (
          <Checkbox
            label="Include identity details"
            checked={includesSensitive}
            onChange={(event) => setIncludesSensitive(event.target.checked)}
          />
        ) : null
      }
    >
      <RecordNotices item={detail} />
      <PrintedForm form={detail.record} includesSensitive={includesSensitive} />
      <PrintedMarkings markings={detail.markings.map(({ record }) => record)} />
    </PrintSheet>
  );
}

export function FormPrintPage() {
  const { recordId = '' } = useParams();
  const snapshotQuery = useSnapshotQuery();
  return (
    <RecordLoader parent={formsParent} query={useFormDetail(recordId)}>
      {(detail) =>
        // A closing marking's warning comes from the snapshot, and must not be missing on paper.
        detail.markings.some(({ record }) => isClosingMarking(record)) ? (
          <QueryContent query={snapshotQuery}>{() => <FormSheet detail={detail} />}</QueryContent>
        ) : (
          <FormSheet detail={detail} />
        )
      }
    </RecordLoader>
  );
}
