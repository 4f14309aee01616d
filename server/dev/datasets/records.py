"""One member's generated entries, contacts and visits."""

from datetime import UTC, date, datetime, time, timedelta
from math import ceil
from random import Random
from uuid import uuid4

from faker import Faker

from dev.datasets.text import ENTRY_NOTE_TEMPLATES, TOPICS, VISIT_NOTE_TEMPLATES, generate_note
from sheaf.domain.enums import ContactStatus
from sheaf.sync.records import MINUTE_STEP, MINUTES_PER_DAY, Contact, LogEntry, Visit

MAX_ENTRY_MINUTES = 135
STATUS_WEIGHTS = {
    ContactStatus.ACTIVE: 60,
    ContactStatus.STUDY: 8,
    ContactStatus.NOT_INTERESTED: 20,
    ContactStatus.MOVED: 12,
}


class RecordGenerator:
    """Spreads records evenly from `first_date` up to yesterday."""

    def __init__(self, faker: Faker, first_date: date, now: datetime) -> None:
        self._faker = faker
        self._random: Random = faker.random
        self._first_date = first_date
        self._today = now.date()
        self._day_count = (self._today - first_date).days

    def generate_entries(self, count: int) -> list[LogEntry]:
        entries_per_day = ceil(count / self._day_count)
        max_minutes = min(MAX_ENTRY_MINUTES, MINUTES_PER_DAY // entries_per_day)
        return [
            LogEntry(
                id=uuid4(),
                date=entry_date,
                minutes=self._random.randrange(MINUTE_STEP, max_minutes + 1, MINUTE_STEP),
                return_visits=self._random.randint(0, 2),
                note=generate_note(self._faker, ENTRY_NOTE_TEMPLATES, probability=0.5),
                updated_at=self._generate_instant(entry_date),
            )
            for entry_date in self._list_dates(count)
        ]

    def generate_contacts(self, count: int) -> list[Contact]:
        statuses = self._random.choices(
            list(STATUS_WEIGHTS), list(STATUS_WEIGHTS.values()), k=count
        )
        return [
            Contact(
                id=uuid4(),
                label=self._faker.name(),
                address=self._faker.street_address(),
                topics=self._random.sample(TOPICS, self._random.randint(1, 4)),
                next_visit_at=self._generate_next_visit_date(status),
                status=status,
                updated_at=self._generate_instant(contact_date),
            )
            for contact_date, status in zip(self._list_dates(count), statuses, strict=True)
        ]

    def generate_visits(self, count: int, contacts: list[Contact]) -> list[Visit]:
        return [
            Visit(
                id=uuid4(),
                contact_id=contact.id,
                date=visit_date,
                topic=self._random.choice(contact.topics),
                note=generate_note(self._faker, VISIT_NOTE_TEMPLATES, probability=0.8),
                updated_at=self._generate_instant(visit_date),
            )
            for visit_date, contact in zip(
                self._list_dates(count), self._random.choices(contacts, k=count), strict=True
            )
        ]

    def _list_dates(self, count: int) -> list[date]:
        offsets = (index * self._day_count // count for index in range(count))
        return [self._first_date + timedelta(days=offset) for offset in offsets]

    def _generate_instant(self, calendar_date: date) -> datetime:
        return datetime.combine(calendar_date, time(), UTC) + timedelta(self._random.random())

    def _generate_next_visit_date(self, status: ContactStatus) -> date | None:
        if status in (ContactStatus.ACTIVE, ContactStatus.STUDY) and self._random.random() < 0.4:
            return self._today + timedelta(days=self._random.randint(-10, 45))
        return None
