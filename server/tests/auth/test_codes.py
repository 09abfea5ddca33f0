import pytest

from tests.support.factory import read_refusal

EMAIL = "priya@example.com"
WRONG_CODE = "1"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.pop_code()


def test_correct_code_signs_up_a_user_without_a_role(client, code):
    user = verify_code(client, code).json()["user"]

    assert (user["email"], user["role"]) == (EMAIL, None)


@pytest.mark.parametrize(
    "typed_email", ["  Priya@Example.COM ", f"\u00a0{EMAIL}\r\n", f"\u202a {EMAIL}\u202c"]
)
def test_typed_or_pasted_email_reaches_the_same_account(factory, clock, typed_email):
    first = factory.sign_in(EMAIL)
    clock.advance(minutes=1)

    second = factory.sign_in(typed_email)

    assert second.id == first.id


def test_pasted_code_may_contain_spaces(client, code):
    assert verify_code(client, f" {code[:3]} {code[3:]} ").status_code == 200


def test_code_may_be_typed_in_devanagari_digits(client, code):
    devanagari_code = code.translate(str.maketrans("0123456789", "०१२३४५६७८९"))

    assert verify_code(client, devanagari_code).status_code == 200


def test_wrong_code_reports_the_remaining_attempts(client, code):
    response = verify_code(client, WRONG_CODE)

    assert response.json()["fieldErrors"] == {"code": "That code isn’t right. 4 tries left."}


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        verify_code(client, WRONG_CODE)

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_expires_after_ten_minutes(client, clock, code, age_seconds, expected_status):
    clock.advance(seconds=age_seconds)

    assert verify_code(client, code).status_code == expected_status


def test_code_works_once(client, code):
    verify_code(client, code)

    assert read_refusal(verify_code(client, code)) == (422, "code_expired")


def test_newer_code_replaces_the_older_one(client, clock, code):
    clock.advance(seconds=30)
    request_code(client)

    assert read_refusal(verify_code(client, code)) == (422, "wrong_code")


def test_code_is_stored_hashed(factory, code):
    [row] = factory.execute_sql("SELECT * FROM sign_in_codes")

    assert code not in row


def test_second_code_within_30_seconds_gets_retry_after(client, clock, code):
    clock.advance(seconds=10)

    response = request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "20")


def test_sixth_code_in_an_hour_is_refused(client, clock):
    for _ in range(5):
        request_code(client)
        clock.advance(minutes=1)

    assert request_code(client).status_code == 429


def test_client_address_gets_300_codes_an_hour(client):
    responses = [request_code(client, f"student{index}@example.com") for index in range(301)]

    assert [response.status_code for response in responses] == [204] * 300 + [429]


def test_malformed_email_gets_a_field_error(client):
    response = request_code(client, "priya@")

    assert response.json()["fieldErrors"] == {
        "email": "Enter an email address like you@example.com."
    }


def test_smtp_outage_returns_503(client, mailer):
    mailer.is_available = False

    assert read_refusal(request_code(client)) == (503, "email_unavailable")


def test_smtp_outage_does_not_count_towards_the_rate_limit(client, mailer):
    mailer.is_available = False
    for _ in range(6):
        request_code(client)
    mailer.is_available = True

    assert request_code(client).status_code == 204


def test_sign_in_names_a_pending_console_deletion(client, factory, student, mailer, clock):
    factory.execute_sql("UPDATE users SET deleted_at = datetime('now')")
    clock.advance(minutes=1)
    request_code(client, student.email)

    response = verify_code(client, mailer.pop_code(), student.email)

    assert read_refusal(response) == (409, "deletion_pending")
