import type {
  ChecklistItem,
  Measurement,
  NewReport,
  VisitTimes,
} from '../networking/generated/api';

/** A write in the outbox. It is stored as JSON, so changing a shape requires a migration. */
export type Operation =
  | { type: 'createReport'; report: NewReport }
  | { type: 'deleteReport' }
  | { type: 'editFindings'; findings: string; previousFindings: string }
  | { type: 'setChecklistItem'; item: ChecklistItem }
  | { type: 'addPhoto'; photoId: string; caption: string | null; takenAt: string }
  | { type: 'removePhoto'; photoId: string }
  | { type: 'setReference'; measurement: Measurement }
  | { type: 'submitReport'; times: VisitTimes }
  | { type: 'acknowledgeAlarm'; acknowledgedBy: string; acknowledgedAt: string };
