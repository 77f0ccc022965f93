import { z } from '@hono/zod-openapi';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { limitsSchema, pointStatusSchema, readingSchema } from '../systems/schemas.js';

const sensorValueSchema = readingSchema
  .extend({ status: pointStatusSchema })
  .openapi('SensorValue', { description: 'The last reading in the 15 minutes up to a given time' });

export const referenceInputSchema = z
  .object({ value: z.number(), measuredAt: timestampSchema })
  .openapi('ReferenceInput');

export const measurementSchema = limitsSchema
  .extend({
    pointId: idSchema,
    pointName: z.string(),
    unit: z.string(),
    decimalPlaces: z.int(),
    asFound: z.union([sensorValueSchema, z.null()]),
    asLeft: z.union([sensorValueSchema, z.null()]),
    reference: z
      .object({
        ...referenceInputSchema.shape,
        sensorValue: z.number().nullable().describe("The sensor's value at `measuredAt`"),
      })
      .nullable(),
  })
  .openapi('Measurement');

export const sensorSnapshotSchema = z
  .object({ items: z.array(sensorValueSchema.extend({ pointId: idSchema })) })
  .openapi('SensorSnapshot');

export const measurementParametersSchema = z.object({ id: idSchema, pointId: idSchema });

export type Measurement = z.infer<typeof measurementSchema>;
export type ReferenceInput = z.infer<typeof referenceInputSchema>;
export type SensorValue = z.infer<typeof sensorValueSchema>;
