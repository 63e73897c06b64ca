"""Orders the rows of a trip or shape by their sequence numbers."""

import itertools
from typing import TypeVar

from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.log import ImportLog

Value = TypeVar("Value")

_MIN_DISTINCT_SHARE = 0.7


def order_by_sequence(
    rows: list[tuple[int, Value]], label: str, log: ImportLog
) -> list[list[Value]]:
    """Return the values of `rows` in sequence order, as a list of versions.

    A valid feed has one version. Some feeds repeat an occasional number in adjacent rows, and
    some list two versions of a shape or trip under one id, one after the other.
    """
    values_by_sequence = dict(rows)
    distinct_count = len(values_by_sequence)
    if distinct_count == len(rows) or distinct_count == len(set(rows)):
        return [[values_by_sequence[sequence] for sequence in sorted(values_by_sequence)]]

    is_sorted = all(start[0] <= end[0] for start, end in itertools.pairwise(rows))
    # Sorting a file that lists two versions interleaves them, and repeats every number.
    if is_sorted and distinct_count > len(rows) * _MIN_DISTINCT_SHARE:
        log.notes.append(f"{label} repeats sequence numbers; the order of its rows is used")
        return [[value for _, value in rows]]

    versions: list[dict[int, Value]] = [{}]
    for sequence, value in rows:
        if sequence in versions[-1]:
            versions.append({})
        versions[-1][sequence] = value
    if len({min(version) for version in versions}) > 1 or min(map(len, versions)) < 2:
        raise CatalogueImportError(f"{label} repeats sequence numbers, so its order is ambiguous")
    log.notes.append(f"{label} is listed {len(versions)} times; one version is used")
    return [[version[sequence] for sequence in sorted(version)] for version in versions]
