"""Copies every row from one database to another, to move from SQLite to PostgreSQL."""

from sqlalchemy import Table, func, select
from sqlalchemy.orm import Session

from ahi_viene.database import Database
from ahi_viene.models import load_metadata

BATCH_SIZE = 5000


class TransferError(Exception):
    pass


def copy_rows(source: Database, destination: Database) -> int:
    """Copy in one transaction into a migrated, empty `destination`. Return the row count."""
    row_count = 0
    with source.read() as reader, destination.write() as writer:
        for table in load_metadata().sorted_tables:
            if writer.execute(select(table).limit(1)).first():
                raise TransferError(f"table {table.name} of {destination.url} is not empty.")
            rows = reader.execute(select(table).execution_options(yield_per=BATCH_SIZE))
            for batch in rows.partitions():
                writer.execute(table.insert(), [row._asdict() for row in batch])
                row_count += len(batch)
            if not destination.is_sqlite:
                _advance_sequence(writer, table)
    return row_count


def _advance_sequence(session: Session, table: Table) -> None:
    """Make PostgreSQL's next generated id follow the copied ones."""
    if (column := table.autoincrement_column) is not None:
        sequence = func.pg_get_serial_sequence(table.name, column.name)
        session.execute(select(func.setval(sequence, func.max(column))))
