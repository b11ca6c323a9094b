import pytest

from tests.sample_files import build_pdf


@pytest.fixture
def post(factory, general_list):
    return factory.create_post(general_list)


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
