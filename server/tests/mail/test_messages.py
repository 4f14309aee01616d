from datetime import timedelta

import pytest

from sheaf import models
from sheaf.domain.enums import Language, PushKind
from sheaf.i18n import format_month_name
from sheaf.mail.messages import (
    SignInLink,
    build_invitation_message,
    build_magic_link_message,
    build_missing_report_message,
)

LINK = SignInLink("https://sheaf.example.org/link#T", "ABCD-EFGH-JKLM-NPQR", timedelta(days=7))


def build_member(language=Language.EN, name="Riverside"):
    return models.Member(
        display_name=name,
        language=language,
        account=models.Account(email="ruth@example.org"),
        congregation=models.Congregation(name=name, code="K7M3QD"),
    )


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("build_message", [build_invitation_message, build_magic_link_message])
def test_both_parts_hold_the_link_and_the_code(build_message, language):
    message = build_message(build_member(language), LINK)

    for part in (message.text, message.html):
        assert LINK.url in part
        assert LINK.token in part


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("kind", PushKind)
def test_missing_report_subject_names_the_month(kind, language):
    message = build_missing_report_message(build_member(language), kind, "2026-03")

    assert format_month_name(language, "2026-03") in message.subject


def test_markup_in_a_name_is_escaped_in_html_only():
    message = build_invitation_message(build_member(name="<b>A & B</b>"), LINK)

    assert "<b>" not in message.html
    assert "Hello &lt;b&gt;A &amp; B&lt;/b&gt;," in message.html
    assert "Hello <b>A & B</b>," in message.text


def test_line_break_in_a_name_does_not_reach_the_subject():
    message = build_invitation_message(build_member(name="A\r\nBcc: b@example.org"), LINK)

    assert message.subject == "Join A Bcc: b@example.org on Sheaf"
