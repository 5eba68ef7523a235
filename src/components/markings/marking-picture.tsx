import { type Ref, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Svg from 'react-native-svg';

import { DrawingView } from '@/components/ui/drawing-view';
import { useThemeName } from '@/hooks/use-theme';
import type { Drawing } from '@/lib/drawing';
import { createMarkingDrawing } from '@/lib/markings/marking-drawing';
import type { MarkingPreviewContent } from '@/lib/markings/types';

const THUMBNAIL_SIZE = 76;

interface MarkingPictureProps {
  content: MarkingPreviewContent;
  ref?: Ref<Svg>;
}

function useMarkingDrawing(content: MarkingPreviewContent): Drawing {
  const themeName = useThemeName();
  return useMemo(() => createMarkingDrawing(content, themeName), [content, themeName]);
}

/** The marking at the full width of its parent. */
export function MarkingPicture({ content, ref }: MarkingPictureProps) {
  const { t } = useTranslation('markings');
  const drawing = useMarkingDrawing(content);
  const [width, setWidth] = useState(0);
  const texts = drawing.shapes.flatMap((shape) => (shape.kind === 'text' ? shape.text : []));

  return (
    <View
      className="max-w-120 w-full self-center"
      style={{ aspectRatio: drawing.width / drawing.height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 ? (
        <DrawingView
          ref={ref}
          drawing={drawing}
          width={width}
          accessibilityLabel={t('pictureLabel', {
            title: t(`titles.${content.kind}`),
            texts: texts.join(', '),
          })}
        />
      ) : null}
    </View>
  );
}

export function MarkingThumbnail({ content }: Pick<MarkingPictureProps, 'content'>) {
  const drawing = useMarkingDrawing(content);
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface p-0.5">
      <DrawingView drawing={drawing} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
    </View>
  );
}
