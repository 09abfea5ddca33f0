"""Dependencies are `async def`, because FastAPI runs a plain function in a worker thread."""

from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from samjho.core.context import AppContext
from samjho.core.database import Database
from samjho.core.errors import InvalidTokenError
from samjho.core.tokens import TokenClaims, decode_token
from samjho.services.auth.sessions import require_auth_session

BEARER_SCHEME = HTTPBearer(auto_error=False)


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]
BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_SCHEME)]


def decode_bearer_token(
    context: AppContext, bearer: HTTPAuthorizationCredentials | None
) -> TokenClaims:
    if bearer is None:
        raise InvalidTokenError
    return decode_token(bearer.credentials, context.settings.token_secret, context.clock())


async def authenticate_request(context: ContextDep, bearer: BearerDep) -> TokenClaims:
    claims = decode_bearer_token(context, bearer)
    await context.database.run_read_transaction(require_auth_session, claims)
    return claims


ClaimsDep = Annotated[TokenClaims, Depends(authenticate_request)]


async def get_user_id(claims: ClaimsDep) -> str:
    return claims.user_id


async def get_database(context: ContextDep) -> Database:
    return context.database


async def get_current_time(context: ContextDep) -> datetime:
    return context.clock()


UserIdDep = Annotated[str, Depends(get_user_id)]
DatabaseDep = Annotated[Database, Depends(get_database)]
NowDep = Annotated[datetime, Depends(get_current_time)]
