from sqlalchemy import text

from sheaf import models

SELECT_ALL_ROWS = text(
    " UNION ALL ".join(
        f"SELECT '{name}', CAST({name} AS text) FROM {name}" for name in models.Base.metadata.tables
    )
)


async def load_all_rows(engine):
    """Return every stored row as (table name, the row as text)."""
    async with engine.connect() as connection:
        return {tuple(row) for row in await connection.execute(SELECT_ALL_ROWS)}
