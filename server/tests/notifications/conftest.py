import pytest

from tests.support.factory import read_json


@pytest.fixture
def disable_toggle():
    def disable_toggle(account, toggle):
        read_json(
            account.put("/me/notification-settings", account.get_json("/me") | {toggle: False})
        )

    return disable_toggle
