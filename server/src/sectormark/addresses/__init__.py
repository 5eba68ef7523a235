"""The imported address table and its nearest-entry lookup."""
