"""Builders for the queries that skip the ORM's entities for speed."""

from itertools import chain
from typing import Any, TypeVar

from pydantic import BaseModel
from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    cast,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import JSON, aggregate_order_by
from sqlalchemy.types import TypeEngine

from belfry.core.database import Base

Value = TypeVar("Value")


def list_schema_columns(model: type[Base], schema: type[BaseModel]) -> list[ColumnElement[Any]]:
    """Return the columns of `model` that `schema` has a field for."""
    return [column for column in model.__table__.columns if column.name in schema.model_fields]


def select_json_rows(
    model: type[Base], schema: type[BaseModel], *filters: ColumnElement[bool], order_by: Any
) -> ScalarSelect[Any]:
    """Return a subquery for the matching rows of `model`, as one JSON array shaped by `schema`."""
    keys_and_values = chain.from_iterable(
        (literal_column(f"'{column.name}'"), column)
        for column in list_schema_columns(model, schema)
    )
    rows = func.json_agg(aggregate_order_by(func.json_build_object(*keys_and_values), order_by))
    rows_or_empty = func.coalesce(rows, literal_column("'[]'"), type_=JSON)
    return select(rows_or_empty).where(*filters).correlate_except(model).scalar_subquery()


def select_values(values: list[str], value_type: TypeEngine[Value]) -> Select[Value]:
    """Select `values` as rows. psycopg takes ten times as long to send them as an array."""
    return select(cast(func.json_array_elements_text(literal(values, JSON)), value_type))
