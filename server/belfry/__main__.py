from belfry.cli import cli

cli(prog_name="python -m belfry")
