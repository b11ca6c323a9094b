"""Converts one CSV row to the fields of a church."""

import re
import unicodedata
from dataclasses import dataclass
from hashlib import sha256

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from belfry.churches.fields import ChurchFields
from belfry.imports.countries import find_country_code, get_implied_time_zone
from belfry.imports.errors import InvalidRowError
from belfry.imports.header import REQUIRED_COLUMNS, Header

MAX_QUOTED_VALUE_LENGTH = 60
# "NA" is absent: it is the code of Namibia.
NULL_MARKERS = {"-", "n/a", "#n/a", "null", "\\n"}
# The formula ="0112" is how exports stop a spreadsheet from dropping a leading zero.
TEXT_FORMULA_PATTERN = re.compile(r'="(.*)"')
COORDINATE_TRANSLATION = str.maketrans({",": ".", "\N{MINUS SIGN}": "-", "\N{DEGREE SIGN}": None})


@dataclass(frozen=True)
class RowDefaults:
    """Values for empty cells."""

    country: str | None
    time_zone: str | None


def clean_cell(cell: str) -> str:
    text = " ".join(unicodedata.normalize("NFC", cell).split())
    if formula := TEXT_FORMULA_PATTERN.fullmatch(text):
        return formula[1]
    return "" if text.lower() in NULL_MARKERS else text


def read_values(cells: list[str], header: Header) -> dict[str, str]:
    """Return the non-empty values by column name."""
    if "".join(cells[len(header.headings) :]).strip():
        raise InvalidRowError(
            f"has {len(cells)} cells, but the header has {len(header.headings)}; "
            f"put quotation marks around a value that contains {header.delimiter!r}"
        )
    return {
        column: value
        for column, index in header.column_indexes.items()
        if index < len(cells) and (value := clean_cell(cells[index]))
    }


def describe_problem(problem: ErrorDetails, country: str) -> str | None:
    """Return None for a problem that follows from another problem of the row."""
    if not problem["loc"]:
        return "has only one of latitude and longitude"
    column = str(problem["loc"][0])
    if problem["type"] != "missing":
        value = str(problem["input"])[:MAX_QUOTED_VALUE_LENGTH]
        is_unknown_country = problem["type"] == "unknown_country"
        cause = "Not a country code or English name" if is_unknown_country else problem["msg"]
        return f"{column} {value!r}: {cause}"
    if column in REQUIRED_COLUMNS:
        return f"{column} is empty"
    if column == "country":
        return "country is empty; fill it in or pass --country"
    if find_country_code(country) is None:
        return None
    return f"time_zone is empty and country {country} implies none; fill it in or pass --time-zone"


def parse_row(cells: list[str], header: Header, defaults: RowDefaults) -> ChurchFields:
    values = read_values(cells, header)
    country = values.get("country", defaults.country or "")
    if country:
        values["country"] = country = find_country_code(country) or country
    if time_zone := get_implied_time_zone(country) or defaults.time_zone:
        values.setdefault("time_zone", time_zone)
    for column in values.keys() & {"latitude", "longitude"}:
        values[column] = values[column].translate(COORDINATE_TRANSLATION)

    try:
        return ChurchFields.model_validate(values, by_alias=False, by_name=True)
    except ValidationError as error:
        causes = [describe_problem(problem, country) for problem in error.errors()]
        raise InvalidRowError("; ".join(filter(None, causes))) from None


def build_import_key(fields: ChurchFields) -> str:
    """Ignores case, spaces and punctuation. Stored keys depend on it, so it must not change."""
    parts = (fields.name, fields.address, fields.town, fields.postcode, fields.country)
    identity = "\n".join(re.sub(r"[\s.,'’]", "", part or "").casefold() for part in parts)
    return sha256(identity.encode()).hexdigest()[:32]
