import { type FieldErrorCode, isAnswered, readRows } from './answer-checks';
import {
  type FormTemplate,
  type FormValues,
  listTopLevelFields,
  type TemplateField,
  type TemplateSection,
} from './template';
import { type FieldError, validateFormValues } from './validate-form-values';
import { selectVisibleValues } from './visibility';

export interface SectionProgress {
  /** The count of errors that are shown. */
  errorCount: number;
  /** The section has an answer and no error, shown or not. */
  isChecked: boolean;
}

/** What the editor shows about a form, apart from its answers. */
export interface FormProgress {
  shownErrors: ReadonlyMap<string, FieldErrorCode>;
  hiddenPaths: ReadonlySet<string>;
  sections: ReadonlyMap<string, SectionProgress>;
}

/** Whether the error path `path` names `section`, or a field or row of it. */
export function isPathInSection(path: string, section: TemplateSection<unknown>): boolean {
  return section.repeat
    ? path.split('.')[0] === section.key
    : section.fields.some(({ key }) => key === path);
}

function listHiddenKeys(fields: readonly TemplateField<unknown>[], values: FormValues): string[] {
  const visibleValues = selectVisibleValues(fields, values);
  return fields.map(({ key }) => key).filter((key) => !(key in visibleValues));
}

function listHiddenPaths(template: FormTemplate<unknown>, values: FormValues): string[] {
  const conditionalRowSections = template.sections.filter(
    ({ repeat, fields }) => repeat && fields.some(({ visibleWhen }) => visibleWhen),
  );
  const rowPaths = conditionalRowSections.flatMap(({ key, fields }) =>
    readRows(values[key]).flatMap((row, rowIndex) =>
      listHiddenKeys(fields, row).map((fieldKey) => `${key}.${rowIndex}.${fieldKey}`),
    ),
  );
  return [...listHiddenKeys(listTopLevelFields(template), values), ...rowPaths];
}

/**
 * A wrong answer is shown at once. A missing one is shown only with `showsRequiredErrors`, which
 * the first attempt to complete the form sets.
 */
export function assessProgress(
  template: FormTemplate<unknown>,
  values: FormValues,
  showsRequiredErrors: boolean,
): FormProgress {
  const errors = validateFormValues(template, values);
  const isShown = ({ code }: FieldError) => showsRequiredErrors || code !== 'required';
  const hiddenPaths = new Set(listHiddenPaths(template, values));

  function assessSection(section: TemplateSection<unknown>): SectionProgress {
    const sectionErrors = errors.filter(({ path }) => isPathInSection(path, section));
    const keys = section.repeat ? [section.key] : section.fields.map(({ key }) => key);
    const hasAnswer = keys.some((key) => !hiddenPaths.has(key) && isAnswered(values[key]));
    return {
      errorCount: sectionErrors.filter(isShown).length,
      isChecked: hasAnswer && sectionErrors.length === 0,
    };
  }

  return {
    shownErrors: new Map(errors.filter(isShown).map(({ path, code }) => [path, code])),
    hiddenPaths,
    sections: new Map(template.sections.map((section) => [section.key, assessSection(section)])),
  };
}
