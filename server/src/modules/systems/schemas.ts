import { z } from '@hono/zod-openapi';
import {
  createListSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../../http/schemas.js';

const MAX_COMPONENT_COUNT = 200;
const MAX_POINT_COUNT = 200;

export const pointStatusSchema = z.enum(['ok', 'warning', 'alarm']).openapi('PointStatus');

export const systemStatusSchema = z
  .enum(['ok', 'warning', 'alarm', 'offline'])
  .openapi('SystemStatus');

export const limitsSchema = z
  .object({
    warnLow: z.number().nullable(),
    warnHigh: z.number().nullable(),
    alarmLow: z.number().nullable(),
    alarmHigh: z.number().nullable(),
  })
  .openapi('Limits');

export const readingSchema = z
  .object({ ts: timestampSchema, value: z.number() })
  .openapi('Reading');

export const pointSchema = limitsSchema
  .extend({
    id: idSchema,
    systemId: idSchema,
    name: z.string(),
    unit: z.string(),
    decimalPlaces: z.int(),
    latestReading: z.union([readingSchema, z.null()]),
    status: z.union([pointStatusSchema, z.null()]),
    isStale: z
      .boolean()
      .describe('The system is live, but this point has been silent for over 15 minutes'),
  })
  .openapi('MeasuringPoint');

const systemSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    serialNumber: z.string(),
    systemType: z.string(),
    addressText: z.string(),
    status: systemStatusSchema,
    lastSeenAt: timestampSchema
      .nullable()
      .describe('Null until the first reading; the status is then offline'),
    openReportCount: z.int(),
    stalePointCount: z.int(),
  })
  .openapi('SystemSummary');

const componentSchema = z
  .object({
    id: idSchema,
    systemId: idSchema,
    name: z.string(),
    componentType: z.string(),
    serialNumber: z.string().nullable(),
    partNumber: z.string().nullable(),
  })
  .openapi('SystemComponent');

export const systemSchema = systemSummarySchema
  .extend({
    orgId: idSchema,
    installDate: z.iso.date(),
    customerName: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    qrCode: z.string(),
    components: z.array(componentSchema),
  })
  .openapi('System');

export const systemListSchema = createListSchema(systemSummarySchema).openapi('SystemList');

export const pointListSchema = createListSchema(pointSchema).openapi('PointList');

const componentInputSchema = z.object({
  id: idSchema,
  name: nameSchema,
  componentType: nameSchema,
  serialNumber: createTextSchema(200).nullish(),
  partNumber: createTextSchema(200).nullish(),
});

function checkLimitOrder(point: Partial<Limits> & { id: string }, context: z.RefinementCtx): void {
  for (const lowName of ['warnLow', 'alarmLow'] as const) {
    for (const highName of ['warnHigh', 'alarmHigh'] as const) {
      const low = point[lowName] ?? -Infinity;
      const high = point[highName] ?? Infinity;
      if (low > high) {
        context.addIssue(`point "${point.id}" has ${lowName} ${low} above ${highName} ${high}`);
      }
    }
  }
}

function checkUniqueIds(items: { id: string }[], context: z.RefinementCtx): void {
  const seenIds = new Set<string>();
  for (const { id } of items) {
    if (seenIds.has(id)) context.addIssue(`duplicate id "${id}"`);
    seenIds.add(id);
  }
}

const pointInputSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    unit: createTextSchema(20).trim(),
    decimalPlaces: z.int().min(0).max(6).nullish().describe('2 when omitted'),
    ...limitsSchema.partial().shape,
  })
  .superRefine(checkLimitOrder);

export const systemInputSchema = z
  .object({
    name: nameSchema,
    serialNumber: nameSchema,
    systemType: nameSchema,
    installDate: z.iso
      .date()
      .refine(date => date >= '1900' && date < '2200', 'expected a year from 1900 to 2199'),
    customerName: createTextSchema(200).trim(),
    addressText: createTextSchema(500).trim(),
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    components: z.array(componentInputSchema).max(MAX_COMPONENT_COUNT).superRefine(checkUniqueIds),
    points: z.array(pointInputSchema).max(MAX_POINT_COUNT).superRefine(checkUniqueIds),
  })
  .openapi('SystemInput');

export type PointStatus = z.infer<typeof pointStatusSchema>;
export type SystemStatus = z.infer<typeof systemStatusSchema>;
export type Limits = z.infer<typeof limitsSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type MeasuringPoint = z.infer<typeof pointSchema>;
export type SystemSummary = z.infer<typeof systemSummarySchema>;
export type System = z.infer<typeof systemSchema>;
export type SystemInput = z.infer<typeof systemInputSchema>;
