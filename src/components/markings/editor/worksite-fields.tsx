import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/forms/date-time-field';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { hasNoFurtherWorkLine, hasReportedLiveVictims } from '@/lib/markings/marking-site';
import { type AsrRow, markingLimits } from '@/lib/markings/types';
import { toOffsetIsoString } from '@/lib/time';

import type { EntryFieldsProps } from './field-props';
import { ArrowField, HazardsField, PaintedTextField, WorksiteIdField } from './shared-fields';
import { SymbolChoices } from './symbol-choices';

const MAX_ASR_LEVEL = 5;
const levelOptions = [1, 2, 3, 4, MAX_ASR_LEVEL].map((value) => ({ value, label: String(value) }));
const categoryOptions = (['A', 'B', 'C', 'D'] as const).map((value) => ({ value, label: value }));

interface AsrRowFieldsProps {
  row: AsrRow;
  rowNumber: number;
  error: string | undefined;
  onChange: (row: AsrRow) => void;
  onRemove: () => void;
}

function AsrRowFields({ row, rowNumber, error, onChange, onRemove }: AsrRowFieldsProps) {
  const { t } = useTranslation('markings');
  const title = t('fields.row', { rowNumber });
  return (
    <View role="group" aria-label={title} className="gap-3 border-t border-border">
      <View className="-mb-2 flex-row items-center">
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon={X}
          color="muted"
          label={t('fields.removeRow', { rowNumber })}
          onPress={onRemove}
        />
      </View>
      <PaintedTextField
        label={t('fields.teamId')}
        isRequired
        limit={markingLimits.teamIdLabel}
        value={row.teamIdLabel}
        onChangeText={(teamIdLabel) => onChange({ ...row, teamIdLabel })}
        error={error}
      />
      <SymbolChoices
        label={t('fields.asrLevel')}
        options={levelOptions}
        value={row.asrLevel}
        onChange={(level) => onChange({ ...row, asrLevel: level ?? row.asrLevel })}
      />
      <DateTimeField
        label={t('fields.completedAt')}
        isRequired
        value={row.completedAt}
        onChange={(completedAt = row.completedAt) => onChange({ ...row, completedAt })}
      />
    </View>
  );
}

function AsrRows({ entry, updateEntry, getError }: EntryFieldsProps) {
  const { t } = useTranslation('markings');
  const { asrRows } = entry;

  function addRow() {
    const asrLevel = Math.min(MAX_ASR_LEVEL, (asrRows.at(-1)?.asrLevel ?? 1) + 1);
    const row = {
      teamIdLabel: entry.teamIdLabel,
      asrLevel,
      completedAt: toOffsetIsoString(Date.now()),
    };
    updateEntry({ asrRows: [...asrRows, row] });
  }

  return (
    <>
      {asrRows.map((row, index) => (
        <AsrRowFields
          key={index}
          row={row}
          rowNumber={index + 1}
          error={getError(`asrRows.${index}`)}
          onChange={(nextRow) =>
            updateEntry({ asrRows: asrRows.map((other) => (other === row ? nextRow : other)) })
          }
          onRemove={() => updateEntry({ asrRows: asrRows.filter((other) => other !== row) })}
        />
      ))}
      {asrRows.length < markingLimits.asrRows ? (
        <Button variant="secondary" icon={Plus} label={t('fields.addRow')} onPress={addRow} />
      ) : null}
    </>
  );
}

function LineNotice({ site }: EntryFieldsProps) {
  const { t } = useTranslation('markings');
  if (hasNoFurtherWorkLine(site)) return <Notice tone="success" message={t('line.drawn')} />;
  return (
    <Notice
      tone="neutral"
      message={t(hasReportedLiveVictims(site) ? 'line.liveVictims' : 'line.needsReport')}
    />
  );
}

export function WorksiteFields(props: EntryFieldsProps) {
  const { t } = useTranslation('markings');
  const { entry, updateEntry } = props;
  return (
    <>
      <WorksiteIdField {...props} />
      <SymbolChoices
        label={t('fields.category')}
        options={categoryOptions}
        value={entry.triageCategory}
        onChange={(triageCategory) => updateEntry({ triageCategory })}
      />
      <HazardsField {...props} />
      <ArrowField {...props} label={t('fields.arrowToEntry')} />
      <AsrRows {...props} />
      <LineNotice {...props} />
    </>
  );
}
