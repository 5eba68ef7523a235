import type { Column } from '@manager/components/ui/table';
import { AgeText } from '@manager/components/ui/time-text';
import { formatAuthor } from '@manager/lib/format';
import { Image } from 'lucide-react';

import type { PhotoRecord } from '@/api/generated/schema';

export const receivedColumn: Column<
  { record: { authorName: string | null; receivedAt: string } },
  'receivedAt'
> = {
  header: 'Received',
  sort: { key: 'receivedAt', direction: 'descending' },
  className: 'lg:w-40',
  renderCell: ({ record }) => (
    <>
      <AgeText instant={record.receivedAt} />
      <p className="user-text line-clamp-1 text-caption text-muted">{formatAuthor(record)}</p>
    </>
  ),
};

function PhotoCount({ photos }: { photos: PhotoRecord[] }) {
  if (photos.length === 0) return null;
  const pendingCount = photos.filter(({ remotePath }) => remotePath === null).length;
  return (
    <>
      <p className="flex items-center gap-1.5">
        <Image size={16} className="text-muted" />
        {photos.length}
      </p>
      {pendingCount > 0 ? (
        <p className="whitespace-nowrap text-caption text-warning">{pendingCount} pending</p>
      ) : null}
    </>
  );
}

export const photosColumn: Column<{ record: { photos: PhotoRecord[] } }, never> = {
  header: 'Photos',
  className: 'max-sm:hidden lg:w-24',
  renderCell: ({ record }) => <PhotoCount photos={record.photos} />,
};
