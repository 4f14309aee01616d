from enum import StrEnum, auto


class Outcome(StrEnum):
    """`applied` includes a retry of what is stored. `superseded` means the stored edit won."""

    APPLIED = auto()
    SUPERSEDED = auto()
    REJECTED = auto()


def get_stale_edit_outcome(is_retry: bool) -> Outcome:
    """Return the outcome of an edit that is not later than the stored one, and is not written."""
    return Outcome.APPLIED if is_retry else Outcome.SUPERSEDED
