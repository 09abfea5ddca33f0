from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from sqlalchemy.orm import Session

from samjho.api.dependencies import BEARER_SCHEME, decode_bearer_token, get_context
from samjho.core.tokens import TokenClaims
from samjho.models.users import User
from samjho.services.auth.sessions import require_auth_session


def build_large_body_route_class(require_account: Callable[[Session, str], User]) -> type[APIRoute]:
    """Return a route class that reads the body only if the caller passes `require_account`.

    FastAPI itself buffers and parses a body before it runs any dependency.
    """

    def authorize_caller(session: Session, claims: TokenClaims) -> None:
        require_auth_session(session, claims)
        require_account(session, claims.user_id)

    class LargeBodyRoute(APIRoute):
        def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
            handle_request = super().get_route_handler()

            async def authorize_and_handle_request(request: Request) -> Response:
                context = await get_context(request)
                claims = decode_bearer_token(context, await BEARER_SCHEME(request))
                await context.database.run_read_transaction(authorize_caller, claims)
                return await handle_request(request)

            return authorize_and_handle_request

    return LargeBodyRoute
