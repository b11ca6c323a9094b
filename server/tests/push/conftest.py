import pytest

from tests.push_helpers import Publisher


@pytest.fixture
def youth_list(factory, church):
    return factory.create_list(church, name="Youth")


@pytest.fixture
def device(factory, general_list):
    return factory.create_subscriber(general_list)


@pytest.fixture
def publisher(client, factory, church):
    return Publisher(client, factory, church)
