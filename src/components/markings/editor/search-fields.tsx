import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { markingLimits } from '@/lib/markings/types';
import { toOffsetIsoString } from '@/lib/time';

import type { EntryFieldsProps } from './field-props';
import { CountField, HazardsField, PaintedTextField } from './shared-fields';

function ExitFields(props: EntryFieldsProps) {
  const { t } = useTranslation('markings');
  const { entry, updateEntry, getError } = props;
  return (
    <>
      <SwitchRow
        label={t('fields.complete')}
        value={entry.complete}
        onChange={(complete) => updateEntry({ complete })}
        className="-my-2"
      />
      <CountField
        label={t('fields.liveInside')}
        text={entry.liveCountText}
        onChangeText={(liveCountText) => updateEntry({ liveCountText })}
        error={getError('liveCountText')}
      />
      <CountField
        label={t('fields.deadInside')}
        text={entry.deadCountText}
        onChangeText={(deadCountText) => updateEntry({ deadCountText })}
        error={getError('deadCountText')}
      />
      <HazardsField {...props} />
      <PaintedTextField
        label={t('fields.searchedArea')}
        helpText={t('fields.searchedAreaHelp')}
        placeholder={entry.complete ? 'ALL' : 'PARTIAL'}
        limit={markingLimits.searchedArea}
        value={entry.searchedArea}
        onChangeText={(searchedArea) => updateEntry({ searchedArea })}
        error={getError('searchedArea')}
      />
    </>
  );
}

export function SearchFields(props: EntryFieldsProps) {
  const { t } = useTranslation('markings');
  const { entry, updateEntry } = props;

  function selectStage(stage: 'entry' | 'exit') {
    if (stage === 'entry') updateEntry({ hasExited: false });
    else if (!entry.hasExited)
      updateEntry({ hasExited: true, timeOut: toOffsetIsoString(Date.now()) });
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'entry', label: t('fields.goingIn') },
          { value: 'exit', label: t('fields.comingOut') },
        ]}
        value={entry.hasExited ? 'exit' : 'entry'}
        onChange={selectStage}
      />
      {entry.hasExited ? (
        <ExitFields {...props} />
      ) : (
        <Text color="muted">{t('fields.goingInHelp')}</Text>
      )}
    </>
  );
}
