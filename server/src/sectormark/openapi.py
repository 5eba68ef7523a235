"""Prints the OpenAPI document: `python -m sectormark.openapi`."""

import json

from sectormark.api import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
