import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { MarkingKind } from '@/lib/markings/types';

const legendRows = {
  search: ['strokes', 'left', 'top', 'right', 'bottom', 'box', 'searchSize'],
  worksite: ['above', 'inside', 'line', 'below', 'worksiteSize'],
  victim: ['letterV', 'counts', 'struck', 'victimSize'],
  clearance: ['letterC', 'letterD', 'caption', 'clearanceSize'],
} as const satisfies Record<MarkingKind, string[]>;

/** How to read, and how large to paint, one kind of marking. */
export function MarkingLegend({ kind }: { kind: MarkingKind }) {
  const { t } = useTranslation('markings');
  return (
    <View>
      {legendRows[kind].map((row, index) => (
        <View
          key={row}
          accessible
          className={`flex-row flex-wrap gap-x-3 py-2.5 ${index > 0 ? 'border-t border-border' : ''}`}
        >
          <Text variant="label" color="accentText" className="min-w-20">
            {t(`legend.${row}.term`)}
          </Text>
          <Text className="shrink grow basis-[10rem] text-label">{t(`legend.${row}.text`)}</Text>
        </View>
      ))}
    </View>
  );
}
