from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.fakes import FakeClock, FakeMailer
from dev.router import create_dev_router
from sheaf.app import create_app
from sheaf.config import Settings


def create_dev_app(settings: Settings, clock: FakeClock, mailer: FakeMailer) -> ASGIApp:
    app = create_app(settings, clock, mailer)
    app.include_router(create_dev_router(clock, mailer))
    # Only the browser preview needs CORS. Wrapping the app adds the headers to a 500 too.
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
