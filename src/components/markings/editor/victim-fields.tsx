import Strikethrough from 'lucide-react-native/icons/strikethrough';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { canStrikeCount, restoreStruckCount, strikeCount } from '@/lib/markings/entry-content';
import { markingLimits } from '@/lib/markings/types';

import type { EntryFieldsProps } from './field-props';
import { ArrowField, CountField } from './shared-fields';

interface VictimCountProps extends EntryFieldsProps {
  name: 'liveVictims' | 'deadVictims';
}

function VictimCount({ name, entry, updateEntry, getError }: VictimCountProps) {
  const { t } = useTranslation(['markings', 'common']);
  const victims = entry[name];
  const label = t(`fields.${name}`);
  const hasStruckCounts = victims.struckCounts.length > 0;
  const isHistoryFull = victims.struckCounts.length >= markingLimits.countHistory - 1;
  const canStrike = canStrikeCount(victims);

  return (
    <View role="group" aria-label={label} className="gap-2">
      <CountField
        label={label}
        placeholder={t('fields.notConfirmed')}
        helpText={isHistoryFull ? t('fields.historyFull') : undefined}
        text={victims.text}
        onChangeText={(text) => updateEntry({ [name]: { ...victims, text } })}
        error={getError(name)}
      />
      {canStrike || hasStruckCounts ? (
        <ButtonRow>
          {canStrike ? (
            <Button
              variant="secondary"
              icon={Strikethrough}
              label={t('fields.victimRemoved')}
              onPress={() => updateEntry({ [name]: strikeCount(victims) })}
            />
          ) : null}
          {hasStruckCounts ? (
            <Button
              variant="secondary"
              label={t('common:undo')}
              onPress={() => updateEntry({ [name]: restoreStruckCount(victims) })}
            />
          ) : null}
        </ButtonRow>
      ) : null}
    </View>
  );
}

export function VictimFields(props: EntryFieldsProps) {
  const { t } = useTranslation('markings');
  return (
    <>
      <VictimCount {...props} name="liveVictims" />
      <VictimCount {...props} name="deadVictims" />
      <Text variant="caption">{t('fields.victimHelp')}</Text>
      <ArrowField {...props} label={t('fields.arrowToVictim')} />
    </>
  );
}
