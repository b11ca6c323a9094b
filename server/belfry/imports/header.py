"""Finds the header row of a CSV file, and the delimiter that it uses."""

import csv
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from belfry.imports.errors import InvalidFileError

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20
REQUIRED_COLUMNS = ("name", "town")
# The accepted headings of each column, as `normalize_heading` returns them, best first.
COLUMN_HEADINGS = {
    "name": ("name", "churchname", "church"),
    "town": ("town", "city", "towncity", "citytown"),
    "country": ("country", "countrycode"),
    "time_zone": ("timezone",),
    "address": ("address", "streetaddress"),
    "suburb": ("suburb",),
    "postcode": ("postcode", "postalcode", "zipcode", "zip"),
    "phone": ("phone", "phonenumber", "telephone"),
    "email": ("email", "emailaddress"),
    "website": ("website", "url"),
    "latitude": ("latitude", "lat"),
    "longitude": ("longitude", "lon", "lng", "long"),
}


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    headings: list[str]
    column_indexes: dict[str, int]

    def list_ignored_headings(self) -> list[str]:
        used_indexes = set(self.column_indexes.values())
        return [
            heading
            for index, heading in enumerate(self.headings)
            if heading.strip() and index not in used_indexes
        ]


def normalize_heading(heading: str) -> str:
    """Keep only letters and digits, which also removes a byte order mark."""
    return re.sub(r"[\W_]", "", heading.lower())


def find_column_indexes(headings: Sequence[str]) -> dict[str, int]:
    keys = [normalize_heading(heading) for heading in headings]
    column_indexes = {}
    for column, accepted_keys in COLUMN_HEADINGS.items():
        key = next((key for key in accepted_keys if key in keys), None)
        if key is None:
            continue
        if keys.count(key) > 1:
            raise InvalidFileError(f'The header has more than one "{column}" column. Rename one.')
        column_indexes[column] = keys.index(key)
    return column_indexes


def find_header(lines: Iterable[str]) -> Header:
    """Return the first line that has the required columns. Title rows can precede it."""
    candidates = []
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            headings = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            header = Header(line_number, delimiter, headings, find_column_indexes(headings))
            if all(column in header.column_indexes for column in REQUIRED_COLUMNS):
                return header
            if header.column_indexes:
                candidates.append(header)

    if not candidates:
        raise InvalidFileError(
            f"None of the first {MAX_HEADER_LINE_NUMBER} lines is a header row. "
            "Start the file with the column names, such as: name,town,country"
        )
    closest = max(candidates, key=lambda header: len(header.column_indexes))
    missing = [column for column in REQUIRED_COLUMNS if column not in closest.column_indexes]
    raise InvalidFileError(
        f"The header on line {closest.line_number} lacks required columns: {', '.join(missing)}"
    )
