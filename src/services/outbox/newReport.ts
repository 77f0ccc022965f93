import uuid from 'react-native-uuid';
import type {
  Alarm,
  NewReport,
  Report,
  ReportType,
  SystemSummary,
  User,
} from '../../networking/generated/api';

const CHECKLIST_LABELS: Record<ReportType, string[]> = {
  service: [
    'Check lines and valves for leaks',
    'Clean the strainer and injection valve',
    'Check the pump delivery',
    'Test the relief valve',
    'Check the sensor calibration',
    'Test the interlocks',
    'Check the chemical stock',
    'Switch back to automatic',
  ],
  installation: [
    'Mounting and bunds checked',
    'Lines labelled',
    'Leak test passed',
    'Pump primed and calibrated',
    'Sensors calibrated',
    'Limits set',
    'Interlocks tested',
    'Operator instructed',
  ],
};

export interface NewReportOptions {
  system: Pick<SystemSummary, 'id' | 'name'>;
  type: ReportType;
  title: string;
  alarm?: Alarm;
}

/** Builds the request that starts a report, and the report to show until the server answers. */
export function buildNewReport(
  { system, type, title, alarm }: NewReportOptions,
  user: User,
  createdAt: string,
) {
  const labels = CHECKLIST_LABELS[type];
  const sharedFields = { id: uuid.v4(), systemId: system.id, type, title, createdAt };
  const request: NewReport = {
    ...sharedFields,
    checklist: labels.map(label => ({ label })),
    alarmId: alarm?.id,
  };
  const report: Report = {
    ...sharedFields,
    systemName: system.name,
    status: 'open',
    findings: '',
    checklist: labels.map(label => ({ label, done: false })),
    photos: [],
    measurements: [],
    alarm: alarm ?? null,
    createdBy: user.displayName,
    createdByUserId: user.id,
    updatedAt: createdAt,
    firstEditedAt: null,
    arrivedAt: null,
    finishedAt: null,
    submittedBy: null,
    submittedAt: null,
    pdfDocumentId: null,
  };
  return { request, report };
}
