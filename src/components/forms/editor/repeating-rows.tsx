import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CategoryBadge } from '@/components/ui/category-badge';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { readRows } from '@/lib/forms/answer-checks';
import { createRowFromTriage, fillUnanswered } from '@/lib/forms/draft-values';
import type { FormValues, LocalizedSection, SectionRepeat } from '@/lib/forms/template';
import { readCategory, readText } from '@/lib/worksites/answers';
import { readNormalizedId } from '@/lib/worksites/identifiers';
import { showToast } from '@/stores/toast-store';

import { useEditorContext, useEditorState } from './editor-context';
import { EditorField } from './editor-field';
import { ScrollAnchor } from './scroll-anchor';
import { useAnswers } from './use-answers';
import { WorksiteSheet } from './worksite-sheet';

interface RowProps {
  section: LocalizedSection;
  rowPath: string;
  title: string;
  isExpanded: boolean;
  onToggle: () => void;
  onRemove: () => void;
}

function RowHeader({ section, rowPath, title, isExpanded, onToggle }: Omit<RowProps, 'onRemove'>) {
  const namePath = `${rowPath}.${section.fields[0]?.key}`;
  const categoryPath = `${rowPath}.triageCategory`;
  const answers = useAnswers([namePath, categoryPath]);
  const name = readText(answers, namePath);
  const category = readCategory({ triageCategory: answers[categoryPath] });
  const errorCount = useEditorState(
    ({ progress }) =>
      [...progress.shownErrors.keys()].filter((path) => path.startsWith(`${rowPath}.`)).length,
  );
  return (
    <Pressable
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="min-h-15 flex-row items-center gap-3 px-3 py-2"
    >
      {category ? <CategoryBadge category={category} size={36} /> : null}
      <View className="flex-1">
        <Text variant="strong">{name ?? title}</Text>
        {name ? <Text variant="caption">{title}</Text> : null}
      </View>
      <CountBadge count={errorCount} />
      <Icon as={isExpanded ? ChevronUp : ChevronDown} size={20} color="muted" />
    </Pressable>
  );
}

function RowCard({ onRemove, ...props }: RowProps) {
  const { t } = useTranslation('forms');
  const { section, rowPath, title, isExpanded } = props;
  return (
    <ScrollAnchor path={rowPath}>
      <Card className="p-0">
        <RowHeader {...props} />
        {isExpanded ? (
          <View className="gap-4 border-t border-border p-3">
            {section.fields.map((field) => (
              <EditorField key={field.key} field={field} rowPath={rowPath} />
            ))}
            <Button
              variant="dangerLink"
              icon={Trash}
              label={t('rows.remove', { title })}
              onPress={onRemove}
            />
          </View>
        ) : null}
      </Card>
    </ScrollAnchor>
  );
}

interface RepeatingRowsProps {
  section: LocalizedSection;
  repeat: SectionRepeat<string>;
  /** Only one row is open, since a section may have hundreds. */
  expandedRowPath: string | null;
  onExpandRow: (rowPath: string | null) => void;
}

export function RepeatingRows({
  section,
  repeat,
  expandedRowPath,
  onExpandRow,
}: RepeatingRowsProps) {
  const { t } = useTranslation(['forms', 'common']);
  const { editor, worksites } = useEditorContext();
  // The template gives the shape of the values, so the compiler cannot know that this is an array.
  const control = editor.formControl.control as unknown as Control<Record<string, FormValues[]>>;
  const { fields: rows, append, insert, remove } = useFieldArray({ control, name: section.key });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readCurrentRows = () => readRows(editor.getValues()[section.key]);
  const triagedWorksites = worksites.filter(({ latestTriage }) => latestTriage);
  const offersTriages = repeat.behavior === 'rowFromTriage' && triagedWorksites.length > 0;

  function addRow(values: FormValues) {
    append(fillUnanswered(section.fields, values), { shouldFocus: false });
    onExpandRow(`${section.key}.${rows.length}`);
  }

  function removeRow(rowIndex: number, title: string) {
    const removedRow = fillUnanswered(section.fields, readCurrentRows()[rowIndex] ?? {});
    onExpandRow(null);
    remove(rowIndex);
    const restoreRow = () => insert(rowIndex, removedRow, { shouldFocus: false });
    showToast({
      tone: 'info',
      message: t('rows.removed', { title }),
      action: { label: t('common:undo'), onPress: restoreRow },
    });
  }

  function listUnusedWorksites() {
    const usedIds = new Set(readCurrentRows().map(readNormalizedId));
    return triagedWorksites.filter(({ normalizedId }) => !usedIds.has(normalizedId));
  }

  return (
    <>
      {rows.length === 0 ? <Text color="muted">{t('rows.empty')}</Text> : null}
      {rows.map(({ id }, rowIndex) => {
        const rowPath = `${section.key}.${rowIndex}`;
        const title = `${repeat.rowLabel} ${rowIndex + 1}`;
        const isExpanded = rowPath === expandedRowPath;
        return (
          <RowCard
            key={id}
            {...{ section, rowPath, title, isExpanded }}
            onToggle={() => onExpandRow(isExpanded ? null : rowPath)}
            onRemove={() => removeRow(rowIndex, title)}
          />
        );
      })}
      {rows.length >= repeat.maxRowCount ? (
        <Notice tone="info" message={t('rows.full', { maxRowCount: repeat.maxRowCount })} />
      ) : (
        <>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('rows.add')}
            onPress={() => addRow({})}
          />
          {offersTriages ? (
            <Button
              variant="secondary"
              icon={ListChecks}
              label={t('rows.takeFromTriage')}
              onPress={() => setIsSheetOpen(true)}
            />
          ) : null}
        </>
      )}
      <WorksiteSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('rows.takeFromTriage')}
        worksites={isSheetOpen ? listUnusedWorksites() : []}
        onSelect={({ latestTriage }) => addRow(createRowFromTriage(latestTriage?.values ?? {}))}
      />
    </>
  );
}
