"""Decompresses gzip request bodies and limits every body as it streams in.

FastAPI's `max_body_size` is not used: it answers in plain text, without an error code.
"""

import zlib

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.storage import MAX_PHOTO_BYTES

DEFAULT_BODY_BYTES = 64 * 1024
MAX_MUTATIONS_BODY_BYTES = 16 * 1024 * 1024
# A parsed value takes about 70 bytes, so 16 MiB of "{}," would need 400 MB. Track points, the
# densest real content, reach 1.5 million values in 16 MiB.
MAX_JSON_VALUE_COUNT = 2_000_000
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


class BodyReader:
    """An ASGI `receive` that raises `ApiError` as soon as the body passes its limit."""

    def __init__(self, scope: Scope, receive: Receive) -> None:
        self.receive = receive
        self.headers = Headers(scope=scope)
        self.encoding = self.headers.get("content-encoding", "identity").lower()
        self.decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
        self.has_content = False
        self.byte_count = 0
        self.json_value_count = 0
        self.is_photo = "/photos/" in scope["path"]
        if self.is_photo:
            # The margin is for the multipart framing. The route checks the file's exact size.
            self.max_bytes = MAX_PHOTO_BYTES + DEFAULT_BODY_BYTES
        elif scope["path"].endswith("/mutations"):
            self.max_bytes = MAX_MUTATIONS_BODY_BYTES
        else:
            self.max_bytes = DEFAULT_BODY_BYTES

    async def __call__(self) -> Message:
        if self.encoding not in ("identity", "gzip"):
            raise ApiError(ErrorCode.UNSUPPORTED_ENCODING, "Content-Encoding must be gzip.")
        self.check_size(int(self.headers.get("content-length", 0)))

        message = await self.receive()
        if message["type"] != "http.request":
            return message
        chunk: bytes = message.get("body", b"")
        # On iOS the networking layer compresses, after the app has set the header. Should it not,
        # the records must still get through.
        if not self.has_content and chunk.startswith(b"{"):
            self.encoding = "identity"
        self.has_content = self.has_content or bool(chunk)
        if self.encoding == "gzip":
            chunk = self.decompress_chunk(chunk, is_last=not message.get("more_body", False))
        self.byte_count += len(chunk)
        self.check_size(self.byte_count)
        if not self.is_photo:
            self.count_json_values(chunk)
        return {**message, "body": chunk}

    def decompress_chunk(self, chunk: bytes, *, is_last: bool) -> bytes:
        try:
            # One byte over the limit is enough to refuse the request.
            output = self.decompressor.decompress(chunk, self.max_bytes - self.byte_count + 1)
        except zlib.error as error:
            raise ApiError(ErrorCode.INVALID_REQUEST, "The body is not valid gzip.") from error
        self.check_size(self.byte_count + len(output))
        if self.decompressor.unused_data or (is_last and not self.decompressor.eof):
            raise ApiError(ErrorCode.INVALID_REQUEST, "The body is not one whole gzip stream.")
        return output

    def check_size(self, byte_count: int) -> None:
        if byte_count <= self.max_bytes:
            return
        if self.is_photo:
            raise ApiError(ErrorCode.PHOTO_TOO_LARGE, f"file exceeds {MAX_PHOTO_BYTES} bytes.")
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"The body exceeds {self.max_bytes} bytes.")

    def count_json_values(self, chunk: bytes) -> None:
        self.json_value_count += chunk.count(b",") + chunk.count(b"[") + chunk.count(b"{")
        if self.json_value_count > MAX_JSON_VALUE_COUNT:
            raise ApiError(
                ErrorCode.REQUEST_TOO_LARGE, f"The body exceeds {MAX_JSON_VALUE_COUNT} JSON values."
            )


class RequestBodyMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope["method"] not in ("GET", "HEAD"):
            receive = BodyReader(scope, receive)
        await self.app(scope, receive, send)
