import { z } from '@hono/zod-openapi';
import { createTextSchema, cursorSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { createOptionalParameter } from '../optionalParameter.js';
import { systemStatusSchema } from '../systems/schemas.js';

const MAX_WAIT_SECONDS = 50;

export const eventTypeSchema = z
  .enum([
    'alarm_opened',
    'alarm_closed',
    'alarm_acknowledged',
    'system_offline',
    'system_online',
    'system_changed',
    'report_created',
    'report_changed',
    'report_submitted',
    'report_closed',
  ])
  .openapi('FeedEventType');

const eventSchema = z
  .object({
    id: z.string(),
    type: eventTypeSchema,
    systemId: idSchema,
    systemStatus: systemStatusSchema,
    reportId: idSchema.optional(),
    alarmId: idSchema.optional(),
    pointId: idSchema.optional(),
    title: z.string().describe('Complete without `body`, such as "Main pool: pH 9.0 is above 8.5"'),
    body: z.string(),
    createdAt: timestampSchema,
    shouldNotify: z.boolean(),
  })
  .openapi('FeedEvent');

export const eventPageSchema = z
  .object({ items: z.array(eventSchema), nextCursor: z.string() })
  .openapi('EventPage');

export const eventQuerySchema = z.object({
  cursor: createOptionalParameter(cursorSchema),
  waitSeconds: z.coerce.number().min(0).max(MAX_WAIT_SECONDS).default(0),
});

export const pushRegistrationSchema = z
  .object({
    deviceToken: createTextSchema(500).min(1),
    platform: z.enum(['android', 'ios']),
    categories: z.array(z.enum(['reports', 'alarms']).openapi('PushCategory')).max(2),
  })
  .openapi('PushRegistration');

export type EventType = z.infer<typeof eventTypeSchema>;
export type EventPage = z.infer<typeof eventPageSchema>;
export type EventQuery = z.infer<typeof eventQuerySchema>;
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
export type PushCategory = PushRegistration['categories'][number];
