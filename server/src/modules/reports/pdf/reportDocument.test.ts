import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { extractPdfText } from '../../../testing/pdfReader.js';
import {
  buildReportInput,
  createReportFixture,
  uploadPhoto,
} from '../../../testing/recordFactory.js';
import { postReadings } from '../../../testing/systemFactory.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

async function generatePdf({ technicianClient, platformClient }, reportPath, visitTimes) {
  await technicianClient.post(`${reportPath}/submit`, visitTimes);
  const { body } = await platformClient.post(`/platform${reportPath}/close`);
  return (await technicianClient.get(`/documents/${body.pdfDocumentId}/file`)).bytes;
}

describe('the PDF of a visit after an alarm', () => {
  let text;

  beforeAll(async () => {
    const fixture = await createReportFixture(server);
    const { technicianClient, system } = fixture;
    const { pointId } = system;
    await postReadings(fixture, [
      { pointId, ts: '2025-07-01T07:55:00Z', value: 8.502 },
      { pointId, ts: '2025-07-01T08:10:00Z', value: 9.1 },
      { pointId, ts: '2025-07-01T08:50:00Z', value: 7.2 },
    ]);
    const [alarm] = (await technicianClient.get(`/systems/${system.id}/alarms`)).body.items;
    await technicianClient.post(
      '/reports',
      buildReportInput(system.id, { id: 'R-1', alarmId: alarm.id }),
    );
    await technicianClient.patch('/reports/R-1', {
      findings: 'Vented the pump.',
      checklist: [{ label: 'Leaks', done: true }],
    });
    await technicianClient.put(`/reports/R-1/measurements/${pointId}`, {
      value: 7.25,
      measuredAt: '2025-07-01T08:55:00Z',
    });
    await uploadPhoto(technicianClient, '/reports/R-1', { caption: 'Old foot valve' });
    const visitTimes = { arrivedAt: '2025-07-01T08:00:00Z', finishedAt: '2025-07-01T09:00:00Z' };
    text = await extractPdfText(await generatePdf(fixture, '/reports/R-1', visitTimes));
  });

  it.each([
    ['the organisation and title', 'Test Water Quarterly service'],
    ['the system', 'System Main pool'],
    ['the alarm and its limit', 'Alarm: pH above the limit of 8.50 pH Highest value 9.10 pH'],
    ['the values as found and as left', '8.502 pH Alarm 7.20 pH OK'],
    ['the handheld value and its deviation', '7.25 pH 1 Jul 2025, 10:55 +0.05 pH'],
    ['the findings', 'Vented the pump.'],
    ['the checklist', 'Leaks ✓ Done Calibration Not done'],
    ['the caption', 'Old foot valve'],
    ['the technician', 'Submitted by Test technician'],
    ['local times', 'Arrived 1 Jul 2025, 10:00'],
    ['the time zone', 'Europe/Berlin'],
    ['page numbers', 'Page 1 of'],
  ])('contains %s', (_, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

it.each([
  [
    'European scripts and symbols',
    'Łódź Δοκιμή Насос Cl₂ → 5 m³ ⚠',
    'Łódź Δοκιμή Насос Cl₂ → 5 m³ ⚠',
  ],
  ['markup and PDF syntax', '<b>x</b> ) Tj \\ {image: "a"}', '<b>x</b> ) Tj \\ {image: "a"}'],
  ['emoji', 'Fixed 👍 ✅', 'Fixed 👍 ✅'],
  ['a character without a glyph', 'Label 水', 'Label [U+6C34]'],
  ['a note on characters without a glyph', '水', 'printed as highlighted Unicode numbers'],
  ['a word of 19,950 characters', `${'x'.repeat(19_950)} END`, 'x END'],
])('prints %s', async (_, findings, expectedText) => {
  const fixture = await createReportFixture(server);
  await fixture.technicianClient.patch(fixture.reportPath, { findings });

  expect(await extractPdfText(await generatePdf(fixture, fixture.reportPath))).toContain(
    expectedText,
  );
});

it('stays under 15 MB with 50 incompressible photos', { timeout: 180_000 }, async () => {
  const fixture = await createReportFixture(server);
  const raw = { width: 1000, height: 1000, channels: 1 };
  for (let index = 0; index < 50; index++) {
    const file = await sharp(randomBytes(raw.width * raw.height), { raw })
      .jpeg()
      .toBuffer();
    await uploadPhoto(fixture.technicianClient, fixture.reportPath, { file });
  }

  const pdf = await generatePdf(fixture, fixture.reportPath);

  expect(pdf.length).toBeLessThan(15_000_000);
  expect(await extractPdfText(pdf)).toContain('Photo 50');
});
