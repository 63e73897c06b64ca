"""Seeded random sequences of reports, positions, stops and clock changes."""

from datetime import datetime, timedelta

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import delete

from ahi_viene.maintenance import run_maintenance
from ahi_viene.models.user import User
from tests.support.invariants import assert_invariants
from tests.support.points import grant_points
from tests.support.riders import Rider, get_vehicles

ROUTE_IDS = ["straight", "split", "spur"]

rider_indexes = st.sampled_from([0, 0, 1])
route_ids = st.sampled_from(ROUTE_IDS)
direction_ids = st.sampled_from([0, 1])
points = st.tuples(st.integers(0, 2000), st.sampled_from([0, 0, 10, -100, 400, -900]))
durations = st.sampled_from([1, 15, 61, 120, 180, 600, 3600, 3 * 3600, 11 * 3600])


class RiderMachine(RuleBasedStateMachine):
    def __init__(self, client, context):
        super().__init__()
        self.client = client
        self.context = context
        self.final_trips = {}
        with context.database.write() as session:
            session.execute(delete(User))
        context.clock.advance(60)
        self.riders = [Rider(client), Rider(client)]

    @initialize(amount=st.sampled_from([0, 250, 288]))
    def approach_daily_cap(self, amount):
        grant_points(self.context.database, self.riders[0], amount, self.context.clock.now())
        for rider in self.riders:
            rider.start_trip()

    @rule(index=rider_indexes, point=points, route_id=route_ids, direction_id=direction_ids)
    def send_report(self, index, point, route_id, direction_id):
        response = self.riders[index].send_report(point, routeId=route_id, directionId=direction_id)
        assert response.status_code in {201, 422}

    @rule(index=rider_indexes, point=points, route_id=route_ids, direction_id=direction_ids)
    def start_trip(self, index, point, route_id, direction_id):
        response = self.riders[index].start_trip(point, routeId=route_id, directionId=direction_id)
        assert response.status_code in {201, 409, 422}

    @rule(index=rider_indexes, point=points, age_seconds=st.sampled_from([0, 0, 30, 90]))
    def send_position(self, index, point, age_seconds):
        self.check_trip(self.riders[index].send_position(point, ageSeconds=age_seconds))

    @rule(index=rider_indexes, elapsed_seconds=st.none() | durations)
    def stop_trip(self, index, elapsed_seconds):
        self.check_trip(self.riders[index].stop_trip({"elapsedSeconds": elapsed_seconds}))

    @rule(seconds=durations, has_maintenance=st.booleans())
    def advance_clock(self, seconds, has_maintenance):
        self.context.clock.advance(seconds)
        if has_maintenance:
            run_maintenance(self.context.database, self.context.clock)

    @rule(route_id=route_ids)
    def poll_route(self, route_id):
        vehicles = get_vehicles(self.client, route_id)
        assert len({vehicle["id"] for vehicle in vehicles}) == len(vehicles)
        for vehicle in vehicles:
            age = self.context.clock.now() - datetime.fromisoformat(vehicle["observedAt"])
            assert timedelta() <= age < timedelta(minutes=10)

    @invariant()
    def check_database(self):
        assert_invariants(self.context.database)

    def check_trip(self, response):
        assert response.status_code in {200, 404}
        trip = response.json()
        if response.status_code == 200 and trip["state"] != "active":
            self.final_trips.setdefault(trip["id"], trip)
        assert self.final_trips.get(trip.get("id"), trip) == trip


@pytest.mark.usefixtures("routes")
def test_no_sequence_breaks_a_cap_or_the_one_trip_rule(client, context):
    run_state_machine_as_test(
        lambda: RiderMachine(client, context),
        settings=settings(max_examples=15, stateful_step_count=40),
    )
