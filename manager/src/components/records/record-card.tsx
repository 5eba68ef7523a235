import { Button } from '@manager/components/ui/button';
import { Card } from '@manager/components/ui/card';
import { Description, DescriptionList } from '@manager/components/ui/description-list';
import { DialogButton } from '@manager/components/ui/dialog-button';
import { useTeam } from '@manager/hooks/use-team';
import { formatAuthor, formatDateTime } from '@manager/lib/format';
import { annotationLabels, isAnnotated, type RecordItem } from '@manager/lib/record-warnings';
import { Ban, CircleCheck, Copy, FolderInput, type LucideIcon, Trash2, Undo2 } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';

import type { AnnotationStatus } from '@/api/generated/schema';

import {
  AnnotateRecordDialog,
  annotationActions,
  DeleteRecordDialog,
  MoveRecordDialog,
} from './record-dialogs';

type BrowsedRecordType = 'form' | 'waypoint' | 'track' | 'marking';

export interface DetailItem extends RecordItem {
  record: { authorId: string; authorName: string | null; incidentId: string; receivedAt: string };
}

interface RecordCardProps {
  recordType: BrowsedRecordType;
  item: DetailItem;
}

const annotationIcons: Record<AnnotationStatus, LucideIcon> = {
  duplicate: Copy,
  void: Ban,
  resolved: CircleCheck,
  active: Undo2,
};

function listAnnotationChoices(
  { recordType, item }: RecordCardProps,
  isAdmin: boolean,
): AnnotationStatus[] {
  if (recordType === 'waypoint') return isAnnotated(item) ? ['active'] : ['resolved'];
  if (recordType !== 'form' || !isAdmin) return [];
  return isAnnotated(item) ? ['active'] : ['duplicate', 'void'];
}

function RecordActions({ recordType, item }: RecordCardProps) {
  const { user, isAdmin, incidents, buildPath } = useTeam();
  const navigate = useNavigate();
  const [chosenStatus, setChosenStatus] = useState<AnnotationStatus | null>(null);
  const target = { recordType, recordId: item.id };

  return (
    <div className="mt-4 flex flex-wrap gap-2 empty:hidden [&>button]:grow">
      {listAnnotationChoices({ recordType, item }, isAdmin).map((status) => (
        <Button key={status} icon={annotationIcons[status]} onClick={() => setChosenStatus(status)}>
          {annotationActions[status].label}
        </Button>
      ))}
      {chosenStatus ? (
        <AnnotateRecordDialog
          {...target}
          status={chosenStatus}
          onClose={() => setChosenStatus(null)}
        />
      ) : null}
      {isAdmin && incidents.length > 1 ? (
        <DialogButton
          icon={FolderInput}
          renderDialog={(close) => <MoveRecordDialog {...target} onClose={close} />}
        >
          Move
        </DialogButton>
      ) : null}
      {isAdmin || item.record.authorId === user.id ? (
        <DialogButton
          icon={Trash2}
          className="!text-danger"
          renderDialog={(close) => (
            <DeleteRecordDialog
              {...target}
              onClose={close}
              onDeleted={() => navigate(buildPath(`/${recordType}s`), { replace: true })}
            />
          )}
        >
          Delete
        </DialogButton>
      ) : null}
    </div>
  );
}

/** Who sent a record and when, what has happened to it since, and what the user may do with it. */
export function RecordCard({ recordType, item }: RecordCardProps) {
  const { record, revisedAt, annotations } = item;
  return (
    <Card title="Record">
      <DescriptionList>
        <Description term="Author">{formatAuthor(record)}</Description>
        <Description term="Received">{formatDateTime(record.receivedAt)}</Description>
        {revisedAt === record.receivedAt ? null : (
          <Description term="Last corrected">{formatDateTime(revisedAt)}</Description>
        )}
        {annotations.map((annotation, index) => (
          <Description key={index} term={annotationLabels[annotation.status]}>
            <p>{formatAuthor(annotation)}</p>
            <p>{formatDateTime(annotation.receivedAt)}</p>
            {annotation.note ? <p className="font-normal text-muted">{annotation.note}</p> : null}
          </Description>
        ))}
      </DescriptionList>
      <RecordActions recordType={recordType} item={item} />
    </Card>
  );
}
