"""Reads the rows of a CSV file as spreadsheets save it, without holding them in memory."""

import csv
import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

import charset_normalizer

from belfry.imports.errors import InvalidFileError
from belfry.imports.header import Header, find_header

MAX_ROW_COUNT = 500_000
MAX_FILE_BYTES = 256 * 1024 * 1024
SAMPLE_BYTES = 1024 * 1024
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The signatures of ZIP (.xlsx, .ods, .numbers) and OLE (.xls) files.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
SAVE_AS_CSV_ADVICE = 'In the spreadsheet, choose File > Save As > "CSV UTF-8", and import that.'


@dataclass(frozen=True)
class CsvRow:
    line_number: int
    cells: list[str]


@dataclass(frozen=True)
class CsvFile:
    path: Path
    encoding: str
    header: Header
    row_count: int

    def read_rows(self) -> Iterator[CsvRow]:
        return read_rows(self.path, self.encoding, self.header)


def check_file_is_supported(path: Path) -> None:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise InvalidFileError(f"The file exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}. Split it.")
    with path.open("rb") as file:
        if file.peek().startswith(WORKBOOK_SIGNATURES):
            raise InvalidFileError(f"The file is a workbook, not CSV. {SAVE_AS_CSV_ADVICE}")


def read_encoding_sample(path: Path) -> bytes:
    """Return the first block of lines that is not ASCII. A whole file would need 4 × its size."""
    with path.open("rb") as file:
        blocks = iter(lambda: b"".join(file.readlines(SAMPLE_BYTES)), b"")
        sample = next((block for block in blocks if not block.isascii()), b"")
    # In UTF-16, the block can end between the two bytes of a line break.
    return sample + bytes(len(sample) % 2)


def detect_encoding(path: Path) -> str:
    matches = charset_normalizer.from_bytes(
        read_encoding_sample(path), cp_isolation=ENCODINGS, threshold=math.inf
    )
    if not matches:
        raise InvalidFileError(
            f"The file is not UTF-8, UTF-16 or Windows-1252 text. {SAVE_AS_CSV_ADVICE}"
        )
    # `matches.best()` ranks by how text looks, and can prefer Windows-1252 to valid UTF-8.
    return min((match.encoding for match in matches), key=ENCODINGS.index)


def read_rows(path: Path, encoding: str, header: Header) -> Iterator[CsvRow]:
    """Skip blank rows and repeated headers. A row's number is that of its first line."""
    with path.open(encoding=encoding, newline="") as file:
        reader = csv.reader(
            islice(file, header.line_number, None),
            delimiter=header.delimiter,
            skipinitialspace=True,
            strict=True,
        )
        line_number = header.line_number + 1
        try:
            for cells in reader:
                if "".join(cells).strip() and cells != header.headings:
                    yield CsvRow(line_number, cells)
                line_number = header.line_number + reader.line_num + 1
        except csv.Error as error:
            raise InvalidFileError(
                f"line {line_number}: check the row's quotation marks ({error})"
            ) from None


def open_csv_file(path: Path) -> CsvFile:
    check_file_is_supported(path)
    encoding = detect_encoding(path)
    try:
        with path.open(encoding=encoding, newline="") as file:
            header = find_header(file)
        row_count = sum(1 for _ in islice(read_rows(path, encoding, header), MAX_ROW_COUNT + 1))
    except (UnicodeError, csv.Error) as error:
        raise InvalidFileError(f"The file is not CSV ({error}). {SAVE_AS_CSV_ADVICE}") from None
    if row_count > MAX_ROW_COUNT:
        raise InvalidFileError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it.")
    if row_count == 0:
        raise InvalidFileError(
            f"The file has no rows below the header on line {header.line_number}"
        )
    return CsvFile(path, encoding, header, row_count)
