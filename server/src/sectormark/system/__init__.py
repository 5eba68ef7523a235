"""Health, readiness, client configuration and the web manager's files."""
