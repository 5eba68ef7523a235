import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import type { WorksiteFlag } from '@/lib/worksites/types';

type FlagTone = 'danger' | 'info';

/** Danger where a live victim could be overlooked. */
const flagTones: Record<WorksiteFlag, FlagTone> = {
  needsRetriage: 'danger',
  reopened: 'danger',
  closedWithLiveVictims: 'danger',
  sharedId: 'info',
  missingId: 'info',
  noTriage: 'info',
  farForm: 'info',
  duplicateVictimNumber: 'info',
};

interface WorksiteFlagsProps {
  flags: WorksiteFlag[];
}

export function FlagBadges({ flags }: WorksiteFlagsProps) {
  const { t } = useTranslation('worksites');
  if (flags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {flags.map((flag) => (
        <Badge key={flag} icon={Flag} tone={flagTones[flag]} label={t(`flags.${flag}.title`)} />
      ))}
    </View>
  );
}

/** Explains those of `flags` that have `tone`. */
export function FlagNotices({ flags, tone }: WorksiteFlagsProps & { tone: FlagTone }) {
  const { t } = useTranslation('worksites');
  return flags
    .filter((flag) => flagTones[flag] === tone)
    .map((flag) => (
      <Notice
        key={flag}
        icon={Flag}
        tone={tone}
        title={t(`flags.${flag}.title`)}
        message={t(`flags.${flag}.detail`)}
      />
    ));
}
