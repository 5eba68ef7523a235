"""Prints the OpenAPI document: `python -m sectormark.openapi`."""

import json

from sectormark.app import build_openapi

if __name__ == "__main__":
    print(json.dumps(build_openapi(), indent=2))
