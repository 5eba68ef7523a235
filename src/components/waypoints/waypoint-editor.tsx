import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconField } from '@/components/icons/icon-field';
import { PhotoStrip } from '@/components/photos/photo-strip';
import { PositionField } from '@/components/position/position-field';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen, type ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextField } from '@/components/ui/text-field';
import { useGoBack } from '@/hooks/use-go-back';
import { useLanguage } from '@/hooks/use-language';
import { useSaveAction } from '@/hooks/use-save-action';
import { useTimeLabel } from '@/hooks/use-time-label';
import { useUploadWaypoints } from '@/hooks/waypoints/use-upload-waypoints';
import { useWaypointEntry } from '@/hooks/waypoints/use-waypoint-entry';
import { getIconLabel } from '@/lib/icons/icon-text';
import {
  convertToFields,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type WaypointEntry,
} from '@/lib/waypoints/waypoint-entry';
import { discardUnsavedEntry } from '@/services/waypoints/unsaved-entries';
import { saveWaypoint } from '@/services/waypoints/waypoint-actions';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

interface WaypointEditorProps {
  waypointId: string;
  title: string;
  /** The saved content of the waypoint, or an empty entry for a new one. */
  initialEntry: WaypointEntry;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function WaypointEditor({ waypointId, title, initialEntry, children }: WaypointEditorProps) {
  const { t } = useTranslation(['waypoints', 'common']);
  const language = useLanguage();
  const { repositories } = useServices();
  const goBack = useGoBack();
  const runSave = useSaveAction();
  const uploadWaypoints = useUploadWaypoints();
  const getTimeLabel = useTimeLabel();
  const { entry, restoredFrom, isDirty, hasStorageFailed, changeEntry } = useWaypointEntry(
    waypointId,
    initialEntry,
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const positionOffset = useRef(0);
  // A second tap during the closing animation would leave the screen underneath too.
  const isClosing = useRef(false);

  function closeEditor() {
    isClosing.current = true;
    goBack();
  }

  function saveEntry(shouldUpload: boolean) {
    if (isClosing.current) return;
    const fields = convertToFields(entry, language);
    if (!fields) {
      setShowsErrors(true);
      scrollViewRef.current?.scrollTo({ y: entry.iconId ? positionOffset.current : 0 });
      return;
    }
    const waypoint = { id: waypointId, ...fields };
    if (!runSave(() => saveWaypoint(repositories, waypoint, { shouldUpload }))) return;
    const uploadAction = {
      label: t('common:upload'),
      onPress: () => uploadWaypoints([waypointId]),
    };
    showToast({
      tone: 'success',
      message: t(shouldUpload ? 'toasts.savedAndQueued' : 'toasts.saved'),
      action: shouldUpload ? undefined : uploadAction,
    });
    closeEditor();
  }

  function discardEntry() {
    if (runSave(() => discardUnsavedEntry(repositories, waypointId))) closeEditor();
  }

  const header = (
    <ScreenHeader
      title={title}
      subtitle={isDirty && !hasStorageFailed ? t('editor.keptOnPhone') : undefined}
      actions={
        isDirty ? (
          <IconButton
            icon={Trash}
            label={t('discard.action')}
            onPress={() => setIsDiscardOpen(true)}
          />
        ) : null
      }
    />
  );
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common:save')} onPress={() => saveEntry(false)} />
      <Button
        icon={CloudUpload}
        label={t('editor.saveAndUpload')}
        onPress={() => saveEntry(true)}
      />
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer} scrollViewRef={scrollViewRef}>
      {children}
      {restoredFrom ? (
        <Notice tone="info" message={t('editor.restored', { time: getTimeLabel(restoredFrom) })} />
      ) : null}
      {hasStorageFailed ? <Notice tone="danger" message={t('common:saveFailed')} /> : null}
      <Card>
        <IconField
          value={entry.iconId}
          onChange={(iconId) => changeEntry({ iconId })}
          error={showsErrors && !entry.iconId ? t('editor.iconMissing') : undefined}
        />
      </Card>
      <Card onLayout={(event) => (positionOffset.current = event.nativeEvent.layout.y)}>
        <PositionField
          label={t('position')}
          isRequired
          value={entry.position}
          onChange={(position) => changeEntry({ position })}
          // The user may have walked away since a restored entry was made.
          takesFirstFix={!restoredFrom && !initialEntry.position}
          error={showsErrors && !entry.position ? t('editor.positionMissing') : undefined}
        />
      </Card>
      <Card className="gap-4">
        <TextField
          label={t('editor.name')}
          value={entry.name}
          onChangeText={(name) => changeEntry({ name })}
          placeholder={entry.iconId ? getIconLabel(entry.iconId, language) : undefined}
          helpText={t('editor.nameHelp')}
          maxLength={MAX_NAME_LENGTH}
          annotation={`${entry.name.length}/${MAX_NAME_LENGTH}`}
        />
        <TextField
          label={t('note')}
          value={entry.note}
          onChangeText={(note) => changeEntry({ note })}
          placeholder={t('editor.notePlaceholder')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          annotation={`${entry.note.length}/${MAX_NOTE_LENGTH}`}
        />
      </Card>
      <Card>
        <PhotoStrip
          ownerType="waypoint"
          ownerId={waypointId}
          photos={entry.photos}
          onChange={(photos) => changeEntry({ photos })}
        />
      </Card>
      <ConfirmSheet
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        isDestructive
        onConfirm={discardEntry}
      />
    </Screen>
  );
}
