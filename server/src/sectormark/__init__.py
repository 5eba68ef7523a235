"""The Sectormark server: sync API, web manager and operator CLI."""
