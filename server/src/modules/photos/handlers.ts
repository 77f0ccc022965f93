import type { Context } from 'hono';
import { createNotFoundError } from '../../http/errors.js';
import { sendStoredFile } from '../../http/fileResponse.js';
import { runIdempotentWrite } from '../../http/idempotency.js';
import { receiveUpload } from '../../http/multipart.js';
import { createRouter, type RouterEnvironment } from '../../http/router.js';
import { parseInput } from '../../http/validation.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import { stageFiles } from '../../storage/staging.js';
import { requireReportRow } from '../reports/access.js';
import { runReportWrite } from '../reports/idempotentWrite.js';
import type { ImageProcessor } from './imageProcessor.js';
import { convertPhotoRow, requirePhotoRow } from './queries.js';
import {
  addPhotoRoute,
  getPhotoFileRoute,
  getPlatformPhotoFileRoute,
  removePhotoRoute,
} from './routes.js';
import { photoFieldsSchema, type ReportPhoto } from './schemas.js';
import { addPhoto, removePhoto } from './service.js';

const MAX_PHOTO_BYTES = 8_000_000;
const THUMBNAIL_SIDE_PIXELS = 640;

export function createPhotosRouter(storage: FileStorage, imageProcessor: ImageProcessor) {
  /**
   * The report's status and a repeated id are checked after the transfer: a phone that is still
   * sending would see an earlier response as a network failure.
   */
  function uploadPhoto(
    context: Context<RouterEnvironment>,
    reportId: string,
  ): Promise<ReportPhoto> {
    return stageFiles(storage, async staging => {
      const { fields, file } = await receiveUpload(context.env.incoming, staging, MAX_PHOTO_BYTES);
      const photoFields = parseInput(photoFieldsSchema, fields);
      await imageProcessor.assertJpegHeader(file);
      const thumbnail = await staging.writeFile([
        await imageProcessor.resizeImage(file.attachmentRef, THUMBNAIL_SIDE_PIXELS),
      ]);
      const photo = { ...photoFields, ...file, reportId, thumbnailRef: thumbnail.attachmentRef };
      return runIdempotentWrite(context, {
        resourceId: photo.id,
        applyWrite: async transaction => {
          if (await addPhoto(transaction, photo, context.var.user)) staging.retainFiles();
        },
        readResult: async (transaction, id) =>
          convertPhotoRow(await requirePhotoRow(transaction, { reportId, id })),
      });
    });
  }

  async function sendPhotoFile(
    context: Context<RouterEnvironment>,
    { id, pid }: { id: string; pid: string },
    { size }: { size?: 'thumbnail' | 'original' },
  ) {
    const photo = await context.var.tenant.runTransaction(transaction =>
      requirePhotoRow(transaction, { reportId: id, id: pid }),
    );
    if (photo.removedAt !== null) throw createNotFoundError('photo', pid);
    const attachmentRef = size === 'thumbnail' ? photo.thumbnailRef : photo.attachmentRef;
    return sendStoredFile(context, storage, { attachmentRef, mediaType: 'image/jpeg', title: pid });
  }

  return createRouter()
    .openapi(addPhotoRoute, async context => {
      const { id } = context.req.valid('param');
      await context.var.tenant.runTransaction(transaction => requireReportRow(transaction, id));
      return context.json(await uploadPhoto(context, id), 201);
    })
    .openapi(removePhotoRoute, async context => {
      const { id, pid } = context.req.valid('param');
      await runReportWrite(context, id, transaction =>
        removePhoto(transaction, { reportId: id, id: pid }, context.var.user),
      );
      return context.body(null, 204);
    })
    .openapi(getPhotoFileRoute, context =>
      sendPhotoFile(context, context.req.valid('param'), context.req.valid('query')),
    )
    .openapi(getPlatformPhotoFileRoute, context =>
      sendPhotoFile(context, context.req.valid('param'), context.req.valid('query')),
    );
}
