from typing import Literal

from sectormark.schemas import ApiModel


class Health(ApiModel):
    """A captive portal cannot produce this body, so it proves that the server answered."""

    service: Literal["sectormark"]


class ClientConfig(ApiModel):
    version: str
    mapbox_token: str | None
    is_mail_configured: bool
    has_addresses: bool
