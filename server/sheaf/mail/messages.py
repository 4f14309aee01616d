"""Builds each kind of mail, as text and HTML, in the recipient's language."""

from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from sheaf import models
from sheaf.domain.enums import PushKind
from sheaf.i18n import format_month_name, translate_text
from sheaf.mailer import MailMessage
from sheaf.templating import render_template


@dataclass(frozen=True)
class SignInLink:
    url: str
    token: str
    lifetime: timedelta


def build_magic_link_message(member: models.Member, link: SignInLink) -> MailMessage:
    translate = partial(translate_text, member.language)
    return render_message(
        member,
        subject=translate("mail:signIn.subject"),
        body=translate("mail:signIn.body", congregation=member.congregation.name),
        note=translate("mail:signIn.note", minutes=link.lifetime // timedelta(minutes=1)),
        link=link,
        link_label=translate("mail:signIn.action"),
    )


def build_invitation_message(member: models.Member, link: SignInLink) -> MailMessage:
    translate = partial(translate_text, member.language)
    congregation = member.congregation
    return render_message(
        member,
        subject=translate("mail:invitation.subject", congregation=congregation.name),
        body=translate("mail:invitation.body", congregation=congregation.name),
        note=translate("mail:invitation.note", days=link.lifetime.days, code=congregation.code),
        link=link,
        link_label=translate("mail:invitation.action"),
    )


def build_missing_report_message(member: models.Member, kind: PushKind, month: str) -> MailMessage:
    translate = partial(translate_text, member.language)
    month_name = format_month_name(member.language, month)
    return render_message(
        member,
        subject=translate(f"mail:{kind}.subject", month=month_name),
        body=translate(f"mail:{kind}.body", month=month_name),
        note=translate("mail:reportNote"),
        link=None,
    )


def render_message(member: models.Member, subject: str, **values: object) -> MailMessage:
    """`member` must have `account` and `congregation` loaded."""
    if member.email is None:
        raise ValueError(f"Member {member.id} has no e-mail address.")
    values |= {"member": member, "subject": subject}
    return MailMessage(
        to=member.email,
        # A header is a single line, and a congregation's name may contain line breaks.
        subject=" ".join(subject.splitlines()),
        text=render_template("mail.txt", member.language, **values),
        html=render_template("mail.html", member.language, **values),
    )
