import { z } from '@hono/zod-openapi';
import { createListSchema, idSchema, nameSchema, timestampSchema } from '../../http/schemas.js';
import { createOptionalParameter } from '../optionalParameter.js';

const documentCategorySchema = z.enum(['document', 'log', 'report']).openapi('DocumentCategory');

export const documentSchema = z
  .object({
    id: idSchema,
    systemId: idSchema,
    category: documentCategorySchema,
    title: z.string(),
    mimeType: z.literal('application/pdf'),
    sizeBytes: z.int(),
    createdAt: timestampSchema,
    attachmentRef: z
      .string()
      .describe('Changes whenever the file is replaced; safe as a file name'),
  })
  .openapi('SystemDocument');

export const documentFileQuerySchema = z.object({
  attachmentRef: z
    .uuid()
    .optional()
    .describe('The expected version. If the file has been replaced since, the response is 409.'),
});

export const documentListSchema = createListSchema(documentSchema).openapi('DocumentList');

export const documentFieldsSchema = z.object({
  systemId: idSchema,
  category: documentCategorySchema,
  title: nameSchema,
  createdAt: createOptionalParameter(timestampSchema),
});

export type SystemDocument = z.infer<typeof documentSchema>;
export type DocumentFields = z.infer<typeof documentFieldsSchema>;
