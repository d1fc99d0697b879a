"""The importer's exception type."""


class DatasetError(Exception):
    """An import or a deletion was refused and changed nothing. The message is for the operator."""
