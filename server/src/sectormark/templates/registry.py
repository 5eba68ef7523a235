"""Every published template version, read once from `definitions/<id>.v<version>.json`."""

from pathlib import Path

from sectormark.templates.schemas import FormTemplate
from sectormark.templates.validation import FormValidator

DEFINITIONS_DIRECTORY = Path(__file__).parent / "definitions"

_TEMPLATES = tuple(
    FormTemplate.model_validate_json(path.read_bytes())
    for path in sorted(DEFINITIONS_DIRECTORY.glob("*.json"))
)
_VALIDATORS = {(template.id, template.version): FormValidator(template) for template in _TEMPLATES}


def list_templates() -> tuple[FormTemplate, ...]:
    return _TEMPLATES


def get_validator(template_id: str, version: int) -> FormValidator | None:
    """Returns None for a version that this server does not have, such as a newer phone's."""
    return _VALIDATORS.get((template_id, version))
