"""Generates valid, boundary and invalid values from the JSON schemas of openapi.json."""

import json
import uuid

from dulang.openapi import OUTPUT_PATH
from tests.core.builders import build_photo
from tests.properties.records import normalize_name

DOCUMENT = json.loads(OUTPUT_PATH.read_bytes())

WRONG_TYPES = [None, True, 0, "", [], {}, [None], {"a": 1}]
TEXTS = [
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "\u0301",
    "\u200b",
    "a\r\nb",
    "%_\\",
    "'\":*&|!(<",
    "-",
    "²",
    "٣",
    "9" * 30,
    "😀",
    "ﷺ" * 40,
    "拉面 a 김 ア",
    "../a",
    "a" * 3000,
]
NUMBERS = [-1, 0, 0.5, 1e-320, 2**31 - 1, 2**31, 2**63, 10**40, 1e308, float("nan"), float("inf")]
DATES = ["0000-01-01", "0001-01-01", "9999-12-31", "2027-02-29", "1969-12-31", 0, 10**20]
TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-15T04:30:00", 10**20]
FILES = [
    b"",
    b"text",
    build_photo()[:200],
    build_photo()[:-10],
    build_photo(exif=b"Exif\0\0II*\0\xff\xff\xff\xff"),
    build_photo(exif=b"Exif\0\0not a TIFF header"),
    build_photo(image_format="GIF"),
    build_photo(image_format="PNG")[:-30],
    build_photo(image_format="WEBP")[:-10],
    build_photo(size=(1, 5000), image_format="PNG"),
    "text",
]
CURSOR_VALUES = [*WRONG_TYPES, *TEXTS[:4], *NUMBERS, *TIMES]
VALID_VALUES_BY_FORMAT = {"date": "2027-01-20", "uuid": str(uuid.UUID(int=1))}


def resolve_schema(schema):
    """Follow a reference, and take the non-null member of a union."""
    schema = schema.get("anyOf", [schema])[0]
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def generate_value(random, schema, *, name, known_values, omission_rate):
    """Return a value that fits `schema`, though it may break a rule that spans fields."""

    def generate_child(child_schema, child_name):
        return generate_value(
            random,
            child_schema,
            name=child_name,
            known_values=known_values,
            omission_rate=omission_rate,
        )

    schema = resolve_schema(schema)
    if choices := known_values.get(normalize_name(name)) or schema.get("enum"):
        return random.choice(choices)
    match schema.get("type"):
        case "object":
            return {
                key: generate_child(child_schema, key)
                for key, child_schema in schema["properties"].items()
                if key in schema.get("required", [])
                or (key != "cursor" and random.random() >= omission_rate)
            }
        case "array":
            return [generate_child(schema["items"], "")]
        case "boolean":
            return random.random() < 0.5
        case "integer" | "number":
            return 1
    return schema.get("const") or VALID_VALUES_BY_FORMAT.get(schema.get("format"), "Malay")


def list_fields(schema, value, path=()):
    """List the path and schema of everything that can be set within `value`."""
    schema = resolve_schema(schema)
    if isinstance(value, dict):
        children = [(key, child, value.get(key)) for key, child in schema["properties"].items()]
    elif isinstance(value, list) and value:
        children = [(0, schema["items"], value[0])]
    else:
        children = []
    fields = []
    for key, child_schema, child_value in children:
        fields.append(((*path, key), resolve_schema(child_schema), child_value))
        fields += list_fields(child_schema, child_value, (*path, key))
    return fields


def list_boundary_values(schema, valid_value):
    """List the values at and beyond the limits of `schema` and of its storage type."""
    if "contentMediaType" in schema:
        return FILES
    if "enum" in schema:
        return [*schema["enum"], "\0", "unknown"]
    if schema.get("format") in ("date", "date-time"):
        return DATES if schema["format"] == "date" else TIMES
    if schema.get("format") == "uuid":
        return [str(uuid.UUID(int=0)), "\0", "not-a-uuid"]
    match schema.get("type"):
        case "string":
            length = schema.get("maxLength", 100)
            return [*TEXTS, "😀" * length, "ﷺ" * length, "a " * (length // 2), "a" * (length + 1)]
        case "integer" | "number":
            limits = [schema[key] for key in ("minimum", "maximum") if key in schema]
            return [*NUMBERS, *(int(limit) + step for limit in limits for step in (-1, 0, 1))]
        case "array":
            length = schema.get("maxItems", 40)
            return [(valid_value or [])[:1] * count for count in (0, 2, length, length + 1)]
    return [True, False]
