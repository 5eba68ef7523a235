"""Validation of a form's values against its template.

`src/lib/forms/validate-form-values.ts` is the same logic for the phone. Both run the cases in
`server/tests/templates/validation-cases.json`.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from sectormark.templates.answer_checks import (
    AnswerCheck,
    ErrorCode,
    create_answer_check,
    is_answered,
    is_number,
    parse_instant,
)
from sectormark.templates.schemas import (
    FormTemplate,
    TemplateField,
    VisibilityCondition,
)

Values = Mapping[str, object]


class FieldError(NamedTuple):
    path: str
    """A field's key, or `<section key>.<row index>.<field key>` in a repeating section."""
    code: ErrorCode


@dataclass(frozen=True, slots=True)
class _FieldRule:
    """What validation reads of a field. Reading it from the pydantic model takes twice as long."""

    key: str
    visible_when: VisibilityCondition | None
    check_answer: AnswerCheck
    depends_on_other_answers: bool
    field: TemplateField


class FormValidator:
    """Holds the rules of one template version, which are built once."""

    def __init__(self, template: FormTemplate) -> None:
        self._top_level_rules = _create_rules(template.top_level_fields)
        self._sections = [(section, _create_rules(section.fields)) for section in template.sections]

    def validate_values(self, values: Values) -> list[FieldError]:
        """Returns at most one error for each visible field, in the template's order."""
        visible_values = _select_visible_values(self._top_level_rules, values)
        errors: list[FieldError] = []
        for section, rules in self._sections:
            if section.repeat:
                rows = values.get(section.key)
                errors += _validate_rows(section.key, section.repeat.max_row_count, rules, rows)
            else:
                errors += _validate_fields(rules, visible_values, "")
        return errors


def _create_rules(fields: Sequence[TemplateField]) -> list[_FieldRule]:
    return [
        _FieldRule(
            key=field.key,
            visible_when=field.visible_when,
            check_answer=create_answer_check(field),
            depends_on_other_answers=bool(field.after_field or field.behavior),
            field=field,
        )
        for field in fields
    ]


def _validate_rows(
    section_key: str, max_row_count: int, rules: Sequence[_FieldRule], rows: object
) -> list[FieldError]:
    if not is_answered(rows):
        return []
    if not isinstance(rows, list) or not all(isinstance(row, dict) for row in rows):
        return [FieldError(section_key, "invalidType")]
    if len(rows) > max_row_count:
        return [FieldError(section_key, "tooManyRows")]
    errors: list[FieldError] = []
    for row_index, row in enumerate(rows):
        visible_values = _select_visible_values(rules, row)
        errors += _validate_fields(rules, visible_values, f"{section_key}.{row_index}.")
    return errors


def _select_visible_values(rules: Sequence[_FieldRule], values: Values) -> Values:
    """Returns an entry for each visible field: its answer, or None if it is unanswered."""
    visible_values: dict[str, object] = {}
    for rule in rules:
        condition = rule.visible_when
        if condition is None or _is_condition_met(condition, visible_values.get(condition.field)):
            value = values.get(rule.key)
            visible_values[rule.key] = value if is_answered(value) else None
    return visible_values


def _is_condition_met(condition: VisibilityCondition, value: object) -> bool:
    if condition.greater_than is not None:
        return is_number(value) and value > condition.greater_than
    if condition.includes is not None:
        return isinstance(value, list) and condition.includes in value
    # The type is compared too, because 1 == True.
    return type(value) is type(condition.equals) and value == condition.equals


def _validate_fields(
    rules: Sequence[_FieldRule], visible_values: Values, path_prefix: str
) -> list[FieldError]:
    errors = []
    for rule in rules:
        if rule.key not in visible_values:
            continue
        value = visible_values[rule.key]
        if value is None:
            code = _check_unanswered(rule.field, visible_values)
        else:
            code = rule.check_answer(value)
            if code is None and rule.depends_on_other_answers:
                code = _check_against_other_answers(rule.field, value, visible_values)
        if code:
            errors.append(FieldError(path_prefix + rule.key, code))
    return errors


def _check_unanswered(field: TemplateField, values: Values) -> ErrorCode | None:
    is_pending = field.behavior == "triageCategory" and _is_category_pending(values)
    return "required" if field.required and not is_pending else None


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
