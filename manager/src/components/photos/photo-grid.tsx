import { Card } from '@manager/components/ui/card';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';

import { PhotoImage } from './photo-image';
import { type CaptionedPhoto, PhotoViewer } from './photo-viewer';

interface PhotoGridProps<Photo> {
  photos: Photo[];
  /** Sets the columns. */
  className: string;
  renderCaption?: (photo: Photo) => ReactNode;
}

export function PhotoGrid<Photo extends CaptionedPhoto>({
  photos,
  className,
  renderCaption,
}: PhotoGridProps<Photo>) {
  // An id, because an upload can shift the list while the viewer is open.
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  return (
    <>
      <ul aria-label="Photos" className={clsx('grid', className)}>
        {photos.map((photo, index) => (
          <li key={photo.id} className="min-w-0">
            <button
              type="button"
              className="block w-full rounded-lg hover:brightness-95"
              onClick={() => setOpenPhotoId(photo.id)}
            >
              <PhotoImage
                photo={photo}
                size="thumbnail"
                alt={`Photo ${index + 1}, ${photo.ownerTitle}`}
                className="aspect-[4/3] w-full rounded-lg bg-inset object-cover"
              />
            </button>
            {renderCaption?.(photo)}
          </li>
        ))}
      </ul>
      {openPhoto ? (
        <PhotoViewer
          photos={photos}
          photo={openPhoto}
          onSelect={setOpenPhotoId}
          onClose={() => setOpenPhotoId(null)}
        />
      ) : null}
    </>
  );
}

/** Renders nothing for a record without photos. */
export function PhotosCard({ photos }: { photos: CaptionedPhoto[] }) {
  if (photos.length === 0) return null;
  const hasPendingPhoto = photos.some(({ remotePath }) => remotePath === null);
  return (
    <Card title="Photos">
      <PhotoGrid photos={photos} className="grid-cols-[repeat(auto-fill,minmax(9rem,1fr))] gap-2" />
      {hasPendingPhoto ? (
        <p className="mt-3 text-caption text-muted">
          Phones send answers first. A pending photo appears here when it arrives.
        </p>
      ) : null}
    </Card>
  );
}
