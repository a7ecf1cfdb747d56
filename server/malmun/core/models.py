"""The base of every table, and the column types that tables share."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Dialect,
    ForeignKey,
    MetaData,
    Row,
    Select,
    SQLColumnExpression,
    Text,
    TypeDecorator,
    bindparam,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from malmun.core.vocabulary import Goal, Language, Level, LocalizedText

AnySelect = Select[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]


class TypedJson(TypeDecorator[Any]):
    """A JSONB column that pydantic converts to and from `value_type`."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: type[Any]) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        if value is None:
            return None
        return self.adapter.dump_python(value, mode="json", by_alias=True)

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self.adapter.validate_python(value)


def extract_ui_text(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """The text of a LocalizedText `column` in the language of the query parameter `ui_lang`."""
    return column.op("->>", return_type=Text)(bindparam("ui_lang", type_=Text))


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Language: Text,
            Goal: Text,
            Level: Text,
            LocalizedText: TypedJson(LocalizedText),
        },
    )


PrimaryId = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
# Deleting a user deletes every row that has this column.
OwnerId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
# The `info` of a column that a user's export leaves out: a secret, an answer key, or another
# person's data.
NOT_EXPORTED = {"is_exported": False}
