import type { Route, TransitMode } from '../../models/api';
import { memoizeByObject } from '../../utils/memoize';
import type { CatalogueIndex } from '../../models/catalogue';

/** "ruta" or "route" as a word or before a number, or "r" before a number, as in "R-214". */
const ROUTE_PREFIX = /^(?:(?:rutas?|route)(?![a-z])|r(?= ?\d)) ?/;
const SORTABLE_NUMBER_LENGTH = 6;

interface SearchEntry {
  route: Route;
  code: string;
  /** The normalised code and name. */
  text: string;
}

/** Lowers the case, removes accents and replaces each run of punctuation with one space. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Entries in display order: by code, with numbers compared by value, then by name. */
const getSearchEntries = memoizeByObject((routes: Route[]): SearchEntry[] =>
  routes
    .map((route) => {
      const code = normalizeText(route.code);
      const text = `${code} ${normalizeText(route.name)}`;
      const sortKey = text.replace(/\d+/g, (digits) =>
        digits.padStart(SORTABLE_NUMBER_LENGTH, '0'),
      );
      return { route, code, text, sortKey };
    })
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    ),
);

/**
 * Returns the routes of `mode` whose code or name contains every word of `query`. An exact code
 * comes first, then a code or name that starts with the query, then the rest, each group in
 * numeric order. An empty query matches every route.
 */
export function searchRoutes(
  index: CatalogueIndex,
  query: string,
  mode: TransitMode | null = null,
): Route[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '' && query.trim() !== '') return [];
  const phrase = normalizedQuery.replace(ROUTE_PREFIX, '');
  const words = phrase.split(' ');

  const exactMatches: Route[] = [];
  const prefixMatches: Route[] = [];
  const otherMatches: Route[] = [];
  for (const { route, code, text } of getSearchEntries(index.network.routes)) {
    if (mode !== null && route.mode !== mode) continue;
    if (!words.every((word) => text.includes(word))) continue;
    if (code === words[0] || code === phrase) exactMatches.push(route);
    else if (text.startsWith(phrase) || text.startsWith(phrase, code.length + 1)) {
      prefixMatches.push(route);
    } else otherMatches.push(route);
  }
  return exactMatches.concat(prefixMatches, otherMatches);
}
