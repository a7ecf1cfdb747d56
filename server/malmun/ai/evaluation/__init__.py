"""Measures feedback against reference corrections."""
