import { z } from '@hono/zod-openapi';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas.js';

const MAX_CAPTION_LENGTH = 200;

export const photoSchema = z
  .object({
    id: idSchema,
    reportId: idSchema,
    attachmentRef: z.string(),
    caption: z.string().nullable(),
    takenAt: timestampSchema,
    uploadState: z.literal('uploaded'),
    createdBy: z.string().describe("The technician's display name"),
    sizeBytes: z.int(),
  })
  .openapi('ReportPhoto');

/** `FormData` encodes each line break as CRLF, which would count as two characters. */
const captionSchema = z.preprocess(
  (text: string) => text.replaceAll('\r\n', '\n'),
  createTextSchema(MAX_CAPTION_LENGTH),
);

export const photoFieldsSchema = z.object({
  id: idSchema,
  takenAt: timestampSchema,
  caption: captionSchema.optional(),
});

export const photoParametersSchema = z.object({ id: idSchema, pid: idSchema });

export const photoSizeSchema = z.enum(['thumbnail', 'original']).openapi('PhotoSize');

export type ReportPhoto = z.infer<typeof photoSchema>;
export type PhotoFields = z.infer<typeof photoFieldsSchema>;
