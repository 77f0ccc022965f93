import { createRoute, z } from '@hono/zod-openapi';
import {
  appOperation,
  describeJson,
  errorResponses,
  technicianOperation,
} from '../../http/contract.js';
import {
  cursorSchema,
  idParametersSchema,
  idSchema,
  idempotencyHeadersSchema,
} from '../../http/schemas.js';
import { createOptionalParameter } from '../optionalParameter.js';
import { alarmPageSchema, alarmSchema } from './schemas.js';

export const listAlarmsRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/systems/{id}/alarms',
  operationId: 'listAlarms',
  summary: 'List the alarms of a system, active ones first, then newest first',
  request: {
    params: idParametersSchema,
    query: z.object({
      pointId: createOptionalParameter(idSchema),
      cursor: createOptionalParameter(cursorSchema),
    }),
  },
  responses: { 200: describeJson(alarmPageSchema, 'One page of alarms'), ...errorResponses },
});

export const acknowledgeAlarmRoute = createRoute({
  ...technicianOperation,
  method: 'post',
  path: '/alarms/{id}/acknowledge',
  operationId: 'acknowledgeAlarm',
  summary: 'Acknowledge an alarm; the first acknowledgement is kept',
  request: { params: idParametersSchema, headers: idempotencyHeadersSchema },
  responses: { 200: describeJson(alarmSchema, 'The alarm'), ...errorResponses },
});
