from typing import Annotated

from fastapi import APIRouter, Depends, Query

from sectormark.addresses.lookup import find_nearest_address
from sectormark.addresses.schemas import AddressLookup
from sectormark.auth.dependencies import require_user
from sectormark.database import DatabaseSession

router = APIRouter(prefix="/addresses", tags=["addresses"], dependencies=[Depends(require_user)])


@router.get("/nearest")
async def get_nearest_address(
    lat: Annotated[float, Query(ge=-90, le=90)],
    lon: Annotated[float, Query(ge=-180, le=180)],
    session: DatabaseSession,
) -> AddressLookup:
    return AddressLookup(address=await find_nearest_address(session, lat, lon))
