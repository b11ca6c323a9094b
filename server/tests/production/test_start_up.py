import pytest
from sqlalchemy import make_url, text

from belfry.migrations.commands import create_migration_engine
from dev.databases import open_temporary_database
from tests.commands import run_command


@pytest.mark.parametrize(
    ("environment", "expected_cause"),
    [
        ({"DATABASE_URL": None}, "DATABASE_URL is not set"),
        ({"PUBLIC_URL": "", "MAIL_FROM": None}, "PUBLIC_URL is not set; MAIL_FROM is not set"),
        ({"STORAGE_DIRECTORY": None}, "Set exactly one of STORAGE_DIRECTORY and S3_BUCKET"),
        ({"S3_BUCKET": "belfry"}, "Set exactly one of STORAGE_DIRECTORY and S3_BUCKET"),
        ({"STORAGE_DIRECTORY": __file__}, "STORAGE_DIRECTORY is not writable"),
        ({"DATABASE_URL": "mysql://user:secret@localhost/belfry"}, "DATABASE_URL must start"),
        ({"DATABASE_URL": "postgresql://user:secret@localhost:x/belfry"}, "DATABASE_URL has a"),
        ({"PUBLIC_URL": "belfry.example"}, "PUBLIC_URL must be an address"),
        ({"SMTP_URL": "smtp://user:secret/@localhost"}, "SMTP_URL must have the form"),
        ({"MAIL_FROM": "Belfry"}, "MAIL_FROM must be an email address"),
        ({"TRUSTED_PROXIES": "*"}, "TRUSTED_PROXIES '*' does not appear to be"),
    ],
)
def test_serve_names_a_bad_setting_in_one_line(settings, environment, expected_cause):
    result = run_command(settings, "serve", **environment)

    [line] = result.output.splitlines()
    assert line.startswith(f"Error: {expected_cause}")
    assert "secret" not in line
    assert result.exit_code == 1


@pytest.mark.parametrize("command", ["serve", "migrate"])
def test_command_names_an_unreachable_database_in_one_line(settings, command):
    url = make_url(settings.database_url)
    absent_url = url.set(database=f"{url.database}_absent").render_as_string(hide_password=False)

    result = run_command(settings, command, DATABASE_URL=absent_url)

    [line] = result.output.splitlines()
    assert line.startswith("Error: Cannot use the database at DATABASE_URL: ")


def test_serve_refuses_an_unmigrated_database(settings):
    with open_temporary_database(is_migrated=False) as database_url:
        result = run_command(settings, "serve", DATABASE_URL=database_url)

    [line] = result.output.splitlines()
    assert line.endswith("Run: python -m belfry migrate")


def test_migrate_refuses_a_database_of_a_newer_version(settings):
    with open_temporary_database() as database_url:
        with create_migration_engine(database_url).begin() as connection:
            connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))

        result = run_command(settings, "migrate", DATABASE_URL=database_url)

    assert result.output.startswith("Error: The database is newer than this version")
