from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from samjho.core.database import create_sqlite_engine
from samjho.core.settings import DatabaseSettings
from samjho.models.base import Base, UtcDateTime


def run_migrations(database_url: str) -> None:
    """Apply the migrations in one transaction, rolled back if a foreign key is left dangling."""
    # With foreign keys on, a batch rebuild of a table would fail or delete its child rows.
    engine = create_sqlite_engine(
        database_url, pool_size=1, begin_statement="BEGIN IMMEDIATE", foreign_keys=False
    )
    with engine.begin() as connection:
        context.configure(
            connection,
            target_metadata=Base.metadata,
            render_as_batch=True,
            render_item=render_column_type,
        )
        context.run_migrations()
        if violations := connection.exec_driver_sql("PRAGMA foreign_key_check").all():
            raise RuntimeError(f"Foreign key violations after migration: {violations}")
    engine.dispose()


def render_column_type(_kind: str, item: object, _: AutogenContext) -> str | Literal[False]:
    """Keep generated revisions free of imports from the application."""
    return "sa.DateTime()" if isinstance(item, UtcDateTime) else False


run_migrations(
    context.config.attributes.get("database_url") or DatabaseSettings(_env_file=".env").database_url
)
