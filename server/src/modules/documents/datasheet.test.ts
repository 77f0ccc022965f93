import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import { decodePdfQrCode, extractPdfText } from '../../testing/pdfReader.js';
import { createTestSystem } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();
const organization = await createTestOrganization(server);

async function downloadDatasheet(systemOverrides) {
  const system = await createTestSystem(organization, systemOverrides);
  return organization.viewerClient.get(`/systems/${system.id}/datasheet`);
}

it.each([8, 64])(
  'has a QR code that decodes to sys:<id> for an id of %i characters',
  async length => {
    const id = randomUUID().repeat(2).slice(0, length);

    const { bytes } = await downloadDatasheet({ id });

    expect(await decodePdfQrCode(bytes)).toBe(`sys:${id}`);
  },
);

it.each([
  ['master data', 'Type Pool dosing Serial number SN-1001 Installed 17 May 2024'],
  ['location', 'Address 12 Mill Lane, Leeds Coordinates 53.80000, 0.00000'],
  ['limits', 'pH pH 6.50 6.80 – 8.505'],
])('contains the %s', async (_, expectedText) => {
  const { bytes } = await downloadDatasheet({
    lat: 53.8,
    lng: 0,
    points: [{ warnHigh: null, alarmHigh: 8.505 }],
  });

  expect(await extractPdfText(bytes)).toContain(expectedText);
});

it('keeps the last column of 200 components with long names on the page', async () => {
  const components = Array.from({ length: 200 }, (_, index) => ({
    id: `C${index}`,
    name: 'W'.repeat(200),
    componentType: 'Pump',
    partNumber: `PART${index}`,
  }));

  const { bytes } = await downloadDatasheet({ name: 'W'.repeat(200), components });

  expect((await extractPdfText(bytes)).match(/PART\d+/g)).toEqual(
    components.map(component => component.partNumber),
  );
});

it('keeps an address that has more lines than a page', async () => {
  const { bytes } = await downloadDatasheet({ addressText: `${'a\n'.repeat(200)}Leeds` });

  expect(await extractPdfText(bytes)).toContain('Leeds');
});

it('is named after the system', async () => {
  const { headers } = await downloadDatasheet();

  expect(headers.get('Content-Disposition')).toBe('attachment; filename="Main pool datasheet.pdf"');
});
