import pytest
from sqlalchemy import select, update

from belfry.churches.models import Church
from belfry.imports import csv_file, service
from tests.commands import run_command

HEADER = "name,town,country\n"
TWO_CHURCHES = HEADER + "Grace Baptist,Peel,IM\nSt Anne’s,Ripon,GB\n"


@pytest.fixture
def import_file(settings, session, tmp_path):
    def run_import(content, *options):
        path = tmp_path / "churches.csv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return run_command(settings, "import-churches", path, *options)

    return run_import


@pytest.fixture
def list_values(session):
    def select_values(*column_names):
        columns = (getattr(Church, name) for name in column_names)
        return [tuple(row) for row in session.execute(select(*columns).order_by(*column_names))]

    return select_values


@pytest.mark.parametrize("query", ["grace peel", "grace baptsit"])
def test_imported_church_is_searchable_and_has_a_general_list(import_file, client, query):
    import_file(TWO_CHURCHES)

    [found] = client.get("/churches", params={"q": query}).json()["items"]

    church = client.get(f"/churches/{found['id']}").json()
    assert church["timeZone"] == "Europe/Isle_of_Man"
    assert [(item["name"], item["visibility"]) for item in church["lists"]] == [
        ("General", "public")
    ]


def test_dry_run_counts_and_writes_nothing(import_file, list_values):
    result = import_file(TWO_CHURCHES, "--dry-run")

    assert result.stdout.startswith("Dry run. Would add: 2.")
    assert list_values("name") == []


def test_second_import_neither_adds_nor_overwrites(import_file, list_values, session):
    import_file(TWO_CHURCHES)
    session.execute(update(Church).values(name="Renamed"))

    result = import_file(TWO_CHURCHES.upper())

    assert result.stdout.startswith("Added: 0. Already imported: 2.")
    assert list_values("name") == [("Renamed",), ("Renamed",)]


def test_only_rows_with_the_same_address_are_merged(import_file, list_values):
    rows = [f"St Mary,Leeds,GB,{address}\n" for address in ("1 High St", "9 Mill Rd", "1 High St.")]

    result = import_file("name,town,country,address\n" + "".join(rows))

    assert list_values("address") == [("1 High St",), ("9 Mill Rd",)]
    assert result.stderr.startswith("line 4: skipped")


def test_every_batch_is_added(import_file, list_values, monkeypatch):
    monkeypatch.setattr(service, "BATCH_LINE_COUNT", 3)

    import_file(HEADER + "".join(f"Chapel {index},Ripon,GB\n" for index in range(9)))

    assert len(list_values("name")) == 9


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("delimiter", [";", "\t"])
def test_spreadsheet_export_is_read(import_file, list_values, encoding, delimiter):
    content = (
        "Churches of the diocese;;;;;\r\n"
        ";;;;;\r\n"
        " Post Code ;TOWN;Notes;Church Name;Country;Latitude;Longitude\r\n"
        '0112;Tromsø;"Two\r\nlines";St Olav’s Café;Norway;69,65;18,96\r\n'
        ";;;;;\r\n"
    )

    import_file(content.replace(";", delimiter).encode(encoding))

    assert list_values("name", "town", "postcode", "country", "latitude") == [
        ("St Olav’s Café", "Tromsø", "0112", "NO", 69.65)
    ]


@pytest.mark.parametrize("name", ["사랑의교회", "Храм Покрова", "Grace \N{MINUS SIGN}4", "Ï’é"])
def test_valid_utf8_is_never_read_as_another_encoding(import_file, list_values, name):
    import_file(f"{HEADER}{name},Ripon,GB\n")

    assert list_values("name") == [(name,)]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "cp1252"])
def test_accent_late_in_a_large_file_is_decoded(import_file, list_values, monkeypatch, encoding):
    monkeypatch.setattr(csv_file, "SAMPLE_BYTES", 100)
    content = HEADER + "Grace,Ripon,GB\n" * 20 + "San José,Ripon,GB\n"

    import_file(content.encode(encoding))

    assert list_values("name") == [("Grace",), ("San José",)]


def test_country_is_a_code_or_a_name(import_file, list_values):
    countries = ["ie", "FRA", "The Netherlands", "U.K.", "NA"]

    import_file(HEADER + "".join(f"Grace,Town,{country}\n" for country in countries))

    assert list_values("country") == [("FR",), ("GB",), ("IE",), ("NA",), ("NL",)]


def test_options_fill_only_empty_cells(import_file, list_values):
    content = "name,town,country,time zone\nA,Peoria,,\nB,Fresno,,America/Los_Angeles\nC,Ripon,GB\n"

    import_file(content, "--country=us", "--time-zone=America/Chicago")

    assert list_values("name", "country", "time_zone") == [
        ("A", "US", "America/Chicago"),
        ("B", "US", "America/Los_Angeles"),
        ("C", "GB", "Europe/London"),
    ]


def test_each_bad_row_is_reported_and_nothing_is_written(import_file, list_values):
    content = (
        "name,town,country,latitude,longitude\n"
        '"Valid,\non two lines",Ripon,GB,,\n'
        "\n"
        ",Ripon,Narnia,,\n"
        "Grace,Peoria,US,,\n"
        "Grace,Ripon,GB,54,\n"
        "Grace,Ripon,GB,nan,0\n"
        "Grace,Ripon,GB,54,0,extra\n"
        "Gr\x00ace,Ripon,,,\n"
    )

    result = import_file(content)

    expected_starts = [
        "line 5: name is empty; country 'Narnia': Not a country",
        "line 6: time_zone is empty and country US implies none",
        "line 7: has only one of latitude and longitude",
        "line 8: latitude 'nan'",
        "line 9: has 6 cells, but the header has 5",
        "line 10: name 'Gr\\x00ace': Text contains a NUL character; country is empty",
        "Error: Invalid rows: 6 of 7. Nothing was imported.",
    ]
    lines = zip(result.stderr.splitlines(), expected_starts, strict=True)
    assert [line[: len(start)] for line, start in lines] == expected_starts
    assert (result.exit_code, list_values("name")) == (1, [])


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"PK\x03\x04workbook", 'Save As > "CSV UTF-8"'),
        (b"\x89PNG\r\n\x1a\n\x00\x81\x8d\x90", "not UTF-8"),
        ("", "is a header row"),
        (HEADER, "no rows below the header"),
        ("name,country\nGrace,GB\n", "lacks required columns: town"),
        ("name,town\nGrace,Ripon\n", "pass --country"),
        ("name,town,Town\nGrace,Ripon,Leeds\n", 'more than one "town" column'),
        (HEADER + '"Grace,Ripon,GB\nZion,Leeds,GB\n', "line 2: check the row's quotation marks"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(import_file, content, expected_cause):
    result = import_file(content)

    assert result.exit_code == 1
    assert expected_cause in result.stderr


def test_file_at_the_row_limit_is_opened(tmp_path):
    path = tmp_path / "churches.csv"
    path.write_text(HEADER + "Grace,Ripon,GB\n" * 500_000)

    assert csv_file.open_csv_file(path).row_count == 500_000


def test_file_over_the_row_limit_is_refused(import_file):
    result = import_file(HEADER + "Grace,Ripon,GB\n" * 500_001)

    assert result.stderr == "Error: The file has more than 500,000 rows. Split it.\n"
