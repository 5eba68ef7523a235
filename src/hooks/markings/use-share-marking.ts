import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';

import { createMarkingDrawing } from '@/lib/markings/marking-drawing';
import type { MarkingContent } from '@/lib/markings/types';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

/** Pixels on Android; points on iOS, which multiplies them by the screen's scale. */
const IMAGE_WIDTH = 960;
/** `toDataURL` has no error callback: on failure it never calls back. */
const CAPTURE_TIMEOUT_MS = 10_000;

export interface MarkingSharing {
  /** For the `MarkingPicture` that is on screen. Android captures only a view that it has drawn. */
  pictureRef: RefObject<Svg | null>;
  isSharing: boolean;
  shareMarking(content: MarkingContent): Promise<void>;
}

function capturePngBase64(picture: Svg | null, content: MarkingContent): Promise<string> {
  const { width, height } = createMarkingDrawing(content);
  const size = { width: IMAGE_WIDTH, height: Math.round((IMAGE_WIDTH * height) / width) };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`toDataURL did not call back within ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS,
    );
    picture?.toDataURL((base64) => {
      clearTimeout(timer);
      resolve(base64);
    }, size);
  });
}

export function useShareMarking(): MarkingSharing {
  const { t } = useTranslation('markings');
  const { sharing } = useServices().adapters;
  const pictureRef = useRef<Svg>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareMarking(content: MarkingContent) {
    setIsSharing(true);
    try {
      await sharing.shareFile({
        title: `${t(`titles.${content.kind}`)} ${content.worksiteId ?? ''}`.trim(),
        type: 'png',
        content: await capturePngBase64(pictureRef.current, content),
        encoding: 'base64',
      });
    } catch {
      showToast({ tone: 'error', message: t('shareFailed') });
    } finally {
      setIsSharing(false);
    }
  }

  return { pictureRef, isSharing, shareMarking };
}
