"""Imports venue files: readers, then normalization, staging, matching and merging."""
