from uuid import UUID

from sheaf.domain.enums import DeletionStatus
from sheaf.schemas import Instant, Schema


class DeletionRequest(Schema):
    id: UUID
    status: DeletionStatus
    requested_at: Instant
