"""Runs the API with stand-ins, demo data and test logins. Never expose it to the internet."""

import secrets
from argparse import ArgumentParser
from pathlib import Path

from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.migrations import migrate_database
from dev.routes import create_dev_router
from dev.seed.demo_data import seed_demo_data
from dev.stand_ins import ConsoleMailer, StandInGoogleVerifier
from samjho.core.server import run_server
from samjho.core.settings import Settings
from samjho.main import create_app


def run_dev_server() -> None:
    settings = parse_settings()
    migrate_database(settings.database_url)
    seed_demo_data(settings)
    mailer = ConsoleMailer()
    app = create_app(settings, mailer, StandInGoogleVerifier())
    app.include_router(create_dev_router(mailer))
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    run_server(app, settings)


def parse_settings() -> Settings:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="by default, reachable from a phone")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--data-directory", type=Path, default=Path("data/dev"))
    arguments = parser.parse_args()
    return Settings(
        host=arguments.host,
        port=arguments.port,
        database_url=f"sqlite:///{arguments.data_directory / 'samjho.db'}",
        media_directory=arguments.data_directory / "media",
        token_secret=load_token_secret(arguments.data_directory / "token-secret"),
        smtp_host="unused",
        admin_email="admin@example.com",
    )


def load_token_secret(path: Path) -> SecretStr:
    """Create the secret on first use and keep it, so that a restart signs nobody out."""
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_hex())
    return SecretStr(path.read_text())


if __name__ == "__main__":
    run_dev_server()
