import pytest

from tests.attachments.samples import build_pdf


@pytest.fixture
def church(factory):
    return factory.create_church()


@pytest.fixture
def church_list(factory, church):
    return factory.create_list(church)


@pytest.fixture
def post(factory, church_list):
    return factory.create_post(church_list)


@pytest.fixture
def editor_headers(factory, church):
    return factory.create_editor_headers(church)


@pytest.fixture
def upload(client, editor_headers):
    """Upload `content`, by default a PDF. Other keyword arguments are form fields."""

    def post_attachment(post, content=None, name="Newsletter.pdf", headers=None, **fields):
        return client.post(
            "/attachments",
            data={"postId": str(post.id)} | fields,
            files={"file": (name, build_pdf() if content is None else content)},
            headers=editor_headers if headers is None else headers,
        )

    return post_attachment


@pytest.fixture
def list_stored_files(settings):
    return lambda: [path for path in settings.storage_directory.rglob("*") if path.is_file()]
