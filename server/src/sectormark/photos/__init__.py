"""Photo upload, storage and thumbnails."""
