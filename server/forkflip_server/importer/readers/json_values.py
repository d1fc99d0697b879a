"""Validation that the two JSON readers share."""

from typing import Annotated

from pydantic import BeforeValidator, ValidationError

from forkflip_server.importer.records import SkippedRecord, reject_record


def _convert_tags(tags: object) -> object:
    # GIS tools write null for an absent tag, and numbers for numeric ones.
    if not isinstance(tags, dict):
        return tags or {}
    return {key: str(value) for key, value in tags.items() if isinstance(value, str | int | float)}


JsonTags = Annotated[dict[str, str], BeforeValidator(_convert_tags)]


def reject_malformed_record(label: str, error: ValidationError) -> SkippedRecord:
    first_error = error.errors()[0]
    field_path = ".".join(str(part) for part in first_error["loc"])
    return reject_record(label, f"{field_path or 'value'}: {first_error['msg']}")
