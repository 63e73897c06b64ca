"""What an import changed, and its text for the maintainer."""

from collections.abc import Sequence
from dataclasses import dataclass

from ahi_viene.catalogue.content import CatalogueContent
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.catalogue.schemas import Fare, Route, Stop


@dataclass(frozen=True)
class Changes:
    """The ids that differ between two versions of a section."""

    added: list[str]
    changed: dict[str, list[str]]
    """The names of the fields that changed, by id."""
    removed: list[str]
    unchanged_count: int

    @property
    def previous_count(self) -> int:
        return len(self.changed) + len(self.removed) + self.unchanged_count

    @property
    def current_count(self) -> int:
        return len(self.changed) + len(self.added) + self.unchanged_count


@dataclass(frozen=True)
class ImportSummary:
    revision: str
    has_changes: bool
    routes: Changes
    stops: Changes
    fares: Changes
    skipped: list[str]
    notes: list[str]

    @property
    def is_mass_retirement(self) -> bool:
        return len(self.routes.removed) > self.routes.previous_count / 2


def create_summary(
    previous: CatalogueContent | None, content: CatalogueContent, log: ImportLog
) -> ImportSummary:
    notes = sorted(log.notes)
    routes = content.network.routes
    if unknown_fare_count := sum(route.fare_id is None for route in routes):
        notes.append(f"routes with an unknown fare: {unknown_fare_count} of {len(routes)}")
    return ImportSummary(
        revision=content.revision,
        has_changes=previous is None or previous.revision != content.revision,
        routes=_compare_items(previous.network.routes if previous else [], routes),
        stops=_compare_items(previous.network.stops if previous else [], content.network.stops),
        fares=_compare_items(previous.fares if previous else [], content.fares),
        skipped=sorted(log.skipped),
        notes=notes,
    )


def format_summary(summary: ImportSummary, *, dry_run: bool) -> str:
    """List the details first, so that the totals stay on the screen."""
    routes, fares = summary.routes, summary.fares
    details = {
        "Skipped": summary.skipped,
        "Notes": summary.notes,
        "Added routes": routes.added if routes.previous_count else [],
        "Changed routes": _format_changed_fields(routes),
        "Retired routes, missing from this import": routes.removed,
        "Changed fares": _format_changed_fields(fares),
    }
    lines = []
    for title, entries in details.items():
        if entries:
            lines += [f"{title} ({len(entries)}):", *(f"  {entry}" for entry in entries)]
    lines += [
        _format_totals("Routes", routes, "retired"),
        _format_totals("Stops", summary.stops, "removed"),
        _format_totals("Fares", fares, "removed"),
    ]
    if dry_run and summary.is_mass_retirement:
        lines.append("This import retires most routes, so it needs --allow-mass-retirement.")
    if dry_run:
        lines.append("Dry run: nothing was written.")
    elif summary.has_changes:
        lines.append(f"Imported revision {summary.revision}.")
    else:
        lines.append(f"No changes: the revision is still {summary.revision}.")
    return "\n".join(lines)


def _compare_items(
    previous_items: Sequence[Route | Stop | Fare], items: Sequence[Route | Stop | Fare]
) -> Changes:
    previous_by_id = {item.id: item for item in previous_items}
    current_by_id = {item.id: item for item in items}
    common_ids = sorted(previous_by_id.keys() & current_by_id.keys())
    changed = {
        id_: [
            name
            for name, value in current_by_id[id_]
            if value != getattr(previous_by_id[id_], name)
        ]
        for id_ in common_ids
        if previous_by_id[id_] != current_by_id[id_]
    }
    return Changes(
        added=sorted(current_by_id.keys() - previous_by_id.keys()),
        changed=changed,
        removed=sorted(previous_by_id.keys() - current_by_id.keys()),
        unchanged_count=len(common_ids) - len(changed),
    )


def _format_changed_fields(changes: Changes) -> list[str]:
    return [f"{id_}: {', '.join(field_names)}" for id_, field_names in changes.changed.items()]


def _format_totals(title: str, changes: Changes, removal_verb: str) -> str:
    return (
        f"{title}: {changes.current_count} ({len(changes.added)} added, "
        f"{len(changes.changed)} changed, {changes.unchanged_count} unchanged), "
        f"{len(changes.removed)} {removal_verb}"
    )
