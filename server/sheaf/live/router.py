from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from sheaf.dependencies import Context
from sheaf.live.connection import serve_socket

router = APIRouter()


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, context: Context) -> None:
    """Carry change notifications and push messages, never records."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await serve_socket(websocket, context)
