import html
import re

from belfry.church_requests.models import ChurchRequest

OPERATOR_EMAIL = "operator@example.org"
OPERATOR_PASSWORD = "correct horse battery"
CHURCH_VALUES = {"name": "Bethel Chapel", "town": "Aberdare", "country": "GB", "time_zone": ""}


def get_text(response):
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def create_church_request(factory, **values):
    defaults = {
        "church_name": "Bethel Chapel",
        "town": "Aberdare",
        "country": "GB",
        "email": "gareth@example.org",
    }
    return factory.save(ChurchRequest(**defaults | values))


class Browser:
    """Posts forms as the back office's pages do, with the CSRF token of the current cookie."""

    def __init__(self, client):
        self.client = client

    def get_csrf_token(self):
        return re.search(r'name="csrf_token" value="(\w+)"', self.client.get("/admin").text)[1]

    def read_page(self, path, **params):
        return get_text(self.client.get(path, params=params))

    def submit_form(self, path, **values):
        return self.client.post(path, data={"csrf_token": self.get_csrf_token(), **values})

    def sign_in(self, email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD):
        return self.submit_form("/admin/sign-in", email=email, password=password)
