from sqlalchemy import func, select

from malmun.privacy.retention import EXPIRY_COLUMNS
from tests.support.mail import send_reset_request


def count_expiring_rows(connection):
    return {
        column.class_.__tablename__: connection.scalar(select(func.count(column)))
        for column in EXPIRY_COLUMNS
    }


async def test_rows_are_removed_at_their_expiry_and_not_before(
    client, console, learner, connection, advance_time
):
    await send_reset_request(client, "nobody@example.com")
    counts = count_expiring_rows(connection)

    await advance_time(minutes=9)
    assert count_expiring_rows(connection) == counts

    await advance_time(days=366)
    assert not any(count_expiring_rows(connection).values())
