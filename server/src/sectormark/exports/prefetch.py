"""Overlaps the stages of a streamed export."""

import asyncio
from collections.abc import AsyncIterator
from typing import TypeVar

ItemT = TypeVar("ItemT")


async def prefetch_items(items: AsyncIterator[ItemT]) -> AsyncIterator[ItemT]:
    """Produce the next of `items` while the caller awaits something else, at most one ahead."""
    item = await anext(items, None)
    while item is not None:
        next_item = asyncio.ensure_future(anext(items, None))
        yield item
        item = await next_item
