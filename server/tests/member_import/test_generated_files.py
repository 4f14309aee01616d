"""The fuzzer's random bytes never have a header, so the row parser gets its own generated input."""

from hypothesis import HealthCheck, example, given, reject, settings, strategies

from sheaf.errors import BadRequestError
from sheaf.member_import.matching import build_preview
from sheaf.member_import.parser import parse_member_file
from sheaf.members.schemas import MemberCreateRequest

NAMES = strategies.text()
EMAILS = strategies.just("") | strategies.text().map(lambda text: f"{text}@example.org")
ROWS = strategies.tuples(NAMES, EMAILS, NAMES).map(",".join)


@settings(derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(strategies.lists(ROWS))
@example([f"Anna,{'İ' * 100}@example.org,"]).via("an address that is too long only in lower case")
def test_every_row_that_a_preview_accepts_is_a_valid_member(rows):
    content = "\n".join(["Name,Email,Group", *rows]).encode("utf-8-sig")
    try:
        member_file = parse_member_file(content)
    except BadRequestError:
        # Random characters can make the whole file look binary.
        reject()

    for row in build_preview(member_file, []).new_rows:
        request = MemberCreateRequest.model_validate(row.model_dump())

        assert (request.display_name, request.email) == (row.display_name, row.email)
