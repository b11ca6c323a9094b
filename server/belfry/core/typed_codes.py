"""Short random codes that a person reads and types."""

import secrets

TYPED_CODE_LENGTH = 8
# No 0, O, 1, I or L, which are easily confused.
TYPED_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def create_typed_code() -> str:
    return "".join(secrets.choice(TYPED_CODE_ALPHABET) for _ in range(TYPED_CODE_LENGTH))
