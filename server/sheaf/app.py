import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from sheaf.account.router import router as account_router
from sheaf.admin_reports.router import router as admin_reports_router
from sheaf.auth.link_page import router as link_page_router
from sheaf.auth.router import router as auth_router
from sheaf.cache_control import NoStoreMiddleware
from sheaf.clock import Clock
from sheaf.config import Settings
from sheaf.congregations.router import router as congregations_router
from sheaf.context import AppContext, create_context
from sheaf.deletion.router import router as deletion_router
from sheaf.error_handlers import COMMON_ERROR_RESPONSES, register_error_handlers
from sheaf.health import router as health_router
from sheaf.jobs import run_scheduler
from sheaf.limits import DEFAULT_MAX_BODY_BYTES
from sheaf.live.listener import run_listener
from sheaf.live.router import router as live_router
from sheaf.live.schemas import build_message_components
from sheaf.mailer import Mailer
from sheaf.member_import.router import router as member_import_router
from sheaf.members.router import router as members_router
from sheaf.notifications.router import router as notifications_router
from sheaf.photos.router import router as photos_router
from sheaf.reports.router import router as reports_router
from sheaf.sync.router import router as sync_router
from sheaf.talks.router import router as talks_router

ROUTERS = (
    # Routers are matched in order, and most requests are syncs.
    sync_router,
    account_router,
    admin_reports_router,
    auth_router,
    congregations_router,
    deletion_router,
    health_router,
    link_page_router,
    live_router,
    member_import_router,
    members_router,
    notifications_router,
    photos_router,
    reports_router,
    talks_router,
)


class SheafApp(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the messages of /ws, which OpenAPI cannot describe as a route."""
        document = super().openapi()
        document["components"]["schemas"] |= build_message_components()
        return document


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    # Otherwise each full garbage collection scans every imported module and stalls all requests.
    gc.freeze()
    async with run_listener(context.settings.database_url, context.hub), run_scheduler(context):
        yield
    await context.engine.dispose()


def create_app(settings: Settings, clock: Clock, mailer: Mailer) -> FastAPI:
    app = SheafApp(
        title="Sheaf",
        version=version("sheaf"),
        lifespan=run_lifespan,
        responses=COMMON_ERROR_RESPONSES,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        # Both documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = create_context(settings, clock, mailer)
    register_error_handlers(app)
    app.add_middleware(NoStoreMiddleware)
    # Compressing a pull's page takes 2 ms, too little to repay a switch to another thread.
    app.add_middleware(
        GZipMiddleware, minimum_size=1400, compresslevel=1, thread_minimum_size=512 * 1024
    )
    for router in ROUTERS:
        app.include_router(router, max_body_size=DEFAULT_MAX_BODY_BYTES)
    return app
