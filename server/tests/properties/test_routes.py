"""Sends each route of openapi.json valid requests, then copies with one bad or boundary value."""

import base64
import copy
import json
from dataclasses import dataclass
from random import Random
from urllib.parse import quote, urlencode

import pytest

from tests.properties import values
from tests.properties.records import create_records

SEED = 1
MAX_GENERATION_COUNT = 200
VALID_REQUEST_COUNT = 3
BOUNDARY_VALUE_COUNT = 6
# These need an emailed code and a signature, which a schema cannot supply.
ROUTES_WITHOUT_VALID_REQUESTS = {"POST /auth/verify", "POST /payments/webhook"}
# The customer's accepted order blocks deletion, and the proof is not yet visible to them.
ROUTES_CALLED_AS_STAFF = {"DELETE /me", "GET /registrations/{registration_id}/proof/{photo_id}"}


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    operation: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def body_types(self):
        return self.operation.get("requestBody", {}).get("content", {})

    def build_schema(self):
        """Describe a whole request as one object of `path`, `query`, `header` and `body`."""
        parts = {
            location: {"type": "object", "properties": {}, "required": []}
            for location in ("path", "query", "header")
        }
        for parameter in self.operation.get("parameters", []):
            part = parts[parameter["in"]]
            part["properties"][parameter["name"]] = parameter["schema"]
            part["required"] += [parameter["name"]] if parameter["required"] else []
        for content in self.body_types.values():
            parts["body"] = content["schema"]
        return {"type": "object", "properties": parts, "required": list(parts)}


ROUTES = [
    Route(method.upper(), path, operation)
    for path, operations in values.DOCUMENT["paths"].items()
    for method, operation in operations.items()
]


@pytest.fixture
async def records(client, session, customer_headers, staff_headers):
    return await create_records(
        client, session, customer_headers=customer_headers, staff_headers=staff_headers
    )


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def encode_body(route, body):
    if "multipart/form-data" not in route.body_types or not isinstance(body, dict):
        return {"content": json.dumps(body)}, {"Content-Type": "application/json"}
    parts = [
        (name, ("photo.jpg", item) if isinstance(item, bytes) else (None, encode_text(item)))
        for name, value in body.items()
        for item in (value if isinstance(value, list) else [value])
    ]
    return {"files": parts}, {}


async def send_request(client, route, request, headers):
    segments = {name: quote(encode_text(item), safe="") for name, item in request["path"].items()}
    query = urlencode({name: encode_text(item) for name, item in request["query"].items()})
    arguments, body_headers = encode_body(route, request["body"]) if "body" in request else ({}, {})
    headers = (
        headers
        | body_headers
        | {name: encode_text(item) for name, item in request["header"].items()}
    )
    # An empty last segment would be redirected to another route.
    url = f"{route.path.format(**{name: item or '%20' for name, item in segments.items()})}?{query}"
    return await client.request(route.method, url, headers=headers, **arguments)


async def find_valid_requests(random, route, known_values, send):
    """Return requests that succeed, the first with as many optional fields as possible."""
    schema = route.build_schema()
    tried_requests, valid_requests = [], []
    for index in range(MAX_GENERATION_COUNT):
        omission_rate = 0 if index < 10 and not valid_requests else random.random()
        request = values.generate_value(
            random, schema, name="", known_values=known_values, omission_rate=omission_rate
        )
        if request not in tried_requests:
            tried_requests.append(request)
            if (await send(request)).is_success or str(route) in ROUTES_WITHOUT_VALID_REQUESTS:
                valid_requests.append(request)
        if len(valid_requests) == VALID_REQUEST_COUNT:
            break
    return valid_requests


def replace_value(request, path, value):
    parent = changed_request = copy.deepcopy(request)
    for key in path[:-1]:
        parent = parent[key]
    parent[path[-1]] = value
    return changed_request


def generate_mutations(random, route, valid_requests):
    variants_by_path = {}
    for request in valid_requests:
        for path, schema, value in values.list_fields(route.build_schema(), request):
            if len(path) > 1 or path == ("body",):
                variants_by_path.setdefault(path, []).append((request, schema, value))
    for path, variants in variants_by_path.items():
        candidates = values.list_boundary_values(*variants[0][1:])
        samples = random.sample(candidates, min(len(candidates), BOUNDARY_VALUE_COUNT))
        for value in [*samples, random.choice(values.WRONG_TYPES)]:
            yield replace_value(random.choice(variants)[0], path, value)


async def list_cursor_mutations(random, request, send):
    """Replace each value within a real cursor."""
    response = await send(replace_value(request, ["query", "limit"], 1))
    if not (cursor := response.json()["nextCursor"]):
        return []
    key = json.loads(base64.urlsafe_b64decode(cursor))
    cursors = [
        base64.urlsafe_b64encode(json.dumps(replace_value(key, [index], value)).encode()).decode()
        for index in range(len(key))
        for value in random.sample(
            values.CURSOR_VALUES, min(len(values.CURSOR_VALUES), BOUNDARY_VALUE_COUNT)
        )
    ]
    return [replace_value(request, ["query", "cursor"], cursor) for cursor in cursors]


def is_acceptable_response(response):
    if response.is_success:
        return True
    return response.is_client_error and response.json().keys() == {"code", "message", "detail"}


async def list_route_failures(client, route, *, headers, known_values):
    failures = []

    async def send(request):
        response = await send_request(client, route, request, headers)
        if not is_acceptable_response(response):
            failures.append(f"{route} {request!a:.600} gave {response.status_code} {response.text}")
        return response

    random = Random(f"{SEED} {route}")
    valid_requests = await find_valid_requests(random, route, known_values, send)
    if not valid_requests:
        return [*failures, f"{route} never succeeded; add its values to records.py"]
    mutations = list(generate_mutations(random, route, valid_requests))
    if "cursor" in route.build_schema()["properties"]["query"]["properties"]:
        for request in valid_requests:
            mutations += await list_cursor_mutations(random, request, send)
    for request in mutations:
        await send(request)
    return failures


def get_role(route):
    if route.path.startswith("/staff/") or str(route) in ROUTES_CALLED_AS_STAFF:
        return "staff"
    return "partner" if route.path.startswith("/partner/") else "customer"


@pytest.mark.parametrize("role", ["customer", "partner", "staff"])
async def test_bad_input_gets_a_client_error_in_the_error_format(
    records, rollback_client, customer_headers, staff_headers, role
):
    partner_headers, known_values = records
    headers = {"customer": customer_headers, "partner": partner_headers, "staff": staff_headers}

    failures = []
    for route in ROUTES:
        if get_role(route) == role:
            failures += await list_route_failures(
                rollback_client, route, headers=headers[role], known_values=known_values
            )

    assert not failures, "\n".join(failures)
