import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ValueButton } from '@/components/forms/controls/value-button';
import { FormIcon } from '@/components/forms/form-icon';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { RecordRow } from '@/components/ui/record-row';
import { SearchableList } from '@/components/ui/searchable-list';
import { Sheet } from '@/components/ui/sheet';
import { StatusBadge } from '@/components/ui/status-badge';
import type { FormRecord } from '@/db/schema/forms';
import { useStoredForm } from '@/hooks/forms/use-stored-form';
import { useLanguage } from '@/hooks/use-language';
import { useStructureForms } from '@/hooks/use-markings';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { foldText } from '@/lib/text';
import { formatInstant } from '@/lib/time';
import { readText } from '@/lib/worksites/answers';

function matchesQuery({ values }: FormRecord, query: string): boolean {
  const searchText = [readText(values, 'worksiteId'), readText(values, 'address')].join(' ');
  return foldText(searchText).includes(foldText(query.trim()));
}

function StructureFormList({ onSelect }: { onSelect: (form: FormRecord) => void }) {
  const { t } = useTranslation('markings');
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const forms = useStructureForms();

  function renderForm(form: FormRecord) {
    const { title, time } = summarizeForm(form, language);
    return (
      <RecordRow
        leading={<FormIcon form={form} />}
        title={title}
        details={[readText(form.values, 'address'), time && formatInstant(time, language)]}
        trailing={form.state === 'draft' ? <StatusBadge state="draft" /> : null}
      />
    );
  }

  return (
    <SearchableList
      query={query}
      onChangeQuery={setQuery}
      placeholder={t('form.search')}
      items={forms.filter((form) => matchesQuery(form, query))}
      getKey={({ id }) => id}
      onSelect={onSelect}
      renderRow={renderForm}
      emptyState={
        <EmptyState
          icon={ClipboardList}
          title={t('form.emptyTitle')}
          message={t('form.emptyMessage')}
        />
      }
    />
  );
}

interface StructureFormFieldProps {
  formId: string | null;
  onChange: (form: FormRecord | null) => void;
}

/** Chooses the Structure Triage that a marking is saved to. */
export function StructureFormField({ formId, onChange }: StructureFormFieldProps) {
  const { t } = useTranslation('markings');
  const language = useLanguage();
  const form = useStoredForm(formId);
  const [isOpen, setIsOpen] = useState(false);

  function selectForm(selectedForm: FormRecord) {
    setIsOpen(false);
    onChange(selectedForm);
  }

  return (
    <Field label={t('form.label')} helpText={form ? undefined : t('form.help')}>
      <View className="flex-row items-center gap-1">
        <ValueButton
          label={t('form.label')}
          text={form ? summarizeForm(form, language).title : undefined}
          placeholder={t('form.none')}
          icon={ChevronDown}
          isExpanded={isOpen}
          isInvalid={false}
          onPress={() => setIsOpen(true)}
        />
        {form ? (
          <IconButton
            icon={X}
            color="muted"
            label={t('form.detach')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('form.sheetTitle')}
        isFullHeight
      >
        <StructureFormList onSelect={selectForm} />
      </Sheet>
    </Field>
  );
}
