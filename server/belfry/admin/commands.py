from uuid import UUID

import click
from pydantic import TypeAdapter, ValidationError

from belfry.admin import operators
from belfry.command_support import load_settings, run_in_transaction
from belfry.core.schemas import EmailAddress
from belfry.core.settings import DatabaseSettings, Settings
from belfry.staff.models import StaffRole
from belfry.staff.service import invite_staff_user

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200


def parse_email(_: click.Context, __: click.Parameter, value: str) -> str:
    try:
        return TypeAdapter(EmailAddress).validate_python(value)
    except ValidationError:
        raise click.BadParameter(f"{value!r} is not an email address") from None


email_option = click.option("--email", required=True, callback=parse_email)


@click.command("create-operator")
@email_option
@click.password_option(envvar="OPERATOR_PASSWORD", show_envvar=True, help="Prompted for if absent.")
def create_operator(email: str, password: str) -> None:
    """Create a back office account."""
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise click.ClickException(
            f"The password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
        )
    run_in_transaction(
        load_settings(DatabaseSettings),
        lambda session: operators.create_operator(session, email, password),
    )
    click.echo(f"Created operator {email}. Sign in at /admin.")


@click.command("delete-operator")
@email_option
def delete_operator(email: str) -> None:
    """Delete a back office account and end its sessions."""
    run_in_transaction(
        load_settings(DatabaseSettings), lambda session: operators.delete_operator(session, email)
    )
    click.echo(f"Deleted operator {email}.")


@click.command("invite-owner")
@click.option("--church-id", required=True, type=click.UUID)
@email_option
def invite_owner(church_id: UUID, email: str) -> None:
    """Make a person an owner of a church, and email the invitation."""
    settings = load_settings(Settings)
    run_in_transaction(
        settings,
        lambda session: invite_staff_user(session, settings, church_id, email, StaffRole.OWNER),
    )
    click.echo(f"{email} is now an owner. The server sends the invitation while it runs.")
