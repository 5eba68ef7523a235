"""The columns of the chat log."""

from operator import attrgetter

from sectormark.exports.record_csv import RECEIVED_COLUMN, CsvColumn, RecordTable
from sectormark.records.models import Message
from sectormark.schemas import format_instant
from sectormark.templates.schemas import LocalizedText

MESSAGE_TABLE = RecordTable(
    file_name="chat.csv",
    model=Message,
    selected_columns=[Message.sent_at, Message.text],
    csv_columns=[
        RECEIVED_COLUMN,
        CsvColumn(
            LocalizedText(en="Written (UTC)", es="Escrito (UTC)", fr="Écrit (UTC)"),
            lambda row: format_instant(row.sent_at),
        ),
        CsvColumn(LocalizedText(en="Author", es="Autor", fr="Auteur"), attrgetter("author_name")),
        CsvColumn(LocalizedText(en="Message", es="Mensaje", fr="Message"), attrgetter("text")),
    ],
)
