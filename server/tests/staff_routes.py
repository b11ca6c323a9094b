"""Lists the staff routes of the app's OpenAPI document, and builds a request for any of them."""

import re
from dataclasses import dataclass
from uuid import uuid4

from dev.openapi import build_openapi_document

DOCUMENT = build_openapi_document()
MULTIPART_MEDIA_TYPE = "multipart/form-data"
EXAMPLES_BY_NAME = {"url": "https://example.org", "file": ("notice.pdf", b"%PDF-1.4")}
EXAMPLES_BY_FORMAT = {
    "date": "2027-02-07",
    "date-time": "2027-02-07T10:00:00",
    "email": "new@example.org",
    "uuid": str(uuid4()),
}
EXAMPLES_BY_TYPE = {"array": [], "boolean": False, "integer": 1, "number": 1, "string": "Example"}


def resolve_schema(schema):
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_example(name, schema, ids):
    """Return a value for `schema`, with only its required properties. `ids` is keyed by name."""
    schema = resolve_schema(schema)
    if name in ids | EXAMPLES_BY_NAME:
        return (ids | EXAMPLES_BY_NAME)[name]
    if "enum" in schema:
        return schema["enum"][0]
    if schema["type"] == "object":
        properties = schema["properties"]
        return {key: build_example(key, properties[key], ids) for key in schema.get("required", [])}
    return EXAMPLES_BY_FORMAT.get(schema.get("format"), EXAMPLES_BY_TYPE[schema["type"]])


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    operation: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def is_staff_route(self):
        """A route that also takes a device ID is a readers' route that staff may use."""
        parameter_names = {parameter["name"] for parameter in self.operation.get("parameters", [])}
        needs_token = "security" in self.operation and "X-Device-Id" not in parameter_names
        return needs_token or self.path.startswith("/staff")

    @property
    def path_parameter_names(self):
        return set(re.findall(r"{(\w+)}", self.path))

    def send_request(self, client, ids, headers):
        values = {"path": {}, "query": {}}
        for parameter in self.operation.get("parameters", []):
            if parameter["required"]:
                name = parameter["name"]
                values[parameter["in"]][name] = build_example(name, parameter["schema"], ids)
        return client.request(
            self.method,
            self.path.format(**values["path"]),
            params=values["query"],
            headers=headers,
            **self.build_body_options(ids),
        )

    def build_body_options(self, ids):
        if "requestBody" not in self.operation:
            return {}
        [(media_type, content)] = self.operation["requestBody"]["content"].items()
        body = build_example("body schema", content["schema"], ids)
        if media_type == MULTIPART_MEDIA_TYPE:
            return {"files": {"file": body.pop("file")}, "data": body}
        return {"json": body}


ROUTES = [
    Route(method.upper(), path, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
STAFF_ROUTES = [route for route in ROUTES if route.is_staff_route]
