"""Checks responses against the server's OpenAPI document."""

import schemathesis

from dev.openapi import build_openapi_document

API_SCHEMA = schemathesis.openapi.from_dict(build_openapi_document())


def check_response(response):
    """Fail for a 500, or for a JSON body that does not match the schema of its route and status."""
    request = response.request
    assert response.status_code != 500
    if response.headers.get("content-type") != "application/json":
        return
    operation = API_SCHEMA.find_operation_by_path(request.method, request.url.path)
    operation.validate_response(
        schemathesis.Response(
            status_code=response.status_code,
            headers={name: [value] for name, value in response.headers.items()},
            content=response.content,
            request=request,
            elapsed=0,
            verify=False,
        )
    )
