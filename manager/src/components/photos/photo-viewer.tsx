import { getButtonClasses, IconButton } from '@manager/components/ui/button';
import { Modal } from '@manager/components/ui/modal';
import { formatDateTime } from '@manager/lib/format';
import { clsx } from 'clsx';
import { ChevronLeft, ChevronRight, Download, X, ZoomIn, ZoomOut } from 'lucide-react';
import { type KeyboardEvent, useEffect, useRef, useState } from 'react';
import { Link } from 'react-router';

import type { PhotoRecord } from '@/api/generated/schema';
import { createSafeFileName } from '@/lib/export/file-name';

import { PhotoImage } from './photo-image';

export interface CaptionedPhoto extends PhotoRecord {
  /** The title of the form or waypoint that lists the photo. */
  ownerTitle: string;
  /** Absent on that record's own page. */
  ownerPath?: string;
}

interface PhotoViewerProps {
  photos: CaptionedPhoto[];
  photo: CaptionedPhoto;
  onSelect: (photoId: string) => void;
  onClose: () => void;
}

const controlClasses =
  '!text-on-banner hover:!bg-banner-inset focus-visible:outline-on-banner-accent';

function ThumbnailStrip({ photos, photo, onSelect }: Omit<PhotoViewerProps, 'onClose'>) {
  const selectedRef = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    selectedRef.current?.scrollIntoView({ block: 'nearest', inline: 'center' });
  }, [photo.id]);
  return (
    <div className="mx-auto flex max-w-full shrink-0 gap-2 overflow-x-auto p-3">
      {photos.map((thumbnail, index) => (
        <button
          key={thumbnail.id}
          ref={thumbnail.id === photo.id ? selectedRef : undefined}
          type="button"
          aria-label={`Show photo ${index + 1}`}
          aria-current={thumbnail.id === photo.id}
          className="shrink-0 rounded-lg ring-on-banner-accent aria-[current=true]:ring-2"
          onClick={() => onSelect(thumbnail.id)}
        >
          <PhotoImage
            photo={thumbnail}
            size="thumbnail"
            alt=""
            className="h-[4.5rem] w-24 rounded-lg object-cover"
          />
        </button>
      ))}
    </div>
  );
}

export function PhotoViewer({ photos, photo, onSelect, onClose }: PhotoViewerProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  const index = photos.indexOf(photo);
  const hasOthers = photos.length > 1;

  function selectPhoto(photoId: string) {
    onSelect(photoId);
    setIsZoomed(false);
  }

  function selectNeighbor(step: number) {
    const neighbor = photos.at((index + step) % photos.length);
    if (neighbor) selectPhoto(neighbor.id);
  }

  function handleKeyDown({ key }: KeyboardEvent) {
    // While zoomed, the arrow keys scroll the photo.
    if (isZoomed) return;
    if (key === 'ArrowLeft') selectNeighbor(-1);
    if (key === 'ArrowRight') selectNeighbor(1);
  }

  return (
    <Modal
      aria-label="Photo viewer"
      onClose={onClose}
      onKeyDown={handleKeyDown}
      className="size-full max-h-none max-w-none flex-col bg-scrim text-on-banner open:flex"
    >
      <header className="flex items-center gap-1 py-2 pe-2 ps-4">
        <div className="min-w-0 flex-1">
          <h2 className="user-text font-semibold">
            {photo.ownerPath ? (
              <Link to={photo.ownerPath} className="underline underline-offset-2">
                {photo.ownerTitle}
              </Link>
            ) : (
              photo.ownerTitle
            )}
          </h2>
          <p aria-live="polite" className="text-caption text-on-banner-muted">
            Photo {index + 1} of {photos.length} · taken {formatDateTime(photo.takenAt)}
          </p>
        </div>
        {photo.remotePath ? (
          <>
            <IconButton
              icon={isZoomed ? ZoomOut : ZoomIn}
              label={isZoomed ? 'Fit to window' : 'Zoom in'}
              className={controlClasses}
              onClick={() => setIsZoomed(!isZoomed)}
            />
            <a
              href={photo.remotePath}
              download={createSafeFileName(`${photo.ownerTitle} ${index + 1}`, 'jpg')}
              aria-label="Download photo"
              className={clsx(getButtonClasses('ghost', true), controlClasses)}
            >
              <Download size={20} />
            </a>
          </>
        ) : null}
        <IconButton
          icon={X}
          label="Close"
          data-autofocus
          className={controlClasses}
          onClick={onClose}
        />
      </header>
      <div className="flex min-h-0 flex-1 items-center gap-1 px-2">
        {hasOthers ? (
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            className={controlClasses}
            onClick={() => selectNeighbor(-1)}
          />
        ) : null}
        <div tabIndex={isZoomed ? 0 : undefined} className="flex size-full min-w-0 overflow-auto">
          <PhotoImage
            key={photo.id}
            photo={photo}
            size="original"
            alt={`Photo ${index + 1} of ${photo.ownerTitle}`}
            className={clsx(
              'm-auto',
              isZoomed ? 'w-[200%] max-w-none shrink-0' : 'size-full object-contain',
            )}
          />
        </div>
        {hasOthers ? (
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            className={controlClasses}
            onClick={() => selectNeighbor(1)}
          />
        ) : null}
      </div>
      <ThumbnailStrip photos={photos} photo={photo} onSelect={selectPhoto} />
    </Modal>
  );
}
