"""Streams the rows of one GTFS file, as GTFS tools and spreadsheets save it."""

import csv
import itertools
import unicodedata
import zipfile
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import IO, TypeVar

from ahi_viene.catalogue.importer.columns import normalise_column_name
from ahi_viene.catalogue.importer.coordinates import describe_invalid_position, is_valid_position
from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.log import ImportLog

FeedPath = Path | zipfile.Path
Record = TypeVar("Record")

_DELIMITERS = ",;\t"
_MAX_HEADER_ROW = 10
_PROGRESS_ROW_INTERVAL = 250_000


class Table:
    """A GTFS file. Its errors name the row that is being read."""

    def __init__(self, path: FeedPath, log: ImportLog) -> None:
        self._path = path
        self._log = log
        self._row_number = 0

    def exists(self) -> bool:
        return self._path.exists()

    def read_rows(
        self, required: Sequence[str], optional: Sequence[str] = ()
    ) -> Iterator[list[str]]:
        """Yield the trimmed values of the named columns; an absent optional column is empty."""
        self._log.report_progress(f"Reading {self._path.name}")
        try:
            with self._path.open("r", encoding="utf-8-sig", newline="") as file:
                yield from self._parse_rows(file, required, optional)
        except OSError as error:
            raise CatalogueImportError(f"{self._path.name}: cannot read it: {error}") from error
        except UnicodeDecodeError as error:
            raise CatalogueImportError(
                f"{self._path.name}: not UTF-8 text; save it as CSV UTF-8"
            ) from error
        except csv.Error as error:
            self._row_number += 1
            raise self.create_error(
                f"invalid CSV: {error}; check its quotes and encoding"
            ) from error

    def create_error(self, cause: str) -> CatalogueImportError:
        return CatalogueImportError(f"{self.format_location()}: {cause}")

    def format_location(self) -> str:
        return f"{self._path.name}, row {self._row_number}"

    def add_unique(self, records: dict[str, Record], column: str, id_: str, record: Record) -> None:
        """Add `record` under `id_`. Only an identical row may repeat an id."""
        if not id_:
            raise self.create_error(f"{column} is empty")
        if records.setdefault(id_, record) is not record and records[id_] != record:
            raise self.create_error(f"{column} {id_!r} already has a row with other values")

    def parse_integer(self, column: str, value: str) -> int:
        try:
            return int(value.removesuffix(".0"))
        except ValueError:
            raise self.create_error(f"{column} {value!r} is not an integer") from None

    def parse_position(self, lat_value: str, lon_value: str) -> tuple[float, float]:
        try:
            lat, lon = float(lat_value.replace(",", ".")), float(lon_value.replace(",", "."))
        except ValueError:
            raise self.create_error(
                f"latitude {lat_value!r} and longitude {lon_value!r} must be decimal numbers"
            ) from None
        if not is_valid_position(lat, lon):
            raise self.create_error(describe_invalid_position(lat, lon))
        return lat, lon

    def _parse_rows(
        self, file: IO[str], required: Sequence[str], optional: Sequence[str]
    ) -> Iterator[list[str]]:
        header, delimiter = self._read_header(file, required, optional)
        column_count = len(header)
        # An absent column reads the empty value that is appended to each row.
        indexes = [header.index(name) if name in header else -1 for name in (*required, *optional)]
        lines = map(self._normalise_line, file)
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            self._row_number += 1
            if self._row_number % _PROGRESS_ROW_INTERVAL == 0:
                self._log.report_progress(f"Reading {self.format_location()}")
            if len(row) != column_count:
                if "".join(row[column_count:]).strip():
                    raise self.create_error(
                        f"{len(row)} values for {column_count} columns; "
                        f"a value that contains {delimiter!r} needs quotes"
                    )
                row.extend([""] * (column_count - len(row)))
            row.append("")
            values = [row[index].strip() for index in indexes]
            if any(values):
                yield values

    def _normalise_line(self, line: str) -> str:
        if "\0" in line:
            raise csv.Error("it contains a NUL character")
        return unicodedata.normalize("NFC", line)

    def _read_header(
        self, file: IO[str], required: Sequence[str], optional: Sequence[str]
    ) -> tuple[list[str], str]:
        """Consume the rows up to the header; return its column names and its delimiter."""
        for line in itertools.islice(file, _MAX_HEADER_ROW):
            self._row_number += 1
            delimiter = max(_DELIMITERS, key=line.count)
            row = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            header = [normalise_column_name(name) for name in row]
            if set(header).isdisjoint([*required, *optional]):
                continue
            if missing := [name for name in required if name not in header]:
                raise self.create_error(f"the header lacks the column {', '.join(missing)}")
            return header, delimiter
        if self._row_number == 0:
            return [], ","
        raise CatalogueImportError(
            f"{self._path.name}: no header with the columns {', '.join(required or optional)} "
            f"in the first {_MAX_HEADER_ROW} rows"
        )
