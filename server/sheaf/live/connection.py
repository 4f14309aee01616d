"""One authenticated socket. It borrows a database session for a query and never holds one."""

import asyncio
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from sheaf import models
from sheaf.auth.sessions import load_session
from sheaf.context import AppContext
from sheaf.domain.enums import Role
from sheaf.errors import UnauthorizedError
from sheaf.live.hub import Subscription
from sheaf.live.schemas import (
    AcknowledgeMessage,
    AuthenticateMessage,
    ChangeNotification,
    ClientMessage,
    PushMessage,
    ReadyMessage,
    RegisterMessage,
)
from sheaf.notifications.changes import ChangeScope, MemberChannel
from sheaf.notifications.pushes import acknowledge_push, list_waiting_pushes
from sheaf.schemas import Schema

AUTHENTICATION_TIMEOUT_SECONDS = 10
INVALID_SESSION_CLOSE_CODE = 4401


async def serve_socket(websocket: WebSocket, context: AppContext) -> None:
    """Run until WebSocketDisconnect, or WebSocketException with the code to close with."""
    token = await receive_token(websocket)
    session = await load_active_session(context, token)
    connection = LiveConnection(websocket, context, token, session)
    await context.hub.is_listening.wait()
    with context.hub.add_subscription(connection.subscription):
        # A revocation between the first check and the subscription raised no signal.
        await connection.refresh_access()
        await connection.send_message(ReadyMessage(type="ready"))
        await connection.exchange_messages()


async def receive_message(websocket: WebSocket) -> Schema:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(frame["code"])
    try:
        return ClientMessage.model_validate_json(frame.get("text") or "").root
    except ValidationError:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "Invalid message.") from None


async def receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(receive_message(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
    except TimeoutError:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "No message in time.") from None
    if not isinstance(message, AuthenticateMessage):
        raise WebSocketException(INVALID_SESSION_CLOSE_CODE, "Send authenticate first.")
    return message.token


async def load_active_session(context: AppContext, token: str) -> models.MemberSession:
    secret = context.settings.token_secret
    async with context.session_factory() as database:
        try:
            session = await load_session(database, token, secret, context.clock.get_now())
        except UnauthorizedError as error:
            raise WebSocketException(INVALID_SESSION_CLOSE_CODE, str(error)) from None
    if not session.member.active:
        raise WebSocketException(INVALID_SESSION_CLOSE_CODE, "The member was removed.")
    return session


class LiveConnection:
    def __init__(
        self, websocket: WebSocket, context: AppContext, token: str, session: models.MemberSession
    ) -> None:
        self.subscription = Subscription(
            session.id, session.member_id, session.member.congregation_id
        )
        self._websocket = websocket
        self._context = context
        self._token = token
        self._expires_at = session.expires_at
        self._is_registered = False
        self._sent_push_ids: set[UUID] = set()

    async def send_message(self, message: Schema) -> None:
        await self._websocket.send_text(message.model_dump_json(by_alias=True))

    async def refresh_access(self) -> None:
        session = await load_active_session(self._context, self._token)
        self.subscription.is_secretary = session.member.role is Role.SECRETARY

    async def exchange_messages(self) -> None:
        try:
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(self._handle_messages())
                task_group.create_task(self._handle_signals())
        except ExceptionGroup as group:
            # Both loops end only by an exception, and the first one says how to close.
            raise group.exceptions[0] from None

    async def _handle_messages(self) -> None:
        while True:
            match await receive_message(self._websocket):
                case RegisterMessage():
                    self._is_registered = True
                    self.subscription.add_signals(MemberChannel.PUSH)
                case AcknowledgeMessage(id=push_id):
                    await acknowledge_push(self._context, self.subscription.member_id, push_id)

    async def _handle_signals(self) -> None:
        while True:
            signals = await self.subscription.take_signals()
            if MemberChannel.ACCESS in signals or self._context.clock.get_now() >= self._expires_at:
                await self.refresh_access()
            if ChangeScope.RECORDS in signals:
                await self._send_change(ChangeScope.RECORDS)
            if ChangeScope.ADMIN in signals and self.subscription.is_secretary:
                await self._send_change(ChangeScope.ADMIN)
            if MemberChannel.PUSH in signals and self._is_registered:
                await self._send_waiting_pushes()

    async def _send_change(self, scope: ChangeScope) -> None:
        await self.send_message(ChangeNotification(type="change", scope=scope))

    async def _send_waiting_pushes(self) -> None:
        for push in await list_waiting_pushes(self._context, self.subscription.member_id):
            if push.id not in self._sent_push_ids:
                self._sent_push_ids.add(push.id)
                await self.send_message(
                    PushMessage(type="push", id=push.id, kind=push.kind, month=push.month)
                )
