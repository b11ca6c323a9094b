"""Prints the OpenAPI document: `python -m dev.openapi > openapi.json`."""

import json
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from belfry.app import create_app
from belfry.live.schemas import ChurchChangedMessage, PushReceivedMessage, ReadyMessage
from belfry.production import create_services
from dev.settings import build_development_settings

SOCKET_MESSAGES = (ChurchChangedMessage, PushReceivedMessage, ReadyMessage)


def build_openapi_document() -> dict[str, Any]:
    """OpenAPI cannot describe a WebSocket route, so its messages are added as components."""
    settings = build_development_settings("postgresql://localhost/unused", Path("unused"))
    document = create_app(settings, create_services(settings)).openapi()
    _, socket_schemas = models_json_schema(
        [(message, "serialization") for message in SOCKET_MESSAGES],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = socket_schemas["$defs"] | components["schemas"]
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
