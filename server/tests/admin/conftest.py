import pytest
from sqlalchemy import select

from belfry.admin.models import Operator
from belfry.core.passwords import password_context
from belfry.mail.models import QueuedEmail
from tests.admin.browser import OPERATOR_EMAIL, OPERATOR_PASSWORD, Browser


@pytest.fixture
def visitor(client, factory):
    """A browser that is not signed in, on a server that has an operator."""
    password_hash = password_context.hash(OPERATOR_PASSWORD)
    factory.save(Operator(email=OPERATOR_EMAIL, password_hash=password_hash))
    return Browser(client)


@pytest.fixture
def operator(visitor):
    visitor.sign_in()
    return visitor


@pytest.fixture
def list_emails(session):
    return lambda: session.scalars(select(QueuedEmail)).all()
