import type { TemplateField as ApiTemplateField } from '@/api/generated/schema';
import type { Language } from '@/translations/languages';

// The template format is defined by server/src/sectormark/templates/schemas.py. The compiler
// checks the bundled templates against these types. `Text` is `string` after `localizeTemplate`.

export type LocalizedText = Readonly<Record<Language, string>>;

export type FieldType = ApiTemplateField['type'];
export type FieldBehavior = NonNullable<ApiTemplateField['behavior']>;

export interface FieldOption<Text = LocalizedText> {
  value: string;
  label: Text;
}

/** Has exactly one comparison, against an earlier field of the same form or row. */
export interface VisibilityCondition {
  field: string;
  equals?: string | boolean;
  greaterThan?: number;
  includes?: string;
}

export interface TemplateField<Text = LocalizedText> {
  key: string;
  type: FieldType;
  label: Text;
  paperFormCode?: string;
  required?: boolean;
  helpText?: Text;
  /** Replaces the generic message of the `required` error. */
  requiredHint?: Text;
  options?: readonly FieldOption<Text>[];
  defaultValue?: string;
  defaultsToNow?: boolean;
  min?: number;
  max?: number;
  isInteger?: boolean;
  unit?: string;
  maxLength?: number;
  isMultiline?: boolean;
  visibleWhen?: VisibilityCondition;
  afterField?: string;
  sensitive?: boolean;
  behavior?: FieldBehavior;
}

export interface SectionRepeat<Text = LocalizedText> {
  maxRowCount: number;
  rowLabel: Text;
  behavior?: 'rowFromTriage';
}

export interface TemplateSection<Text = LocalizedText> {
  key: string;
  title: Text;
  /** When present, the answers are an array of row objects under the section's key. */
  repeat?: SectionRepeat<Text>;
  fields: readonly TemplateField<Text>[];
}

export interface FormTemplate<Text = LocalizedText> {
  id: string;
  version: number;
  name: Text;
  description: Text;
  sections: readonly TemplateSection<Text>[];
}

export type LocalizedField = TemplateField<string>;
export type LocalizedSection = TemplateSection<string>;
export type LocalizedTemplate = FormTemplate<string>;

/**
 * Answers by field key; an unanswered key is absent. The values are `unknown` because a draft
 * holds text that is not yet a number, and the server stores forms that break their template.
 */
export type FormValues = Record<string, unknown>;

/** The part of a form that describes it. A phone row and a manager record both fit it. */
export interface FormContent {
  templateId: string;
  templateVersion: number;
  values: FormValues;
}

export function listTopLevelFields<Text>(template: FormTemplate<Text>): TemplateField<Text>[] {
  return template.sections.flatMap((section) => (section.repeat ? [] : section.fields));
}
