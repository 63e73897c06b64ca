import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

/** Longitude and latitude, in GeoJSON order. */
export type Position = [number, number];

export function readTable<Column extends string>(name: string): Record<Column, string>[] {
  return parse(readFileSync(join(__dirname, 'tables', `${name}.csv`)), { columns: true });
}

export function parsePosition(row: { lat: string; lon: string }): Position {
  return [Number(row.lon), Number(row.lat)];
}

/** Parses `lat lon;lat lon;…`. */
export function parsePath(path: string): Position[] {
  return path.split(';').map((pair) => {
    const [lat = '', lon = ''] = pair.split(' ');
    return parsePosition({ lat, lon });
  });
}
