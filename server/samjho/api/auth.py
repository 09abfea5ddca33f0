from fastapi import APIRouter, Request

from samjho.api.dependencies import ClaimsDep, ContextDep, NowDep
from samjho.core.connections import CloseCode
from samjho.core.errors import ApiError
from samjho.core.mailer import EmailDeliveryError
from samjho.schemas.auth import CodeRequest, GoogleSignInRequest, SignInResponse, VerifyRequest
from samjho.services.auth import codes, google, sessions

router = APIRouter(prefix="/auth")


@router.post("/code", status_code=204)
async def request_code(
    body: CodeRequest, request: Request, context: ContextDep, now: NowDep
) -> None:
    client_address = request.client.host if request.client else ""
    code_id, email = await context.database.run_write_transaction(
        codes.create_code, body.email, client_address, context.settings.token_secret, now
    )
    try:
        await context.mailer.send_email(email)
    except EmailDeliveryError:
        # An undelivered code must not count towards a rate limit or replace a delivered code.
        await context.database.run_write_transaction(codes.delete_code, code_id)
        raise


@router.post("/verify")
async def verify_code(body: VerifyRequest, context: ContextDep, now: NowDep) -> SignInResponse:
    result = await context.database.run_write_transaction(
        codes.verify_code, body, context.settings.token_secret, now
    )
    if isinstance(result, ApiError):
        raise result
    return result


@router.post("/google")
async def sign_in_with_google(
    body: GoogleSignInRequest, context: ContextDep, now: NowDep
) -> SignInResponse:
    identity = await context.google_verifier.verify_token(body.id_token)
    return await context.database.run_write_transaction(
        google.sign_in_with_google, identity, context.settings.token_secret, now
    )


@router.post("/sign-out", status_code=204)
async def revoke_token(claims: ClaimsDep, context: ContextDep) -> None:
    await context.database.run_write_transaction(
        sessions.revoke_auth_session, claims.auth_session_id
    )
    for connection in context.connections.list_connections(claims.user_id):
        if connection.claims == claims:
            connection.close(CloseCode.UNAUTHORIZED)
