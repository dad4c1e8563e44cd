"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dulang.routes import create_api

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    OUTPUT_PATH.write_text(f"{document}\n", encoding="utf-8")
