import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { AnnotatedWaypoint } from '@/db/repositories/waypoints';
import type { Annotation } from '@/db/schema/annotations';
import { useSaveAction } from '@/hooks/use-save-action';
import { useAuthorshipLabel } from '@/hooks/waypoints/use-authorship-label';
import { isLiveVictimIcon } from '@/lib/icons/icon-ids';
import { MAX_NOTE_LENGTH } from '@/lib/waypoints/waypoint-entry';
import { setWaypointStatus } from '@/services/waypoints/waypoint-actions';
import { useServices } from '@/stores/use-services';

export function ResolutionNotice({ resolution }: { resolution: Annotation }) {
  const { t } = useTranslation('waypoints');
  const getAuthorshipLabel = useAuthorshipLabel();
  const unsentText = resolution.state === 'uploaded' ? '' : t('resolution.unsent');
  return (
    <Notice
      tone="success"
      title={t('resolution.resolvedBy', { authorAndTime: getAuthorshipLabel(resolution) })}
      message={[resolution.note, unsentText].filter(Boolean).join('\n')}
    />
  );
}

interface ResolveFormProps {
  waypoint: AnnotatedWaypoint;
  onClose: () => void;
}

function ResolveForm({ waypoint, onClose }: ResolveFormProps) {
  const { t } = useTranslation(['waypoints', 'common']);
  const { repositories } = useServices();
  const runSave = useSaveAction();
  const [note, setNote] = useState('');

  function resolveWaypoint() {
    const isSaved = runSave(() => setWaypointStatus(repositories, waypoint.id, 'resolved', note));
    if (isSaved) onClose();
  }

  return (
    <>
      <Text color="muted">{t('resolution.message', { name: waypoint.name })}</Text>
      {isLiveVictimIcon(waypoint.iconId) ? (
        <Notice tone="warning" message={t('resolution.liveVictimWarning')} />
      ) : null}
      <TextField
        label={t('resolution.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
        <Button icon={CircleCheck} label={t('resolution.resolve')} onPress={resolveWaypoint} />
      </ButtonRow>
    </>
  );
}

/** Resolving asks first, because it tells the next squad not to come. Reactivating does not. */
export function ResolutionButton({ waypoint }: { waypoint: AnnotatedWaypoint }) {
  const { t } = useTranslation('waypoints');
  const { repositories } = useServices();
  const runSave = useSaveAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      {waypoint.resolution ? (
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('resolution.reactivate')}
          onPress={() => runSave(() => setWaypointStatus(repositories, waypoint.id, 'active'))}
        />
      ) : (
        <Button
          icon={CircleCheck}
          label={t('resolution.resolve')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={t('resolution.title')}>
        <ResolveForm waypoint={waypoint} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
