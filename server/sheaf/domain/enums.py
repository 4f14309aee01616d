"""Enumerations that the models and the API schemas share."""

from enum import StrEnum, auto


class Role(StrEnum):
    PUBLISHER = auto()
    ASSISTANT = auto()
    REGULAR = auto()
    SECRETARY = auto()


class ReportingRole(StrEnum):
    PUBLISHER = auto()
    ASSISTANT = auto()
    REGULAR = auto()


class ReportStatus(StrEnum):
    """`submitted` exists only on the phone; the server stores `received` or `late`."""

    DRAFT = auto()
    SUBMITTED = auto()
    RECEIVED = auto()
    LATE = auto()


class ContactStatus(StrEnum):
    ACTIVE = auto()
    STUDY = auto()
    NOT_INTERESTED = auto()
    MOVED = auto()


class Language(StrEnum):
    EN = auto()
    ES = auto()
    PT = auto()
    FR = auto()
    DE = auto()


class AccessStatus(StrEnum):
    PAPER = auto()
    INVITATION_UNSENT = auto()
    INVITED = auto()
    JOINED = auto()


class SignInMethod(StrEnum):
    PASSWORD = auto()
    LINK = auto()


class PushKind(StrEnum):
    DEADLINE = auto()
    REMINDER = auto()


class DeletionStatus(StrEnum):
    OPEN = auto()
    DONE = auto()
