"""Password hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# OWASP's argon2id parameters: 19 MiB, two passes, one lane.
CRYPT_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)
# Bounds memory and CPU when a whole team signs in at once.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(HASHING_EXECUTOR, CRYPT_CONTEXT.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, take as long as with one, so timing reveals no account."""
    loop = asyncio.get_running_loop()
    if password_hash is None:
        await loop.run_in_executor(HASHING_EXECUTOR, CRYPT_CONTEXT.dummy_verify)
        return False
    return await loop.run_in_executor(
        HASHING_EXECUTOR, CRYPT_CONTEXT.verify, password, password_hash
    )
