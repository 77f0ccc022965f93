import { Hono } from 'hono';
import { rejectViewer, type SessionEnvironment } from '../authentication';
import type { InMemoryData } from '../data';
import { readPhotoFile } from '../files';
import { createPhoto } from '../fixtures/reports';
import { createFileResponse, createHttpError, findById } from '../http';
import { getReportWithStatus, recordTechnicianEdit } from '../reportChanges';

const MAX_PHOTO_COUNT = 50;

type PhotoForm = { id: string; takenAt: string; caption?: string; file: File };

export function createPhotoRoutes(data: InMemoryData) {
  return new Hono<SessionEnvironment>()
    .post('/:id/photos', rejectViewer, async context => {
      const { tenant, user } = context.var;
      const reportId = context.req.param('id');
      const { id, takenAt, caption, file } = await context.req.parseBody<PhotoForm>();
      const bytes = new Uint8Array(await file.arrayBuffer());
      const storedPhoto = tenant.getReport(reportId).photos.find(photo => photo.id === id);
      if (storedPhoto) return context.json(storedPhoto, 201);
      const report = getReportWithStatus(tenant, reportId, 'open');
      if (report.photos.length >= MAX_PHOTO_COUNT) {
        throw createHttpError(
          409,
          'photo_limit_reached',
          `report "${reportId}" has ${MAX_PHOTO_COUNT} photos`,
        );
      }
      const photo = createPhoto({
        id,
        reportId,
        caption: caption || null,
        takenAt,
        createdBy: user.displayName,
        sizeBytes: bytes.length,
      });
      data.files.set(photo.attachmentRef, bytes);
      report.photos.push(photo);
      report.photos.sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
      recordTechnicianEdit(report);
      return context.json(photo, 201);
    })
    .delete('/:id/photos/:pid', rejectViewer, context => {
      const report = getReportWithStatus(context.var.tenant, context.req.param('id'), 'open');
      report.photos = report.photos.filter(photo => photo.id !== context.req.param('pid'));
      recordTechnicianEdit(report);
      return context.body(null, 204);
    })
    .get('/:id/photos/:pid/file', async context => {
      const { photos } = context.var.tenant.getReport(context.req.param('id'));
      const photo = findById(photos, 'photo', context.req.param('pid'));
      const bytes = await readPhotoFile(data, photo, context.req.query('size') === 'thumbnail');
      return createFileResponse(bytes, 'image/jpeg', photo.attachmentRef);
    });
}
