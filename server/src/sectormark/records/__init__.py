"""Field records: mutations, storage and the change feed."""
