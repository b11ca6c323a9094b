"""What the implementations of FileStorage share."""

from belfry.core.errors import ServiceUnavailableError

CHUNK_BYTES = 256 * 1024


class StorageUnavailableError(ServiceUnavailableError):
    """The disk is full or failing, or the object store is unreachable."""

    default_code = "storage_unavailable"
