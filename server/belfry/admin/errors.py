from collections.abc import Mapping


class InvalidFormError(Exception):
    """`errors` holds the messages that the operator sees, by field name."""

    def __init__(self, errors: Mapping[str, str]) -> None:
        super().__init__(f"Invalid fields: {', '.join(errors)}")
        self.errors = errors
