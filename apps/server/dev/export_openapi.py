"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.app import create_dev_app
from dev.database import DEFAULT_DATABASE_URL

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = create_dev_app(DEFAULT_DATABASE_URL).openapi()
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")
