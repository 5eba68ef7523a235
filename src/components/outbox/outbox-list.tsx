import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SectionHeading } from '@/components/ui/section-heading';
import { useSaveAction } from '@/hooks/use-save-action';
import type { OutboxEntry, OutboxSections } from '@/services/outbox/outbox-entries';
import { useServices } from '@/stores/use-services';

import { getRecordRepository } from './get-record-repository';
import { OutboxEntryCard } from './outbox-entry-card';

const sectionNames = ['failed', 'ready', 'waiting'] as const;

/** A section's name stands for its heading. */
type Row = keyof OutboxSections | OutboxEntry;

interface OutboxListProps {
  sections: OutboxSections;
  header: ReactElement;
}

export function OutboxList({ sections, header }: OutboxListProps) {
  const { t } = useTranslation(['outbox', 'common']);
  const { repositories } = useServices();
  const runSave = useSaveAction();
  const [entryToDelete, setEntryToDelete] = useState<OutboxEntry | null>(null);
  const rows = sectionNames.flatMap((name): Row[] =>
    sections[name].length > 0 ? [name, ...sections[name]] : [],
  );

  function handleDelete() {
    if (!entryToDelete) return;
    const { recordType, recordId } = entryToDelete;
    runSave(() => getRecordRepository(repositories, recordType).delete(recordId));
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.recordId)}
        getItemType={(row) => (typeof row === 'string' ? 'heading' : row.recordType)}
        // A new failure at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 6, paddingBottom: 16 }}
        ListHeaderComponent={header}
        renderItem={({ item: row }) => (
          <View className="pt-2.5">
            {typeof row === 'string' ? (
              <SectionHeading title={t(`sections.${row}`)} />
            ) : (
              <OutboxEntryCard entry={row} onDelete={setEntryToDelete} />
            )}
          </View>
        )}
      />
      <ConfirmSheet
        isOpen={entryToDelete !== null}
        onClose={() => setEntryToDelete(null)}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={handleDelete}
      />
    </>
  );
}
