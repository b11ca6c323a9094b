from functools import cache

from belfry.core.passwords import password_context

OWNER_EMAIL = "office@example.org"
EDITOR_EMAIL = "youth@example.org"
OPERATOR_EMAIL = "operator@example.org"
PASSWORD = "ring-the-bells"


@cache
def get_password_hash() -> str:
    return password_context.hash(PASSWORD)
