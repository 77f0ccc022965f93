import { z } from '@hono/zod-openapi';
import { createPageSchema, idSchema, timestampSchema } from '../../http/schemas.js';

export const alarmSchema = z
  .object({
    id: idSchema,
    systemId: idSchema,
    pointId: idSchema,
    pointName: z.string(),
    unit: z.string(),
    decimalPlaces: z.int(),
    direction: z.enum(['above', 'below']),
    limitValue: z.number(),
    extremeValue: z.number(),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable().describe('Null while the alarm is active'),
    acknowledgedBy: z.string().nullable().describe("The technician's display name"),
    acknowledgedAt: timestampSchema.nullable(),
  })
  .openapi('Alarm');

export const alarmPageSchema = createPageSchema(alarmSchema).openapi('AlarmPage');

export type Alarm = z.infer<typeof alarmSchema>;
