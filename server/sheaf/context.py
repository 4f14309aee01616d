from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from sheaf.clock import Clock
from sheaf.config import Settings
from sheaf.database import create_database_engine
from sheaf.encryption import Keyring, register_keyring
from sheaf.live.hub import Hub
from sheaf.mailer import Mailer


@dataclass(frozen=True)
class AppContext:
    """The resources that the requests, jobs and commands of one process share."""

    settings: Settings
    clock: Clock
    mailer: Mailer
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    # Skips the round trips of BEGIN and COMMIT. Under READ COMMITTED they do not affect a read.
    read_session_factory: async_sessionmaker[AsyncSession]
    hub: Hub


def create_context(settings: Settings, clock: Clock, mailer: Mailer) -> AppContext:
    engine = create_database_engine(settings.database_url)
    register_keyring(engine, Keyring([key.get_secret_value() for key in settings.encryption_keys]))
    session_factory = async_sessionmaker(engine, expire_on_commit=False)
    read_session_factory = async_sessionmaker(
        engine.execution_options(isolation_level="AUTOCOMMIT")
    )
    return AppContext(settings, clock, mailer, engine, session_factory, read_session_factory, Hub())
