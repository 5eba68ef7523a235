"""A CSV file with one line for each record and a fixed set of columns."""

from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from dataclasses import dataclass
from operator import attrgetter
from typing import Any

from sqlalchemy import Row, SQLColumnExpression

from sectormark.exports.csv_format import BYTE_ORDER_MARK, CsvFormat
from sectormark.exports.source import ExportSource
from sectormark.records.models import StoredRecord
from sectormark.templates.schemas import LocalizedText

RecordRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class CsvColumn:
    heading: LocalizedText
    # Takes a row of `ExportSource.read_pages`. None becomes an empty cell.
    read_value: Callable[[RecordRow], object]


@dataclass(frozen=True)
class RecordTable:
    file_name: str
    model: type[StoredRecord]
    # What `csv_columns` read besides the columns that `ExportSource.read_pages` always selects.
    selected_columns: Sequence[SQLColumnExpression[Any]]
    csv_columns: Sequence[CsvColumn]


RECEIVED_COLUMN = CsvColumn(
    LocalizedText(en="Received (UTC)", es="Recibido (UTC)", fr="Reçu (UTC)"),
    attrgetter("received_at_text"),
)


def encode_values(values: Iterable[object], csv_format: CsvFormat) -> bytes:
    localized_values = (
        csv_format.localize_text(value) if isinstance(value, LocalizedText) else value
        for value in values
    )
    return csv_format.encode_line(map(csv_format.format_value, localized_values))


async def stream_record_csv(
    source: ExportSource, table: RecordTable, csv_format: CsvFormat
) -> AsyncIterator[bytes]:
    headings = (column.heading for column in table.csv_columns)
    yield BYTE_ORDER_MARK.encode() + encode_values(headings, csv_format)
    async for page in source.read_pages(table.model, table.selected_columns):
        yield b"".join(
            encode_values((column.read_value(row) for column in table.csv_columns), csv_format)
            for row in page
        )
