"""A congregation with one object of each kind that a route addresses by id."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sheaf import models
from sheaf.auth.links import hash_token

CONGREGATION_CODE = "K7M3QD"
EMAIL = "ruth@example.org"
LINK_TOKEN = "ABCD-EFGH-JKLM-NPQR"
PHOTO_ID = UUID("00000000-0000-4000-8000-000000000001")
# Stored in what only the publisher reads.
OWNER_TEXT = "for the owner"
# Stored in what the publisher and their secretaries read.
SECRETARY_TEXT = "for the secretary"
# Stored in what the whole congregation reads.
CONGREGATION_TEXT = "for the congregation"


@dataclass
class Scenario:
    publisher: models.Member
    secretary: models.Member
    ids: dict[str, UUID]


async def create_private_records(factory, member):
    contact = await factory.create_contact(member, address=OWNER_TEXT, photo_id=PHOTO_ID)
    await factory.create_visit(member, contact, note=OWNER_TEXT)
    await factory.create_log_entry(member, note=OWNER_TEXT)
    await factory.create_photo(member, id=PHOTO_ID, content=OWNER_TEXT.encode())
    await factory.create_report(member, "2026-02", status="draft", comments=OWNER_TEXT)


async def create_scenario(factory):
    congregation = await factory.create_congregation(code=CONGREGATION_CODE, name=CONGREGATION_TEXT)
    publisher = await factory.create_member(
        congregation, email=EMAIL, display_name=SECRETARY_TEXT, group_name=SECRETARY_TEXT
    )
    secretary = await factory.create_member(congregation, "secretary")
    # The last secretary could not request their own deletion.
    await factory.create_member(congregation, "secretary")
    invited_member = await factory.create_member(congregation, first_signed_in_at=None)
    paper_member = await factory.create_member(congregation, account=None)
    talk = await factory.create_talk(secretary, title=CONGREGATION_TEXT)
    await factory.create_report(publisher, comments=SECRETARY_TEXT)
    await create_private_records(factory, publisher)
    expires_at = factory.context.clock.get_now() + timedelta(minutes=1)
    await factory.insert_row(
        models.SignInToken(
            token_hash=hash_token(LINK_TOKEN), member_id=publisher.id, expires_at=expires_at
        )
    )
    ids = {
        "publisher": publisher.id,
        "invited member": invited_member.id,
        "paper member": paper_member.id,
        "talk": talk.id,
        "photo": PHOTO_ID,
    }
    return Scenario(publisher, secretary, ids)
