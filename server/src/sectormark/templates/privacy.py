"""Which answers every team member may read.

The decision is by key across all templates, not by the form's own template. A form of an unknown
version therefore still shares its counts, while a field that only that version defines stays
restricted, because it could be sensitive.
"""

from collections.abc import Iterable, Mapping
from typing import Any

from sectormark.templates.registry import list_templates
from sectormark.templates.schemas import TemplateField


def _collect_shared_keys(fields: Iterable[TemplateField]) -> frozenset[str]:
    """Returns the keys that at least one of `fields` has and that none marks as sensitive."""
    shared_keys: set[str] = set()
    sensitive_keys: set[str] = set()
    for field in fields:
        (sensitive_keys if field.sensitive else shared_keys).add(field.key)
    return frozenset(shared_keys - sensitive_keys)


_REPEATING_SECTIONS = [
    section for template in list_templates() for section in template.repeating_sections
]

SHARED_KEYS = _collect_shared_keys(
    field for template in list_templates() for field in template.top_level_fields
)
_SHARED_ROW_KEYS = {
    key: _collect_shared_keys(
        field for section in _REPEATING_SECTIONS if section.key == key for field in section.fields
    )
    for key in {section.key for section in _REPEATING_SECTIONS}
}


def redact_form_values(values: Mapping[str, Any]) -> dict[str, Any]:
    """Returns a copy of `values` without sensitive or unknown keys, in repeating rows too."""
    shared_values = _select_keys(values, SHARED_KEYS)
    for section_key, row_keys in _SHARED_ROW_KEYS.items():
        rows = values.get(section_key)
        if isinstance(rows, list):
            shared_values[section_key] = [
                _select_keys(row, row_keys) for row in rows if isinstance(row, dict)
            ]
    return shared_values


def _select_keys(values: Mapping[str, Any], keys: frozenset[str]) -> dict[str, Any]:
    return {key: value for key, value in values.items() if key in keys}
