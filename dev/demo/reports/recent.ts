import { HOUR_MS } from '../../../src/utils/durations';
import { SCENE_INDEXES } from '../scenes';
import { COOLING_TOWER } from '../systems/industry';
import { MAIN_POOL } from '../systems/pools';
import { WELL_CHLORINATION } from '../systems/waterTreatment';
import { createChecklist, type DemoReport } from './definition';

const { pump, controller, tank, footValve, flowCell, injectionValve } = SCENE_INDEXES;

/** Each finished visit begins during an alarm in its system's keyframes and ends after it. */
export function listRecentReports(seedTimeMs: number): DemoReport[] {
  return [
    {
      id: 'R-1',
      system: MAIN_POOL,
      type: 'service',
      status: 'open',
      title: 'Quarterly service',
      createdAtMs: seedTimeMs - 2 * HOUR_MS,
      findings: '',
      checklist: [
        { label: 'Check lines and valves for leaks', done: false },
        { label: 'Clean the injection valve', done: false },
        { label: 'Calibrate the pH electrode', done: false },
      ],
    },
    {
      id: 'R-2',
      system: COOLING_TOWER,
      type: 'installation',
      status: 'open',
      title: 'Second biocide pump',
      createdAtMs: seedTimeMs - 27 * HOUR_MS,
      findings: 'Bracket and pump are mounted. The electrician still has to run the supply.',
      checklist: createChecklist('installation', 1),
    },
    {
      id: 'R-3',
      system: MAIN_POOL,
      type: 'service',
      status: 'open',
      title: 'Acid pump loses prime',
      createdAtMs: seedTimeMs - 50 * HOUR_MS,
      findings: 'Acid suction line had drawn air. Vented the pump and replaced the foot valve.',
      checklist: createChecklist('service', 4),
      photos: [
        { id: 'R-3-P1', sceneIndex: footValve, caption: 'Old foot valve, seat is scored' },
        { id: 'R-3-P2', sceneIndex: pump, caption: 'Pump running again after venting' },
        { id: 'R-3-P3', sceneIndex: tank, caption: 'Acid tank refilled, bund is dry' },
      ],
      reference: { pointId: 'S-100-ph', value: 7.24 },
    },
    {
      id: 'R-5',
      system: COOLING_TOWER,
      type: 'service',
      status: 'submitted',
      title: 'Bleed valve stuck closed',
      createdAtMs: seedTimeMs - 75 * HOUR_MS,
      findings:
        'Scale had jammed the bleed valve, so conductivity kept rising. Descaled the valve and bled the basin back to its set point.\n\nRecommend a strainer upstream of the valve.',
      checklist: createChecklist('service'),
      photos: [
        { id: 'R-5-P1', sceneIndex: injectionValve, caption: 'Scale at the injection point' },
      ],
      reference: { pointId: 'S-101-conductivity', value: 1865 },
    },
    {
      id: 'R-4',
      system: WELL_CHLORINATION,
      type: 'service',
      status: 'submitted',
      title: 'Sensor calibration',
      createdAtMs: seedTimeMs - 99 * HOUR_MS,
      findings:
        'The chlorine sensor read low while the DPD test was normal, so the water was disinfected throughout. Iron had coated the membrane. Fitted a new cap, renewed the electrolyte and calibrated.',
      checklist: createChecklist('service'),
      photos: [
        { id: 'R-4-P1', sceneIndex: flowCell, caption: 'Flow cell after cleaning' },
        { id: 'R-4-P2', sceneIndex: pump, caption: 'Duty pump, no leaks at the head' },
      ],
      reference: { pointId: 'S-102-chlorine', value: 0.18 },
    },
    {
      id: 'R-6',
      system: MAIN_POOL,
      type: 'service',
      status: 'closed',
      title: 'Acid overdose after backwash',
      createdAtMs: seedTimeMs - 123 * HOUR_MS,
      findings:
        'Acid siphoned into the return line while circulation was off for the backwash. The spring of the injection valve had broken. Replaced the valve and corrected the pH with soda ash. The pool stayed closed until the values were back in range.',
      checklist: createChecklist('service'),
      photos: [
        { id: 'R-6-P1', sceneIndex: injectionValve, caption: 'Injection valve as found' },
        { id: 'R-6-P2', sceneIndex: controller, caption: 'Values back in range' },
      ],
      reference: { pointId: 'S-100-ph', value: 7.18 },
    },
  ];
}
