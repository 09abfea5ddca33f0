from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import Boolean, CheckConstraint, DateTime, Dialect, Enum, MetaData, TypeDecorator
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from uuid_utils import uuid7


def generate_id() -> str:
    """Return a UUIDv7. Ids sort in creation order, which pagination and chat order rely on."""
    return str(uuid7())


class UtcDateTime(TypeDecorator[datetime]):
    """Stores aware datetimes as UTC. SQLite itself drops an offset without converting."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None

    @property
    def python_type(self) -> type[datetime]:
        return datetime


def build_time_checks(table_name: str, *column_names: str) -> list[CheckConstraint]:
    """Refuse a console edit that would leave an unreadable time in one of `column_names`."""
    return [
        CheckConstraint(f"CAST({name} AS TEXT) LIKE '____-__-__%'", f"ck_{table_name}_{name}")
        for name in column_names
    ]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(column_0_name)s",
        }
    )
    # The admin edits rows in the console, so enums and booleans get CHECK constraints.
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: UtcDateTime,
        bool: Boolean(create_constraint=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            create_constraint=True,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id, sort_order=-1)
