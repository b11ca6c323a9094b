"""Reads and validates the forms that the back office's pages post."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from secrets import compare_digest
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails
from starlette.datastructures import QueryParams

from belfry.admin.cookies import CookieToken, build_csrf_token
from belfry.admin.errors import InvalidFormError
from belfry.core.errors import ForbiddenError

Model = TypeVar("Model", bound=BaseModel)

PROBLEM_MESSAGES = {
    "missing": "Fill this in.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "value_error": "Enter an email address, like name@example.org.",
    "invalid_url": "Enter a web address, like https://example.org.",
    "float_parsing": "Enter a number, like 53.99.",
    "greater_than_equal": "Enter a number from {ge:g} upwards.",
    "less_than_equal": "Enter a number up to {le:g}.",
    "incomplete_coordinates": "Fill in both latitude and longitude, or neither.",
    "string_pattern_mismatch": "Use 3 to 40 lower-case letters and digits, starting with a letter.",
    "reserved_link_scheme": "Phones already use this scheme. Choose another.",
}
FIELD_MESSAGES = {
    "country": "Choose a country from the list.",
    "time_zone": "Choose a time zone from the list.",
}
# The field beside which a problem of the whole model is shown.
PROBLEM_FIELDS = {"incomplete_coordinates": "latitude"}


@dataclass(frozen=True)
class Form:
    """What a template needs to draw fields: their text and their error messages, by name."""

    values: Mapping[str, object] = field(default_factory=dict)
    errors: Mapping[str, str] = field(default_factory=dict)


async def read_posted_values(request: Request, cookie_token: CookieToken) -> dict[str, str]:
    """Raise ForbiddenError unless the form carries the CSRF token of the request's cookie."""
    fields = QueryParams(await request.body())
    expected_token = build_csrf_token(cookie_token).encode()
    if not cookie_token or not compare_digest(
        fields.get("csrf_token", "").encode(), expected_token
    ):
        raise ForbiddenError("csrf_token does not match the cookie")
    return {name: value.replace("\r\n", "\n") for name, value in fields.items()}


async def check_csrf_token(request: Request, cookie_token: CookieToken) -> None:
    if request.method == "POST":
        await read_posted_values(request, cookie_token)


PostedValues = Annotated[dict[str, str], Depends(read_posted_values)]


def describe_problem(problem: ErrorDetails) -> tuple[str, str]:
    field_name = str(problem["loc"][0]) if problem["loc"] else PROBLEM_FIELDS[problem["type"]]
    message = FIELD_MESSAGES.get(field_name) or PROBLEM_MESSAGES.get(problem["type"], "Check this.")
    return field_name, message.format_map(problem.get("ctx", {}))


def parse_form(model: type[Model], values: Mapping[str, str]) -> Model:
    """A blank field counts as missing."""
    filled_values = {name: value for name, value in values.items() if value.strip()}
    try:
        return model.model_validate(filled_values, by_alias=False, by_name=True)
    except ValidationError as error:
        raise InvalidFormError(dict(map(describe_problem, error.errors()))) from None
