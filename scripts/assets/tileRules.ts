import type { TileLayerKinds, TileLayerName } from '../../map/basemapSchema';

/** Puts the features with one of some OpenStreetMap tags in a tile layer, from a zoom level on. */
export interface TileRule<Layer extends TileLayerName = TileLayerName> {
  kind: TileLayerKinds[Layer];
  tags: Record<string, string[]>;
  minZoom: number;
  /** The first zoom level whose tiles carry the name; none when absent. */
  nameMinZoom?: number;
}

const PARK_TAGS = { leisure: ['park', 'garden', 'golf_course'] };

export const AREA_RULES: TileRule<'area'>[] = [
  { kind: 'water', tags: { natural: ['water'], landuse: ['reservoir'] }, minZoom: 8 },
  { kind: 'park', tags: PARK_TAGS, minZoom: 10 },
  {
    kind: 'wood',
    tags: { natural: ['wood', 'scrub'], landuse: ['forest'], leisure: ['nature_reserve'] },
    minZoom: 8,
  },
  {
    kind: 'grass',
    tags: { landuse: ['grass', 'cemetery', 'recreation_ground'], leisure: ['pitch', 'stadium'] },
    minZoom: 10,
  },
  { kind: 'hospital', tags: { amenity: ['hospital'] }, minZoom: 12 },
  { kind: 'campus', tags: { amenity: ['university', 'college', 'school'] }, minZoom: 12 },
  {
    kind: 'industrial',
    tags: { landuse: ['industrial', 'quarry', 'military'], aeroway: ['aerodrome'] },
    minZoom: 10,
  },
  { kind: 'urban', tags: { landuse: ['residential', 'commercial', 'retail'] }, minZoom: 8 },
];

export const WATERWAY_RULES: TileRule<'waterway'>[] = [
  { kind: 'river', tags: { waterway: ['river'] }, minZoom: 8, nameMinZoom: 11 },
  { kind: 'stream', tags: { waterway: ['stream', 'canal'] }, minZoom: 12, nameMinZoom: 14 },
];

export const ROAD_RULES: TileRule<'road'>[] = [
  { kind: 'motorway', tags: { highway: ['motorway', 'trunk'] }, minZoom: 8, nameMinZoom: 12 },
  { kind: 'primary', tags: { highway: ['primary'] }, minZoom: 9, nameMinZoom: 12 },
  { kind: 'secondary', tags: { highway: ['secondary'] }, minZoom: 10, nameMinZoom: 13 },
  { kind: 'tertiary', tags: { highway: ['tertiary'] }, minZoom: 11, nameMinZoom: 14 },
  {
    kind: 'link',
    tags: {
      highway: ['motorway_link', 'trunk_link', 'primary_link', 'secondary_link', 'tertiary_link'],
    },
    minZoom: 13,
  },
  {
    kind: 'street',
    tags: { highway: ['residential', 'unclassified', 'living_street'] },
    minZoom: 12,
    nameMinZoom: 14,
  },
  {
    kind: 'service',
    tags: { highway: ['service', 'pedestrian', 'busway'] },
    minZoom: 14,
    nameMinZoom: 14,
  },
  { kind: 'path', tags: { highway: ['footway', 'path', 'steps', 'cycleway'] }, minZoom: 14 },
];

/** In order of priority: where two labels collide, the earlier rule's is drawn. */
export const LABEL_RULES: TileRule<'label'>[] = [
  { kind: 'city', tags: { place: ['city'] }, minZoom: 8 },
  { kind: 'town', tags: { place: ['town', 'village'] }, minZoom: 9 },
  {
    kind: 'landmark',
    tags: { tourism: ['attraction'], amenity: ['university'], leisure: ['stadium'] },
    minZoom: 11,
  },
  { kind: 'peak', tags: { natural: ['peak'] }, minZoom: 9 },
  { kind: 'district', tags: { place: ['suburb', 'quarter', 'locality'] }, minZoom: 11 },
  { kind: 'park', tags: PARK_TAGS, minZoom: 13 },
  { kind: 'neighbourhood', tags: { place: ['neighbourhood'] }, minZoom: 13 },
  { kind: 'facility', tags: { amenity: ['hospital', 'college', 'school'] }, minZoom: 14 },
];
