"""The nearest entry of the address table, on PostgreSQL's built-in geometry."""

import math

from sqlalchemy import Float, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.addresses.models import Address
from sectormark.addresses.schemas import NearbyAddress

MAX_DISTANCE_M = 100
METERS_PER_DEGREE = 111_195


async def has_addresses(session: AsyncSession) -> bool:
    return await session.scalar(select(Address.id).limit(1)) is not None


async def find_nearest_address(
    session: AsyncSession, lat: float, lon: float
) -> NearbyAddress | None:
    """Treats the ground as flat, which over `MAX_DISTANCE_M` is accurate to under a meter."""
    lon_scale = math.cos(math.radians(lat))
    lat_radius = MAX_DISTANCE_M / METERS_PER_DEGREE
    lon_radius = min(lat_radius / lon_scale, 180)

    # The second box is the same area as seen from the other side of the antimeridian.
    is_in_range = or_(
        *(
            func.point(Address.lon, Address.lat).bool_op("<@")(
                func.box(
                    func.point(center_lon - lon_radius, lat - lat_radius),
                    func.point(center_lon + lon_radius, lat + lat_radius),
                )
            )
            for center_lon in (lon, lon - math.copysign(360, lon))
        )
    )
    lon_difference = func.abs(Address.lon - lon, type_=Float)
    east_degrees = func.least(lon_difference, 360 - lon_difference, type_=Float) * lon_scale
    # `<->` is the distance between two points. Unlike a sum of squares it cannot underflow.
    distance_degrees = func.point(east_degrees, Address.lat).op("<->", return_type=Float)(
        func.point(0.0, lat)
    )
    distance_m = (distance_degrees * METERS_PER_DEGREE).label("distance_m")
    result = await session.execute(
        select(Address.label, Address.lat, Address.lon, distance_m)
        .where(is_in_range)
        .order_by(distance_m, Address.id)
        .limit(1)
    )
    nearest = result.one_or_none()
    if nearest is None or nearest.distance_m > MAX_DISTANCE_M:
        return None
    return NearbyAddress.model_validate(nearest)
