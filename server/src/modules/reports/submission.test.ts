import { expect, it } from 'vitest';
import { createEventReader } from '../../testing/eventReader.js';
import {
  createReportFixture,
  submitWithFindings,
  uploadPhoto,
} from '../../testing/recordFactory.js';
import { getTimestampMinutesAgo } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

it('returns 422 when findings are blank and the only photo was removed', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  await technicianClient.patch(reportPath, { findings: ' \n\u00a0' });
  await uploadPhoto(technicianClient, reportPath, { id: 'P-1' });
  await technicianClient.delete(`${reportPath}/photos/P-1`);

  const response = await technicianClient.post(`${reportPath}/submit`);

  expect(response).toMatchObject({ status: 422, body: { code: 'report_empty' } });
});

it.each([
  {},
  { 'Content-Type': 'application/json' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
])(
  'defaults the visit times to the first edit and now, with no body and headers %j',
  async headers => {
    const { technicianClient, reportPath } = await createReportFixture(server);
    await uploadPhoto(technicianClient, reportPath);

    const { body } = await technicianClient.post(`${reportPath}/submit`, undefined, headers);

    expect(body).toMatchObject({
      status: 'submitted',
      submittedBy: 'Test technician',
      arrivedAt: body.firstEditedAt,
      finishedAt: body.submittedAt,
    });
  },
);

it('treats a null visit time as omitted', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  const visitTimes = { arrivedAt: null, finishedAt: getTimestampMinutesAgo(120) };

  const { body } = await submitWithFindings(technicianClient, reportPath, visitTimes);

  expect(body.arrivedAt).toBe(visitTimes.finishedAt);
});

it.each([
  ['finishedAt', 120],
  ['arrivedAt', -4],
])('limits the other default to a single %s of %i minutes ago', async (fieldName, minuteCount) => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  const timestamp = getTimestampMinutesAgo(minuteCount);

  const { body } = await submitWithFindings(technicianClient, reportPath, {
    [fieldName]: timestamp,
  });

  expect(body).toMatchObject({ arrivedAt: timestamp, finishedAt: timestamp });
});

it.each([
  ['arrivedAt is after finishedAt', 10, 20],
  ['arrivedAt is 7 minutes ahead', -7, undefined],
  ['finishedAt is 7 minutes ahead', 10, -7],
])('returns 422 when %s', async (_, arrivalAgeMinutes, finishAgeMinutes) => {
  const { technicianClient, reportPath } = await createReportFixture(server);

  const response = await submitWithFindings(technicianClient, reportPath, {
    arrivedAt: getTimestampMinutesAgo(arrivalAgeMinutes),
    finishedAt: finishAgeMinutes && getTimestampMinutesAgo(finishAgeMinutes),
  });

  expect(response).toMatchObject({ status: 422, body: { code: 'invalid_visit_times' } });
});

it('accepts one of several concurrent submissions and notifies once', async () => {
  const { technicianClient, viewerClient, reportPath } = await createReportFixture(server);
  await technicianClient.patch(reportPath, { findings: 'Dry' });
  const readEvents = await createEventReader(viewerClient);

  const responses = await Promise.all(
    [1, 2, 3].map(() => technicianClient.post(`${reportPath}/submit`)),
  );

  expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409]);
  expect(await readEvents()).toMatchObject([
    { type: 'report_submitted', title: 'Main pool: service report submitted', shouldNotify: true },
  ]);
});

it('either includes or rejects each upload that races the submission', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  const uploads = Array.from({ length: 12 }, () => uploadPhoto(technicianClient, reportPath));
  await Promise.race(uploads);

  const { body } = await technicianClient.post(`${reportPath}/submit`);

  const acceptedUploads = (await Promise.all(uploads)).filter(
    upload => upload.body.code !== 'report_not_open',
  );
  expect(body.photos.map(photo => photo.id).sort()).toEqual(
    acceptedUploads.map(upload => upload.body.id).sort(),
  );
});

it('never submits a report whose only photo is removed concurrently', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  await uploadPhoto(technicianClient, reportPath, { id: 'P-1' });

  const responses = await Promise.all([
    technicianClient.post(`${reportPath}/submit`),
    technicianClient.delete(`${reportPath}/photos/P-1`),
  ]);

  expect([
    [200, 409],
    [422, 204],
  ]).toContainEqual(responses.map(response => response.status));
});
