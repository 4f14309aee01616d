"""`sheaf-admin`, the operator's commands. They read the same environment as the server."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Annotated, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy import select

from sheaf import models, restore
from sheaf.clock import SystemClock
from sheaf.config import DatabaseSettings, ProductionSettings, load_settings
from sheaf.congregations import service
from sheaf.congregations.schemas import NewCongregation, NewSecretary
from sheaf.context import AppContext, create_context
from sheaf.domain.enums import Language
from sheaf.encryption import UnknownKeyError
from sheaf.errors import ApiError
from sheaf.key_rotation import reencrypt_database
from sheaf.mail.smtp import SmtpMailer
from sheaf.members.invitations import can_invite_member, send_invitation
from sheaf.migrations import upgrade_database
from sheaf.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)

SecretaryName = Annotated[str, typer.Option(help="The secretary's name.")]
SecretaryEmail = Annotated[str, typer.Option(help="The secretary's e-mail address.")]
MailLanguage = Annotated[Language, typer.Option(help="The language of the invitation.")]

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def parse_options(schema: type[SchemaT], **options: object) -> SchemaT:
    try:
        return schema.model_validate(options)
    except ValidationError as error:
        details = error.errors()[0]
        option_name = "--" + str(details["loc"][0]).replace("_", "-")
        raise typer.BadParameter(details["msg"], param_hint=option_name) from None


def run_with_context(run_command: Callable[[AppContext], Awaitable[None]]) -> None:
    settings = load_settings(ProductionSettings)
    context = create_context(settings, SystemClock(), SmtpMailer(settings))

    async def run_and_dispose() -> None:
        try:
            await run_command(context)
        finally:
            await context.engine.dispose()

    try:
        asyncio.run(run_and_dispose())
    except (ApiError, UnknownKeyError) as error:
        raise SystemExit(str(error)) from None


async def invite_secretary(context: AppContext, member: models.Member) -> None:
    if not can_invite_member(member):
        typer.echo(f"{member.email} is a secretary and can sign in as before.")
    elif await send_invitation(context, member.id):
        typer.echo(f"Sent the invitation to {member.email}.")
    else:
        raise SystemExit(
            "The secretary is saved, but the invitation was not sent. Check the SMTP settings, "
            f"then run `sheaf-admin set-secretary --code {member.congregation.code}`."
        )


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database is up to date.")


@cli.command()
def create_congregation(
    name: Annotated[str, typer.Option(help="The congregation's name.")],
    timezone: Annotated[str, typer.Option(help="An IANA time zone, such as Europe/London.")],
    secretary_name: SecretaryName,
    secretary_email: SecretaryEmail,
    deadline_day: Annotated[int, typer.Option(help="The day on which reports are due.")] = 20,
    language: MailLanguage = Language.EN,
) -> None:
    """Create a congregation, print its code and invite its first secretary."""
    fields = parse_options(NewCongregation, name=name, timezone=timezone, deadline_day=deadline_day)
    secretary = parse_options(
        NewSecretary,
        secretary_name=secretary_name,
        secretary_email=secretary_email,
        language=language,
    )

    async def run_command(context: AppContext) -> None:
        now = context.clock.get_now()
        async with context.session_factory.begin() as database:
            congregation = await service.create_congregation(database, fields)
            member = await service.appoint_secretary(database, congregation, secretary, now)
        typer.echo(f"Congregation code: {congregation.code}")
        await invite_secretary(context, member)

    run_with_context(run_command)


@cli.command()
def set_secretary(
    code: Annotated[str, typer.Option(help="The congregation's code.")],
    secretary_name: SecretaryName,
    secretary_email: SecretaryEmail,
    language: MailLanguage = Language.EN,
) -> None:
    """Make a new or existing member a secretary, and invite them if they have never signed in."""
    secretary = parse_options(
        NewSecretary,
        secretary_name=secretary_name,
        secretary_email=secretary_email,
        language=language,
    )

    async def run_command(context: AppContext) -> None:
        now = context.clock.get_now()
        async with context.session_factory.begin() as database:
            congregation = await database.scalar(
                select(models.Congregation).filter_by(code=code.strip().upper())
            )
            if congregation is None:
                raise typer.BadParameter(f"No congregation has code {code}.", param_hint="--code")
            member = await service.appoint_secretary(database, congregation, secretary, now)
        await invite_secretary(context, member)

    run_with_context(run_command)


@cli.command()
def rotate_keys() -> None:
    """Re-encrypt all data with the first of ENCRYPTION_KEYS. Restart the server with it first."""

    async def run_command(context: AppContext) -> None:
        row_count = await reencrypt_database(context.session_factory)
        typer.echo(f"Re-encrypted rows: {row_count}. Only older backups need the other keys.")

    run_with_context(run_command)


@cli.command()
def finish_restore() -> None:
    """After restoring a backup, sign everyone out and make phones send their records again."""

    async def run_command(context: AppContext) -> None:
        async with context.session_factory.begin() as database:
            await restore.finish_restore(database)
        typer.echo("Everyone is signed out. Each phone sends its records at its next sign-in.")

    run_with_context(run_command)
