import json
from pathlib import Path
from typing import Any

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sectormark.templates.registry import list_templates
from sectormark.templates.schemas import FormTemplate
from sectormark.templates.validation import FieldError, FormValidator

SHARED_CASES = json.loads(Path(__file__).with_name("validation-cases.json").read_bytes())
TEMPLATES = {
    template.id: template
    for template in (
        *list_templates(),
        *map(FormTemplate.model_validate, SHARED_CASES["extraTemplates"]),
    )
    if template.version == 1
}

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=8),
    lambda children: (
        st.lists(children, max_size=3)
        | st.dictionaries(st.sampled_from(["lat", "lon", "worksiteId"]), children)
    ),
    max_leaves=5,
)


@pytest.mark.parametrize("case", SHARED_CASES["cases"], ids=lambda case: case["name"])
def test_finds_the_errors_of_the_shared_case(case: dict[str, Any]) -> None:
    values = SHARED_CASES["validValues"][case["templateId"]] | case["changes"]

    errors = FormValidator(TEMPLATES[case["templateId"]]).validate_values(values)

    assert [error._asdict() for error in errors] == case["errors"]


@pytest.mark.parametrize("count", [float("nan"), float("inf")])
def test_rejects_a_count_that_is_not_finite(count: float) -> None:
    values = SHARED_CASES["validValues"]["structure-triage"] | {"missingCount": count}

    errors = FormValidator(TEMPLATES["structure-triage"]).validate_values(values)

    assert errors == [FieldError("missingCount", "invalidType")]


@settings(derandomize=True, deadline=None)
@given(data=st.data(), template=st.sampled_from(list_templates()))
def test_reports_at_most_one_error_a_field_for_any_json(
    data: st.DataObject, template: FormTemplate
) -> None:
    keys = [field.key for field in template.top_level_fields]
    keys += [section.key for section in template.repeating_sections]
    values = data.draw(st.dictionaries(st.sampled_from(keys), json_values))

    paths = [error.path for error in FormValidator(template).validate_values(values)]

    assert len(paths) == len(set(paths))
