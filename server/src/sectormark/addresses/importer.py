"""Loads an address file into the table in constant memory. The caller commits."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from sqlalchemy import delete, insert, text
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.addresses.models import Address
from sectormark.addresses.readers import AddressFileError, Entry, read_entries

BATCH_SIZE = 5_000
MAX_LABEL_LENGTH = 200
# OpenAddresses has no country column, so one order serves all: "12 Main St, Unit 3, Town 1234".
LABEL_PARTS = (("number", "street"), ("unit",), ("city", "postcode"))


@dataclass
class ImportSummary:
    imported_count: int = 0
    skipped_count: int = 0


def get_text(entry: Entry, column: str) -> str:
    value = entry.fields.get(column)
    words = [] if value is None else str(value).replace("\0", "").split()
    # Data tools write house number 12 as 12.0 when its column has an empty cell.
    return " ".join(words).removesuffix(".0")


def parse_degrees(entry: Entry, column: str, limit: int) -> float:
    cell = get_text(entry, column)
    try:
        # Degrees never reach a thousand, so a comma can only be a decimal separator.
        degrees = float(cell.replace(",", ".").replace("\N{MINUS SIGN}", "-"))
    except ValueError:
        degrees = None
    if degrees is None or not -limit <= degrees <= limit:
        raise AddressFileError(
            f"{entry.location}: {column.upper()} is {cell[:40]!r}, "
            f"but must be WGS84 decimal degrees from -{limit} to {limit}."
        )
    return degrees


def build_label(entry: Entry) -> str:
    parts = (" ".join(get_text(entry, column) for column in part).strip() for part in LABEL_PARTS)
    return ", ".join(filter(None, parts))[:MAX_LABEL_LENGTH]


def build_rows(path: Path, encoding: str, summary: ImportSummary) -> Iterator[dict[str, object]]:
    for entry in read_entries(path, encoding):
        has_position = get_text(entry, "lat") and get_text(entry, "lon")
        if not has_position or not (get_text(entry, "street") or get_text(entry, "number")):
            summary.skipped_count += 1
            continue
        summary.imported_count += 1
        yield {
            "source": path.name,
            "label": build_label(entry),
            "lat": parse_degrees(entry, "lat", 90),
            "lon": parse_degrees(entry, "lon", 180),
        }


async def import_address_file(session: AsyncSession, path: Path, encoding: str) -> ImportSummary:
    summary = ImportSummary()
    connection = await session.connection()
    await connection.execute(delete(Address).where(Address.source == path.name))
    rows = build_rows(path, encoding, summary)
    while batch := list(islice(rows, BATCH_SIZE)):
        await connection.execute(insert(Address), batch)
    if summary.imported_count == 0:
        raise AddressFileError(
            "no entry has both a position (LON and LAT, or a Point feature) and a street or number."
        )
    await connection.execute(text(f"ANALYZE {Address.__tablename__}"))
    return summary
