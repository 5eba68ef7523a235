"""Paged lists and details of records, for the web manager."""
