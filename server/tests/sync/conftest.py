import pytest

from tests.factory import build_device_headers, build_staff_url


@pytest.fixture
def device(factory, general_list):
    return factory.create_subscriber(general_list)


@pytest.fixture
def request_sync(client, church, device):
    def send_request(since=None, device=device):
        params = {"churchId": str(church.id)} | ({} if since is None else {"since": since})
        return client.get("/sync", params=params, headers=build_device_headers(device))

    return send_request


@pytest.fixture
def save_post(client, factory, church, general_list):
    """Create a post as an editor or, given the `post` that an earlier call returned, update it."""
    headers = factory.create_editor_headers(church)

    def send_request(post=None, **values):
        defaults = {"title": "Notice", "listIds": [str(general_list.id)], "status": "published"}
        method, path = ("PUT", f"/posts/{post['id']}") if post else ("POST", "/posts")
        body = (post or defaults) | values
        response = client.request(method, build_staff_url(church, path), json=body, headers=headers)
        return response.raise_for_status().json()

    return send_request
