import { useSnapshot } from '@manager/api/snapshot';
import { PhotoImage } from '@manager/components/photos/photo-image';
import { MarkingImage } from '@manager/components/records/marking-grid';
import { StatusBadges } from '@manager/components/records/record-status';
import { formatAuthor, formatDateTime } from '@manager/lib/format';
import { listMarkingWarnings } from '@manager/lib/record-warnings';

import type { FormRecord, MarkingRecord } from '@/api/generated/schema';
import { describeForm } from '@/lib/forms/describe-form';

const cellClasses = 'border border-outline/60 px-2 py-1 text-start align-top';

interface PrintedFormProps {
  form: FormRecord;
  /** Also decides on answers that no template knows, since those could be sensitive. */
  includesSensitive: boolean;
}

export function PrintedForm({ form, includesSensitive }: PrintedFormProps) {
  return (
    <>
      <table className="w-full table-fixed">
        <colgroup>
          <col className="w-20" />
          <col className="w-2/5" />
        </colgroup>
        <thead className="sr-only">
          <tr>
            <th>Code</th>
            <th>Question</th>
            <th>Answer</th>
          </tr>
        </thead>
        {describeForm(form, 'en').map(({ key, title, answers }) => (
          <tbody key={key}>
            <tr className="break-after-avoid bg-inset [print-color-adjust:exact]">
              <th scope="rowgroup" colSpan={3} className={cellClasses}>
                {title}
              </th>
            </tr>
            {answers.map(({ path, paperFormCode, label, text, isSensitive, field }) => (
              <tr key={path} className="break-inside-avoid">
                <td className={`${cellClasses} font-semibold`}>{paperFormCode}</td>
                <th scope="row" className={`${cellClasses} user-text font-normal`}>
                  {label}
                </th>
                <td className={`${cellClasses} user-text font-medium`}>
                  {includesSensitive || (field && !isSensitive) ? text : 'Withheld'}
                </td>
              </tr>
            ))}
          </tbody>
        ))}
      </table>
      <p className="user-text text-muted">
        Uploaded by {formatAuthor(form)}, {formatDateTime(form.receivedAt)}.
      </p>
      <div className="grid grid-cols-2 gap-2 empty:hidden">
        {form.photos.map((photo, index) => (
          <PhotoImage
            key={photo.id}
            photo={photo}
            size="original"
            loading="eager"
            alt={`Photo ${index + 1}`}
            className="aspect-[4/3] w-full break-inside-avoid object-contain"
          />
        ))}
      </div>
    </>
  );
}

export function PrintedMarkings({ markings }: { markings: MarkingRecord[] }) {
  const snapshot = useSnapshot();
  return (
    <div className="grid grid-cols-3 gap-2 empty:hidden">
      {markings.map((marking, index) => (
        <div key={index} className="break-inside-avoid">
          <MarkingImage marking={marking} theme="light" className="aspect-[4/3] w-full border" />
          <StatusBadges warnings={listMarkingWarnings(marking, snapshot)} />
        </div>
      ))}
    </div>
  );
}
