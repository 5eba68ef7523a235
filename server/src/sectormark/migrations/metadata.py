"""The metadata of every table. Importing a models module registers its tables."""

from importlib import import_module

from sectormark.database import Base

for package in ("addresses", "auth", "photos", "records", "teams", "users"):
    import_module(f"sectormark.{package}.models")

metadata = Base.metadata
