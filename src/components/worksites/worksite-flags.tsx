import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import type { Tone } from '@/components/ui/tones';
import type { WorksiteFlag } from '@/lib/worksites/types';

/** Danger where a live victim could be overlooked. */
const flagTones: Record<WorksiteFlag, Tone> = {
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

export function FlagNotices({ flags }: WorksiteFlagsProps) {
  const { t } = useTranslation('worksites');
  return flags.map((flag) => (
    <Notice
      key={flag}
      icon={Flag}
      tone={flagTones[flag]}
      title={t(`flags.${flag}.title`)}
      message={t(`flags.${flag}.detail`)}
    />
  ));
}
