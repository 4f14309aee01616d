import enum
from datetime import datetime
from typing import Annotated, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    DateTime,
    Dialect,
    Enum,
    ForeignKey,
    MetaData,
    String,
    Table,
    Text,
    TypeDecorator,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from sheaf.domain.roles import RolePeriod

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CongregationId = Annotated[UUID, mapped_column(ForeignKey("congregations.id", ondelete="CASCADE"))]
# Deleting a member deletes the rows that they own, and clears other references to them.
OwnerId = Annotated[UUID, mapped_column(ForeignKey("members.id", ondelete="CASCADE"))]
MemberReference = Annotated[
    UUID | None, mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
]
MonthText = Annotated[str, mapped_column(String(7))]
# The pull cursor. Every write takes a new value from `allocate_sync_timestamps`.
SyncTimestamp = Annotated[int, mapped_column(BigInteger)]


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [item.value for item in enum_class]


class Base(DeclarativeBase):
    __table__: ClassVar[Table]

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.StrEnum: Enum(
                enum.StrEnum,
                native_enum=False,
                create_constraint=True,
                length=32,
                values_callable=get_enum_values,
            ),
        },
    )


class RoleHistory(TypeDecorator[list[RolePeriod]]):
    """Assign a new list to change it: in-place mutation is not tracked."""

    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: list[RolePeriod] | None, dialect: Dialect) -> object:
        return None if value is None else [period.model_dump() for period in value]

    def process_result_value(
        self, value: list[object] | None, dialect: Dialect
    ) -> list[RolePeriod] | None:
        return None if value is None else [RolePeriod.model_validate(item) for item in value]
