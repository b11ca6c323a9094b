from collections.abc import Iterable
from dataclasses import dataclass
from typing import Protocol, TypeVar

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.imports import staging
from belfry.imports.csv_file import CsvFile
from belfry.imports.errors import InvalidFileError, InvalidRowError
from belfry.imports.rows import RowDefaults, parse_row
from belfry.search.indexing import add_to_vocabulary
from belfry.search.terms import build_search_terms, list_church_words

BATCH_LINE_COUNT = 2000

Item = TypeVar("Item")


class ImportReporter(Protocol):
    def track_progress(self, items: Iterable[Item], item_count: int, label: str) -> Iterable[Item]:
        """Yield `items` unchanged."""

    def report_invalid_row(self, line_number: int, cause: str) -> None: ...


@dataclass(frozen=True)
class ImportSummary:
    added_count: int
    existing_count: int
    repeated_line_numbers: list[int]


@dataclass(frozen=True)
class StagedFile:
    last_line_number: int
    vocabulary: set[str]


async def stage_file(
    session: AsyncSession, csv_file: CsvFile, defaults: RowDefaults, reporter: ImportReporter
) -> StagedFile:
    """Report every invalid row, then raise InvalidFileError if there was one."""
    vocabulary: set[str] = set()
    invalid_count = last_line_number = 0
    async with staging.open_row_writer(session) as write_row:
        for row in reporter.track_progress(csv_file.read_rows(), csv_file.row_count, "Checking"):
            try:
                fields = parse_row(row.cells, csv_file.header, defaults)
            except InvalidRowError as error:
                invalid_count += 1
                reporter.report_invalid_row(row.line_number, str(error))
                continue
            words = list_church_words(fields.name, fields.town, fields.suburb, fields.postcode)
            # Postcodes are not vocabulary, and keeping them would cost memory for every row.
            vocabulary.update(filter(str.isalpha, words))
            await write_row(row.line_number, fields, build_search_terms(words))
            last_line_number = row.line_number
    if invalid_count:
        raise InvalidFileError(
            f"Invalid rows: {invalid_count:,} of {csv_file.row_count:,}. Nothing was imported."
        )
    return StagedFile(last_line_number, vocabulary)


async def add_staged_churches(
    session: AsyncSession, staged_file: StagedFile, reporter: ImportReporter
) -> int:
    added_count = 0
    batch_starts = range(1, staged_file.last_line_number + 1, BATCH_LINE_COUNT)
    for start in reporter.track_progress(batch_starts, len(batch_starts), "Adding"):
        added_count += await staging.insert_churches(
            session, range(start, start + BATCH_LINE_COUNT)
        )
    await add_to_vocabulary(session, staged_file.vocabulary)
    # Until autovacuum runs, search would be planned with the statistics of the smaller tables.
    await session.execute(text("ANALYZE churches, lists, search_words"))
    return added_count


async def import_churches(
    session: AsyncSession,
    csv_file: CsvFile,
    defaults: RowDefaults,
    reporter: ImportReporter,
    *,
    is_dry_run: bool,
) -> ImportSummary:
    """Add each church that no earlier import added. Existing churches are never changed."""
    staged_file = await stage_file(session, csv_file, defaults, reporter)
    repeated_line_numbers = await staging.list_repeated_lines(session)
    if is_dry_run:
        added_count = await staging.count_new_churches(session)
    else:
        added_count = await add_staged_churches(session, staged_file, reporter)
    existing_count = csv_file.row_count - added_count - len(repeated_line_numbers)
    return ImportSummary(added_count, existing_count, repeated_line_numbers)
