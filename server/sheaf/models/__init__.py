"""The database tables. Write `models.Member`, since API schemas have the same class names."""

from sheaf.models.auth import MemberSession, RateLimitAttempt, SignInToken
from sheaf.models.base import Base
from sheaf.models.members import Account, Congregation, DeletionRequest, Member
from sheaf.models.notifications import PushMessage
from sheaf.models.records import Contact, LogEntry, MonthSetting, Photo, Visit
from sheaf.models.reports import ClosedMonth, Report
from sheaf.models.talks import Talk

__all__ = [
    "Account",
    "Base",
    "ClosedMonth",
    "Congregation",
    "Contact",
    "DeletionRequest",
    "LogEntry",
    "Member",
    "MemberSession",
    "MonthSetting",
    "Photo",
    "PushMessage",
    "RateLimitAttempt",
    "Report",
    "SignInToken",
    "Talk",
    "Visit",
]
