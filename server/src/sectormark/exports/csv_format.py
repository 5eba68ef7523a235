"""The language and dialect of a CSV file, and how each kind of answer becomes a cell."""

import csv
import io
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any, Literal

from pydantic_core import to_json

from sectormark.templates.schemas import LocalizedText, TemplateField

Language = Literal["en", "es", "fr"]
Delimiter = Literal["comma", "semicolon"]
CellFormatter = Callable[[Any], object]

# Excel reads a file without it in a legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")

YES = LocalizedText(en="Yes", es="Sí", fr="Oui")
NO = LocalizedText(en="No", es="No", fr="Non")


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would run as a formula."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


@dataclass(frozen=True)
class CsvFormat:
    language: Language
    # Excel expects semicolons and decimal commas wherever numbers are written with a comma.
    delimiter: Delimiter

    def localize_text(self, text: LocalizedText) -> str:
        localized_text: str = getattr(text, self.language)
        return localized_text

    def encode_rows(self, rows: Iterable[Iterable[object]]) -> bytes:
        output = io.StringIO()
        csv.writer(output, delimiter=";" if self.delimiter == "semicolon" else ",").writerows(rows)
        return output.getvalue().encode()

    def format_value(self, value: object) -> object:
        """Format by the value's own type, which a flagged form's template may not expect."""
        if isinstance(value, str):
            return escape_formula(value)
        if isinstance(value, bool):
            return self.localize_text(YES if value else NO)
        if isinstance(value, float):
            return repr(value).replace(".", ",") if self.delimiter == "semicolon" else value
        if isinstance(value, list | dict):
            return to_json(value).decode()
        return value

    def create_answer_formatter(self, field: TemplateField) -> CellFormatter:
        if not field.options:
            return self.format_value
        labels = {option.value: self.localize_text(option.label) for option in field.options}

        def format_choice(answer: object) -> object:
            if isinstance(answer, str):
                return escape_formula(labels.get(answer, answer))
            if isinstance(answer, list) and all(isinstance(item, str) for item in answer):
                return escape_formula("; ".join([labels.get(item) or item for item in answer]))
            return self.format_value(answer)

        return format_choice
