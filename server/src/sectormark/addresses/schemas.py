from sectormark.schemas import ApiModel


class NearbyAddress(ApiModel):
    label: str
    lat: float
    lon: float
    distance_m: float


class AddressLookup(ApiModel):
    """`address` is null when the table has no entry within 100 m."""

    address: NearbyAddress | None
