"""Streams entries from OpenAddresses files: CSV, GeoJSON, and GeoJSON with a feature a line."""

import codecs
import csv
import itertools
import json
from collections.abc import Iterator, Mapping
from pathlib import Path
from typing import Any, NamedTuple, TextIO

import ijson

GEOJSON_SUFFIXES = (".geojson", ".geojsonl", ".json", ".ndjson")
CSV_DELIMITERS = ",;\t|"
MAX_LINES_BEFORE_HEADER = 20
COLUMN_ALIASES = {"latitude": "lat", "longitude": "lon", "lng": "lon"}
REQUIRED_COLUMNS = {"lat", "lon", "street"}


class AddressFileError(Exception):
    """The file cannot be imported. The message names the location and the fix."""


class Entry(NamedTuple):
    location: str
    # By lower-case OpenAddresses column name.
    fields: Mapping[str, Any]


def read_entries(path: Path, encoding: str) -> Iterator[Entry]:
    try:
        # Windows programs start a UTF-8 file with a byte order mark.
        codec_name = "utf-8-sig" if codecs.lookup(encoding).name == "utf-8" else encoding
    except LookupError as error:
        raise AddressFileError(f"--encoding {encoding} is unknown.") from error
    try:
        with path.open(encoding=codec_name, newline="") as file:
            is_geojson = path.suffix.lower() in GEOJSON_SUFFIXES
            yield from read_geojson_entries(file) if is_geojson else read_csv_entries(file)
    except UnicodeError as error:
        raise AddressFileError(
            f"the file is not {encoding} text. Pass --encoding, such as cp1252 or utf-16."
        ) from error
    except (csv.Error, ijson.JSONError) as error:
        raise AddressFileError(f"invalid syntax: {str(error).splitlines()[0]}") from error


def normalize_column_name(name: str) -> str:
    name = name.strip().lower()
    return COLUMN_ALIASES.get(name, name)


def find_csv_header(file: TextIO) -> tuple[int, str, list[str]]:
    """Return the header's line number, delimiter and columns, skipping any title above it."""
    for line_number, line in enumerate(itertools.islice(file, MAX_LINES_BEFORE_HEADER), start=1):
        for delimiter in CSV_DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True), [])
            columns = [normalize_column_name(cell) for cell in cells]
            if REQUIRED_COLUMNS.issubset(columns):
                return line_number, delimiter, columns
    raise AddressFileError("no header row has the columns LON, LAT and STREET.")


def read_csv_entries(file: TextIO) -> Iterator[Entry]:
    header_line_number, delimiter, columns = find_csv_header(file)
    # Without `strict`, an unclosed quote would swallow the rest of the file.
    reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
    for cells in reader:
        location = f"line {header_line_number + reader.line_num}"
        if any(cell.strip() for cell in cells[len(columns) :]):
            raise AddressFileError(
                f"{location} has {len(cells)} cells, but the header has {len(columns)}. "
                f"Put quotes around a value that contains {delimiter!r}."
            )
        if any(cell.strip() for cell in cells):
            yield Entry(location, dict(zip(columns, cells, strict=False)))


class Utf8Reader:
    """Presents decoded text as the UTF-8 bytes that ijson reads."""

    def __init__(self, file: TextIO) -> None:
        self.file = file

    def read(self, size: int) -> bytes:
        return self.file.read(size).encode()


def has_feature_a_line(file: TextIO) -> bool:
    # Bounded, because a FeatureCollection can be one line of gigabytes.
    first_line = file.readline(100_000)
    file.seek(0)
    try:
        first_value = json.loads(first_line)
    except ValueError:
        return False
    return isinstance(first_value, dict) and "geometry" in first_value


def read_geojson_entries(file: TextIO) -> Iterator[Entry]:
    prefix = "" if has_feature_a_line(file) else "features.item"
    features = ijson.items(Utf8Reader(file), prefix, multiple_values=True, use_float=True)
    for feature_number, feature in enumerate(features, start=1):
        fields: dict[str, Any] = {}
        match feature:
            case {
                "geometry": {"type": "Point", "coordinates": [lon, lat, *_]},
                "properties": dict(properties),
            }:
                fields = {normalize_column_name(name): value for name, value in properties.items()}
                fields.update(lat=lat, lon=lon)
        yield Entry(f"feature {feature_number}", fields)
