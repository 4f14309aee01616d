"""Fictional contacts and their visits."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from itertools import cycle, islice
from typing import NamedTuple
from uuid import uuid4

from sheaf.domain.enums import ContactStatus
from sheaf.sync.records import Contact, Visit


class SampleContact(NamedTuple):
    label: str
    address: str
    status: ContactStatus
    days_until_next_visit: int | None
    days_since_visits: Sequence[int]


SAMPLE_CONTACTS = (
    SampleContact("Tom Adeyemi", "42 Hill Road", ContactStatus.ACTIVE, 2, (2, 23, 40)),
    SampleContact("Elena Marsh", "18 Orchard Row", ContactStatus.STUDY, 0, range(7, 160, 14)),
    SampleContact("Noor Haddad", "7 Quarry Lane", ContactStatus.ACTIVE, -2, (16, 37)),
    SampleContact("Sam Reyes", "3 Mill Court", ContactStatus.STUDY, 5, range(2, 66, 7)),
    SampleContact("Ingrid Voss", "Flat 2, Harbour View", ContactStatus.ACTIVE, 19, (9,)),
    SampleContact("Blue door", "", ContactStatus.ACTIVE, None, (21,)),
    SampleContact("Mr Pemberton", "11 Canal Street", ContactStatus.ACTIVE, None, (30, 58)),
    SampleContact("Chloé Martin", "5 Weavers Yard", ContactStatus.ACTIVE, None, (34,)),
    SampleContact("Dev and Asha Patel", "29 Linden Avenue", ContactStatus.ACTIVE, None, (44, 72)),
    SampleContact("Florist at the market", "Market square", ContactStatus.ACTIVE, None, (51,)),
    SampleContact("Kwame Asante", "64 Bridge Street", ContactStatus.ACTIVE, None, (63, 91)),
    SampleContact("Gordon Blake", "2 Chapel Close", ContactStatus.NOT_INTERESTED, None, (85,)),
    SampleContact("Julia Novak", "90 Station Road", ContactStatus.NOT_INTERESTED, None, (120,)),
    SampleContact("Marta Silva", "16 Ferry Lane", ContactStatus.MOVED, None, (140, 161)),
)
TOPICS_AND_NOTES = (
    ("Family life", "Asked about raising teenagers. Best after 10 on Saturdays."),
    ("Prayer", "Short talk at the door."),
    ("Why we suffer", None),
    ("Hope for the future", "Wants to read the next chapter together."),
)


def build_contacts(
    contact_count: int, today: date, now: datetime
) -> tuple[list[Contact], list[Visit]]:
    contacts, visits = [], []
    for index, sample in enumerate(SAMPLE_CONTACTS[:contact_count]):
        contact_id = uuid4()
        contents = islice(cycle(TOPICS_AND_NOTES), index * 3, None)
        contact_visits = [
            Visit(
                id=uuid4(),
                contact_id=contact_id,
                date=today - timedelta(days=day_count),
                topic=topic,
                note=note,
                updated_at=now,
            )
            for day_count, (topic, note) in zip(sample.days_since_visits, contents, strict=False)
        ]
        day_count = sample.days_until_next_visit
        contacts.append(
            Contact(
                id=contact_id,
                label=sample.label,
                address=sample.address,
                topics=list(dict.fromkeys(visit.topic for visit in contact_visits)),
                next_visit_at=None if day_count is None else today + timedelta(days=day_count),
                status=sample.status,
                updated_at=now,
            )
        )
        visits += contact_visits
    return contacts, visits
