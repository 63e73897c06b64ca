from uuid import UUID, uuid4

from ahi_viene.models.point_event import ContributionType, PointEvent
from ahi_viene.models.user import User
from ahi_viene.points.service import credit_points


def grant_points(database, rider, amount, now):
    """Credit `amount` as one earlier contribution of the day."""
    event = PointEvent(
        type=ContributionType.BOARDED,
        source_id=uuid4(),
        route_id="earlier",
        amount=amount,
        created_at=now,
    )
    with database.write() as session:
        credit_points(session, session.get(User, UUID(rider.id)), event)
