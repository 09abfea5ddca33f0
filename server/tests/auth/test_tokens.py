import jwt
import pytest


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 401)])
def test_token_expires_after_30_days(student, clock, offset_seconds, expected_status):
    clock.advance(days=30, seconds=offset_seconds)

    assert student.get("/me").status_code == expected_status


def test_sign_out_revokes_the_token(student):
    student.post("/auth/sign-out")

    assert student.get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(factory, student, clock):
    clock.advance(minutes=1)
    other_device = factory.sign_in(student.email)

    student.post("/auth/sign-out")

    assert other_device.get("/me").status_code == 200


def test_token_signed_with_another_secret_is_refused(student):
    claims = jwt.decode(student.token, options={"verify_signature": False})
    student.token = jwt.encode(claims, jwt.Key.from_secret("another-secret" * 3))

    assert student.get("/me").status_code == 401
