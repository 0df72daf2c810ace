import {z} from 'zod';

const osmCoordinatesSchema = z.object({lat: z.number(), lon: z.number()});
const tagsSchema = z.record(z.string(), z.string().optional()).default({});

const nodeSchema = osmCoordinatesSchema.extend({
  type: z.literal('node'),
  id: z.number(),
  tags: tagsSchema,
});

const waySchema = z.object({
  type: z.literal('way'),
  id: z.number(),
  geometry: z.array(osmCoordinatesSchema).min(2),
});

/** Overpass JSON written with `out geom`. */
export const overpassExportSchema = z.object({
  osm3s: z.object({timestamp_osm_base: z.iso.datetime()}),
  elements: z.array(z.discriminatedUnion('type', [nodeSchema, waySchema])),
});

const correctionSchema = z.strictObject({
  osmNodeId: z.number(),
  /** An empty array omits the node. */
  gateNumbers: z.array(z.int().positive()).optional(),
  nameAr: z.string().optional(),
  nameEn: z.string().optional(),
  reason: z.string().min(1),
  source: z.string().optional(),
});

export const correctionsSchema = z.array(correctionSchema);

export type OsmNode = z.infer<typeof nodeSchema>;
export type OsmWay = z.infer<typeof waySchema>;
export type OverpassExport = z.infer<typeof overpassExportSchema>;
export type Correction = z.infer<typeof correctionSchema>;
