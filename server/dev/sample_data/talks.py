from calendar import SUNDAY
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sheaf import models
from sheaf.domain.months import get_local_date

PAST_TALK_COUNT = 4
# Title, speaker and congregation of origin, for consecutive Sundays.
TALKS = (
    ("Patience that lasts", "Isaac Thorne", "Riverside"),
    ("Where to find good advice", "Andrew Kimani", "Westbrook"),
    ("The value of a good name", "Henrik Olsen", "Lakeside"),
    ("Learning to forgive", "Tobias Keller", None),
    ("Finding calm in anxious times", "Daniel Brandt", "Northgate"),
    ("What makes a lasting friend?", "Peter Lindqvist", "Riverside"),
    ("Honesty at home and at work", "Joseph Amadi", "Eastfield"),
    ("Lessons from the harvest", "Marco Bellini", "Lakeside"),
    ("Comfort for those who grieve", "Stephen Yeo", "Westbrook"),
    ("Raising thankful children", "Samuel Achebe", "Riverside"),
)


def build_talks(secretary: models.Member, now: datetime) -> list[models.Talk]:
    timezone = secretary.congregation.timezone
    today = get_local_date(now, timezone)
    next_sunday = today + timedelta(days=SUNDAY - today.weekday())
    next_meeting = datetime.combine(next_sunday, time(10), ZoneInfo(timezone))
    return [
        models.Talk(
            congregation_id=secretary.congregation_id,
            date=next_meeting + timedelta(weeks=week_offset),
            title=title,
            speaker=speaker,
            origin_congregation=origin,
            updated_by=secretary.id,
            updated_at=now,
            deleted=False,
        )
        for week_offset, (title, speaker, origin) in enumerate(TALKS, start=-PAST_TALK_COUNT)
    ]
