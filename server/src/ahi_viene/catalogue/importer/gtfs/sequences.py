"""Orders the rows of a trip or shape by their sequence numbers."""

from operator import itemgetter
from typing import TypeVar

from ahi_viene.catalogue.importer.errors import CatalogueImportError

Value = TypeVar("Value")


def order_by_sequence(rows: list[tuple[int, Value]], description: str) -> list[list[Value]]:
    """Return the values of `rows` in sequence order, as a list of versions.

    A valid feed has one version. Some feeds list two versions of a shape or trip under one id,
    one after the other, so that the sequence numbers start again.
    """
    values_by_sequence = dict(rows)
    if len(values_by_sequence) == len(rows) or len(values_by_sequence) == len(set(rows)):
        return [[value for _, value in sorted(values_by_sequence.items(), key=itemgetter(0))]]

    first_sequence = rows[0][0]
    versions: list[list[Value]] = [[]]
    previous_sequence = first_sequence
    for sequence, value in rows:
        if sequence < previous_sequence:
            if sequence != first_sequence:
                raise CatalogueImportError(
                    f"{description} repeats sequence numbers in unsorted rows, "
                    "so its order is ambiguous"
                )
            versions.append([])
        versions[-1].append(value)
        previous_sequence = sequence
    return versions
