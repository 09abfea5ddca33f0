from pathlib import Path

from alembic.config import Config

SERVER_DIRECTORY = Path(__file__).parents[2]


def build_alembic_config(database_path):
    attributes = {"database_url": f"sqlite:///{database_path}"}
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes=attributes)
