import type { StyleImageMetadata } from 'maplibre-gl';

export const PEAK_IMAGE_ID = 'peak';
/** A transparent image that keeps labels from being placed under a marker. */
export const MARKER_AREA_IMAGE_ID = 'marker-area';
/** The same for a vehicle whose pill is to either side. */
export const SIDE_PILL_AREA_IMAGE_ID = 'side-pill-area';
/** The same for a vehicle whose pill is above or below. */
export const STACKED_PILL_AREA_IMAGE_ID = 'stacked-pill-area';

const AREA_SIZES_PX: Record<string, [width: number, height: number]> = {
  [MARKER_AREA_IMAGE_ID]: [28, 28],
  [SIDE_PILL_AREA_IMAGE_ID]: [260, 40],
  [STACKED_PILL_AREA_IMAGE_ID]: [130, 110],
};

function drawPeak(): ImageData {
  const context = document.createElement('canvas').getContext('2d')!;
  context.fill(new Path2D('M1 17 L11 2 L21 17 Z'));
  return context.getImageData(0, 0, 22, 18);
}

/** Returns the image and options for `Map.addImage`. */
export function createStyleImage(id: string): [ImageData, Partial<StyleImageMetadata>] {
  if (id === PEAK_IMAGE_ID) return [drawPeak(), { pixelRatio: 2, sdf: true }];
  return [new ImageData(...AREA_SIZES_PX[id]), {}];
}
