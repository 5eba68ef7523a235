"""The language and dialect of a CSV file, and how each kind of answer becomes a cell."""

from collections.abc import Callable, Iterable
from typing import Any, Literal

from pydantic_core import to_json

from sectormark.templates.schemas import LocalizedText, TemplateField

Language = Literal["en", "es", "fr"]
Delimiter = Literal["comma", "semicolon"]
CellFormatter = Callable[[Any], str]

# Excel reads a file without it in a legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = frozenset("=+-@\t\r\n")

YES = LocalizedText(en="Yes", es="Sí", fr="Oui")
NO = LocalizedText(en="No", es="No", fr="Non")


class CsvFormat:
    """Quotes cells (RFC 4180) as it formats them, which is much faster than `csv.writer`."""

    def __init__(self, language: Language, delimiter: Delimiter) -> None:
        self.language = language
        # Excel expects semicolons and decimal commas wherever numbers are written with a comma.
        self.separator = ";" if delimiter == "semicolon" else ","
        self.decimal_mark = "," if delimiter == "semicolon" else "."

    def localize_text(self, text: LocalizedText) -> str:
        localized_text: str = getattr(text, self.language)
        return localized_text

    def encode_line(self, cells: Iterable[str]) -> bytes:
        """`cells` are written as they are, so any text must come from `format_value`."""
        return f"{self.separator.join(cells)}\r\n".encode()

    def format_value(self, value: object) -> str:
        """Format by the value's own type, which a flagged form's template may not expect."""
        if type(value) is str:
            # An apostrophe stops a spreadsheet from running the text as a formula.
            text = f"'{value}" if value and value[0] in FORMULA_PREFIXES else value
            if self.separator in text or '"' in text or "\n" in text or "\r" in text:
                return '"' + text.replace('"', '""') + '"'
            return text
        if type(value) is int:
            return str(value)
        if type(value) is float:
            return repr(value).replace(".", self.decimal_mark)
        if type(value) is bool:
            return self.localize_text(YES if value else NO)
        return "" if value is None else self.format_value(to_json(value).decode())

    def create_answer_formatter(self, field: TemplateField) -> CellFormatter:
        if not field.options:
            return self.format_value
        labels = {option.value: self.localize_text(option.label) for option in field.options}
        cells = {value: self.format_value(label) for value, label in labels.items()}

        def format_choice(answer: object) -> str:
            if type(answer) is str and answer in cells:
                return cells[answer]
            if type(answer) is not list:
                return self.format_value(answer)
            item_labels = []
            for item in answer:
                if type(item) is not str:
                    return self.format_value(answer)
                item_labels.append(labels.get(item, item))
            return self.format_value("; ".join(item_labels))

        return format_choice
