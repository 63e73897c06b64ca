import { readFile } from 'node:fs/promises';

import type { Feature } from 'geojson';
import { z } from 'zod';

import { ScriptError } from '../runScript';

const longitude = z.number().min(-180).max(180);
const latitude = z.number().min(-85).max(85);

const metadataSchema = z.object({
  attribution: z.string().min(1),
  bounds: z
    .tuple([longitude, latitude, longitude, latitude])
    .refine(([west, south, east, north]) => west < east && south < north, {
      message: 'expected [west, south, east, north]',
    }),
  center: z.tuple([longitude, latitude]),
  hillshade: z.string().nullish(),
});

const featureCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.custom<Feature>((value) => typeof value === 'object' && value !== null)),
});

export type BasemapMetadata = z.infer<typeof metadataSchema>;

async function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Promise<Value> {
  try {
    // TextDecoder drops the byte-order mark that some editors save.
    return schema.parse(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new ScriptError(`${filePath}: ${cause}`);
  }
}

export function readBasemapMetadata(filePath: string): Promise<BasemapMetadata> {
  return readJsonFile(filePath, metadataSchema);
}

export async function readBasemapFeatures(filePath: string): Promise<Feature[]> {
  return (await readJsonFile(filePath, featureCollectionSchema)).features;
}
