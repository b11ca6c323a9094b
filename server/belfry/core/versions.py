from belfry.core.errors import ConflictError


def check_version(stored_version: int, base_version: int) -> None:
    """Refuse an edit of a post or event that has been saved since the edit began."""
    if stored_version != base_version:
        raise ConflictError(
            f"The edit has base_version={base_version}, but stored_version={stored_version}",
            code="stale_version",
        )
