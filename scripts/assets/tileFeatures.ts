import type { Feature, Geometry, Position } from 'geojson';
import polylabel from 'polylabel';

import type { TileLayerName } from '../../map/basemapSchema';
import { AREA_RULES, LABEL_RULES, ROAD_RULES, WATERWAY_RULES, type TileRule } from './tileRules';

const LABEL_PRECISION_DEGREES = 0.0001;

const NAME_ABBREVIATIONS: [RegExp, string][] = [
  [/^Avenida /, 'Av. '],
  [/^(Boulevard|Bulevar) /, 'Blvd. '],
  [/^Privada /, 'Priv. '],
  [/^Prolongación /, 'Prol. '],
  [/^Calle (?=\p{Lu}\p{L}{3})/u, ''],
];

export interface TileFeature {
  layer: TileLayerName;
  kind: string;
  geometry: Geometry;
  minZoom: number;
  name: string | null;
  nameMinZoom: number;
  /** Index of the feature's rule within its layer. */
  rank: number;
}

function abbreviateName(name: string): string {
  return NAME_ABBREVIATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    name.normalize('NFC').trim(),
  );
}

function selectFeatures(
  features: Feature[],
  layer: TileLayerName,
  rules: TileRule[],
): TileFeature[] {
  return features.flatMap(({ geometry, properties }) => {
    const rule = rules.find(({ tags }) =>
      Object.entries(tags).some(([key, values]) => values.includes(properties?.[key])),
    );
    if (!rule) return [];
    return {
      layer,
      kind: rule.kind,
      geometry,
      minZoom: rule.minZoom,
      name: properties?.name ? abbreviateName(String(properties.name)) : null,
      nameMinZoom: layer === 'label' ? rule.minZoom : (rule.nameMinZoom ?? Infinity),
      rank: rules.indexOf(rule),
    };
  });
}

function getLabelPosition(geometry: Geometry): Position | undefined {
  if (geometry.type === 'Point') return geometry.coordinates;
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return undefined;
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates[0];
  return polylabel(rings as [number, number][][], LABEL_PRECISION_DEGREES);
}

/** Labels every named point, and each named area whose name has no label yet. */
function selectLabels(points: Feature[], areas: Feature[]): TileFeature[] {
  const labelledNames = new Set<string>();
  return selectFeatures([...points, ...areas], 'label', LABEL_RULES).flatMap((label) => {
    if (!label.name || (label.geometry.type !== 'Point' && labelledNames.has(label.name))) {
      return [];
    }
    labelledNames.add(label.name);
    const coordinates = getLabelPosition(label.geometry);
    return coordinates ? { ...label, geometry: { type: 'Point', coordinates } } : [];
  });
}

/** Converts features with OpenStreetMap tags to those that the map draws, and drops the rest. */
export function classifyFeatures(features: Feature[]): TileFeature[] {
  const filterByGeometry = (...types: Geometry['type'][]): Feature[] =>
    features.filter((feature) => types.includes(feature.geometry?.type));
  const areas = filterByGeometry('Polygon', 'MultiPolygon');
  const lines = filterByGeometry('LineString', 'MultiLineString');
  return [
    ...selectFeatures(areas, 'area', AREA_RULES),
    ...selectFeatures(lines, 'waterway', WATERWAY_RULES),
    ...selectFeatures(lines, 'road', ROAD_RULES),
    ...selectLabels(filterByGeometry('Point'), areas),
  ];
}
