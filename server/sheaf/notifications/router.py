from fastapi import APIRouter, BackgroundTasks

from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentSecretary
from sheaf.dependencies import Context, Database
from sheaf.errors import ConflictError, describe_errors
from sheaf.notifications.reminders import remind_missing_members
from sheaf.notifications.schemas import ReminderRequest, ReminderResponse

router = APIRouter(
    tags=["reminders"], responses=AUTH_ERROR_RESPONSES | describe_errors(ConflictError)
)


@router.post("/admin/reminders")
async def send_reminders(
    request: ReminderRequest,
    secretary: CurrentSecretary,
    database: Database,
    context: Context,
    background_tasks: BackgroundTasks,
) -> ReminderResponse:
    """Remind the members who are missing for `month` by push and mail, each at most once a day.

    Mail that is still queued after five seconds counts as reminded; a failure is retried that day.
    """
    return await remind_missing_members(
        database, context, background_tasks, secretary.congregation, request
    )
