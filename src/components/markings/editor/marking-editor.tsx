import { useRouter } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Share from 'lucide-react-native/icons/share';
import { type ComponentType, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen, type ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { type MarkingOrigin, useMarkingEntry } from '@/hooks/markings/use-marking-entry';
import { useShareMarking } from '@/hooks/markings/use-share-marking';
import { useGoBack } from '@/hooks/use-go-back';
import { useSaveAction } from '@/hooks/use-save-action';
import { createEntryContent } from '@/lib/markings/entry-content';
import { type MarkingContent, type MarkingKind, markingKinds } from '@/lib/markings/types';
import { completeEntry, type MarkingErrorPath, validateEntry } from '@/lib/markings/validate-entry';
import { showToast } from '@/stores/toast-store';

import { MarkingLegend } from '../marking-legend';
import { MarkingPicture } from '../marking-picture';
import { ClearanceFields } from './clearance-fields';
import type { EntryFieldsProps } from './field-props';
import { SearchFields } from './search-fields';
import { WorksiteIdField } from './shared-fields';
import { StructureFormField } from './structure-form-field';
import { TeamFields } from './team-fields';
import { VictimFields } from './victim-fields';
import { WorksiteFields } from './worksite-fields';

const fieldsByKind: Record<MarkingKind, ComponentType<EntryFieldsProps>> = {
  search: SearchFields,
  worksite: WorksiteFields,
  victim: VictimFields,
  clearance: ClearanceFields,
};

/** Scrolls this far short of a card with an error, so that the toast does not cover it. */
const TOAST_CLEARANCE = 88;

function getCardName(path: string, kind: MarkingKind): 'kind' | 'team' {
  if (path === 'worksiteId') return kind === 'worksite' ? 'kind' : 'team';
  return path === 'teamIdLabel' || path === 'timeOut' ? 'team' : 'kind';
}

export function MarkingEditor(origin: MarkingOrigin) {
  const { t } = useTranslation(['markings', 'common']);
  const router = useRouter();
  const goBack = useGoBack();
  const runSave = useSaveAction();
  const entryState = useMarkingEntry(origin);
  const { entry, site, updateEntry } = entryState;
  const { pictureRef, isSharing, shareMarking } = useShareMarking();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const cardTopsRef = useRef({ kind: 0, team: 0 });

  const content = useMemo(() => createEntryContent(entry, site), [entry, site]);
  const errors = validateEntry(entry, site);
  const hasIdFromForm = Boolean(site.form?.values.worksiteId) && !errors.worksiteId;
  const KindFields = fieldsByKind[entry.kind];

  function getError(path: MarkingErrorPath) {
    const code = errors[path];
    // A blank field is not an error until the user tries to go on.
    if (!code || (!hasSubmitted && code.endsWith('Required'))) return undefined;
    return t(`errors.${code}`);
  }

  function submitEntry(action: (validContent: MarkingContent) => void) {
    const validContent = completeEntry(entry, site);
    if (validContent) return action(validContent);
    setHasSubmitted(true);
    const [path = '', code] = Object.entries(errors)[0] ?? [];
    const cardTop = cardTopsRef.current[getCardName(path, entry.kind)];
    scrollViewRef.current?.scrollTo({ y: cardTop - TOAST_CLEARANCE });
    if (code) showToast({ tone: 'error', message: t(`errors.${code}`) });
  }

  function saveMarking(validContent: MarkingContent) {
    runSave(
      () => {
        const markingId = entryState.saveMarking(validContent);
        if (origin.marking ?? origin.formId ?? origin.worksiteKey) goBack();
        else router.replace(`/markings/${markingId}`);
      },
      t(site.form ? 'editor.savedToForm' : 'editor.saved'),
    );
  }

  const fieldsProps = { entry, site, updateEntry, getError };
  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <ScreenHeader
          title={t(`titles.${entry.kind}`)}
          subtitle={entry.worksiteId.trim()}
          actions={
            <IconButton
              icon={CircleQuestionMark}
              label={t('legend.title')}
              onPress={() => setIsLegendOpen(true)}
            />
          }
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Share}
            label={t('common:share')}
            isLoading={isSharing}
            onPress={() => submitEntry((validContent) => void shareMarking(validContent))}
          />
          <Button
            label={t(site.form ? 'editor.saveToForm' : 'editor.save')}
            onPress={() => submitEntry(saveMarking)}
          />
        </ButtonRow>
      }
    >
      {entryState.isRestored ? (
        <Notice
          tone="info"
          message={t('editor.restored')}
          action={{ label: t('editor.discard'), onPress: entryState.discardEntry }}
        />
      ) : null}
      {origin.marking ? null : (
        <SegmentedControl
          options={markingKinds.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
          value={entry.kind}
          onChange={entryState.selectKind}
        />
      )}
      <Card className="p-1.5">
        <MarkingPicture ref={pictureRef} content={content} />
      </Card>
      <Card
        className="gap-4"
        onLayout={({ nativeEvent }) => (cardTopsRef.current.kind = nativeEvent.layout.y)}
      >
        <KindFields {...fieldsProps} />
      </Card>
      <Card
        className="gap-4"
        onLayout={({ nativeEvent }) => (cardTopsRef.current.team = nativeEvent.layout.y)}
      >
        {entry.kind === 'search' || entry.kind === 'clearance' ? (
          <TeamFields {...fieldsProps} />
        ) : null}
        <StructureFormField formId={entry.formId} onChange={entryState.attachForm} />
        {entry.kind === 'worksite' || hasIdFromForm ? null : <WorksiteIdField {...fieldsProps} />}
      </Card>
      <Sheet isOpen={isLegendOpen} onClose={() => setIsLegendOpen(false)} title={t('legend.title')}>
        <MarkingLegend kind={entry.kind} />
      </Sheet>
    </Screen>
  );
}
