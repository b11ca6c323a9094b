from tests.factory import build_staff_url


class StaffApi:
    """Calls the routes under /staff/churches/{churchId} as an editor of `church`."""

    def __init__(self, client, factory, church):
        self.client = client
        self.church = church
        self.headers = factory.create_editor_headers(self.church)

    def call(self, method, path, json=None, **options):
        url = build_staff_url(self.church, path)
        return self.client.request(method, url, json=json, headers=self.headers, **options)

    def list_values(self, path, field_name):
        return [item[field_name] for item in self.call("GET", path).json()["items"]]

    def sync(self, device_headers, since=None):
        """Sync the church as a reader."""
        params = {"churchId": str(self.church.id), "since": since}
        return self.client.get("/sync", params=params, headers=device_headers)
