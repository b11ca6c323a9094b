"""The choices and the validation of the form that creates or edits a church."""

from collections.abc import Mapping
from typing import Any

from anyascii import anyascii

from belfry.admin.forms import parse_form
from belfry.churches.fields import COUNTRY_CODES, TIME_ZONES, ChurchFields
from belfry.imports.countries import (
    get_country_name,
    get_implied_time_zone,
    list_country_time_zones,
)

COUNTRY_OPTIONS = sorted(
    ((code, get_country_name(code)) for code in COUNTRY_CODES),
    key=lambda option: anyascii(option[1]),
)


def build_church_form_context(values: Mapping[str, object]) -> dict[str, Any]:
    """The chosen country's time zones come first."""
    local_zones = list_country_time_zones(str(values.get("country", "")))
    time_zones = [*local_zones, *sorted(TIME_ZONES.difference(local_zones))]
    return {
        "country_options": COUNTRY_OPTIONS,
        "time_zone_options": [(zone, zone.replace("_", " ")) for zone in time_zones],
    }


def parse_church_form(values: Mapping[str, str]) -> ChurchFields:
    time_zone = values.get("time_zone") or get_implied_time_zone(values.get("country", ""))
    return parse_form(ChurchFields, {**values, "time_zone": time_zone or ""})
