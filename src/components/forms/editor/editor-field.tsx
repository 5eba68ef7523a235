import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/use-language';
import { describeFieldError } from '@/lib/forms/describe-error';
import type { LocalizedField } from '@/lib/forms/template';

import type { ControlProps } from '../controls/control-props';
import { FieldControl } from '../controls/field-control';
import { useEditorContext, useEditorState } from './editor-context';
import { FieldAssistant } from './field-assistant';
import { ScrollAnchor } from './scroll-anchor';
import { TriageCategoryControl } from './triage-category-control';

interface EditorFieldProps {
  field: LocalizedField;
  /** The path of the field's repeating row, such as `worksites.3`. */
  rowPath?: string;
}

function VisibleField({ field, path }: { field: LocalizedField; path: string }) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const { editor } = useEditorContext();
  const { value, onChange } = useController({
    control: editor.formControl.control,
    name: path,
  }).field;
  const errorCode = useEditorState(({ progress }) => progress.shownErrors.get(path));

  const controlProps: ControlProps = {
    field,
    fieldProps: {
      label: field.label,
      isRequired: field.required,
      annotation: field.paperFormCode,
      helpText: field.helpText ?? (field.sensitive ? t('editor.sensitive') : undefined),
      error: errorCode && describeFieldError(field, errorCode, language),
    },
    value: value ?? undefined,
    onChange: (nextValue) => onChange(nextValue ?? null),
  };

  return (
    <ScrollAnchor path={path}>
      {field.behavior === 'triageCategory' ? (
        <TriageCategoryControl {...controlProps} />
      ) : (
        <FieldControl {...controlProps} />
      )}
      {path === field.key ? <FieldAssistant field={field} value={value} /> : null}
    </ScrollAnchor>
  );
}

/** Connects one field to the form. It renders for its own value, error and visibility only. */
export function EditorField({ field, rowPath }: EditorFieldProps) {
  const path = rowPath ? `${rowPath}.${field.key}` : field.key;
  const isHidden = useEditorState(({ progress }) => progress.hiddenPaths.has(path));
  return isHidden ? null : <VisibleField field={field} path={path} />;
}
