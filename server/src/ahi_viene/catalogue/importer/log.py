"""Progress messages and remarks of a running import."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from typing import TypeVar

Item = TypeVar("Item")

_PROGRESS_INTERVAL = 100


@dataclass
class ImportLog:
    """Collects what the summary reports besides the changes to the catalogue."""

    report_progress: Callable[[str], None] = lambda _message: None
    skipped: list[str] = field(default_factory=list)
    """Input that was left out, with the reason."""
    notes: list[str] = field(default_factory=list)
    """Input that was imported with an adjustment."""

    def track_progress(self, description: str, items: Sequence[Item]) -> Iterator[Item]:
        """Yield `items`, reporting progress at regular intervals."""
        for index, item in enumerate(items):
            if index % _PROGRESS_INTERVAL == 0:
                self.report_progress(f"{description}: {index} of {len(items)}")
            yield item
