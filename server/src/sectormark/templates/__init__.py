"""Versioned form templates, and the validation and redaction of form values."""
