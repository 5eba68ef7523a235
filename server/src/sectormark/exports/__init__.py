"""Streamed CSV, GeoJSON and ZIP exports."""
