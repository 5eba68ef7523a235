"""Validation of a form's values against its template.

`src/lib/forms/validate-form-values.ts` is the same logic for the phone. Both run the cases in
`server/tests/templates/validation-cases.json`.
"""

from collections.abc import Mapping, Sequence
from typing import NamedTuple

from sectormark.templates.answer_checks import (
    ErrorCode,
    check_answer,
    is_answered,
    is_number,
    parse_instant,
)
from sectormark.templates.schemas import (
    FormTemplate,
    TemplateField,
    TemplateSection,
    VisibilityCondition,
)

Values = Mapping[str, object]


class FieldError(NamedTuple):
    path: str
    """A field's key, or `<section key>.<row index>.<field key>` in a repeating section."""
    code: ErrorCode


def validate_form_values(template: FormTemplate, values: Values) -> list[FieldError]:
    """Returns at most one error for each visible field, in the template's order."""
    visible_values = _select_visible_values(template.top_level_fields, values)
    errors: list[FieldError] = []
    for section in template.sections:
        if section.repeat:
            errors += _validate_rows(section, section.repeat.max_row_count, values.get(section.key))
        else:
            errors += _validate_fields(section.fields, visible_values, "")
    return errors


def _validate_rows(section: TemplateSection, max_row_count: int, rows: object) -> list[FieldError]:
    if not is_answered(rows):
        return []
    if not isinstance(rows, list) or not all(isinstance(row, dict) for row in rows):
        return [FieldError(section.key, "invalidType")]
    if len(rows) > max_row_count:
        return [FieldError(section.key, "tooManyRows")]
    errors: list[FieldError] = []
    for row_index, row in enumerate(rows):
        visible_values = _select_visible_values(section.fields, row)
        errors += _validate_fields(section.fields, visible_values, f"{section.key}.{row_index}.")
    return errors


def _select_visible_values(fields: Sequence[TemplateField], values: Values) -> Values:
    """Returns an entry for each visible field: its answer, or None if it is unanswered."""
    visible_values: dict[str, object] = {}
    for field in fields:
        condition = field.visible_when
        if condition is None or _is_condition_met(condition, visible_values.get(condition.field)):
            value = values.get(field.key)
            visible_values[field.key] = value if is_answered(value) else None
    return visible_values


def _is_condition_met(condition: VisibilityCondition, value: object) -> bool:
    if condition.greater_than is not None:
        return is_number(value) and value > condition.greater_than
    if condition.includes is not None:
        return isinstance(value, list) and condition.includes in value
    # The type is compared too, because 1 == True.
    return type(value) is type(condition.equals) and value == condition.equals


def _validate_fields(
    fields: Sequence[TemplateField], visible_values: Values, path_prefix: str
) -> list[FieldError]:
    return [
        FieldError(path_prefix + field.key, code)
        for field in fields
        if field.key in visible_values and (code := _check_field(field, visible_values))
    ]


def _check_field(field: TemplateField, values: Values) -> ErrorCode | None:
    value = values[field.key]
    if value is None:
        is_pending = field.behavior == "triageCategory" and _is_category_pending(values)
        return "required" if field.required and not is_pending else None
    return check_answer(field, value) or _check_against_other_answers(field, value, values)


def _check_against_other_answers(
    field: TemplateField, value: object, values: Values
) -> ErrorCode | None:
    if field.after_field:
        start, end = parse_instant(values.get(field.after_field)), parse_instant(value)
        if start and end and end <= start:
            return "notAfter"
    if field.behavior == "triageCategory" and value not in _list_allowed_categories(values):
        return "categoryMismatch"
    if (
        field.behavior == "furtherWork"
        and value is False
        and _is_positive(values.get("liveContactCount"))
    ):
        return "liveContactsRemain"
    return None


def _is_category_pending(values: Values) -> bool:
    """True while the category waits for a required answer, which carries the error instead."""
    live_count = values.get("confirmedLiveCount")
    if not is_number(live_count):
        return True
    return live_count > 0 and not isinstance(values.get("isRescueUnder12Hours"), bool)


def _list_allowed_categories(values: Values) -> tuple[str, ...]:
    if _is_positive(values.get("confirmedLiveCount")):
        is_under_12_hours = values.get("isRescueUnder12Hours")
        if isinstance(is_under_12_hours, bool):
            return ("A",) if is_under_12_hours else ("B",)
        return ("A", "B")
    if _is_positive(values.get("missingCount")):
        return ("C",)
    return ("C", "D", "none")


def _is_positive(value: object) -> bool:
    return is_number(value) and value > 0
