"""Runs the real verifier. Only the download of Google's certificates is replaced."""

import json
import time
from types import SimpleNamespace

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth.exceptions import TransportError
from google.auth.transport.requests import Request

from tests.support.factory import Account, read_refusal

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
KEY_ID = "test-key"


@pytest.fixture
def client_ids():
    return ["ios-client", "android-client"]


@pytest.fixture
def settings(settings, client_ids):
    settings.google_client_ids = client_ids
    return settings


@pytest.fixture(autouse=True)
def serve_certificates(monkeypatch):
    pem = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    response = SimpleNamespace(status=200, data=json.dumps({KEY_ID: pem.decode()}).encode())
    monkeypatch.setattr(Request, "__call__", lambda *_, **__: response)


def sign_in(client, key=SIGNING_KEY, **overrides):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "android-client",
        "sub": "google-user-1",
        "email": "priya@example.com",
        "email_verified": True,
        "iat": int(time.time()) - 600,
        "exp": int(time.time()) + 600,
    } | overrides
    id_token = jwt.encode(claims, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": KEY_ID})
    return client.post("/auth/google", json={"idToken": id_token})


def test_valid_token_signs_up_a_user(client):
    assert sign_in(client).json()["user"]["email"] == "priya@example.com"


def test_verified_email_links_to_the_existing_account(client, student):
    assert sign_in(client, email=student.email.upper()).json()["user"]["id"] == student.id


def test_linked_account_is_found_after_a_change_of_google_email(client):
    user_id = sign_in(client).json()["user"]["id"]

    assert sign_in(client, email="renamed@example.com").json()["user"]["id"] == user_id


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "another-app"},
        {"iss": "https://example.com"},
        {"exp": 1_700_000_000},
        {"email_verified": False},
    ],
    ids=str,
)
def test_invalid_claim_is_refused(client, overrides):
    assert read_refusal(sign_in(client, **overrides)) == (401, "invalid_google_token")


def test_token_signed_by_another_key_is_refused(client):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert sign_in(client, other_key).status_code == 401


@pytest.mark.parametrize("client_ids", [[]])
def test_sign_in_is_refused_without_client_ids(client):
    assert sign_in(client).status_code == 401


def test_google_outage_returns_503(client, monkeypatch):
    def fail_request(*_, **__):
        raise TransportError

    monkeypatch.setattr(Request, "__call__", fail_request)

    assert read_refusal(sign_in(client)) == (503, "google_unavailable")


def test_token_is_accepted_within_the_clock_skew(client):
    assert sign_in(client, iat=int(time.time()) + 9).status_code == 200


def test_deleted_google_account_signs_up_again_as_a_new_account(client):
    account = Account(client, sign_in(client).json())
    account.delete("/me")

    assert sign_in(client).json()["user"]["id"] != account.id
