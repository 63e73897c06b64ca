"""The error that stops an import."""


class CatalogueImportError(Exception):
    """The input cannot be imported. The message names the file, the row and the cause."""
