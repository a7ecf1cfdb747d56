from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from malmun.core.models import Base


class FileDeletion(Base):
    """A file to remove from the FileStore. The row outlives its user, until the file is gone."""

    __tablename__ = "file_deletions"

    key: Mapped[UUID] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
