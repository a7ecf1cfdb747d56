from datetime import datetime

from sqlalchemy.orm import Mapped

from malmun.core.models import Base, PrimaryId


class SocketLease(Base):
    """A socket counts as open while its process renews this row. A killed process stops."""

    __tablename__ = "socket_leases"

    id: Mapped[PrimaryId]
    # PostgreSQL's time and not the Clock's, so that all processes compare it alike.
    renewed_at: Mapped[datetime]
