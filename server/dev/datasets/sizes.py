from dataclasses import dataclass
from enum import StrEnum, auto


class DatasetSize(StrEnum):
    SMALL = auto()
    LARGE = auto()
    TEN_TIMES_LARGE = auto()


@dataclass(frozen=True)
class DatasetCounts:
    """`months` counts whole past months. Entries, contacts and visits belong to one member."""

    months: int
    members: int
    entries: int
    contacts: int
    visits: int


DATASET_COUNTS = {
    DatasetSize.SMALL: DatasetCounts(months=1, members=20, entries=42, contacts=10, visits=42),
    DatasetSize.LARGE: DatasetCounts(
        months=120, members=200, entries=5_000, contacts=500, visits=5_000
    ),
    # Dates start in 2000, so this has ten times the rows in the same ten years.
    DatasetSize.TEN_TIMES_LARGE: DatasetCounts(
        months=120, members=2_000, entries=50_000, contacts=5_000, visits=50_000
    ),
}
