import type { Content } from 'pdfmake';
import {
  createFieldPanel,
  createPanel,
  createSection,
  createTable,
} from '../../../pdf/elements.js';
import { formatDateTime, formatDecimal, formatExactValue } from '../../../pdf/format.js';
import type { Organization } from '../../../pdf/organization.js';
import type { PdfDocument } from '../../../pdf/renderer.js';
import { COLORS } from '../../../pdf/theme.js';
import type { Alarm } from '../../alarms/schemas.js';
import type { SystemRow } from '../../systems/access.js';
import type { Report } from '../schemas.js';
import { createMeasurementSection } from './measurementSection.js';
import { createPhotoSection, type PrintedPhoto } from './photoSection.js';

const DOCUMENT_TYPES = { service: 'Service report', installation: 'Installation report' };

interface ReportDocumentInput {
  organization: Organization;
  system: SystemRow;
  report: Report;
  photos: PrintedPhoto[];
}

function createAlarmPanel(alarm: Alarm, timeZone: string): Content {
  const { direction, limitValue, extremeValue, decimalPlaces, unit, endedAt, acknowledgedAt } =
    alarm;
  const limitText = formatExactValue(limitValue, decimalPlaces);
  const extremeText = formatDecimal(
    extremeValue,
    decimalPlaces,
    roundedValue => Math.sign(roundedValue - limitValue) === Math.sign(extremeValue - limitValue),
  );
  const sentences = [
    `${direction === 'above' ? 'Highest' : 'Lowest'} value ${extremeText} ${unit}`.trim(),
    `Started ${formatDateTime(alarm.startedAt, timeZone)}`,
    endedAt
      ? `Ended ${formatDateTime(endedAt, timeZone)}`
      : 'Still active when this report was closed',
    ...(acknowledgedAt
      ? [`Acknowledged by ${alarm.acknowledgedBy} on ${formatDateTime(acknowledgedAt, timeZone)}`]
      : []),
  ];
  const content = [
    {
      text: `Alarm: ${alarm.pointName} ${direction} the limit of ${limitText} ${unit}`,
      fontSize: 11,
      bold: true,
      color: COLORS.alarm,
    },
    { text: `${sentences.join('. ')}.`, marginTop: 2 },
  ];
  return { ...createPanel(content, COLORS.alarmContainer), marginTop: 10 };
}

function createChecklistSection({ checklist }: Report): Content[] {
  if (checklist.length === 0) return [];
  const doneCount = checklist.filter(item => item.done).length;
  const rows = checklist.map(({ label, done }) => [
    { text: label },
    done
      ? { text: '✓ Done', bold: true, color: COLORS.ok }
      : { text: 'Not done', color: COLORS.secondaryText },
  ]);
  return createSection(
    'Checklist',
    createTable({ Item: 0.8, [`${doneCount} of ${checklist.length} done`]: 0.2 }, rows),
  );
}

export function buildReportDocument({
  organization,
  system,
  report,
  photos,
}: ReportDocumentInput): PdfDocument {
  const { timeZone } = organization;
  const formatTime = (timestamp: string | null) => timestamp && formatDateTime(timestamp, timeZone);
  // Consecutive blank lines would print as empty pages.
  const findings = report.findings.trim().replace(/\n\s*\n/g, '\n\n');
  return {
    documentType: DOCUMENT_TYPES[report.type],
    organization,
    title: report.title,
    reference: `Report ${report.id}`,
    images: Object.fromEntries(photos.map(photo => [photo.attachmentRef, photo.jpeg])),
    content: [
      createFieldPanel({
        Customer: system.customerName,
        Address: system.addressText,
        'Submitted by': report.submittedBy,
        System: system.name,
        Type: system.systemType,
        'Serial number': system.serialNumber,
        Arrived: formatTime(report.arrivedAt),
        Finished: formatTime(report.finishedAt),
        Submitted: formatTime(report.submittedAt),
      }),
      ...(report.alarm ? [createAlarmPanel(report.alarm, timeZone)] : []),
      ...createMeasurementSection(report.measurements, timeZone),
      ...(findings ? createSection('Findings', { text: findings, lineHeight: 1.25 }) : []),
      ...createChecklistSection(report),
      ...createPhotoSection(photos, timeZone),
    ],
  };
}
