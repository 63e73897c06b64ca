from collections.abc import Sequence
from typing import Annotated

import typer

from ahi_viene.clock import SystemClock
from ahi_viene.console import exit_with_error, open_database
from ahi_viene.deletion import service
from ahi_viene.models.user import User

commands = typer.Typer()


@commands.command()
def list_deletions() -> None:
    """List the disabled accounts that maintenance has yet to remove, oldest first."""
    with open_database() as database, database.read() as session:
        users = service.list_disabled_accounts(session)
    if users:
        print_accounts(users)
    else:
        typer.echo("No deletion is pending.", err=True)


@commands.command()
def delete_account(
    email: Annotated[str, typer.Argument(help="The address from which the rider wrote.")],
) -> None:
    """Disable every account with this address, as "Delete my data" does. There is no undo."""
    with open_database() as database, database.write() as session:
        users = service.lock_accounts_by_email(session, email)
        for user in users:
            service.disable_account(session, user, SystemClock().now())
    if not users:
        exit_with_error(f"no account has the address {email!r}.")
    print_accounts(users)


def print_accounts(users: Sequence[User]) -> None:
    typer.echo(f"{'REQUESTED (UTC)':18}{'REMOVED AFTER':18}{'SIGN-IN':10}{'USER ID':38}E-MAIL")
    for user in users:
        requested_at = user.deletion_requested_at
        assert requested_at is not None
        removal_at = requested_at + service.ACCOUNT_RETENTION
        method = "google" if user.google_subject else "password"
        typer.echo(
            f"{requested_at:%Y-%m-%d %H:%M}  {removal_at:%Y-%m-%d %H:%M}  "
            f"{method:10}{user.id}  {user.email or '-'}"
        )
