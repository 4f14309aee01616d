"""Text that a user typed stays text in mail, in the link page and in every CSV file."""

import csv
import io
import re
from html import unescape

import pytest

from tests.operations.matrix import ROUTES

CSV_PATHS = [path for _, path in ROUTES.values() if path.endswith(".csv")]
MAIL_HEADER_NAMES = [
    "Auto-Submitted",
    "Content-Type",
    "Date",
    "From",
    "MIME-Version",
    "Message-ID",
    "Subject",
    "To",
]
HOSTILE_TEXTS = {
    "markup": """</title><img src=x onerror="alert('x')"> &amp;""",
    "line breaks": "Ann\r\nBcc: other@example.org\r\n.\r\nQUIT\u2028Lee",
    "encoded word": "=?utf-8?q?Ann=0D=0ABcc:_other@example.org?=",
    "formulas": '=1+1",+2;-3\t@SUM(A1)\n"=4',
    "placeholders": "{name} {{ link.token }} {% raw %} %s",
    "emoji and right-to-left": "👩‍👩‍👧 \u202e שלום جماعة",
}


@pytest.fixture(params=HOSTILE_TEXTS.values(), ids=HOSTILE_TEXTS)
def text(request):
    return request.param


@pytest.fixture
async def congregation(factory, text):
    return await factory.create_congregation(name=text)


@pytest.fixture
async def member(factory, congregation, text):
    return await factory.create_member(
        congregation, display_name=text, group_name=text, first_signed_in_at=None
    )


@pytest.fixture
async def messages(inbox, secretary_client, member):
    """The member's invitation and reminder, as the SMTP server received them."""
    await secretary_client.post(f"/admin/members/{member.id}/invitation")
    await secretary_client.post("/admin/reminders", json={"month": "2026-03"})
    invitation, reminder = [message for message in inbox.messages if message["To"] == member.email]
    return invitation, reminder


@pytest.fixture
async def csv_files(factory, secretary_client, member, text):
    await factory.create_report(member, comments=text, entered_by_id=member.id)
    parameters = {"month": "2026-03", "serviceYear": 2025}
    responses = [
        await secretary_client.get(path.format(id=member.id), params=parameters)
        for path in CSV_PATHS
    ]
    return [response.raise_for_status().content.decode("utf-8-sig") for response in responses]


def read_rows(csv_file, delimiter):
    return list(csv.reader(io.StringIO(csv_file, newline=""), delimiter=delimiter))


async def test_mail_gains_no_header(messages):
    assert [sorted(message.keys()) for message in messages] == [MAIL_HEADER_NAMES] * 2


async def test_subject_holds_the_text_on_one_line(messages, text):
    invitation, _ = messages

    assert invitation["Subject"] == f"Join {' '.join(text.splitlines())} on Sheaf"


async def test_both_mail_bodies_show_the_text_as_typed(messages, text):
    for message in messages:
        html_text = unescape(re.sub("<[^>]*>", "", message.get_body("html").get_content()))
        for body in (message.get_body("plain").get_content(), html_text):
            assert f"Hello {text}," in body
            assert f"Sent by Sheaf for {text}." in body


async def test_link_page_repeats_nothing_from_its_address(anonymous_client, text):
    async def load_page(**parameters):
        response = await anonymous_client.get("/link", params=parameters)
        return re.sub('nonce="[^"]*"', "", response.text)

    assert await load_page(token=text) == await load_page()
    assert await load_page(language=text) == await load_page(language="unknown")


async def test_no_csv_cell_is_a_formula_under_any_delimiter(csv_files):
    cells = [
        cell
        for csv_file in csv_files
        for delimiter in ",;\t"
        for row in read_rows(csv_file, delimiter)
        for cell in row
    ]

    assert [cell for cell in cells if cell.lstrip().startswith(("=", "+", "-", "@"))] == []


async def test_text_stays_in_one_csv_cell(csv_files, text):
    for csv_file in csv_files:
        # An apostrophe is the escape that keeps a spreadsheet from reading a formula.
        names = [row[0].replace("'", "") for row in read_rows(csv_file, ",")]
        assert text.replace("'", "") in names
