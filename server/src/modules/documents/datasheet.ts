import type { Content } from 'pdfmake';
import type { TenantTransaction } from '../../database/tenant.js';
import {
  createCaption,
  createFieldPanel,
  createHeading,
  createNote,
  createSection,
  createTable,
  createText,
} from '../../pdf/elements.js';
import { formatDate, formatDateTime, formatExactValue } from '../../pdf/format.js';
import { getOrganization } from '../../pdf/organization.js';
import type { PdfDocument } from '../../pdf/renderer.js';
import { COLORS } from '../../pdf/theme.js';
import { listPoints } from '../systems/points.js';
import { getSystem } from '../systems/queries.js';
import type { MeasuringPoint, System } from '../systems/schemas.js';

const QR_CODE_SIZE = 126;
/** The QR standard's quiet zone: four modules of the smallest symbol, which has 21. */
const LABEL_PADDING = (QR_CODE_SIZE / 21) * 4;
const LABEL_TEXT_WIDTH = 190;

function createPointTable(points: MeasuringPoint[]): Content {
  if (points.length === 0) return createText('This system has no measuring points.');
  return createTable(
    {
      Point: 0.26,
      Unit: 0.12,
      'Alarm below': 0.15,
      'Warning below': 0.16,
      'Warning above': 0.16,
      'Alarm above': 0.15,
    },
    points.map(({ name, unit, decimalPlaces, alarmLow, warnLow, warnHigh, alarmHigh }) => {
      const limits = [alarmLow, warnLow, warnHigh, alarmHigh].map(limit =>
        limit === null ? null : formatExactValue(limit, decimalPlaces),
      );
      return [{ text: name, bold: true }, ...[unit, ...limits].map(createText)];
    }),
  );
}

function createComponentTable({ components }: System): Content {
  if (components.length === 0) return createText('No components are recorded.');
  return createTable(
    { Component: 0.34, Type: 0.26, 'Serial number': 0.2, 'Part number': 0.2 },
    components.map(({ name, componentType, serialNumber, partNumber }) => [
      { text: name, bold: true },
      ...[componentType, serialNumber, partNumber].map(createText),
    ]),
  );
}

function createLabelSection({ qrCode, name, serialNumber }: System): Content {
  const label: Content = {
    columnGap: LABEL_PADDING,
    columns: [
      { qr: qrCode, fit: QR_CODE_SIZE, eccLevel: 'Q', width: QR_CODE_SIZE },
      {
        width: LABEL_TEXT_WIDTH,
        stack: [
          { text: name, fontSize: 15, bold: true, lineHeight: 1, marginBottom: 8 },
          createCaption('Serial number'),
          { text: serialNumber, marginBottom: 14 },
          {
            text: 'Scan with the Doseline app to open this system.',
            bold: true,
            color: COLORS.primary,
          },
        ],
      },
    ],
  };
  return {
    unbreakable: true,
    stack: [
      createHeading('QR label'),
      {
        table: { body: [[{ stack: [label], margin: LABEL_PADDING }]] },
        layout: 'dashedBorder',
      },
      createNote('Cut along the dashed line and fix the label to the system.'),
    ],
  };
}

export async function loadDatasheet(
  transaction: TenantTransaction,
  systemId: string,
): Promise<PdfDocument> {
  const system = await getSystem(transaction, systemId);
  const points = await listPoints(transaction, [systemId]);
  const organization = await getOrganization(transaction);
  const { lat, lng } = system;
  return {
    documentType: 'System datasheet',
    organization,
    title: system.name,
    reference: `System ${system.id}`,
    content: [
      createFieldPanel({
        Customer: system.customerName,
        Address: system.addressText,
        Coordinates: lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
        Type: system.systemType,
        'Serial number': system.serialNumber,
        Installed: formatDate(system.installDate),
      }),
      createNote(`Issued ${formatDateTime(new Date(), organization.timeZone)}`),
      createLabelSection(system),
      ...createSection('Measuring points', createPointTable(points)),
      ...createSection('Components', createComponentTable(system)),
    ],
  };
}
