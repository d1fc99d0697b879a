"""Turns the values that a file holds into the values that the API returns."""
