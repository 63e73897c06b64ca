"""Turns the stop patterns of a GTFS route into routes with at most one pattern per direction."""

import dataclasses
import hashlib
import itertools
from collections import Counter

from ahi_viene.catalogue.importer.draft import BRANCH_SEPARATOR, DraftRoute
from ahi_viene.catalogue.importer.gtfs.patterns import Pattern
from ahi_viene.catalogue.importer.lines import Coordinates, get_coordinates, measure_terminal_gap_m
from ahi_viene.catalogue.importer.log import ImportLog

_MAX_TERMINAL_GAP_M = 1_000
"""Two branch patterns are each other's return when their terminals are this close in total."""
_BRANCH_HASH_LENGTH = 6


def split_into_branches(
    route: DraftRoute, patterns: list[Pattern], log: ImportLog
) -> list[DraftRoute]:
    """Return the main route, which keeps the id and has the longest patterns, then its branches."""
    ranked = sorted(
        patterns,
        key=lambda pattern: (-len(pattern.stop_ids), pattern.stop_ids, pattern.direction_id or 0),
    )
    outbound, inbound = map(_absorb_contained, _separate_directions(ranked))
    if absorbed_count := len(ranked) - len(outbound) - len(inbound):
        log.notes.append(f"route {route.id}: patterns absorbed by a longer one: {absorbed_count}")
    if outbound and inbound and len({pattern.direction_id for pattern in ranked}) == 1:
        log.notes.append(f"route {route.id}: its two directions were inferred from its stops")

    main_group, *branch_groups = groups = _pair_patterns(outbound, inbound)
    if any(not pattern.direction.lines for group in groups for pattern in group):
        log.notes.append(f"route {route.id}: no shape; its stops are joined by straight lines")
    routes = [dataclasses.replace(route, directions=[pattern.direction for pattern in main_group])]
    for group, suffix in zip(branch_groups, _create_branch_suffixes(branch_groups), strict=True):
        stops = group[0].direction.stops
        branch = dataclasses.replace(
            route,
            id=f"{route.id}{BRANCH_SEPARATOR}{suffix}",
            name=f"{route.name or route.code} ({group[0].direction.headsign or stops[-1].name})",
            directions=[pattern.direction for pattern in group],
        )
        log.notes.append(
            f"route {route.id}: the pattern from {stops[0].name} to {stops[-1].name} "
            f"is the branch route {branch.id}"
        )
        routes.append(branch)
    return routes


def _is_subsequence(stop_ids: tuple[str, ...], longer_stop_ids: tuple[str, ...]) -> bool:
    remaining = iter(longer_stop_ids)
    return all(stop_id in remaining for stop_id in stop_ids)


def _get_terminals(pattern: Pattern) -> Coordinates:
    stops = pattern.direction.stops
    return get_coordinates([stops[0], stops[-1]])


def _measure_return_gap_m(pattern: Pattern, other: Pattern) -> float:
    """Return 0 when each pattern starts where the other ends."""
    return measure_terminal_gap_m(_get_terminals(pattern), _get_terminals(other)[::-1])


def _is_opposite(pattern: Pattern, reference: Pattern) -> bool:
    """Compare the terminals and, where they are inconclusive, the order of the shared stops."""
    same_gap_m = measure_terminal_gap_m(_get_terminals(pattern), _get_terminals(reference))
    return_gap_m = _measure_return_gap_m(pattern, reference)
    if min(same_gap_m, return_gap_m) < max(same_gap_m, return_gap_m) / 2:
        return return_gap_m < same_gap_m
    reference_indexes = {stop_id: index for index, stop_id in enumerate(reference.stop_ids)}
    indexes = [reference_indexes[id_] for id_ in pattern.stop_ids if id_ in reference_indexes]
    return sum(1 if end < start else -1 for start, end in itertools.pairwise(indexes)) > 0


def _separate_directions(ranked: list[Pattern]) -> tuple[list[Pattern], list[Pattern]]:
    """Use the feed's direction ids where they distinguish two directions, else infer them."""
    reference = next((pattern for pattern in ranked if pattern.direction_id is not None), ranked[0])
    has_both_directions = {0, 1} <= {pattern.direction_id for pattern in ranked}
    directions: tuple[list[Pattern], list[Pattern]] = ([], [])
    for pattern in ranked:
        direction_id = pattern.direction_id
        if direction_id is None or not has_both_directions:
            is_opposite = pattern is not reference and _is_opposite(pattern, reference)
            direction_id = (reference.direction_id or 0) ^ is_opposite
        directions[direction_id].append(pattern)
    return directions


def _absorb_contained(ranked: list[Pattern]) -> list[Pattern]:
    kept: list[Pattern] = []
    for pattern in ranked:
        if not any(_is_subsequence(pattern.stop_ids, longer.stop_ids) for longer in kept):
            kept.append(pattern)
    return kept


def _pair_patterns(outbound: list[Pattern], inbound: list[Pattern]) -> list[list[Pattern]]:
    """Group each outbound pattern with its return. The first group takes the best one there is."""
    unpaired = list(inbound)
    groups: list[list[Pattern]] = []
    for pattern in outbound:
        gaps_m = [_measure_return_gap_m(pattern, candidate) for candidate in unpaired]
        if gaps_m and (not groups or min(gaps_m) <= _MAX_TERMINAL_GAP_M):
            groups.append([pattern, unpaired.pop(gaps_m.index(min(gaps_m)))])
        else:
            groups.append([pattern])
    return groups + [[pattern] for pattern in unpaired]


def _create_branch_suffixes(groups: list[list[Pattern]]) -> list[str]:
    """Derive each suffix from the terminals, so that it survives changes to the other stops.

    Branches with the same terminals are distinguished by all their stops.
    """
    terminals = [(group[0].stop_ids[0], group[0].stop_ids[-1]) for group in groups]
    terminal_counts = Counter(terminals)
    keys = (
        ends if terminal_counts[ends] == 1 else (*group[0].stop_ids, str(group[0].direction_id))
        for group, ends in zip(groups, terminals, strict=True)
    )
    return [
        hashlib.sha256("\n".join(key).encode()).hexdigest()[:_BRANCH_HASH_LENGTH] for key in keys
    ]
