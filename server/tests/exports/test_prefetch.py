import asyncio
from collections.abc import AsyncIterator

import pytest

from sectormark.exports.prefetch import prefetch_items


def test_produces_one_item_ahead_of_a_slow_consumer() -> None:
    produced_items: list[int] = []

    async def produce_items() -> AsyncIterator[int]:
        for item in range(5):
            produced_items.append(item)
            yield item

    async def consume_first_item() -> None:
        items = prefetch_items(produce_items())
        await anext(items)
        for _ in range(10):
            await asyncio.sleep(0)

    asyncio.run(consume_first_item())

    assert produced_items == [0, 1]


def test_raises_the_error_of_a_prefetched_item() -> None:
    async def produce_items() -> AsyncIterator[int]:
        yield 0
        raise ConnectionError

    async def consume_items() -> list[int]:
        return [item async for item in prefetch_items(produce_items())]

    with pytest.raises(ConnectionError):
        asyncio.run(consume_items())
