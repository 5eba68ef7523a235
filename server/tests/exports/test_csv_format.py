import csv
import io

import pytest

from sectormark.exports.csv_format import CsvFormat, Delimiter


@pytest.mark.parametrize(("delimiter", "separator"), [("comma", ","), ("semicolon", ";")])
@pytest.mark.parametrize("text", ["", " a ", "a,b", "a;b", '"a"', "a\nb", "a\rb", "倒塌"])
def test_quotes_text_as_the_csv_module_does(
    delimiter: Delimiter, separator: str, text: str
) -> None:
    csv_format = CsvFormat("en", delimiter)
    expected = io.StringIO()
    csv.writer(expected, delimiter=separator).writerow([text, text])

    line = csv_format.encode_line([csv_format.format_value(text)] * 2)

    assert line.decode() == expected.getvalue()


def test_puts_the_apostrophe_of_a_formula_inside_the_quotes() -> None:
    assert CsvFormat("en", "comma").format_value("=SUM(1,2)") == '"\'=SUM(1,2)"'
