"""The routes behind the app's dev panel and the end-to-end tests."""

from datetime import datetime

from fastapi import APIRouter
from pydantic import SecretStr
from sqlalchemy import update
from sqlalchemy.orm import Session

from dev.seed.accounts import PROFILES_BY_EMAIL
from dev.stand_ins import ConsoleMailer
from samjho.api.dependencies import ContextDep, NowDep
from samjho.jobs import run_sweeps
from samjho.models.users import ExpertStatus, User
from samjho.schemas.auth import CodeRequest, SignInResponse
from samjho.services.auth.sessions import create_auth_session, get_or_create_user


def create_dev_router(mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/accounts")
    async def list_accounts() -> list[dict[str, str]]:
        return [
            {"email": email, "displayName": profile.display_name, "role": profile.role}
            for email, profile in PROFILES_BY_EMAIL.items()
        ]

    @router.get("/codes")
    async def list_codes() -> dict[str, str]:
        return mailer.codes_by_email

    @router.post("/sign-in")
    async def sign_in(body: CodeRequest, context: ContextDep, now: NowDep) -> SignInResponse:
        return await context.database.run_write_transaction(
            _sign_in_without_code, body.email, context.settings.token_secret, now
        )

    @router.post("/approve-experts", status_code=204)
    async def approve_experts(context: ContextDep) -> None:
        await context.database.run_write_transaction(_approve_pending_experts)
        await run_sweeps(context)

    @router.post("/run-sweeps", status_code=204)
    async def run_sweeps_now(context: ContextDep) -> None:
        await run_sweeps(context)

    return router


def _sign_in_without_code(
    session: Session, email: str, secret: SecretStr, now: datetime
) -> SignInResponse:
    return create_auth_session(
        session, get_or_create_user(session, email, secret, now), secret, now
    )


def _approve_pending_experts(session: Session) -> None:
    pending_experts = update(User).filter_by(expert_status=ExpertStatus.PENDING)
    session.execute(pending_experts.values(expert_status=ExpertStatus.APPROVED))
