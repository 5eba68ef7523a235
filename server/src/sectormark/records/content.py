"""Maps a payload to the columns of its table, with the flags that it earns."""

import json
from collections.abc import Mapping
from functools import cache
from importlib.resources import files
from typing import Any

from sectormark.records import payloads
from sectormark.records.schemas import RecordFlag
from sectormark.templates.privacy import redact_form_values
from sectormark.templates.registry import get_validator
from sectormark.text import fold_text

SEARCHED_MARKING_KEYS = ("worksiteId", "teamIdLabel", "hazards")
# Keeps an index entry far below the size that PostgreSQL refuses.
MAX_SORT_KEY_LENGTH = 60

Payload = (
    payloads.FormPayload
    | payloads.WaypointPayload
    | payloads.TrackPayload
    | payloads.MarkingContent
    | payloads.MessagePayload
    | payloads.AnnotationPayload
)


@cache
def load_known_icon_ids() -> frozenset[str]:
    return frozenset(json.loads(files("sectormark").joinpath("icon_ids.json").read_bytes()))


def build_content_columns(payload: Payload) -> dict[str, Any]:
    match payload:
        case payloads.FormPayload():
            return build_form_columns(payload)
        case payloads.WaypointPayload():
            is_known_icon = payload.icon_id in load_known_icon_ids()
            return {
                **payload.model_dump(by_alias=False, exclude={"photos"}),
                # The icon's id spells its English name, by which an unnamed waypoint is known.
                "search_text": fold_text(f"{payload.name}\n{payload.note}\n{payload.icon_id}"),
                "flags": [] if is_known_icon else [RecordFlag.UNKNOWN_ICON],
            }
        case payloads.TrackPayload():
            return {
                **payload.model_dump(by_alias=False, exclude={"points"}),
                "points": payload.points,
                "point_count": len(payload.points),
                "search_text": fold_text(payload.name),
            }
        case payloads.MarkingContent():
            content = payload.model_dump(mode="json")
            texts = (content.get(key) or "" for key in SEARCHED_MARKING_KEYS)
            return {
                "form_id": payload.form_id,
                "content": content,
                "search_text": fold_text("\n".join(texts)),
            }
        case payloads.MessagePayload():
            return {**payload.model_dump(by_alias=False), "search_text": fold_text(payload.text)}
        case payloads.AnnotationPayload():
            return payload.model_dump(by_alias=False)


def build_form_columns(form: payloads.FormPayload) -> dict[str, Any]:
    """A broken rule or an unknown template is flagged, not refused: the report must get through."""
    validator = get_validator(form.template_id, form.template_version)
    violations = validator.validate_values(form.values) if validator else []
    flags = []
    if validator is None:
        flags.append(RecordFlag.UNKNOWN_TEMPLATE)
    if violations:
        flags.append(RecordFlag.TEMPLATE_RULE_BROKEN)

    return {
        **build_answer_columns(form.values, form.address),
        "template_id": form.template_id,
        "template_version": form.template_version,
        "violations": [violation._asdict() for violation in violations],
        "flags": flags,
        "lat": form.lat,
        "lon": form.lon,
        "address": form.address,
        "created_at": form.created_at,
        "updated_at": form.updated_at,
    }


def build_answer_columns(values: Mapping[str, Any], address: str | None) -> dict[str, Any]:
    """Split the answers, and the text that search reads, into shared and restricted columns."""
    shared_values = redact_form_values(values)
    is_restricted = shared_values != values
    worksite_id = shared_values.get("worksiteId")
    sort_key = fold_text(worksite_id) if isinstance(worksite_id, str) else ""
    return {
        "shared_values": shared_values,
        "search_text": build_search_text(shared_values, address),
        "restricted_values": values if is_restricted else None,
        "restricted_search_text": build_search_text(values, address) if is_restricted else None,
        "worksite_sort_key": sort_key[:MAX_SORT_KEY_LENGTH],
    }


def build_search_text(values: Mapping[str, Any], address: str | None) -> str:
    # Folded one by one, so that an accent in one answer does not slow the folding of the others.
    return "\n".join(map(fold_text, [*list_answer_texts(values), address or ""]))


def list_answer_texts(values: Mapping[str, Any]) -> list[str]:
    texts = []
    for answer in values.values():
        if isinstance(answer, str):
            texts.append(answer)
        elif isinstance(answer, list):
            for item in answer:
                texts += list_answer_texts(item) if isinstance(item, dict) else [item]
    return texts
