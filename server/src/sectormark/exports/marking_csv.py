"""The columns of the markings. A cell is empty where a marking's kind lacks the field."""

from collections.abc import Mapping
from operator import attrgetter

from sectormark.exports.record_csv import RECEIVED_COLUMN, CsvColumn, RecordRow, RecordTable
from sectormark.records.models import Marking
from sectormark.templates.schemas import LocalizedText

KIND_LABELS = {
    "search": LocalizedText(en="Search X", es="Búsqueda", fr="Fouille"),
    "worksite": LocalizedText(en="Worksite", es="Sitio", fr="Chantier"),
    "victim": LocalizedText(en="Victim", es="Víctima", fr="Victime"),
    "clearance": LocalizedText(en="Cleared", es="Despejado", fr="Vérifié"),
}
CATEGORY_LABELS = {"none": LocalizedText(en="None", es="Ninguna", fr="Aucune")}
LETTER_LABELS = {
    "C": LocalizedText(en="C: nobody", es="C: nadie", fr="C : personne"),
    "D": LocalizedText(en="D: deceased only", es="D: solo fallecidos", fr="D : décédés uniquement"),
}
ARROW_LABELS = {
    "up": LocalizedText(en="Up", es="Arriba", fr="Haut"),
    "down": LocalizedText(en="Down", es="Abajo", fr="Bas"),
    "left": LocalizedText(en="Left", es="Izquierda", fr="Gauche"),
    "right": LocalizedText(en="Right", es="Derecha", fr="Droite"),
}


def create_field_column(
    key: str, labels: Mapping[str, LocalizedText] | None = None, **headings: str
) -> CsvColumn:
    """A column of the payload's field `key`. A value in `labels` is written as its label."""

    def read_field(row: RecordRow) -> object:
        value = row.content.get(key)
        return labels.get(value, value) if labels else value

    return CsvColumn(LocalizedText(**headings), read_field)


def create_count_column(count_key: str, history_key: str, **headings: str) -> CsvColumn:
    """A column of a search marking's count, or the last count of a victim marking's history."""

    def read_count(row: RecordRow) -> object:
        history = row.content.get(history_key)
        return history[-1] if history else row.content.get(count_key)

    return CsvColumn(LocalizedText(**headings), read_count)


def format_asr_rows(row: RecordRow) -> str:
    return "; ".join(
        f"{asr_row['teamIdLabel']} ASR {asr_row['asrLevel']} {asr_row['completedAt']}"
        for asr_row in row.content.get("asrRows", [])
    )


MARKING_TABLE = RecordTable(
    file_name="markings.csv",
    model=Marking,
    selected_columns=[Marking.content],
    csv_columns=[
        create_field_column("worksiteId", en="Worksite ID", es="ID del sitio", fr="ID du chantier"),
        create_field_column("kind", KIND_LABELS, en="Kind", es="Tipo", fr="Type"),
        create_field_column("teamIdLabel", en="Team ID", es="ID del equipo", fr="ID de l'équipe"),
        create_count_column("liveCount", "liveCounts", en="Live", es="Vivos", fr="Vivants"),
        create_count_column("deadCount", "deadCounts", en="Dead", es="Fallecidos", fr="Décédés"),
        create_field_column("hazards", en="Hazards", es="Peligros", fr="Dangers"),
        create_field_column("timeIn", en="Time in", es="Hora de entrada", fr="Heure d'entrée"),
        create_field_column("timeOut", en="Time out", es="Hora de salida", fr="Heure de sortie"),
        create_field_column(
            "searchedArea", en="Area searched", es="Zona revisada", fr="Zone fouillée"
        ),
        create_field_column(
            "complete", en="Searched completely", es="Búsqueda completa", fr="Fouille complète"
        ),
        create_field_column(
            "triageCategory",
            CATEGORY_LABELS,
            en="Triage category",
            es="Categoría de triaje",
            fr="Catégorie de triage",
        ),
        CsvColumn(
            LocalizedText(en="ASR completed", es="ASR completados", fr="ASR terminés"),
            format_asr_rows,
        ),
        create_field_column(
            "isNoFurtherWork",
            en="No further work",
            es="Sin más trabajo",
            fr="Plus de travail requis",
        ),
        create_field_column(
            "letter", LETTER_LABELS, en="Left inside", es="Queda dentro", fr="Reste à l'intérieur"
        ),
        create_field_column("clearedAt", en="Cleared at", es="Despejado el", fr="Vérifié le"),
        create_field_column("arrow", ARROW_LABELS, en="Arrow", es="Flecha", fr="Flèche"),
        create_field_column(
            "updatedAt", en="Last edited (UTC)", es="Editado (UTC)", fr="Modifié (UTC)"
        ),
        CsvColumn(
            LocalizedText(en="Uploaded by", es="Enviado por", fr="Envoyé par"),
            attrgetter("author_name"),
        ),
        RECEIVED_COLUMN,
        create_field_column("formId", en="Form ID", es="ID del formulario", fr="ID de la fiche"),
    ],
)
