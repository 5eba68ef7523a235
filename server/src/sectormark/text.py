"""Text normalization for search."""

import re
import unicodedata

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
DOTLESS_I = "\u0131"


def fold_text(text: str) -> str:
    """Return `text` in lower case without accents, as the app's `foldText` does."""
    if text.isascii():
        return text.lower()
    unaccented = COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text))
    return unaccented.lower().replace(DOTLESS_I, "i")
