import { expect, it } from 'vitest';
import { buildFormData, createPdf } from '../../testing/fileFactory.js';
import { createReportFixture, submitWithFindings } from '../../testing/recordFactory.js';
import { createTestSystem, postReadings } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

const getTimestamp = timeOfDay => `2025-07-01T${timeOfDay}:00.000Z`;
const VISIT_TIMES = { arrivedAt: getTimestamp('08:00'), finishedAt: getTimestamp('09:00') };
const REFERENCE = { value: 7.25, measuredAt: getTimestamp('08:30') };

async function createMeasurementFixture() {
  const fixture = await createReportFixture(server, { points: [{ id: 'ph' }, { id: 'outlet' }] });
  const { technicianClient, platformClient, reportPath, system } = fixture;
  return {
    ...fixture,
    postValues: valuesByTime =>
      postReadings(
        fixture,
        Object.entries(valuesByTime).map(([time, value]) => ({
          pointId: 'ph',
          ts: getTimestamp(time),
          value,
        })),
      ),
    putPoints: points => createTestSystem(fixture, { id: system.id, points }),
    putReference: (body = REFERENCE, pointId = 'ph') =>
      technicianClient.put(`${reportPath}/measurements/${pointId}`, body),
    submitReport: () => submitWithFindings(technicianClient, reportPath, VISIT_TIMES),
    closeReport: () =>
      platformClient.post(`/platform${reportPath}/close`, buildFormData({ file: createPdf() })),
  };
}

it('records the values as found and as left of every point at submission', async () => {
  const { postValues, submitReport } = await createMeasurementFixture();
  await postValues({ '07:55': 9, '08:01': 9.4, '09:00': 7.2, '09:01': 8 });

  const { body } = await submitReport();

  expect(body.measurements).toMatchObject([
    { pointId: 'ph', asFound: { value: 9, status: 'alarm' }, asLeft: { value: 7.2, status: 'ok' } },
    { pointId: 'outlet', asFound: null, asLeft: null, reference: null },
  ]);
});

it('fills only the missing values at closing, with the limits at submission', async () => {
  const { postValues, putPoints, putReference, submitReport, closeReport } =
    await createMeasurementFixture();
  await postValues({ '07:50': 9 });
  await putReference();
  await submitReport();
  await postValues({ '07:59': 9.4, '08:29': 7.3, '08:59': 7.2 });
  await putPoints([{ id: 'ph', name: 'Renamed', warnHigh: 6.9, alarmHigh: 7 }]);

  const { body } = await closeReport();

  expect(body.measurements[0]).toMatchObject({
    pointName: 'pH',
    asFound: { value: 9 },
    asLeft: { value: 7.2, status: 'ok' },
    reference: { sensorValue: 7.3 },
  });
});

it('pairs a reference with the sensor value at its time', async () => {
  const { postValues, putReference } = await createMeasurementFixture();
  await postValues({ '08:25': 7.3, '08:31': 8 });

  const { body } = await putReference();

  expect(body).toMatchObject({
    measurements: [{ pointId: 'ph', reference: { ...REFERENCE, sensorValue: 7.3 } }],
  });
});

it('pairs a reference with a closer reading that arrived before submission', async () => {
  const { postValues, putReference, submitReport } = await createMeasurementFixture();
  await postValues({ '08:20': 8 });
  await putReference();
  await postValues({ '08:30': 7.3 });

  const { body } = await submitReport();

  expect(body.measurements[0].reference.sensorValue).toBe(7.3);
});

it('removes one reference and keeps the others', async () => {
  const { technicianClient, reportPath, putReference } = await createMeasurementFixture();
  await Promise.all([putReference(), putReference(REFERENCE, 'outlet')]);

  const { body } = await technicianClient.delete(`${reportPath}/measurements/ph`);

  expect(body).toMatchObject({ measurements: [{ pointId: 'outlet' }] });
});

it('submits an archived point only when it has a reference', async () => {
  const { putPoints, putReference, submitReport } = await createMeasurementFixture();
  await putPoints([]);
  await putReference();

  const { body } = await submitReport();

  expect(body.measurements).toMatchObject([{ pointId: 'ph', reference: REFERENCE }]);
});

it('returns 404 for a point of another system', async () => {
  const fixture = await createMeasurementFixture();
  const { pointId } = await createTestSystem(fixture);

  expect(await fixture.putReference(REFERENCE, pointId)).toMatchObject({
    status: 404,
    body: { code: 'point_not_found' },
  });
});

it('returns 422 for the value 1e999', async () => {
  const { putReference } = await createMeasurementFixture();

  const response = await putReference(JSON.stringify(REFERENCE).replace('7.25', '1e999'));

  expect(response.status).toBe(422);
});

it.each([
  ['08:15', [{ pointId: 'ph', ts: getTimestamp('08:00'), value: 8, status: 'warning' }]],
  ['08:16', []],
])('looks back 15 minutes for the sensor values at %s', async (timeOfDay, expectedItems) => {
  const { viewerClient, system, postValues } = await createMeasurementFixture();
  await postValues({ '08:00': 8 });

  const { body } = await viewerClient.get(
    `/systems/${system.id}/sensor-values?at=${getTimestamp(timeOfDay)}`,
  );

  expect(body.items).toEqual(expectedItems);
});
