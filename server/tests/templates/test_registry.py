import hashlib
import json
from pathlib import Path

from sectormark.templates.registry import DEFINITIONS_DIRECTORY, get_validator, list_templates
from sectormark.templates.validation import FieldError

# Phones in the field hold these versions, and stored records name them. To change a template, add
# a file with the next version and add its digest here. Never edit or remove an entry.
PUBLISHED_DIGESTS = {
    "sector-assessment.v1.json": (
        "0fd09d4cb3c4c6025206e03d898028d131012774deec8e7061a9fb8f81dc1b4f"
    ),
    "structure-triage.v1.json": (
        "73eb36b8fab5405d239524ddcb2d77c33ddaf8800d5f845686d1eb58a0ba770e"
    ),
    "victim-extrication.v1.json": (
        "70296eb6d243d6755f0f6ee0b4af176328d12a665a8b8a494bf4419bbb7f4cd2"
    ),
    "worksite-report.v1.json": ("de4522576498cfd1a9f8fa44f5bc999573558b6f597a7db07b5fd9cf1eea8a36"),
}


def compute_digest(path: Path) -> str:
    canonical_json = json.dumps(json.loads(path.read_bytes()), sort_keys=True)
    return hashlib.sha256(canonical_json.encode()).hexdigest()


def test_a_published_template_version_never_changes() -> None:
    digests = {path.name: compute_digest(path) for path in DEFINITIONS_DIRECTORY.glob("*.json")}

    assert digests == PUBLISHED_DIGESTS


def test_each_file_is_named_after_its_id_and_version() -> None:
    file_names = {f"{template.id}.v{template.version}.json" for template in list_templates()}

    assert file_names == PUBLISHED_DIGESTS.keys()


def test_returns_the_validator_of_the_requested_template() -> None:
    validator = get_validator("victim-extrication", 1)

    assert validator is not None
    assert FieldError("victimNumber", "required") in validator.validate_values({})


def test_returns_none_for_an_unknown_version() -> None:
    assert get_validator("structure-triage", 999) is None
