import logging
import sys

from pydantic import ValidationError

from samjho.core.server import run_server
from samjho.core.settings import ENVIRONMENT_PREFIX, Settings
from samjho.main import create_app


def load_settings() -> Settings:
    """Read the environment and `.env`. Exits naming each variable that is missing or invalid."""
    try:
        return Settings(_env_file=".env")
    except ValidationError as error:
        sys.exit(
            "\n".join(
                f"{ENVIRONMENT_PREFIX}{str(issue['loc'][0]).upper()}: {issue['msg']}"
                for issue in error.errors()
            )
        )


if __name__ == "__main__":
    settings = load_settings()
    logging.getLogger("samjho").setLevel(logging.INFO)
    run_server(create_app(settings), settings)
