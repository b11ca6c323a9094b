"""Validation of a church's fields, shared by the profile editor, back office and import."""

import re
from typing import Annotated, Self
from zoneinfo import available_timezones

import pycountry
from pydantic import AfterValidator, BeforeValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from belfry.core.schemas import BlankAsNone, EmailAddress, RequestModel
from belfry.core.urls import HOST_AND_PATH_PATTERN

TIME_ZONES = frozenset(available_timezones() - {"localtime", "Factory"})
# Kosovo has no ISO 3166 code; phones and CLDR use XK.
COUNTRY_CODES = frozenset({country.alpha_2 for country in pycountry.countries} | {"XK"})
WEBSITE_PATTERN = re.compile(
    f"(?P<scheme>https?://)?(?P<address>{HOST_AND_PATH_PATTERN})", re.IGNORECASE
)


def check_country_code(value: str) -> str:
    if value.upper() not in COUNTRY_CODES:
        raise PydanticCustomError("unknown_country", "Not an ISO 3166 alpha-2 country code")
    return value.upper()


def check_time_zone(value: str) -> str:
    if value not in TIME_ZONES:
        raise PydanticCustomError("unknown_time_zone", "Not an IANA time zone name")
    return value


def normalize_website(value: str | None) -> str | None:
    """Add https:// to a bare host name. Reject any scheme other than http and https."""
    if not value:
        return None
    match = WEBSITE_PATTERN.fullmatch(value)
    if match is None:
        raise PydanticCustomError("invalid_url", "Not an http or https address")
    return (match["scheme"] or "https://").lower() + match["address"]


def convert_empty_string_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


ChurchName = Annotated[str, Field(min_length=1, max_length=120)]
TownName = Annotated[str, Field(min_length=1, max_length=80)]
CountryCode = Annotated[str, AfterValidator(check_country_code)]
TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
EmptyStringAsNone = BeforeValidator(convert_empty_string_to_none)


class ChurchFields(RequestModel):
    name: ChurchName
    town: TownName
    country: CountryCode
    time_zone: TimeZoneName
    suburb: Annotated[str | None, Field(max_length=80), BlankAsNone] = None
    postcode: Annotated[str | None, Field(max_length=20), BlankAsNone] = None
    address: Annotated[str | None, Field(max_length=300), BlankAsNone] = None
    phone: Annotated[str | None, Field(max_length=50), BlankAsNone] = None
    email: Annotated[EmailAddress | None, EmptyStringAsNone] = None
    website: Annotated[str | None, Field(max_length=500), AfterValidator(normalize_website)] = None
    service_times: Annotated[str | None, Field(max_length=2000), BlankAsNone] = None
    latitude: Annotated[float | None, Field(ge=-90, le=90), EmptyStringAsNone] = None
    longitude: Annotated[float | None, Field(ge=-180, le=180), EmptyStringAsNone] = None

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.latitude is None) != (self.longitude is None):
            raise PydanticCustomError(
                "incomplete_coordinates", "Set both latitude and longitude, or neither"
            )
        return self
