import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';

import { usePhotoUri } from '@/hooks/use-photo-uri';

export const unavailableIcons = {
  pending: Clock,
  offline: CloudOff,
  missing: ImageOff,
} satisfies Record<string, LucideIcon>;

interface PhotoSource extends ReturnType<typeof usePhotoUri> {
  /** For the image's `onError`. */
  reportUnreadable: () => void;
}

/** `usePhotoUri`, with a file that cannot be decoded reported as missing rather than left blank. */
export function usePhotoSource(photoId: string, size: 'thumbnail' | 'full'): PhotoSource {
  const source = usePhotoUri(photoId, size);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const isUnreadable = source.status === 'ready' && source.uri === unreadableUri;
  return {
    ...source,
    status: isUnreadable ? 'missing' : source.status,
    reportUnreadable: () => setUnreadableUri(source.uri),
  };
}
