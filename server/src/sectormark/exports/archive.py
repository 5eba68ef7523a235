"""A ZIP file of an incident: the CSV files, the GeoJSON and the photos."""

import io
import time
from collections.abc import AsyncIterator
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

import aiofiles
from typing_extensions import Buffer

from sectormark.exports.csv_format import CsvFormat
from sectormark.exports.form_csv import list_form_tables, stream_form_csv
from sectormark.exports.geojson import stream_geojson
from sectormark.exports.marking_csv import MARKING_TABLE
from sectormark.exports.message_csv import MESSAGE_TABLE
from sectormark.exports.record_csv import stream_record_csv
from sectormark.exports.source import ExportSource
from sectormark.photos.storage import PhotoStorage


class ChunkSink(io.RawIOBase):
    """A file that cannot seek, which makes `ZipFile` write an archive that can be streamed."""

    def __init__(self) -> None:
        self.pending = bytearray()

    def write(self, data: Buffer, /) -> int:
        self.pending += data
        return memoryview(data).nbytes

    def take_bytes(self) -> bytes:
        chunk = bytes(self.pending)
        self.pending.clear()
        return chunk


async def stream_archive(
    source: ExportSource, storage: PhotoStorage, csv_format: CsvFormat
) -> AsyncIterator[bytes]:
    """Entry names hold only ids, so no user's text can become a path."""
    documents = {
        f"forms/{table.name}.csv": stream_form_csv(source, table, csv_format)
        for table in list_form_tables()
    }
    for record_table in (MARKING_TABLE, MESSAGE_TABLE):
        documents[record_table.file_name] = stream_record_csv(source, record_table, csv_format)
    documents["records.geojson"] = stream_geojson(source)
    created_at = time.localtime()[:6]

    sink = ChunkSink()
    with ZipFile(sink, "w") as archive:
        for name, chunks in documents.items():
            entry_info = ZipInfo(name, created_at)
            entry_info.compress_type = ZIP_DEFLATED
            with archive.open(entry_info, "w", force_zip64=True) as entry:
                async for chunk in chunks:
                    entry.write(chunk)
                    yield sink.take_bytes()

        for photo in await source.list_photos():
            try:
                async with aiofiles.open(storage.get_photo_path(photo.file_id), "rb") as file:
                    content = await file.read()
            except FileNotFoundError:
                # Its record was deleted during the download.
                continue
            name = f"photos/{photo.owner_type}-{photo.owner_id}/{photo.list_index + 1}.jpg"
            archive.writestr(ZipInfo(name, created_at), content)
            yield sink.take_bytes()
    yield sink.take_bytes()
