class InvalidFileError(Exception):
    """The file as a whole cannot be read. The message names the cause and the remedy."""


class InvalidRowError(Exception):
    """One row is invalid. The message names each bad column and its value."""
