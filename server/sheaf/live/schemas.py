"""The messages of /ws. Each is one JSON text frame."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import RootModel, StringConstraints
from pydantic.json_schema import models_json_schema

from sheaf.domain.enums import PushKind
from sheaf.notifications.changes import ChangeScope
from sheaf.schemas import Month, Schema

Token = Annotated[str, StringConstraints(min_length=1, max_length=1024)]


class AuthenticateMessage(Schema):
    """The client's first message, with its session token."""

    type: Literal["authenticate"]
    token: Token


class RegisterMessage(Schema):
    """Asks for waiting and new push messages. `token` names the installation and is not stored."""

    type: Literal["register"]
    token: Token


class AcknowledgeMessage(Schema):
    """Confirms a push message, which is then not sent again."""

    type: Literal["acknowledge"]
    id: UUID


class ReadyMessage(Schema):
    """Every change committed from now on is notified."""

    type: Literal["ready"]


class ChangeNotification(Schema):
    type: Literal["change"]
    scope: ChangeScope


class PushMessage(Schema):
    type: Literal["push"]
    id: UUID
    kind: PushKind
    month: Month


class ClientMessage(RootModel[AuthenticateMessage | RegisterMessage | AcknowledgeMessage]):
    """A message from the app on /ws."""


class ServerMessage(RootModel[ReadyMessage | ChangeNotification | PushMessage]):
    """A message from the server on /ws."""


def build_message_components() -> dict[str, Any]:
    """Return the messages' JSON schemas for `components.schemas` of the OpenAPI document."""
    _, schema = models_json_schema(
        [(ClientMessage, "validation"), (ServerMessage, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    return dict(schema["$defs"])
