"""Decides which rows of a member file are new, so that importing twice adds nobody twice."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence

from sheaf import models
from sheaf.domain.names import fold_text
from sheaf.member_import.parser import MemberFile, reject_row
from sheaf.member_import.schemas import (
    ExistingRow,
    FaultyRow,
    ImportFault,
    ImportPreview,
    MemberRow,
)

NAME_PUNCTUATION = re.compile(r"[\s.,'\u2018\u2019\u2010-\u2015-]")


def build_preview(file: MemberFile, members: Sequence[models.Member]) -> ImportPreview:
    rows = list(reject_duplicates(file.rows))
    valid_rows = [row for row in rows if isinstance(row, MemberRow)]
    matches = match_members(valid_rows, members)
    new_rows = [row for row in valid_rows if row.row_number not in matches]
    return ImportPreview(
        columns=file.columns,
        new_rows=unify_group_names(new_rows, members),
        existing_rows=[
            ExistingRow(
                row_number=row.row_number,
                display_name=row.display_name,
                member_name=member.display_name,
                is_active=member.active,
            )
            for row in valid_rows
            if (member := matches.get(row.row_number))
        ],
        faulty_rows=[row for row in rows if isinstance(row, FaultyRow)],
    )


def get_name_key(display_name: str) -> str:
    return NAME_PUNCTUATION.sub("", fold_text(display_name))


def reject_duplicates(rows: Iterable[MemberRow | FaultyRow]) -> Iterator[MemberRow | FaultyRow]:
    """Two rows may share a name only if each has an e-mail address of its own."""
    emails: set[str | None] = set()
    email_by_name: dict[str, str | None] = {}
    for row in rows:
        name_key = get_name_key(row.display_name)
        if isinstance(row, FaultyRow):
            yield row
        elif row.email and row.email in emails:
            yield reject_row(
                row.row_number, row.display_name, ImportFault.DUPLICATE_EMAIL, row.email
            )
        elif name_key in email_by_name and not (row.email and email_by_name[name_key]):
            yield reject_row(row.row_number, row.display_name, ImportFault.DUPLICATE_NAME)
        else:
            emails.add(row.email)
            email_by_name[name_key] = row.email
            yield row


def match_members(
    rows: Sequence[MemberRow], members: Sequence[models.Member]
) -> dict[int, models.Member]:
    """Map row numbers to members, each used once: by e-mail address first, then by name."""
    member_by_email = {member.email: member for member in members if member.email}
    matches = {
        row.row_number: member_by_email[row.email] for row in rows if row.email in member_by_email
    }
    matched_members = set(matches.values())
    unmatched_members_by_name = defaultdict(list)
    for member in members:
        if member not in matched_members:
            unmatched_members_by_name[get_name_key(member.display_name)].append(member)
    for row in rows:
        candidates = unmatched_members_by_name[get_name_key(row.display_name)]
        if candidates and row.row_number not in matches:
            matches[row.row_number] = candidates.pop()
    return matches


def get_group_key(group_name: str | None) -> str | None:
    return group_name and fold_text(group_name).rstrip(".")


def unify_group_names(
    rows: Sequence[MemberRow], members: Sequence[models.Member]
) -> list[MemberRow]:
    """Spell each group as the congregation does, or else as its first row does."""
    group_names = [member.group_name for member in members] + [row.group_name for row in rows]
    first_spellings = {get_group_key(name): name for name in reversed(group_names)}
    return [
        row.model_copy(update={"group_name": first_spellings[get_group_key(row.group_name)]})
        for row in rows
    ]
