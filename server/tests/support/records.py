"""Valid mutations of every record type. Keyword arguments replace keys of the payload."""

import io
from uuid import uuid4

from PIL import Image

from tests.support.api import Json

TIME = "2027-01-10T08:15:00.000Z"
SITE_TIME = "2027-01-10T14:00:00+05:45"
POSITION = {"lat": 36.2025, "lon": 36.1606, "accuracyM": 4.5}
COMMON_VALUES = {
    "worksiteId": "NZL01-0056",
    "position": POSITION,
    "teamIdLabel": "NZL01",
    "authorName": "Aroha Ngata",
    "source": "observed",
}
TRIAGE_VALUES = {
    **COMMON_VALUES,
    "confirmedLiveCount": 2,
    "isRescueUnder12Hours": True,
    "triageCategory": "A",
    "hazards": ["gas", "fallingDebris"],
    "assessedAt": SITE_TIME,
}
VICTIM_NAME = "Ayşe Demir"


def create_upsert(record_type: str, payload: Json) -> Json:
    return {
        "recordType": record_type,
        "recordId": str(uuid4()),
        "revision": 1,
        "operation": "upsert",
        "payload": payload,
    }


def revise_record(mutation: Json, **payload: object) -> Json:
    revised_payload = {**mutation["payload"], **payload}
    return {**mutation, "revision": mutation["revision"] + 1, "payload": revised_payload}


def create_delete(mutation: Json) -> Json:
    return {**revise_record(mutation), "operation": "delete", "payload": None}


def create_form(**payload: object) -> Json:
    defaults = {
        "templateId": "structure-triage",
        "templateVersion": 1,
        "values": TRIAGE_VALUES,
        "lat": POSITION["lat"],
        "lon": POSITION["lon"],
        "address": None,
        "photos": [],
        "createdAt": TIME,
        "updatedAt": TIME,
    }
    return create_upsert("form", {**defaults, **payload})


def create_triage(**answers: object) -> Json:
    return create_form(values={**TRIAGE_VALUES, **answers})


def create_extrication(**answers: object) -> Json:
    """A form whose `victimName` is sensitive."""
    values = {**COMMON_VALUES, "condition": "live", "victimName": VICTIM_NAME, **answers}
    return create_form(templateId="victim-extrication", values=values)


def create_waypoint(**payload: object) -> Json:
    defaults = {
        "iconId": "sar-victim-confirmed",
        "name": "Voice heard",
        "note": "Under the stairs",
        **POSITION,
        "photos": [],
        "createdAt": TIME,
        "updatedAt": TIME,
    }
    return create_upsert("waypoint", {**defaults, **payload})


def create_track_points(point_count: int) -> list[Json]:
    return [
        {"seq": seq, "segmentIndex": 0, **POSITION, "lat": 36 + seq / 100_000, "time": TIME}
        for seq in range(point_count)
    ]


def create_track(**payload: object) -> Json:
    defaults = {
        "name": "Sector B sweep",
        "startedAt": TIME,
        "endedAt": TIME,
        "distanceM": 199.5,
        "simplifiedLine": [[[36.1606, 36.0], [36.1606, 36.00002]]],
        "points": create_track_points(3),
    }
    return create_upsert("track", {**defaults, **payload})


def create_marking(**payload: object) -> Json:
    defaults = {
        "kind": "search",
        "teamIdLabel": "NZL01",
        "timeIn": SITE_TIME,
        "hazards": "gas",
        "liveCount": 2,
        "deadCount": None,
        "complete": False,
        "searchedArea": "",
        "createdAt": TIME,
        "updatedAt": TIME,
    }
    return create_upsert("marking", {**defaults, **payload})


def create_message(text: str = "On site", **payload: object) -> Json:
    return create_upsert("message", {"text": text, "sentAt": TIME, **payload})


def create_annotation(target: Json, status: str, **payload: object) -> Json:
    defaults = {"targetRecordId": target["recordId"], "note": "", "createdAt": TIME}
    return create_upsert("annotation", {**defaults, "status": status, **payload})


def create_photo_reference() -> Json:
    return {"id": str(uuid4()), "width": 1024, "height": 768, "takenAt": TIME}


def create_jpeg(size: tuple[int, int] = (1024, 768), color: str = "gray") -> bytes:
    output = io.BytesIO()
    Image.new("RGB", size, color).save(output, "JPEG")
    return output.getvalue()
