"""Merges the observations of one route into vehicles."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from ahi_viene import rules
from ahi_viene.activity.observations import Observation
from ahi_viene.activity.schemas import Vehicle

# How long a vehicle may have stood at a stop between two observations.
DWELL_SECONDS = 30
# A trip places its vehicle in preference to a report that is up to this much newer.
TRIP_PREFERENCE = timedelta(seconds=60)


def group_by_vehicle(
    observations: Sequence[Observation], typical_speed_mps: float
) -> list[list[Observation]]:
    """Group observations by vehicle. The first of each group is the one that places its marker."""
    markers = [each for each in observations if not each.is_replaced_by_trip]
    groups: list[list[Observation]] = []
    for observation in sorted(markers, key=_rank_observation, reverse=True):
        for group in groups:
            if _is_same_vehicle(group[0], observation, typical_speed_mps):
                group.append(observation)
                break
        else:
            groups.append([observation])

    # A replaced report follows its rider's trip, to which it adds the crowding.
    trip_groups = {each.user_id: group for group in groups for each in group if each.is_trip}
    for observation in observations:
        if observation.is_replaced_by_trip and observation.user_id in trip_groups:
            trip_groups[observation.user_id].append(observation)
    return groups


def describe_vehicle(group: Sequence[Observation]) -> Vehicle:
    latest = group[0]
    # The oldest trip, else the oldest report, names the marker, so that newcomers keep its id.
    oldest = min(group, key=lambda each: (not each.is_trip, each.created_at, each.vehicle_id))
    rated = max(group, key=lambda each: (each.crowding is not None, each.observed_at))
    speeds = (round(each.speed_mps, 1) for each in group if each.speed_mps is not None)
    return Vehicle(
        id=oldest.vehicle_id,
        type=latest.type,
        direction_id=latest.direction_id,
        lat=round(latest.lat, 6),
        lon=round(latest.lon, 6),
        distance_along_m=round(latest.distance_along_m),
        bearing=round(latest.bearing) % 360,
        observed_at=latest.observed_at,
        crowding=rated.crowding,
        rider_count=len({each.user_id for each in group}),
        is_premium=any(each.is_premium for each in group),
        speed_mps=next(speeds, None),
    )


def _rank_observation(observation: Observation) -> tuple[datetime, str]:
    preference = TRIP_PREFERENCE if observation.is_trip else timedelta()
    return observation.observed_at + preference, observation.vehicle_id


def _is_same_vehicle(first: Observation, second: Observation, typical_speed_mps: float) -> bool:
    """Tell whether the older observation, advanced to the newer one's time, lies close to it."""
    if first.direction_id != second.direction_id:
        return False
    older, newer = (first, second) if first.observed_at <= second.observed_at else (second, first)
    speed_mps = newer.speed_mps if older.speed_mps is None else older.speed_mps
    if speed_mps is None:
        speed_mps = typical_speed_mps
    elapsed_seconds = (newer.observed_at - older.observed_at).total_seconds()
    min_advance_m = speed_mps * max(0, elapsed_seconds - DWELL_SECONDS)
    max_advance_m = speed_mps * elapsed_seconds
    advance_m = newer.distance_along_m - older.distance_along_m
    margin_m = rules.VEHICLE_MERGE_DISTANCE_M
    return min_advance_m - margin_m <= advance_m <= max_advance_m + margin_m
