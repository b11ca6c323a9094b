from functools import lru_cache

import pycountry
import pytz

from belfry.churches.fields import COUNTRY_CODES

# Names in common use that ISO 3166 does not list.
COUNTRY_ALIASES = {
    "uk": "GB",
    "great britain": "GB",
    "england": "GB",
    "scotland": "GB",
    "wales": "GB",
    "northern ireland": "GB",
    "republic of ireland": "IE",
    "russia": "RU",
    "turkey": "TR",
    "ivory coast": "CI",
    "kosovo": "XK",
}


@lru_cache(maxsize=1024)
def find_country_code(text: str) -> str | None:
    """Return the alpha-2 code for an alpha-2 code, an alpha-3 code or an English name."""
    if text.upper() in COUNTRY_CODES:
        return text.upper()
    for name in (text.lower(), text.lower().replace(".", "").removeprefix("the ")):
        if name in COUNTRY_ALIASES:
            return COUNTRY_ALIASES[name]
        try:
            return str(pycountry.countries.lookup(name).alpha_2)
        except LookupError:
            continue
    return None


def get_country_name(country_code: str) -> str:
    country = pycountry.countries.get(alpha_2=country_code)
    return str(getattr(country, "common_name", country.name)) if country else "Kosovo"


def list_country_time_zones(country_code: str) -> list[str]:
    return pytz.country_timezones.get(country_code, [])


def get_implied_time_zone(country_code: str) -> str | None:
    """Return the time zone of a country that has exactly one."""
    time_zones = list_country_time_zones(country_code)
    return time_zones[0] if len(time_zones) == 1 else None
