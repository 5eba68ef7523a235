"""Keeps bulk work from taking every database connection, so that answers never wait behind it."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass

from fastapi import Request


@dataclass(frozen=True, eq=False)
class ConcurrencyLimit:
    """Admits `request_count` requests at a time in each worker, as a dependency or a semaphore."""

    request_count: int

    def get_semaphore(self, request: Request) -> asyncio.Semaphore:
        semaphores: dict[ConcurrencyLimit, asyncio.Semaphore] = request.app.state.semaphores
        return semaphores.setdefault(self, asyncio.Semaphore(self.request_count))

    async def __call__(self, request: Request) -> AsyncIterator[None]:
        async with self.get_semaphore(request):
            yield
