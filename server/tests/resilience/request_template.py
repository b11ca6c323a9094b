import json
from dataclasses import dataclass
from urllib.parse import quote

from tests.staff_routes import MULTIPART_MEDIA_TYPE, Route, build_example, resolve_schema

OMITTED = object()


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


@dataclass
class RequestTemplate:
    """A valid request. Its values are keyed by (location, name), optional ones included."""

    route: Route
    values: dict
    headers: dict

    @classmethod
    def build(cls, route, valid_values, headers):
        fields = [
            (parameter["in"], parameter["name"], parameter["schema"], parameter["required"])
            for parameter in route.operation.get("parameters", [])
            if parameter["in"] != "header"
        ]
        for media_type, content in (
            route.operation.get("requestBody", {}).get("content", {}).items()
        ):
            schema = resolve_schema(content["schema"])
            location = "form" if media_type == MULTIPART_MEDIA_TYPE else "json"
            fields += [
                (location, name, field, name in schema.get("required", []))
                for name, field in schema["properties"].items()
            ]
        values = {
            (location, name): build_example(name, schema, valid_values) if is_required else OMITTED
            for location, name, schema, is_required in fields
        }
        return cls(route, values, headers)

    def send(self, client, replacements):
        def select_values(location):
            merged = self.values | replacements
            return {
                key[1]: value
                for key, value in merged.items()
                if key[0] == location and value is not OMITTED
            }

        path = {
            name: quote(encode_text(value).replace(b"/", b"")).strip(".") or "-"
            for name, value in select_values("path").items()
        }
        query = "&".join(
            f"{name}={quote(encode_text(item))}"
            for name, value in select_values("query").items()
            for item in (value if isinstance(value, list) else [value])
        )
        options = {"headers": self.headers}
        if form := select_values("form"):
            options["files"] = {
                name: value if isinstance(value, tuple) else (None, encode_text(value))
                for name, value in form.items()
            }
        elif "requestBody" in self.route.operation:
            options["content"] = json.dumps(select_values("json"))
            options["headers"] = self.headers | {"Content-Type": "application/json"}
        return client.request(
            self.route.method, f"{self.route.path.format(**path)}?{query}", **options
        )
