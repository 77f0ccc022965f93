import type * as Schema from '../../../src/networking/generated/api';
import { HOUR_MS } from '../../../src/utils/durations';
import type { DemoSystem } from '../systems/definition';

export const REPORT_AUTHOR = 'Service desk';
export const VISIT_DURATION_MS = 2 * HOUR_MS;

export interface DemoReport {
  id: string;
  system: DemoSystem;
  type: Schema.ReportType;
  status: Schema.ReportStatus;
  title: string;
  /** When the report was created and, unless it is still empty, when the visit began. */
  createdAtMs: number;
  findings: string;
  checklist: Schema.ChecklistItem[];
  photos?: { id: string; sceneIndex: number; caption: string }[];
  /** A handheld measurement at the end of the visit. */
  reference?: { pointId: string; value: number };
}

const CHECKLIST_LABELS = {
  service: [
    'Inspect the dosing lines for leaks',
    'Clean the strainer and injection valve',
    'Measure the pump delivery',
    'Check the sensors against a reference',
    'Test the no-flow interlock',
    'Return the system to automatic',
  ],
  installation: [
    'Mount the equipment over its bund',
    'Label the suction and dosing lines',
    'Pressure-test all joints',
    'Prime the pump and measure its delivery',
    'Calibrate each sensor',
    'Agree the limits with the operator',
    'Prove the interlocks',
    'Hand over to the operator',
  ],
};

export function createChecklist(type: Schema.ReportType, doneCount = Infinity) {
  return CHECKLIST_LABELS[type].map((label, index) => ({ label, done: index < doneCount }));
}
