import type { MapStop } from '../../src/models/map';
import { measureBearing } from '../../src/services/geometry/distance';
import { isHorizontalBearing } from '../coordinates';

const STREET_SEPARATOR = ' / ';
const MAX_LABEL_LENGTH = 36;

function getNeighbours(stops: readonly MapStop[], index: number): MapStop[] {
  return [stops[index + 1], stops[index - 1]].filter((stop) => stop?.color === stops[index].color);
}

/** Returns where a stop's label is clear of the lines that pass through the stop. */
export function getStopLabelPlacement(
  stops: readonly MapStop[],
  index: number,
): 'side' | 'stacked' | 'diagonal' {
  const stop = stops[index];
  const isInterchange = stops.some(({ name, color }) => name === stop.name && color !== stop.color);
  if (isInterchange) return 'diagonal';
  const [from = stop, to = stop] = getNeighbours(stops, index);
  return isHorizontalBearing(measureBearing(from, to)) ? 'stacked' : 'side';
}

/**
 * Returns the text beside a stop. A corner is labelled with the cross street alone, since the
 * street that it shares with its neighbours is the one under the line.
 */
export function getStopLabel(stops: readonly MapStop[], index: number): string {
  const { name, isSelected } = stops[index];
  // An interchange is listed once per line, but labelled once.
  if (!isSelected && stops.findIndex((stop) => stop.name === name) < index) return '';
  const sharedStreets = getNeighbours(stops, index).flatMap((stop) =>
    stop.name.split(STREET_SEPARATOR),
  );
  const label =
    name
      .split(STREET_SEPARATOR)
      .filter((street) => !sharedStreets.includes(street))
      .join(STREET_SEPARATOR) || name;
  return label.length > MAX_LABEL_LENGTH
    ? `${label.slice(0, MAX_LABEL_LENGTH - 1).trimEnd()}…`
    : label;
}
