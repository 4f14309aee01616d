"""The fictional members of Riverside who have no login."""

from unicodedata import normalize

from dev.congregations import MemberSeed
from sheaf.domain.enums import Role

PAPER_NAMES = ("Agnes Holt", "Walter Greaves", "Edith Lowe", "Bernard Quill", "Mabel Osei")
INVITED_NAMES = ("Ben Castillo", "Zoë Hartley")
NAMES_BY_ROLE = {
    Role.REGULAR: (
        "Clara Nakamura",
        "Grace Adjei",
        "Isaac Thorne",
        "Lydia Kowalski",
        "Miriam Duarte",
        "Peter Lindqvist",
        "Priya Raman",
        "Tobias Keller",
    ),
    Role.ASSISTANT: ("Hannah Doyle", "Jonas Weber", "Leah Sandoval", "Samuel Achebe"),
    Role.PUBLISHER: (
        *PAPER_NAMES,
        *INVITED_NAMES,
        "Esther Mbeki",
        "Felix Ortega",
        "Fiona Gallagher",
        "Gabriel Moreau",
        "George Ashby",
        "Hugo Almeida",
        "Inês Carvalho",
        "Irene Walsh",
        "Jacob Fenwick",
        "Joanna Pike",
        "José Muñoz",
        "Judith Amoah",
        "Karen Liddell",
        "Kofi Boateng",
        "Laura Whitlock",
        "Marcus Bell",
        "Martha Ellison",
        "Mei Chen",
        "Naomi Fraser",
        "Nathan Okafor",
        "Olivia Stroud",
        "Owen Pritchard",
        "Patience Dlamini",
        "Philip Garner",
        "Rachel Imber",
        "Renée Dubois",
        "Rosa Ferreira",
        "Sarah Lindqvist",
        "Simon Tate",
        "Stefan Müller",
        "Tabitha Cole",
        "Theo Marchetti",
        "Timothy Ward",
        "Uma Nair",
        "Victor Hale",
        "Wendy Sharpe",
        "William Berg",
        "Yara Costa",
        "Yusuf Demir",
        "Zachary Finch",
    ),
}


def build_email(display_name: str) -> str:
    ascii_name = normalize("NFKD", display_name).encode("ascii", "ignore").decode()
    return f"{ascii_name.replace(' ', '.')}@example.org"


def build_roster() -> list[MemberSeed]:
    return [
        MemberSeed(
            display_name=name, role=role, email=None if name in PAPER_NAMES else build_email(name)
        )
        for role, names in NAMES_BY_ROLE.items()
        for name in names
    ]
