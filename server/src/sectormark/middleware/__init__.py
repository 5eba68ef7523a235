"""ASGI middleware and the translation of exceptions into error responses."""
