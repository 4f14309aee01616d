"""The headers and role names that a member file may use, in the five languages."""

import re

from sheaf.domain.enums import ReportingRole
from sheaf.domain.names import fold_text
from sheaf.member_import.schemas import ImportField

NAME_FIELDS = (ImportField.FULL_NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME)

IGNORED_CHARACTERS = re.compile(r"\([^()]*\)|[\s_.:*?'\u2019\u2010-\u2015-]")


def normalize_term(text: str) -> str:
    """Drop case, accents, spacing and remarks, so that "E-Mail (home):" equals "email"."""
    return IGNORED_CHARACTERS.sub("", fold_text(text))


def parse_terms(comma_separated_terms: str) -> tuple[str, ...]:
    return tuple(normalize_term(term) for term in comma_separated_terms.split(","))


# Alone, these hold the whole name. Beside a first or last name, they hold the other part.
AMBIGUOUS_NAME_HEADERS = parse_terms("name, names, nombre, nombres, nome, nom")

# Of two columns for one field, the header listed first wins.
HEADERS_BY_FIELD = {
    ImportField.FULL_NAME: (
        *parse_terms(
            """display name, full name, member name, publisher name, nombre completo,
            nombre y apellidos, nombre y apellido, nome completo, nom complet, nom et prénom,
            vollständiger Name, Anzeigename"""
        ),
        *AMBIGUOUS_NAME_HEADERS,
        *parse_terms(
            """member, publisher, person, miembro, publicador, membro, membre, proclamateur,
            Mitglied, Verkündiger"""
        ),
    ),
    ImportField.FIRST_NAME: parse_terms(
        """personalInfo.firstname, first name, given name, forename, first, nombre de pila,
        primeiro nome, nome próprio, prénom, Vorname"""
    ),
    ImportField.LAST_NAME: parse_terms(
        """personalInfo.lastname, last name, family name, surname, last, apellidos, apellido,
        sobrenome, apelido, último nome, nom de famille, Nachname, Familienname"""
    ),
    ImportField.EMAIL: parse_terms(
        """contactInfo.emailAddress, email, email address, mail, correo electrónico, correo,
        dirección de correo electrónico, endereço de e-mail, correio eletrónico, adresse e-mail,
        adresse mail, courriel, E-Mail-Adresse"""
    ),
    ImportField.ROLE: parse_terms(
        """role, reporting role, pioneer status, status, rol, función, privilegio, função,
        statut, Rolle, Pionierstatus"""
    ),
    ImportField.GROUP: parse_terms(
        """group, group name, field service group, service group, group number, grupo,
        grupo de predicación, grupo de servicio, grupo de serviço de campo, grupo de campo, groupe,
        groupe de prédication, Gruppe, Predigtdienstgruppe, group overseer"""
    ),
}

NAMES_BY_ROLE = {
    # Appointments say nothing about hours, and a file never grants a secretary's rights.
    ReportingRole.PUBLISHER: parse_terms(
        """publisher, baptized publisher, unbaptized publisher, baptised publisher,
        unbaptised publisher, active, secretary, elder, ministerial servant,
        publicador, publicadora, publicador bautizado, publicadora bautizada,
        publicador no bautizado, publicadora no bautizada, secretario, anciano, siervo ministerial,
        publicador batizado, publicadora batizada, publicador não batizado,
        publicadora não batizada, ancião, servo ministerial,
        proclamateur, proclamatrice, proclamateur baptisé, proclamatrice baptisée,
        proclamateur non baptisé, proclamatrice non baptisée, secrétaire, ancien,
        Verkündiger, Verkündigerin, getaufter Verkündiger, getaufte Verkündigerin,
        ungetaufter Verkündiger, ungetaufte Verkündigerin, Sekretär, Ältester, Dienstamtgehilfe"""
    ),
    ReportingRole.ASSISTANT: parse_terms(
        """assistant, auxiliary, auxiliary pioneer, aux pioneer, continuous auxiliary pioneer, AP,
        auxiliar, precursor auxiliar, precursora auxiliar, pioneiro auxiliar, pioneira auxiliar,
        auxiliaire, pionnier auxiliaire, pionnière auxiliaire, Hilfspionier, Hilfspionierin"""
    ),
    ReportingRole.REGULAR: parse_terms(
        """regular, pioneer, regular pioneer, special pioneer, missionary, field missionary, RP,
        precursor, precursora, precursor regular, precursora regular, precursor especial,
        precursora especial, pioneiro, pioneira, pioneiro regular, pioneira regular,
        pioneiro especial, pioneira especial, permanent, pionnier, pionnière, pionnier permanent,
        pionnière permanente, pionnier spécial, pionnière spéciale, Pionier, Pionierin,
        allgemeiner Pionier, allgemeine Pionierin, Sonderpionier, Sonderpionierin"""
    ),
}

ROLE_BY_NAME = {name: role for role, names in NAMES_BY_ROLE.items() for name in names}

# Columns that name a role in the header and hold yes or no.
ROLE_BY_FLAG_HEADER = {
    **dict.fromkeys(
        parse_terms(
            """enrollment.AP, auxiliary pioneer, precursor auxiliar, pioneiro auxiliar,
            pionnier auxiliaire, Hilfspionier"""
        ),
        ReportingRole.ASSISTANT,
    ),
    **dict.fromkeys(
        parse_terms(
            """enrollment.FR, enrollment.FS, enrollment.FMF, pioneer, regular pioneer, precursor,
            precursor regular, pioneiro, pioneiro regular, pionnier, pionnier permanent, Pionier,
            allgemeiner Pionier"""
        ),
        ReportingRole.REGULAR,
    ),
}

TOTAL_LABELS = parse_terms("total, totals, grand total, subtotal, Summe, Gesamt")
TRUE_VALUES = parse_terms(
    "yes, y, true, 1, x, ✓, sí, verdadero, sim, verdadeiro, oui, vrai, ja, wahr"
)
FALSE_VALUES = parse_terms("no, n, false, 0, falso, não, non, faux, nein, falsch")
EMPTY_VALUES = ("", "-", "--", "\u2013", "\u2014", "n/a", "#n/a", "none", "null")
