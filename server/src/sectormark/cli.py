"""The operator's commands."""

import asyncio
import secrets
import sys
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, Any, NoReturn, TypeVar

import typer
import uvicorn
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.addresses.importer import import_address_file
from sectormark.addresses.readers import AddressFileError
from sectormark.database import DatabaseConnectionError, open_database
from sectormark.logs import configure_logging
from sectormark.maintenance.restore import mark_missing_photos_pending, replace_database_epochs
from sectormark.migrations import is_schema_current, upgrade_schema
from sectormark.photos.storage import PhotoStorage
from sectormark.settings import Settings
from sectormark.teams import service as teams
from sectormark.teams.schemas import IncidentInput, Name
from sectormark.users import service as users
from sectormark.users.schemas import DisplayName, Email, NewPassword

# Longer than the idle timeout of common proxies, which must be the side that closes.
KEEP_ALIVE_SECONDS = 125
SHUTDOWN_TIMEOUT_SECONDS = 20

Result = TypeVar("Result")
PasswordStdin = Annotated[
    bool,
    typer.Option("--password-stdin", help="Read the password from standard input; else generate."),
]

# Typer's tracebacks would print local variables, secrets included.
main = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = (
            " ".join([*(str(part).upper() for part in item["loc"]), item["msg"]])
            for item in error.errors()
        )
        exit_with_error(f"invalid environment: {'; '.join(problems)}")


def validate_option(option_name: str, annotation: Any, value: str) -> str:
    try:
        validated_value: str = TypeAdapter(annotation).validate_python(value)
    except ValidationError as error:
        exit_with_error(f"{option_name}: {error.errors()[0]['msg']}")
    return validated_value


def obtain_password(*, reads_stdin: bool) -> str:
    if not reads_stdin:
        return secrets.token_urlsafe(12)
    return validate_option("password", NewPassword, sys.stdin.readline().rstrip("\r\n"))


def run_in_transaction(
    operation: Callable[[AsyncSession], Awaitable[Result]], *, requires_schema: bool = True
) -> Result:
    settings = load_settings()

    async def run_operation() -> Result:
        async with open_database(settings) as session_factory, session_factory.begin() as session:
            if requires_schema and not await is_schema_current(session):
                exit_with_error('the database schema is not current. Run "sectormark migrate".')
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except DatabaseConnectionError as error:
        exit_with_error(str(error))


@main.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    run_in_transaction(upgrade_schema, requires_schema=False)
    typer.echo("The database schema is current.")


@main.command("serve")
def serve_app(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Worker processes.")] = 1,
    tls_certificate: Annotated[
        Path | None, typer.Option(exists=True, help="Serve https with this PEM certificate chain.")
    ] = None,
    tls_key: Annotated[Path | None, typer.Option(exists=True, help="Its PEM private key.")] = None,
) -> None:
    """Serve the API and the web manager."""
    settings = load_settings()
    # Fails now, with a clear message, if the database is unreachable or not migrated.
    run_in_transaction(AsyncSession.connection)
    try:
        settings.media_directory.mkdir(parents=True, exist_ok=True)
    except OSError as error:
        exit_with_error(f"cannot create MEDIA_DIRECTORY: {error}")
    configure_logging(settings.log_level)
    uvicorn.run(
        "sectormark.app:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ssl_certfile=tls_certificate,
        ssl_keyfile=tls_key,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws="none",
        log_config=None,
        access_log=False,
        server_header=False,
    )


@main.command("create-team")
def create_team(
    name: Annotated[str, typer.Option(help="The team's name.")],
    admin_email: Annotated[str, typer.Option(help="The first admin's email address.")],
    admin_name: Annotated[str | None, typer.Option(help="Their name, for a new account.")] = None,
    password_stdin: PasswordStdin = False,
    incident_name: Annotated[str, typer.Option(help="The first incident.")] = "Incident 1",
    exercise: Annotated[bool, typer.Option("--exercise", help="It is an exercise.")] = False,
) -> None:
    """Create a team and its first admin. The last line of output is the team code.

    If the email address has no account, one is created now, so that nobody else can register it.
    """
    team_name = validate_option("--name", Name, name)
    email = validate_option("--admin-email", Email, admin_email)
    display_name = validate_option("--admin-name", DisplayName, admin_name or email.split("@")[0])
    incident = IncidentInput(
        name=validate_option("--incident-name", Name, incident_name), is_exercise=exercise
    )
    password = obtain_password(reads_stdin=password_stdin)

    async def create_team_and_admin(session: AsyncSession) -> list[str]:
        admin = await users.find_user_by_email(session, email)
        if admin is None:
            admin = await users.create_user(session, email, display_name, password)
            lines = [f"Created the account {email}."]
            if not password_stdin:
                lines.append(f"Password: {password}")
        else:
            lines = [
                f"The admin is the existing account {email}, registered on "
                f"{admin.created_at:%Y-%m-%d} as {admin.display_name!r}. If that was someone "
                'else, run "sectormark reset-password".'
            ]
        team = await teams.create_team(session, team_name, admin.id, incident)
        return [*lines, f"Created the team {team.name}. Its team code is:", team.code]

    typer.echo("\n".join(run_in_transaction(create_team_and_admin)))


@main.command("reset-password")
def reset_password(
    email: Annotated[str, typer.Option(help="The account's email address.")],
    password_stdin: PasswordStdin = False,
) -> None:
    """Set an account's password and sign it out everywhere."""
    account_email = validate_option("--email", Email, email)
    password = obtain_password(reads_stdin=password_stdin)

    async def replace_password(session: AsyncSession) -> None:
        user = await users.find_user_by_email(session, account_email)
        if user is None:
            exit_with_error(f"no account has the email address {account_email}.")
        await users.set_password(session, user, password)

    run_in_transaction(replace_password)
    typer.echo(f"Reset the password of {account_email}.")
    if not password_stdin:
        typer.echo(f"Password: {password}")


@main.command("mark-restored")
def mark_restored() -> None:
    """After restoring a backup, make phones resend what the server now lacks."""
    storage = PhotoStorage(load_settings().media_directory)
    # With a wrong path, every photo would be detached from its file.
    if not storage.media_directory.is_dir():
        exit_with_error(
            f"MEDIA_DIRECTORY {storage.media_directory.absolute()} does not exist. "
            "Correct it, or create it if the photos are lost."
        )

    async def record_restore(session: AsyncSession) -> int:
        await replace_database_epochs(session)
        return await mark_missing_photos_pending(session, storage)

    photo_count = run_in_transaction(record_restore)
    typer.echo(f"Changed the database epoch. Photos without a file, now pending: {photo_count}.")


@main.command("import-addresses")
def import_addresses(
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV or GeoJSON.")],
    encoding: Annotated[str, typer.Option(help="The file's text encoding.")] = "utf-8",
) -> None:
    """Import OpenAddresses data, replacing an earlier import of the same file name."""
    try:
        summary = run_in_transaction(lambda session: import_address_file(session, path, encoding))
    except AddressFileError as error:
        exit_with_error(f"{path}: {error} Nothing was imported.")
    typer.echo(
        f"Imported addresses: {summary.imported_count}. "
        f"Skipped for lack of a position or an address: {summary.skipped_count}."
    )
