"""Scheduled clean-up and recovery after a restore."""
