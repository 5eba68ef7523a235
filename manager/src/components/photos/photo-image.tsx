import { clsx } from 'clsx';
import { Clock, ImageOff } from 'lucide-react';
import { useEffect, useState } from 'react';

import type { PhotoRecord } from '@/api/generated/schema';

const RETRY_DELAY_MS = 10_000;

interface PhotoImageProps {
  photo: PhotoRecord;
  size: 'thumbnail' | 'original';
  alt: string;
  className: string;
  loading?: 'lazy' | 'eager';
}

/** A photo, or a placeholder that says why it is not there. A failed load is tried again. */
export function PhotoImage({ photo, size, alt, className, loading = 'lazy' }: PhotoImageProps) {
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) return;
    const timeoutId = setTimeout(() => setHasFailed(false), RETRY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasFailed]);

  if (photo.remotePath === null || hasFailed) {
    const Icon = hasFailed ? ImageOff : Clock;
    return (
      <span
        className={clsx(
          'flex flex-col items-center justify-center gap-1 overflow-hidden border border-dashed border-outline bg-inset p-1 text-center font-medium text-caption text-muted',
          className,
        )}
      >
        <Icon size={20} className="shrink-0" />
        {hasFailed ? 'Photo did not load' : 'Photo pending'}
      </span>
    );
  }
  return (
    <img
      src={`${photo.remotePath}?size=${size}`}
      alt={alt}
      width={photo.width}
      height={photo.height}
      loading={loading}
      className={className}
      onError={() => setHasFailed(true)}
    />
  );
}
