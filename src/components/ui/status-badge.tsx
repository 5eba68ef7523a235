import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from './badge';
import type { Tone } from './tones';

const stateStyles = {
  draft: { tone: 'neutral', icon: Pencil },
  local: { tone: 'neutral', icon: Smartphone },
  saved: { tone: 'neutral', icon: Smartphone },
  recording: { tone: 'danger', icon: CircleDot },
  complete: { tone: 'info', icon: Check },
  queued: { tone: 'warning', icon: Clock },
  uploading: { tone: 'info', icon: CloudUpload },
  uploaded: { tone: 'success', icon: CloudCheck },
  failed: { tone: 'danger', icon: TriangleAlert },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

/** A record's upload state, by icon, word and color. */
export function StatusBadge({ state }: { state: keyof typeof stateStyles }) {
  const { t } = useTranslation();
  return <Badge label={t(`recordState.${state}`)} {...stateStyles[state]} />;
}
