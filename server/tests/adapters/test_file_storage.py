"""The contract of FileStorage, which both implementations must meet."""

import asyncio
import random
from io import BytesIO

import boto3
import pytest
from moto import mock_aws

from belfry.adapters.storage import create_file_storage
from belfry.adapters.storage_common import CHUNK_BYTES, StorageUnavailableError
from belfry.core.errors import NotFoundError
from belfry.core.settings import Settings

BUCKET = "belfry-test"
KEY = "attachments/ab/abcd"
CONTENT = random.Random(0).randbytes(2 * CHUNK_BYTES + 100)


@pytest.fixture
def s3_client(monkeypatch):
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    with mock_aws():
        yield boto3.client("s3")


def create_storage(**location):
    return create_file_storage(Settings.model_construct(**location))


@pytest.fixture(params=["disk", "s3"])
def storage(request, tmp_path, s3_client):
    if request.param == "disk":
        return create_storage(storage_directory=tmp_path)
    s3_client.create_bucket(Bucket=BUCKET)
    return create_storage(s3_bucket=BUCKET)


def save_file(storage, content=CONTENT):
    asyncio.run(storage.save(KEY, BytesIO(content)))


def read_chunks(storage, byte_range):
    async def collect_chunks():
        return [chunk async for chunk in storage.read(KEY, byte_range)]

    return asyncio.run(collect_chunks())


@pytest.mark.parametrize(
    "byte_range", [range(len(CONTENT)), range(7, 8), range(CHUNK_BYTES - 1, len(CONTENT) - 1)]
)
def test_reads_a_range_in_bounded_chunks(storage, byte_range):
    save_file(storage)

    chunks = read_chunks(storage, byte_range)

    assert b"".join(chunks) == CONTENT[byte_range.start : byte_range.stop]
    assert max(map(len, chunks)) <= CHUNK_BYTES


def test_saves_the_whole_of_a_partly_read_source(storage):
    source = BytesIO(CONTENT)
    source.read(10)

    asyncio.run(storage.save(KEY, source))

    assert asyncio.run(storage.get_size(KEY)) == len(CONTENT)


def test_second_save_replaces_the_file(storage):
    save_file(storage)
    save_file(storage, b"new")

    assert read_chunks(storage, range(asyncio.run(storage.get_size(KEY)))) == [b"new"]


def test_file_is_not_found_after_repeated_deletes(storage):
    save_file(storage)

    asyncio.run(storage.delete(KEY))
    asyncio.run(storage.delete(KEY))

    with pytest.raises(NotFoundError):
        asyncio.run(storage.get_size(KEY))


@pytest.mark.usefixtures("s3_client")
@pytest.mark.parametrize("setting_name", ["storage_directory", "s3_bucket"])
def test_unusable_location_is_unavailable(tmp_path, setting_name):
    regular_file = tmp_path / "file"
    regular_file.touch()
    locations = {"storage_directory": regular_file, "s3_bucket": "missing-bucket"}
    storage = create_storage(**{setting_name: locations[setting_name]})

    with pytest.raises(StorageUnavailableError):
        save_file(storage)
