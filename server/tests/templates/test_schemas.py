from typing import Any

import pytest
from pydantic import ValidationError

from sectormark.templates.schemas import FormTemplate

TEXT = {"en": "Text", "es": "Texto", "fr": "Texte"}


def build_field(key: str, **attributes: object) -> dict[str, Any]:
    return {"key": key, "type": "text", "label": TEXT, **attributes}


def parse_template(*fields: dict[str, Any]) -> FormTemplate:
    section = {"key": "main", "title": TEXT, "fields": fields}
    return FormTemplate.model_validate(
        {"id": "sample", "version": 1, "name": TEXT, "description": TEXT, "sections": [section]}
    )


def test_rejects_a_repeated_key() -> None:
    with pytest.raises(ValidationError, match="not unique"):
        parse_template(build_field("name"), build_field("name"))


def test_rejects_a_condition_on_a_later_field() -> None:
    condition = {"field": "second", "equals": "x"}

    with pytest.raises(ValidationError, match="does not precede"):
        parse_template(build_field("first", visibleWhen=condition), build_field("second"))


def test_rejects_a_condition_with_two_operators() -> None:
    condition = {"field": "first", "equals": "x", "includes": "x"}

    with pytest.raises(ValidationError, match="exactly one"):
        parse_template(build_field("first"), build_field("second", visibleWhen=condition))


def test_rejects_a_select_without_options() -> None:
    with pytest.raises(ValidationError, match="have options"):
        parse_template(build_field("use", type="select"))


def test_rejects_a_misspelled_attribute() -> None:
    with pytest.raises(ValidationError, match="sensitiv"):
        parse_template(build_field("name", sensitiv=True))


def test_rejects_a_label_without_french() -> None:
    with pytest.raises(ValidationError, match=r"label\.fr"):
        parse_template(build_field("name", label={"en": "Name", "es": "Nombre"}))
