"""Streams the file of a multipart upload.

FastAPI's `UploadFile` is not used: it spools to a temporary file, so a photo is written twice.
"""

from collections.abc import AsyncIterator

from fastapi import Request
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect

from sectormark.errors import ApiError, ErrorCode

MULTIPART_MEDIA_TYPE = "multipart/form-data"
FILE_PART_NAME = "file"
MAX_PART_COUNT = 10
REQUEST_BODY_OPENAPI = {
    "required": True,
    "content": {
        MULTIPART_MEDIA_TYPE: {
            "schema": {
                "type": "object",
                "properties": {FILE_PART_NAME: {"type": "string", "format": "binary"}},
                "required": [FILE_PART_NAME],
            }
        }
    },
}


class FilePartParser:
    """Extracts the content of the part named `FILE_PART_NAME`, and discards other parts."""

    def __init__(self, boundary: bytes) -> None:
        self.part_count = 0
        self.header_name = b""
        self.header_value = b""
        self.is_in_file = False
        self.is_file_complete = False
        self.file_chunks: list[bytes] = []
        self.parser = MultipartParser(
            boundary,
            {
                "on_part_begin": self.begin_part,
                "on_header_field": self.append_header_name,
                "on_header_value": self.append_header_value,
                "on_header_end": self.end_header,
                "on_part_data": self.append_part_data,
                "on_part_end": self.end_part,
            },
        )

    def parse_chunk(self, body_chunk: bytes) -> bytes:
        """Return the bytes of `body_chunk` that belong to the file."""
        self.file_chunks.clear()
        self.parser.write(body_chunk)
        return b"".join(self.file_chunks)

    def begin_part(self) -> None:
        self.part_count += 1
        if self.part_count > MAX_PART_COUNT:
            raise ApiError(ErrorCode.INVALID_REQUEST, f"The body exceeds {MAX_PART_COUNT} parts.")

    def append_header_name(self, data: bytes, start: int, end: int) -> None:
        self.header_name += data[start:end]

    def append_header_value(self, data: bytes, start: int, end: int) -> None:
        self.header_value += data[start:end]

    def end_header(self) -> None:
        if self.header_name.lower() == b"content-disposition":
            _, options = parse_options_header(self.header_value)
            self.is_in_file = options.get(b"name") == FILE_PART_NAME.encode()
        if self.is_in_file and self.is_file_complete:
            raise ApiError(ErrorCode.INVALID_REQUEST, "The body has more than one file part.")
        self.header_name = self.header_value = b""

    def append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self.is_in_file:
            self.file_chunks.append(data[start:end])

    def end_part(self) -> None:
        if self.is_in_file:
            self.is_file_complete = True
        self.is_in_file = False


async def stream_file_part(request: Request) -> AsyncIterator[bytes]:
    """Yield the file's content as it arrives. Raises `ApiError` unless all of it does."""
    media_type, options = parse_options_header(request.headers.get("content-type"))
    if media_type.lower() != MULTIPART_MEDIA_TYPE.encode() or b"boundary" not in options:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, f"Content-Type must be {MULTIPART_MEDIA_TYPE} with boundary."
        )
    try:
        parser = FilePartParser(options[b"boundary"])
        async for body_chunk in request.stream():
            if file_chunk := parser.parse_chunk(body_chunk):
                yield file_chunk
    except (FormParserError, ClientDisconnect) as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The body is not valid multipart.") from error
    if not parser.is_file_complete:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The body has no complete file part.")
