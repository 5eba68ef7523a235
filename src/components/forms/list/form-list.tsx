import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FAB_CLEARANCE } from '@/components/ui/fab';
import { SectionHeading } from '@/components/ui/section-heading';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import type { FormRecord } from '@/db/schema/forms';
import { useDeleteDraft } from '@/hooks/forms/use-delete-draft';
import type { FormList as FormListData } from '@/hooks/forms/use-form-list';
import { useDayLabel } from '@/hooks/use-day-label';

import { FormListItem } from '../form-list-item';

interface FormListProps {
  list: FormListData;
  emptyState: ReactElement;
}

export function FormList({
  list: { forms, annotations, loadNextPage },
  emptyState,
}: FormListProps) {
  const getDayLabel = useDayLabel();
  const deleteDraft = useDeleteDraft();
  if (forms.length === 0) return emptyState;

  function renderForm(form: FormRecord, previousForm: FormRecord | undefined) {
    const startsDay = !previousForm || !isSameDay(previousForm.updatedAt, form.updatedAt);
    const item = <FormListItem form={form} annotationStatus={annotations.get(form.id)?.status} />;
    return (
      <View className="gap-2 px-4 pb-2.5">
        {startsDay ? <SectionHeading title={getDayLabel(form.updatedAt)} /> : null}
        {form.state === 'draft' ? (
          <SwipeToDelete key={form.id} onDelete={() => deleteDraft(form.id)}>
            {item}
          </SwipeToDelete>
        ) : (
          item
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={forms}
      keyExtractor={({ id }) => id}
      getItemType={({ state }) => (state === 'draft' ? 'draft' : 'form')}
      renderItem={({ item, index }) => renderForm(item, forms[index - 1])}
      onEndReached={loadNextPage}
      // A form that was just saved appears at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: FAB_CLEARANCE }}
    />
  );
}
