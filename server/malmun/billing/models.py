from datetime import datetime
from typing import Literal

from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from malmun.core.models import NOT_EXPORTED, Base, OwnerId, PrimaryId
from malmun.integrations.purchase_verifier import PaymentStatus, StoreName

PurchaseStatus = Literal["active", "pending", "expired", "revoked"]


class Purchase(Base):
    """A store subscription as last verified. Deleting its account frees it for another."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "subscription_id"),)

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    store: Mapped[StoreName] = mapped_column(Text)
    # Whoever holds either of these can claim the subscription once it is free.
    subscription_id: Mapped[str] = mapped_column(info=NOT_EXPORTED)
    receipt: Mapped[str] = mapped_column(info=NOT_EXPORTED)
    payment_status: Mapped[PaymentStatus] = mapped_column(Text)
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    # When the request to the store began.
    verified_at: Mapped[datetime]
    # Null once only a new purchase can change the subscription.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)

    def get_status(self, now: datetime) -> PurchaseStatus:
        if self.payment_status != "paid":
            return self.payment_status
        return "active" if self.expires_at and self.expires_at > now else "expired"
