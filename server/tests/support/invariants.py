"""What must hold in the database after any sequence of requests."""

from collections import Counter
from itertools import combinations

from sqlalchemy import select

from ahi_viene.models.point_event import PointEvent
from ahi_viene.models.report import Report
from ahi_viene.models.trip import SharedTrip
from ahi_viene.models.user import User
from ahi_viene.rules import CITY_TIME_ZONE


def assert_invariants(database):
    with database.read() as session:
        users, events, trips, reports = (
            session.scalars(select(model)).all() for model in (User, PointEvent, SharedTrip, Report)
        )

    points_by_user, points_by_day = Counter(), Counter()
    for event in events:
        day = event.created_at.astimezone(CITY_TIME_ZONE).date()
        points_by_user[event.user_id] += event.amount
        points_by_day[event.user_id, day] += event.amount
    assert all(user.points == points_by_user[user.id] for user in users)
    assert max(points_by_day.values(), default=0) <= 300

    active_trip_counts = Counter(trip.user_id for trip in trips if trip.state == "active")
    assert max(active_trip_counts.values(), default=0) <= 1
    for trip in trips:
        amounts = [event.amount for event in events if event.source_id == trip.id]
        assert amounts == ([] if trip.state == "active" else [trip.points_earned])
        assert trip.points_earned <= 60

    for first, second in combinations(reports, 2):
        if (first.user_id, first.route_id) == (second.user_id, second.route_id):
            assert abs(first.created_at - second.created_at).total_seconds() >= 120
