from hashlib import sha256

from authlib.common.security import generate_token

TOKEN_LENGTH = 48


def create_token() -> str:
    """Return a random alphanumeric token. Only its `hash_secret` digest is stored."""
    token: str = generate_token(TOKEN_LENGTH)
    return token


def hash_secret(secret: str) -> str:
    return sha256(secret.encode()).hexdigest()
