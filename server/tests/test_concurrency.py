import asyncio

from fastapi import Depends, FastAPI
from httpx2 import ASGITransport, AsyncClient

from sectormark.concurrency import ConcurrencyLimit


def test_serves_every_request_but_only_the_limit_at_a_time() -> None:
    app = FastAPI()
    app.state.semaphores = {}
    running_count = 0

    @app.get("/", dependencies=[Depends(ConcurrencyLimit(2), scope="function")])
    async def count_running_requests() -> int:
        nonlocal running_count
        running_count += 1
        count_at_start = running_count
        await asyncio.sleep(0)
        running_count -= 1
        return count_at_start

    async def send_requests() -> list[int]:
        async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
            responses = await asyncio.gather(*(client.get("/") for _ in range(6)))
            return [response.json() for response in responses]

    assert max(asyncio.run(send_requests())) == 2
