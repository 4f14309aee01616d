"""Generated free text. Repeated fixed phrases would compress far better than real notes do."""

from faker import Faker

TOPICS = (
    "Family life",
    "Prayer",
    "Why we suffer",
    "Hope for the future",
    "Raising children",
    "Coping with grief",
    "Money and contentment",
    "Forgiveness",
    "The purpose of life",
    "Loneliness",
    "Marriage",
    "Caring for the earth",
    "Anxiety",
    "Science and faith",
    "Growing older",
    "Peace",
)
# Faker replaces each {{provider}} with a value.
ENTRY_NOTE_TEMPLATES = (
    "{{street_name}} with {{first_name}}, up to number {{building_number}}.",
    "Letters to {{street_name}} and {{street_name}}.",
    "Cart at {{city}} station with {{first_name}} and {{first_name}}.",
    "Phone calls, then a study with {{name}}.",
    "Rain. Few at home on {{street_name}}; try again on {{day_of_week}}.",
    "Long talk with a {{job}} outside {{company}}.",
    "Drove {{first_name}} to the farms near {{city}}.",
    "Evening calls: {{last_name}}, {{last_name}} and {{last_name}}.",
)
VISIT_NOTE_TEMPLATES = (
    "Met {{first_name}} at the door. Best on {{day_of_week}} mornings.",
    "Works as a {{job}} and is rarely home before six.",
    "Has family in {{country}}. Bring something in {{language_name}}.",
    "Away in {{city}} until {{month_name}}.",
    "{{first_name}} joined us and asked good questions.",
    "Read two pages together. Come back on {{day_of_week}} with {{first_name}}.",
    "Busy today. Phone first: {{phone_number}}.",
    "Worried about {{first_name}}, who moved to {{city}}.",
)


def generate_note(faker: Faker, templates: tuple[str, ...], probability: float) -> str | None:
    """Return a filled template and up to two sentences of random words, with `probability`."""
    if faker.random.random() >= probability:
        return None
    opening = faker.parse(faker.random.choice(templates))
    return " ".join([opening, *faker.sentences(faker.random.randint(0, 2))])
