import pytest

from tests.support import create_client


@pytest.fixture
def client(database_url):
    with create_client(database_url) as client:
        yield client
