from click.testing import CliRunner

from belfry.cli import cli
from dev.processes import build_server_environment


def run_command(settings, *arguments, stdin=None, **environment):
    """Run `python -m belfry` in this process. A keyword argument of None unsets its variable."""
    defaults = build_server_environment(settings.database_url, settings.storage_directory)
    return CliRunner().invoke(
        cli,
        [str(argument) for argument in arguments],
        input=stdin,
        env=defaults | environment,
        catch_exceptions=False,
    )
