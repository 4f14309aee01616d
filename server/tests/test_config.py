import base64
import os
import secrets

import pytest

from sheaf.config import Settings, load_settings


def encode_key(key):
    return base64.b64encode(key).decode()


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://sheaf@localhost/sheaf")
    monkeypatch.setenv("PUBLIC_URL", "https://sheaf.example.org/")
    monkeypatch.setenv("TOKEN_SECRET", secrets.token_urlsafe(32))
    monkeypatch.setenv("ENCRYPTION_KEYS", encode_key(os.urandom(32)))


def test_encryption_keys_are_comma_separated(monkeypatch):
    keys = [os.urandom(32), os.urandom(32)]
    monkeypatch.setenv("ENCRYPTION_KEYS", ", ".join(map(encode_key, keys)))

    assert [key.get_secret_value() for key in load_settings(Settings).encryption_keys] == keys


def test_public_url_loses_its_trailing_slash():
    assert load_settings(Settings).public_url == "https://sheaf.example.org"


@pytest.mark.parametrize("name", ["DATABASE_URL", "PUBLIC_URL", "TOKEN_SECRET", "ENCRYPTION_KEYS"])
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://sheaf:password@localhost/sheaf"),
        ("PUBLIC_URL", "http://sheaf.example.org"),
        ("TOKEN_SECRET", "change-me"),
        ("TOKEN_SECRET", "secret" * 10),
        ("ENCRYPTION_KEYS", "not base64!"),
        ("ENCRYPTION_KEYS", encode_key(bytes(range(16)))),
        ("ENCRYPTION_KEYS", encode_key(bytes(32))),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        load_settings(Settings)

    assert value not in str(error.value)
