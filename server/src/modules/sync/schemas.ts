import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/schemas.js';
import { alarmSchema } from '../alarms/schemas.js';
import { documentSchema } from '../documents/schemas.js';
import { reportSchema } from '../reports/schemas.js';
import { pointSchema, systemSchema } from '../systems/schemas.js';

const syncItemSchema = z
  .object({
    system: systemSchema,
    points: z.array(pointSchema),
    documents: z.array(documentSchema),
    activeAlarms: z.array(alarmSchema),
    reports: z.array(reportSchema).describe('Every open report and the three latest finished ones'),
  })
  .openapi('SyncItem');

export const syncPageSchema = createPageSchema(syncItemSchema).openapi('SyncPage');
