"""Encryption at rest: AES-256-GCM, applied by column types."""

import hashlib
import json
import os
from collections.abc import Sequence
from weakref import WeakKeyDictionary

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from sqlalchemy import Dialect, LargeBinary, TypeDecorator
from sqlalchemy.ext.asyncio import AsyncEngine

KEY_ID_BYTES = 4
NONCE_BYTES = 12
HEADER_BYTES = KEY_ID_BYTES + NONCE_BYTES


class UnknownKeyError(Exception):
    """A stored value was encrypted with a key that is not in ENCRYPTION_KEYS."""


def get_key_id(key: bytes) -> bytes:
    return hashlib.sha256(key).digest()[:KEY_ID_BYTES]


class Keyring:
    """Encrypts with the first key and decrypts with any. Format: key id, nonce, ciphertext."""

    def __init__(self, keys: Sequence[bytes]) -> None:
        self._primary_key_id = get_key_id(keys[0])
        self._ciphers = {get_key_id(key): AESGCM(key) for key in keys}

    def encrypt_bytes(self, plaintext: bytes) -> bytes:
        nonce = os.urandom(NONCE_BYTES)
        cipher = self._ciphers[self._primary_key_id]
        return self._primary_key_id + nonce + cipher.encrypt(nonce, plaintext, None)

    def decrypt_bytes(self, value: bytes) -> bytes:
        key_id = value[:KEY_ID_BYTES]
        cipher = self._ciphers.get(key_id)
        if cipher is None:
            raise UnknownKeyError(f"ENCRYPTION_KEYS has no key with id {key_id.hex()}")
        return cipher.decrypt(value[KEY_ID_BYTES:HEADER_BYTES], value[HEADER_BYTES:], None)


# SQLAlchemy passes a column type only the dialect, of which each engine has its own instance.
_keyrings: WeakKeyDictionary[Dialect, Keyring] = WeakKeyDictionary()


def register_keyring(engine: AsyncEngine, keyring: Keyring) -> None:
    _keyrings[engine.dialect] = keyring


class EncryptedBytes(TypeDecorator[bytes]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: bytes | None, dialect: Dialect) -> bytes | None:
        return None if value is None else _keyrings[dialect].encrypt_bytes(value)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> bytes | None:
        return None if value is None else _keyrings[dialect].decrypt_bytes(value)


class EncryptedText(TypeDecorator[str]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else _keyrings[dialect].encrypt_bytes(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else _keyrings[dialect].decrypt_bytes(value).decode()


class EncryptedTextList(TypeDecorator[list[str]]):
    impl = EncryptedText
    cache_ok = True

    def process_bind_param(self, value: list[str] | None, dialect: Dialect) -> str | None:
        return None if value is None else json.dumps(value, ensure_ascii=False)

    def process_result_value(self, value: str | None, dialect: Dialect) -> list[str] | None:
        return None if value is None else list(json.loads(value))


ENCRYPTED_TYPES = (EncryptedBytes, EncryptedText, EncryptedTextList)
