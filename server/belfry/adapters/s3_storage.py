import asyncio
from collections.abc import AsyncGenerator, Iterator
from contextlib import closing, contextmanager
from typing import BinaryIO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from belfry.adapters.storage_common import CHUNK_BYTES, StorageUnavailableError
from belfry.core.errors import NotFoundError

CLIENT_CONFIG = Config(connect_timeout=3, read_timeout=30, retries={"mode": "standard"})


@contextmanager
def convert_s3_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        # The response to a HEAD request has no body, so boto3 reports its status as the code.
        if isinstance(error, ClientError) and error.response["Error"]["Code"] == "404":
            raise NotFoundError(f"No file with key={key}") from error
        raise StorageUnavailableError(f"The object store failed for key={key}") from error


class S3FileStorage:
    """boto3 reads the endpoint and the credentials from its standard AWS_* variables."""

    def __init__(self, bucket: str) -> None:
        self._bucket = bucket
        self._client = boto3.client("s3", config=CLIENT_CONFIG)

    async def save(self, key: str, source: BinaryIO) -> None:
        source.seek(0)
        with convert_s3_errors(key):
            await asyncio.to_thread(
                self._client.put_object, Bucket=self._bucket, Key=key, Body=source
            )

    async def get_size(self, key: str) -> int:
        with convert_s3_errors(key):
            head = await asyncio.to_thread(self._client.head_object, Bucket=self._bucket, Key=key)
        return head["ContentLength"]

    async def read(self, key: str, byte_range: range) -> AsyncGenerator[bytes]:
        response = await asyncio.to_thread(
            self._client.get_object,
            Bucket=self._bucket,
            Key=key,
            Range=f"bytes={byte_range[0]}-{byte_range[-1]}",
        )
        with closing(response["Body"]) as body:
            while chunk := await asyncio.to_thread(body.read, CHUNK_BYTES):
                yield chunk

    async def delete(self, key: str) -> None:
        with convert_s3_errors(key):
            await asyncio.to_thread(self._client.delete_object, Bucket=self._bucket, Key=key)
