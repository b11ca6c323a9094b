import sys
from collections.abc import Iterable, Iterator
from functools import partial
from pathlib import Path

import click

from belfry.churches.fields import TIME_ZONES
from belfry.command_support import load_settings, run_in_transaction
from belfry.core.settings import DatabaseSettings
from belfry.imports.countries import find_country_code
from belfry.imports.csv_file import open_csv_file
from belfry.imports.errors import InvalidFileError
from belfry.imports.rows import RowDefaults
from belfry.imports.service import ImportSummary, Item, import_churches

PROGRESS_STEP_COUNT = 200


class TerminalReporter:
    def track_progress(self, items: Iterable[Item], item_count: int, label: str) -> Iterator[Item]:
        with click.progressbar(
            items,
            item_count,
            label.ljust(8),
            hidden=not sys.stderr.isatty(),
            file=sys.stderr,
            update_min_steps=item_count // PROGRESS_STEP_COUNT + 1,
        ) as progress_bar:
            yield from progress_bar

    def report_invalid_row(self, line_number: int, cause: str) -> None:
        # The escape sequence erases the progress bar.
        line_start = "\r\x1b[K" if sys.stderr.isatty() else ""
        click.echo(f"{line_start}line {line_number}: {cause}", err=True)


def parse_country(_: click.Context, __: click.Parameter, value: str | None) -> str | None:
    country_code = find_country_code(value) if value else None
    if value and country_code is None:
        raise click.BadParameter(f"{value!r} is not a country code or English name")
    return country_code


def parse_time_zone(_: click.Context, __: click.Parameter, value: str | None) -> str | None:
    if value and value not in TIME_ZONES:
        raise click.BadParameter(f"{value!r} is not an IANA time zone, such as America/Chicago")
    return value


def print_summary(summary: ImportSummary, *, is_dry_run: bool) -> None:
    for line_number in summary.repeated_line_numbers:
        click.echo(
            f"line {line_number}: skipped; an earlier row has the same name, address, town, "
            "postcode and country",
            err=True,
        )
    click.echo(
        f"{'Dry run. Would add' if is_dry_run else 'Added'}: {summary.added_count:,}. "
        f"Already imported: {summary.existing_count:,}. "
        f"Repeated in the file: {len(summary.repeated_line_numbers):,}."
    )


@click.command("import-churches")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Check the file and write nothing.")
@click.option("--country", callback=parse_country, help="The country of rows that have none.")
@click.option(
    "--time-zone",
    callback=parse_time_zone,
    help="The time zone of rows that have none and whose country has several.",
)
def import_church_file(
    file: Path, is_dry_run: bool, country: str | None, time_zone: str | None
) -> None:
    """Add churches from a CSV file.

    Columns: name, town, country, and optionally time_zone, address, suburb, postcode, phone,
    email, website, latitude, longitude. Nothing is written unless every row is valid.
    """
    settings = load_settings(DatabaseSettings)
    try:
        csv_file = open_csv_file(file)
        if "country" not in csv_file.header.column_indexes and country is None:
            raise InvalidFileError("The header has no country column. Add one, or pass --country.")
        if csv_file.encoding == "cp1252":
            click.echo("The file is not UTF-8, so it is read as Windows-1252.", err=True)
        if ignored_headings := csv_file.header.list_ignored_headings():
            click.echo(f"Ignored columns: {', '.join(ignored_headings)}", err=True)
        run_import = partial(
            import_churches,
            csv_file=csv_file,
            defaults=RowDefaults(country, time_zone),
            reporter=TerminalReporter(),
            is_dry_run=is_dry_run,
        )
        summary = run_in_transaction(settings, run_import)
    except InvalidFileError as error:
        raise click.ClickException(str(error)) from None
    print_summary(summary, is_dry_run=is_dry_run)
