"""A CSV file for each form type, and one for each of its repeating sections."""

from collections.abc import AsyncIterator, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from typing import Any

import orjson
from sqlalchemy import Row, Text, cast

from sectormark.errors import ApiError, ErrorCode
from sectormark.exports.csv_format import BYTE_ORDER_MARK, CellFormatter, CsvFormat
from sectormark.exports.prefetch import prefetch_items
from sectormark.exports.record_csv import RECEIVED_COLUMN
from sectormark.exports.source import ExportSource, Page
from sectormark.records.models import Form
from sectormark.records.payloads import AnnotationStatus
from sectormark.records.schemas import RecordFlag
from sectormark.templates.registry import list_templates
from sectormark.templates.schemas import LocalizedText, TemplateField

RECORD_HEADINGS = (
    LocalizedText(en="Record ID", es="ID del registro", fr="ID de la fiche"),
    LocalizedText(en="Status", es="Estado", fr="Statut"),
    LocalizedText(en="Flags", es="Avisos", fr="Alertes"),
    LocalizedText(en="Uploaded by", es="Enviado por", fr="Envoyé par"),
    RECEIVED_COLUMN.heading,
)
OTHER_ANSWERS_HEADING = LocalizedText(
    en="Other answers", es="Otras respuestas", fr="Autres réponses"
)
POSITION_HEADINGS = {
    "lat": LocalizedText(en="latitude", es="latitud", fr="latitude"),
    "lon": LocalizedText(en="longitude", es="longitud", fr="longitude"),
    "accuracyM": LocalizedText(en="accuracy (m)", es="precisión (m)", fr="précision (m)"),
}
STATE_LABELS: dict[str, LocalizedText] = {
    AnnotationStatus.ACTIVE: LocalizedText(en="Active", es="Activo", fr="Active"),
    AnnotationStatus.DUPLICATE: LocalizedText(en="Duplicate", es="Duplicado", fr="Doublon"),
    AnnotationStatus.VOID: LocalizedText(en="Void", es="Anulado", fr="Annulée"),
    AnnotationStatus.RESOLVED: LocalizedText(en="Resolved", es="Resuelto", fr="Résolue"),
    RecordFlag.TEMPLATE_RULE_BROKEN: LocalizedText(
        en="Breaks a form rule", es="Incumple una regla", fr="Règle non respectée"
    ),
    RecordFlag.UNKNOWN_TEMPLATE: LocalizedText(
        en="Unknown form version", es="Versión desconocida", fr="Version inconnue"
    ),
    RecordFlag.DEVICE_CLOCK: LocalizedText(
        en="Phone clock was off", es="Reloj desajustado", fr="Horloge déréglée"
    ),
}


@dataclass(frozen=True)
class FormTable:
    """With `section_key`, a line is one row of that repeating section; else it is one form."""

    template_id: str
    section_key: str | None
    fields: Sequence[TemplateField]
    # The title of each repeating section, whose cell in the form's line is its row count.
    section_titles: Mapping[str, LocalizedText]

    @property
    def name(self) -> str:
        return f"{self.template_id}-{self.section_key}" if self.section_key else self.template_id


def merge_fields(fields: Iterable[TemplateField]) -> list[TemplateField]:
    """Keep the first field of each key."""
    fields_by_key: dict[str, TemplateField] = {}
    for field in fields:
        fields_by_key.setdefault(field.key, field)
    return list(fields_by_key.values())


def list_form_tables() -> Iterator[FormTable]:
    """Columns follow the latest version of a template, then those that only older ones have."""
    for template_id in dict.fromkeys(template.id for template in list_templates()):
        versions = [template for template in list_templates() if template.id == template_id]
        versions.sort(key=lambda template: template.version, reverse=True)
        sections = [section for template in versions for section in template.repeating_sections]
        titles = {section.key: section.title for section in reversed(sections)}
        fields = merge_fields(field for template in versions for field in template.top_level_fields)
        yield FormTable(template_id, None, fields, titles)
        for key in titles:
            fields = merge_fields(
                field for section in sections if section.key == key for field in section.fields
            )
            yield FormTable(template_id, key, fields, {})


def get_form_table(template_id: str, section_key: str | None) -> FormTable:
    for table in list_form_tables():
        if (table.template_id, table.section_key) == (template_id, section_key):
            return table
    raise ApiError(ErrorCode.TEMPLATE_NOT_FOUND, "No template has this templateId and section.")


class LineBuilder:
    """Lays a table's columns out once, then turns stored forms into lines of cells."""

    def __init__(
        self, table: FormTable, csv_format: CsvFormat, *, includes_sensitive: bool
    ) -> None:
        self.table = table
        self.csv_format = csv_format
        self.state_labels = {
            state: csv_format.localize_text(label) for state, label in STATE_LABELS.items()
        }
        self.headings = [csv_format.localize_text(heading) for heading in RECORD_HEADINGS]
        self.answer_columns: dict[str, tuple[int, CellFormatter]] = {}
        self.position_indexes: dict[str, int] = {}
        for field in table.fields:
            if includes_sensitive or not field.sensitive:
                self.add_field(field)
        for key, title in table.section_titles.items():
            self.answer_columns[key] = (len(self.headings), self.format_row_count)
            self.headings.append(csv_format.localize_text(title))
        self.headings.append(csv_format.localize_text(OTHER_ANSWERS_HEADING))

    def add_field(self, field: TemplateField) -> None:
        label = self.csv_format.localize_text(field.label)
        heading = f"{field.paper_form_code} {label}" if field.paper_form_code else label
        if field.type == "position":
            self.position_indexes[field.key] = len(self.headings)
            self.headings += [
                f"{heading}: {self.csv_format.localize_text(part_heading)}"
                for part_heading in POSITION_HEADINGS.values()
            ]
        else:
            formatter = self.csv_format.create_answer_formatter(field)
            self.answer_columns[field.key] = (len(self.headings), formatter)
            self.headings.append(f"{heading} ({field.unit})" if field.unit else heading)

    def format_row_count(self, rows: object) -> str:
        return str(len(rows)) if isinstance(rows, list) else self.csv_format.format_value(rows)

    def format_flags(self, flags: list[str]) -> str:
        return self.csv_format.format_value("; ".join(self.state_labels[flag] for flag in flags))

    def encode_page(self, page: Page) -> bytes:
        lines = (line for form in page for line in self.build_lines(form))
        return b"".join(map(self.csv_format.encode_line, lines))

    def build_lines(self, form: Row[*tuple[Any, ...]]) -> list[list[str]]:
        record_id, _, received_at_text, flags, author_name, status, answers_json = form
        # Parsed one form at a time: a page of parsed answers keeps the garbage collector busy.
        answers = orjson.loads(answers_json)
        record_cells = [
            str(record_id),
            self.state_labels[status],
            self.format_flags(flags) if flags else "",
            self.csv_format.format_value(author_name),
            received_at_text,
        ]
        if self.table.section_key is None:
            return [self.build_line(record_cells, answers)]
        rows = answers.get(self.table.section_key)
        if not isinstance(rows, list):
            return []
        return [self.build_line(record_cells, row) for row in rows if isinstance(row, dict)]

    def build_line(self, record_cells: list[str], answers: Mapping[str, Any]) -> list[str]:
        """An unanswered field stays an empty cell: unknown is not 0."""
        cells = record_cells + [""] * (len(self.headings) - len(record_cells))
        other_answers = {}
        for key, answer in answers.items():
            if column := self.answer_columns.get(key):
                index, format_answer = column
                cells[index] = format_answer(answer)
            elif key in self.position_indexes and isinstance(answer, dict):
                for index, part in enumerate(POSITION_HEADINGS, self.position_indexes[key]):
                    cells[index] = self.csv_format.format_value(answer.get(part))
            else:
                other_answers[key] = answer
        if other_answers:
            cells[-1] = self.csv_format.format_value(other_answers)
        return cells


async def stream_form_csv(
    source: ExportSource, table: FormTable, csv_format: CsvFormat
) -> AsyncIterator[bytes]:
    builder = LineBuilder(table, csv_format, includes_sensitive=source.includes_sensitive)
    headings = map(csv_format.format_value, builder.headings)
    yield BYTE_ORDER_MARK.encode() + csv_format.encode_line(headings)
    answers_json = cast(source.form_answers, Text)
    pages = source.read_pages(Form, [answers_json], Form.template_id == table.template_id)
    # The next page is formatted while a thread of the gzip middleware compresses this one.
    async for chunk in prefetch_items(builder.encode_page(page) async for page in pages):
        yield chunk
