import pytest

from sheaf.errors import BadRequestError
from sheaf.member_import.parser import parse_member_file

SAMPLE = "Name,Email,Role,Group\nJosé Muñoz,jose@example.org,Regular,1\nZoë Weiß,,,2\n"
SAMPLE_MEMBERS = [
    ("José Muñoz", "jose@example.org", "regular", "1"),
    ("Zoë Weiß", None, "publisher", "2"),
]


def parse_members(text, encoding="utf-8"):
    rows = parse_member_file(text.encode(encoding)).rows
    return [(row.display_name, row.email, row.role, row.group_name) for row in rows]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_accents_survive_each_encoding(encoding):
    assert parse_members(SAMPLE, encoding) == SAMPLE_MEMBERS


def test_utf_8_names_in_several_scripts_are_not_read_as_windows_1252():
    members = parse_members("Name\nZoë Иван\nBob Þór\n")

    assert [name for name, *_ in members] == ["Zoë Иван", "Bob Þór"]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(SAMPLE.replace(",", ";"), id="semicolons"),
        pytest.param(SAMPLE.replace(",", "\t"), id="tabs"),
        pytest.param(SAMPLE.replace(",", " , "), id="padded cells"),
        pytest.param(SAMPLE.replace("\n", "\r"), id="carriage returns"),
        pytest.param(SAMPLE.replace("\n", "\n\n,,,\n"), id="empty rows"),
        pytest.param(SAMPLE.replace("Name,Email", "NAME:,E-mail (home)"), id="header spelling"),
        pytest.param(SAMPLE.replace("jose@", "Jose@"), id="address case"),
        pytest.param(SAMPLE.replace(",,,", ",n/a,-,"), id="placeholders"),
        pytest.param(SAMPLE.replace(",1", ",1.0"), id="formatted group number"),
        pytest.param(f"Riverside, 2026\nNames\n{SAMPLE}", id="title rows"),
        pytest.param(f"{SAMPLE}Name,Email,Role,Group\n", id="repeated header"),
        pytest.param(f"{SAMPLE}Total,,,2\n", id="total row"),
    ],
)
def test_layout_does_not_change_the_members(text):
    assert parse_members(text) == SAMPLE_MEMBERS


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(
            "personalInfo.firstname,personalInfo.lastname,field_service_group,"
            "contactInfo.emailAddress,enrollment.AP,enrollment.FR\n"
            "First name,Last name,Field service group,Email address,Auxiliary pioneer,Pioneer\n"
            "José,Muñoz,1,jose@example.org,,yes\nZoë,Weiß,2,,,\n",
            id="Organized",
        ),
        pytest.param(
            "lastname,firstname,fullname,email,status,group\n"
            'Muñoz,José,"Muñoz, José",jose@example.org,Regular Pioneer,1\n'
            'Weiß,Zoë,"Weiß, Zoë",,Unbaptized Publisher,2\n',
            id="Hourglass",
        ),
        pytest.param(
            "FirstName,LastName,DisplayName,Email,GroupName,PioneerStatus\n"
            "José,Muñoz,José Muñoz,jose@example.org,1,RegularPioneer\nZoë,Weiß,Zoë Weiß,,2,\n",
            id="NW Scheduler",
        ),
    ],
)
def test_export_of_another_app_is_read(text):
    assert parse_members(text) == SAMPLE_MEMBERS


@pytest.mark.parametrize(
    ("header", "role"),
    [
        ("Apellidos;Nombre;Correo electrónico;Función;Grupo", "Precursora auxiliar"),
        ("Sobrenome;Nome;E-mail;Função;Grupo", "Pioneira auxiliar"),
        ("Nom;Prénom;Courriel;Rôle;Groupe", "Pionnière auxiliaire"),
        ("Name;Vorname;E-Mail-Adresse;Rolle;Gruppe", "Hilfspionierin"),
    ],
)
def test_headers_and_roles_are_read_in_each_language(header, role):
    members = parse_members(f"{header}\nBerg;Anna;anna@example.org;{role};3")

    assert members == [("Anna Berg", "anna@example.org", "assistant", "3")]


def test_comma_in_a_single_column_belongs_to_the_name():
    assert parse_members("Name\nBerg, Anna") == [("Berg, Anna", None, "publisher", None)]


def test_only_the_used_columns_are_reported():
    columns = parse_member_file(b"Phone,Full Name,Birthday,Group\n").columns

    assert [(column.header, column.field) for column in columns] == [
        ("Full Name", "full_name"),
        ("Group", "group"),
    ]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        (",anna@example.org,", "missing_name"),
        ("Anna,anna at example.org,", "invalid_email"),
        ("Anna,,Former pioneer", "unknown_role"),
        ("Berg, Anna,anna@example.org,Regular", "too_many_cells"),
        ('"Anna,,\nBen,,', "unbalanced_quote"),
        ("A" * 201, "text_too_long"),
        pytest.param("e" + "\u0301\u0316" * 30_000, "text_too_long", id="long run of accents"),
    ],
)
def test_faulty_row_has_its_spreadsheet_row_number_and_cause(line, expected):
    [row] = parse_member_file(f"Members\nName,Email,Role\n\n{line}".encode()).rows

    assert (row.row_number, row.fault) == (4, expected)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"", "import_header_missing", id="empty"),
        pytest.param(b"Anna,anna@example.org\n", "import_header_missing", id="no header"),
        pytest.param(b"PK\x03\x04" + bytes(range(256)), "import_file_unreadable", id="binary"),
        pytest.param(b"Name\n" + b"Anna\n" * 2001, "import_too_many_rows", id="2001 rows"),
        pytest.param(b"Name" + b"\n" * 70_000, "import_too_many_rows", id="70000 empty rows"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(content, expected):
    with pytest.raises(BadRequestError) as error:
        parse_member_file(content)

    assert error.value.body.code == expected
