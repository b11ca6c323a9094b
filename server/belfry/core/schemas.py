from datetime import datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MIN_YEAR = 2000
MAX_YEAR = 2100

Item = TypeVar("Item")


class ApiModel(BaseModel):
    """Base of response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class RequestModel(ApiModel):
    """Base of request bodies. Strips each string, and rejects text that PostgreSQL cannot store."""

    model_config = ConfigDict(str_strip_whitespace=True, from_attributes=False)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\x00" in value:
            raise PydanticCustomError("invalid_character", "Text contains a NUL character")
        return value


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def check_year_range(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "year_out_of_range", f"Year must be from {MIN_YEAR} to {MAX_YEAR}"
        )
    return value


def convert_blank_to_none(value: str | None) -> str | None:
    return value or None


BlankAsNone = AfterValidator(convert_blank_to_none)
BoundedDateTime = Annotated[datetime, AfterValidator(check_year_range)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
