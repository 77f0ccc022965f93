import { z } from '@hono/zod-openapi';
import {
  createPageSchema,
  createTextSchema,
  cursorSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { alarmSchema } from '../alarms/schemas.js';
import { measurementSchema } from '../measurements/schemas.js';
import { createOptionalParameter } from '../optionalParameter.js';
import { photoSchema } from '../photos/schemas.js';

const MAX_FINDINGS_LENGTH = 20_000;
const MAX_CHECKLIST_LENGTH = 200;

const reportTypeSchema = z.enum(['installation', 'service']).openapi('ReportType');
const reportStatusSchema = z.enum(['open', 'submitted', 'closed']).openapi('ReportStatus');
const findingsSchema = createTextSchema(MAX_FINDINGS_LENGTH);
const checklistItemSchema = z
  .object({ label: nameSchema, done: z.boolean() })
  .openapi('ChecklistItem');

function createChecklistSchema<Item extends z.ZodType<{ label: string }>>(itemSchema: Item) {
  return z
    .array(itemSchema)
    .max(MAX_CHECKLIST_LENGTH)
    .refine(
      items => new Set(items.map(item => item.label)).size === items.length,
      'expected unique labels',
    );
}

export const reportSchema = z
  .object({
    id: idSchema,
    systemId: idSchema,
    systemName: z.string(),
    type: reportTypeSchema,
    status: reportStatusSchema,
    title: z.string(),
    findings: z.string(),
    checklist: z.array(checklistItemSchema),
    photos: z.array(photoSchema),
    measurements: z
      .array(measurementSchema)
      .describe('While open, the points with a reference value; once submitted, every point'),
    alarm: z.union([alarmSchema, z.null()]).describe('The alarm that the report was started from'),
    createdBy: z.string().describe('A display name'),
    createdByUserId: idSchema.nullable().describe('Null when the platform created the report'),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    firstEditedAt: timestampSchema
      .nullable()
      .describe("When the server received a technician's first change"),
    arrivedAt: timestampSchema.nullable(),
    finishedAt: timestampSchema.nullable(),
    submittedBy: z.string().nullable().describe('A display name'),
    submittedAt: timestampSchema.nullable(),
    pdfDocumentId: idSchema.nullable(),
  })
  .openapi('Report');

export const reportPageSchema = createPageSchema(reportSchema)
  .extend({
    statusCounts: z
      .object({ open: z.int(), submitted: z.int(), closed: z.int() })
      .openapi('StatusCounts', {
        description: 'Applies the `type` and `systemId` filters, not `status`',
      }),
  })
  .openapi('ReportPage');

export const reportQuerySchema = z.object({
  status: createOptionalParameter(reportStatusSchema),
  type: createOptionalParameter(reportTypeSchema),
  systemId: createOptionalParameter(idSchema),
  cursor: createOptionalParameter(cursorSchema),
});

const reportDefinitionSchema = z.object({
  systemId: idSchema,
  type: reportTypeSchema,
  title: nameSchema,
  checklist: createChecklistSchema(z.object({ label: nameSchema })),
});

export const newReportSchema = reportDefinitionSchema
  .extend({ id: idSchema, alarmId: idSchema.nullish(), createdAt: timestampSchema.nullish() })
  .openapi('NewReport');

export const platformReportInputSchema = reportDefinitionSchema
  .extend({ createdBy: nameSchema, createdAt: timestampSchema.nullish() })
  .openapi('PlatformReportInput');

export const reportPatchSchema = z
  .object({
    findings: findingsSchema.nullish(),
    previousFindings: findingsSchema.nullish(),
    checklist: createChecklistSchema(checklistItemSchema).nullish(),
  })
  .openapi('ReportPatch');

export const visitTimesSchema = z
  .object({ arrivedAt: timestampSchema.nullish(), finishedAt: timestampSchema.nullish() })
  .openapi('VisitTimes');

export type Report = z.infer<typeof reportSchema>;
export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type NewReport = z.infer<typeof newReportSchema>;
export type PlatformReportInput = z.infer<typeof platformReportInputSchema>;
export type ReportPatch = z.infer<typeof reportPatchSchema>;
export type VisitTimesInput = z.infer<typeof visitTimesSchema>;
