import json
from collections.abc import Callable, Iterator
from pathlib import Path

import pytest
from typer.testing import CliRunner, Result

from sectormark.cli import main
from tests.support.api import Account, Json
from tests.support.postgres import run_sql

CSV = (
    "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n"
    "36.1606,36.2025,12,Kurtuluş Caddesi,3,Antakya,,Hatay,31070,,a1\n"
    "36.1610,36.2025,14,Kurtuluş Caddesi,,Antakya,,Hatay,31070,,a2\n"
)
FIRST_LABEL = "12 Kurtuluş Caddesi, 3, Antakya 31070"
FEATURE = {
    "type": "Feature",
    "geometry": {"type": "Point", "coordinates": [36.1606, 36.2025]},
    "properties": {
        "number": 12,
        "street": "Kurtuluş Caddesi",
        "unit": "3",
        "city": "Antakya",
        "postcode": "31070",
    },
}

ImportFile = Callable[..., Result]


@pytest.fixture
def import_file(cli: CliRunner, tmp_path: Path, database_url: str) -> Iterator[ImportFile]:
    def run_import(content: str | bytes, *options: str, name: str = "hatay.csv") -> Result:
        path = tmp_path / name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return cli.invoke(main, ["import-addresses", str(path), *options])

    yield run_import
    run_sql(database_url, "DELETE FROM addresses")


def find_address(account: Account, lat: float = 36.2025, lon: float = 36.1607) -> Json:
    response = account.send_request("GET", "/addresses/nearest", params={"lat": lat, "lon": lon})
    return response.json()["address"] or {}


def test_finds_the_nearest_address(import_file: ImportFile, account: Account) -> None:
    import_file(CSV)

    address = find_address(account)

    assert (address["label"], round(address["distanceM"])) == (FIRST_LABEL, 9)


def test_finds_nothing_beyond_100_m(import_file: ImportFile, account: Account) -> None:
    import_file(CSV)

    assert find_address(account, 36.20339, 36.1606) != {}
    assert find_address(account, 36.20341, 36.1606) == {}


def test_finds_an_address_across_the_antimeridian(
    import_file: ImportFile, account: Account
) -> None:
    import_file("LON,LAT,STREET\n179.9999,-16.8,Taveuni Road\n")

    assert find_address(account, -16.8, -179.9999)["label"] == "Taveuni Road"


def test_tells_clients_whether_it_has_addresses(import_file: ImportFile, account: Account) -> None:
    assert account.send_request("GET", "/config").json()["hasAddresses"] is False

    import_file(CSV)

    assert account.send_request("GET", "/config").json()["hasAddresses"] is True


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("excel.csv", "\ufeff" + CSV.replace("\n", "\r\n")),
        ("european.csv", CSV.replace(",", ";").replace(".", ",")),
        ("titled.csv", "Addresses of Antakya\n\n" + CSV.replace("LON,LAT", "Longitude, Latitude")),
        ("floats.csv", CSV.replace(",12,", ",12.0,").replace("31070", "31070.0")),
        ("tabs.txt", CSV.replace(",", "\t")),
        ("lines.geojson", f"{json.dumps(FEATURE)}\n{json.dumps(FEATURE)}\n"),
        ("collection.geojson", json.dumps({"type": "FeatureCollection", "features": [FEATURE]})),
    ],
)
def test_reads_each_way_of_saving_the_file(
    import_file: ImportFile, account: Account, name: str, content: str
) -> None:
    import_file(content, name=name)

    assert find_address(account)["label"] == FIRST_LABEL


def test_asks_for_the_encoding_of_a_file_that_is_not_utf_8(import_file: ImportFile) -> None:
    assert "Pass --encoding" in import_file(CSV.encode("cp1254")).stderr


def test_reads_the_encoding_that_it_is_given(import_file: ImportFile, account: Account) -> None:
    import_file(CSV.encode("cp1254"), "--encoding", "cp1254")

    assert find_address(account)["label"] == FIRST_LABEL


def test_counts_entries_without_a_position_or_an_address(import_file: ImportFile) -> None:
    output = import_file(CSV + ",,16,Kurtuluş Caddesi\n36.2,36.2,,\n,,,\n").stdout

    assert output == "Imported addresses: 2. Skipped for lack of a position or an address: 2.\n"


def test_replaces_an_earlier_import_of_the_same_name(
    import_file: ImportFile, account: Account
) -> None:
    import_file(CSV)

    import_file(CSV.replace("36.2025", "37"))

    assert find_address(account) == {}


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (CSV.replace("36.1610", "4012345"), "line 3: LON is '4012345'"),
        (CSV.replace("36.1610", "nan"), "line 3: LON is 'nan'"),
        (CSV.replace(",14,", ",14, rear,"), "line 3 has 12 cells"),
        (CSV.replace(",12,", ',"12,'), "invalid syntax"),
        (CSV.replace("STREET", "ROAD"), "no header row has the columns"),
        ("LON,LAT,STREET\n", "no entry has both"),
    ],
)
def test_names_the_problem_and_keeps_the_earlier_import(
    import_file: ImportFile, account: Account, content: str, expected_message: str
) -> None:
    import_file(CSV)

    result = import_file(content)

    assert expected_message in result.stderr
    assert find_address(account)["label"] == FIRST_LABEL


def test_refuses_truncated_geojson(import_file: ImportFile) -> None:
    result = import_file(json.dumps({"features": [FEATURE]})[:-5], name="cut.geojson")

    assert "invalid syntax" in result.stderr
